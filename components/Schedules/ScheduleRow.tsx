import { useSaveSchedule } from "@/api/schedules"
import type { Schedule } from "@/api/schema"
import { IconButton } from "@/components/Ui/IconButton"
import { Row } from "@/components/Ui/Row"
import { useSheet } from "@/components/Ui/Sheet"
import { SwitchTrack } from "@/components/Ui/SwitchRow"
import { useErrorToast } from "@/components/Ui/Toast"
import { Touchable } from "@/components/Ui/Touchable"
import { SPACING } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { DeleteScheduleSheet } from "./DeleteScheduleSheet"
import { useScheduleFormatters } from "./useScheduleFormatters"

/** Opens the schedule's form, beside a switch that enables it. */
export function ScheduleRow({
  schedule,
  onEdit,
}: {
  schedule: Schedule
  onEdit(): void
}): ReactElement {
  const { t } = useTranslation()
  const { formatTimeRange, formatDays } = useScheduleFormatters()
  const showErrorToast = useErrorToast()
  const { id, ...request } = schedule
  const saveSchedule = useSaveSchedule(id)
  const { enabled } = saveSchedule.isPending ? saveSchedule.variables : schedule
  const title = formatTimeRange(schedule)
  const description = formatDays(schedule)
  const name = `${title}, ${description}`

  return (
    <View style={styles.row}>
      <Touchable
        label={t("clips.editNamed", { name })}
        onPress={onEdit}
        style={styles.summary}
      >
        <Row title={title} description={description} />
      </Touchable>
      <Touchable
        role="switch"
        aria-checked={enabled}
        label={name}
        onPress={() =>
          saveSchedule.mutate(
            { ...request, enabled: !enabled },
            { onError: showErrorToast },
          )
        }
        style={styles.switch}
      >
        <SwitchTrack isOn={enabled} />
      </Touchable>
    </View>
  )
}

/** A schedule of an account without Premium, which can only be deleted. */
export function PausedScheduleRow({
  schedule,
}: {
  schedule: Schedule
}): ReactElement {
  const { t } = useTranslation()
  const { formatTimeRange, formatDays } = useScheduleFormatters()
  const { open: openDeleteSheet, ...deleteSheet } = useSheet()
  const title = formatTimeRange(schedule)
  return (
    <>
      <Row
        title={title}
        description={formatDays(schedule)}
        trailing={
          <IconButton
            icon="trash-2"
            label={t("station.removeNamed", { name: title })}
            onPress={openDeleteSheet}
          />
        }
      />
      <DeleteScheduleSheet schedule={schedule} {...deleteSheet} />
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  summary: { flex: 1 },
  switch: {
    justifyContent: "center",
    paddingStart: SPACING.sm,
    paddingEnd: SPACING.lg,
  },
})
