import type { Station } from "@/api/schema"
import { Banner } from "@/components/Ui/Banner"
import { Card } from "@/components/Ui/Card"
import { getMonitoringAfterEdit } from "@/monitoring/schedules/scheduleRule"
import type { ScheduleWindow } from "@/monitoring/schedules/weeklySpans"
import { useNow } from "@/utils/useNow"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { TimeZoneNote } from "./TimeZoneNote"
import { WeekDiagram } from "./WeekDiagram"

interface SchedulePreviewProps {
  station: Station
  /** The Station's schedules as they will be after saving. */
  schedules: ScheduleWindow[]
}

/** Shows the resulting week, and warns if saving changes `monitoring` at once. */
export function SchedulePreview({
  station,
  schedules,
}: SchedulePreviewProps): ReactElement {
  const { t } = useTranslation()
  const nowMs = useNow(5000)
  const { timeZone } = station
  const monitoring =
    getMonitoringAfterEdit(station, { ...station, schedules }, nowMs) ??
    station.monitoring
  return (
    <>
      <Card>
        <WeekDiagram windows={schedules} timeZone={timeZone} nowMs={nowMs} />
      </Card>
      <TimeZoneNote timeZone={timeZone} nowMs={nowMs} />
      {monitoring !== station.monitoring && (
        <Banner
          tone="info"
          icon="info"
          title={
            monitoring ?
              t("schedules.savingTurnsOn")
            : t("schedules.savingTurnsOff")
          }
        />
      )}
    </>
  )
}
