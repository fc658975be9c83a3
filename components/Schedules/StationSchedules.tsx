import type { Schedule, Station } from "@/api/schema"
import { Row } from "@/components/Ui/Row"
import { Section } from "@/components/Ui/Section"
import { useNow } from "@/utils/useNow"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { PausedScheduleRow, ScheduleRow } from "./ScheduleRow"
import { TimeZoneNote } from "./TimeZoneNote"
import { useNextChangeText } from "./useNextChangeText"
import { WeekDiagram } from "./WeekDiagram"

interface StationSchedulesProps {
  station: Station
  onEdit(schedule: Schedule): void
}

/** One Station's state, next change, week and schedules. */
export function StationSchedules({
  station,
  onEdit,
}: StationSchedulesProps): ReactElement {
  const { t } = useTranslation()
  const nowMs = useNow(5000)
  const nextChangeText = useNextChangeText(station, nowMs)
  const { name, premium, monitoring, schedules, timeZone } = station
  const isOffline = station.status === "offline"

  if (!premium) {
    return (
      <Section title={name}>
        {schedules.map((schedule) => (
          <PausedScheduleRow key={schedule.id} schedule={schedule} />
        ))}
      </Section>
    )
  }
  return (
    <>
      <Section title={name}>
        {isOffline ?
          <Row
            icon="cloud-off"
            iconTone="neutral"
            title={t("status.offline")}
            description={t("schedules.offline")}
          />
        : <Row
            icon="audio-lines"
            iconTone={monitoring ? "primary" : "neutral"}
            title={
              monitoring ?
                t("station.monitoringOn")
              : t("station.monitoringOff")
            }
            description={nextChangeText ?? t("schedules.next.none")}
          />
        }
        <WeekDiagram windows={schedules} timeZone={timeZone} nowMs={nowMs} />
        {schedules.map((schedule) => (
          <ScheduleRow
            key={schedule.id}
            schedule={schedule}
            onEdit={() => onEdit(schedule)}
          />
        ))}
      </Section>
      <TimeZoneNote timeZone={timeZone} nowMs={nowMs} />
    </>
  )
}
