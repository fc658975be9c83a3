import { Footnote } from "@/components/Ui/Footnote"
import { convertToWallMs } from "@/monitoring/schedules/utcOffset"
import { getTimeZone } from "@/utils/device"
import { formatTimeZone } from "@/utils/timeZone"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

/** Names the Station's time zone. Renders nothing if this device's clock reads the same. */
export function TimeZoneNote({
  timeZone,
  nowMs,
}: {
  timeZone: string
  nowMs: number
}): ReactElement | null {
  const { t } = useTranslation()
  if (
    convertToWallMs(timeZone, nowMs) === convertToWallMs(getTimeZone(), nowMs)
  ) {
    return null
  }
  const name = formatTimeZone(timeZone)
  return <Footnote icon="globe" text={t("schedules.timeZone", { name })} />
}
