import { useDeleteSchedule } from "@/api/schedules"
import type { Schedule } from "@/api/schema"
import { ConfirmSheet } from "@/components/Ui/ConfirmSheet"
import type { SheetVisibility } from "@/components/Ui/Sheet"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useScheduleFormatters } from "./useScheduleFormatters"

interface DeleteScheduleSheetProps extends SheetVisibility {
  schedule: Schedule
  onDeleted?(): void
}

export function DeleteScheduleSheet({
  schedule,
  onDeleted,
  ...sheet
}: DeleteScheduleSheetProps): ReactElement {
  const { t } = useTranslation()
  const { formatTimeRange, formatDays } = useScheduleFormatters()
  const deleteSchedule = useDeleteSchedule()
  return (
    <ConfirmSheet
      {...sheet}
      title={t("schedules.deleteTitle")}
      description={`${formatTimeRange(schedule)}\n${formatDays(schedule)}`}
      confirmLabel={t("common.delete")}
      onConfirm={() =>
        deleteSchedule.mutate(schedule.id, { onSuccess: () => onDeleted?.() })
      }
      isPending={deleteSchedule.isPending}
      error={deleteSchedule.error}
    />
  )
}
