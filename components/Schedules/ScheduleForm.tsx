import { useSaveSchedule } from "@/api/schedules"
import type { Station } from "@/api/schema"
import { useErrorMessage } from "@/api/useErrorMessage"
import { listStationOptions } from "@/components/Station/stationOptions"
import { Button } from "@/components/Ui/Button"
import { DiscardGuard } from "@/components/Ui/DiscardGuard"
import { FieldError } from "@/components/Ui/FieldError"
import { PickerRow } from "@/components/Ui/Picker"
import { Section } from "@/components/Ui/Section"
import { useSheet } from "@/components/Ui/Sheet"
import { endsOnNextDay } from "@/monitoring/schedules/weeklySpans"
import { yupResolver } from "@hookform/resolvers/yup"
import { useEffect, useEffectEvent, useState, type ReactElement } from "react"
import { useController, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { DayPicker } from "./DayPicker"
import { DeleteScheduleSheet } from "./DeleteScheduleSheet"
import { scheduleFormSchema } from "./scheduleFormSchema"
import { SchedulePreview } from "./SchedulePreview"
import { TimeRow } from "./TimeRow"

const DEFAULT_WINDOW = { days: [1, 2, 3, 4, 5], start: "09:00", end: "17:00" }

interface ScheduleFormProps {
  stations: Station[]
  /** Undefined creates a schedule. */
  scheduleId: string | undefined
  onDone(): void
}

export function ScheduleForm({
  stations,
  scheduleId,
  onDone,
}: ScheduleFormProps): ReactElement {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  const saveSchedule = useSaveSchedule(scheduleId)
  // Kept from the first render, so that the form outlives the schedule's deletion.
  const [schedule] = useState(() =>
    stations
      .flatMap(({ schedules }) => schedules)
      .find(({ id }) => id === scheduleId),
  )
  const { open: openDeleteSheet, ...deleteSheet } = useSheet()
  const { control, formState, handleSubmit } = useForm({
    resolver: yupResolver(scheduleFormSchema),
    defaultValues: schedule ?? {
      ...DEFAULT_WINDOW,
      stationId: stations[0]?.id ?? "",
    },
    mode: "onChange",
  })
  const stationId = useController({ control, name: "stationId" }).field
  const days = useController({ control, name: "days" })
  const start = useController({
    control,
    name: "start",
    rules: { deps: "end" },
  })
  const end = useController({ control, name: "end" })

  // DiscardGuard must render without changes before the screen can close.
  const [isDone, setDone] = useState(false)
  const handleDone = useEffectEvent(onDone)
  useEffect(() => {
    if (isDone) handleDone()
  }, [isDone])

  const station = stations.find(({ id }) => id === stationId.value)
  const window = {
    days: days.field.value,
    start: start.field.value,
    end: end.field.value,
    enabled: schedule?.enabled ?? true,
  }
  const hasTimes = window.start !== "" && window.end !== ""
  const submitForm = handleSubmit(() =>
    saveSchedule.mutate(
      { ...window, stationId: stationId.value },
      { onSuccess: () => setDone(true) },
    ),
  )

  return (
    <>
      <Section>
        <PickerRow
          icon="video"
          title={t("schedules.station")}
          options={listStationOptions(stations)}
          value={stationId.value}
          onChange={stationId.onChange}
        />
        <TimeRow
          icon="circle-play"
          title={t("schedules.start")}
          time={window.start}
          onChange={start.field.onChange}
        />
        <TimeRow
          icon="circle-stop"
          title={t("schedules.end")}
          description={
            hasTimes && endsOnNextDay(window) ?
              t("schedules.nextDay")
            : undefined
          }
          time={window.end}
          onChange={end.field.onChange}
        />
      </Section>
      {(start.fieldState.error ?? end.fieldState.error) && (
        <FieldError
          message={
            hasTimes ?
              t("schedules.errors.sameTime")
            : t("schedules.errors.missingTime")
          }
        />
      )}
      <DayPicker
        days={window.days}
        onChange={days.field.onChange}
        error={days.fieldState.error && t("schedules.errors.missingDay")}
      />
      {station && (
        <SchedulePreview
          station={station}
          schedules={[
            ...station.schedules.filter(({ id }) => id !== scheduleId),
            ...(hasTimes ? [window] : []),
          ]}
        />
      )}
      {saveSchedule.error && (
        <FieldError message={getErrorMessage(saveSchedule.error)} />
      )}
      <Button
        label={t("common.save")}
        onPress={() => void submitForm()}
        isLoading={saveSchedule.isPending}
      />
      <DiscardGuard hasChanges={formState.isDirty && !isDone} />
      {schedule && (
        <>
          <Button
            variant="destructive"
            icon="trash-2"
            label={t("common.delete")}
            onPress={openDeleteSheet}
          />
          <DeleteScheduleSheet
            schedule={schedule}
            onDeleted={() => setDone(true)}
            {...deleteSheet}
          />
        </>
      )}
    </>
  )
}
