import type { Station } from "@/api/schema"
import { findNextChange } from "@/monitoring/schedules/scheduleRule"
import { convertToWallMs } from "@/monitoring/schedules/utcOffset"
import { DAY_MS } from "@/utils/durations"
import { useTranslation } from "react-i18next"
import { useScheduleFormatters } from "./useScheduleFormatters"

const MESSAGE_KEYS = {
  on: {
    today: "schedules.next.onToday",
    tomorrow: "schedules.next.onTomorrow",
    later: "schedules.next.onLater",
  },
  off: {
    today: "schedules.next.offToday",
    tomorrow: "schedules.next.offTomorrow",
    later: "schedules.next.offLater",
  },
} as const

/** Describes the next scheduled change in the Station's time zone. Undefined if there is none. */
export function useNextChangeText(
  station: Station,
  nowMs: number,
): string | undefined {
  const { t } = useTranslation()
  const { weekdays, formatTimeOfDay } = useScheduleFormatters()
  const change = findNextChange(station, nowMs)
  if (!change) return undefined

  const wallMs = convertToWallMs(station.timeZone, change.atMs)
  const wallNowMs = convertToWallMs(station.timeZone, nowMs)
  const dayCount = Math.floor(wallMs / DAY_MS) - Math.floor(wallNowMs / DAY_MS)
  const wallDate = new Date(wallMs)
  const keys = MESSAGE_KEYS[change.monitoring ? "on" : "off"]
  return t([keys.today, keys.tomorrow][dayCount] ?? keys.later, {
    day: weekdays.find(({ day }) => day === wallDate.getUTCDay())?.name,
    time: formatTimeOfDay(wallDate.toISOString().slice(11, 16)),
  })
}
