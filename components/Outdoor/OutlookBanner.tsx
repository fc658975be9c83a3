import type { SafetyHour } from "@/api/schema"
import { Banner } from "@/components/Ui/Banner"
import { convertToWallMs } from "@/monitoring/schedules/utcOffset"
import { DAY_MS } from "@/utils/durations"
import { useDateTimeFormat } from "@/utils/i18n/useDateTimeFormat"
import { useFormatters } from "@/utils/i18n/useFormatters"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

interface OutlookBannerProps {
  currentHour: SafetyHour
  hours: SafetyHour[]
  timeZone: string
}

/** Says when it next becomes safe, or until when it stays safe, in the Station's `timeZone`. */
export function OutlookBanner({
  currentHour,
  hours,
  timeZone,
}: OutlookBannerProps): ReactElement {
  const { t } = useTranslation()
  const { formatTime: formatDeviceTime } = useFormatters()
  const timeFormat = useDateTimeFormat({
    hour: "numeric",
    minute: "2-digit",
    timeZone: "UTC",
  })
  const isSafeNow = currentHour.verdict === "safe"
  const currentHourMs = Date.parse(currentHour.startsAt)
  const currentWallMs = convertToWallMs(timeZone, currentHourMs)
  const changeHour = hours.find(
    ({ verdict }) => (verdict === "safe") !== isSafeNow,
  )

  function getTitle(): string {
    if (!changeHour)
      return isSafeNow ? t("outdoor.safeThroughout") : t("outdoor.noSafeHour")
    const wallMs = convertToWallMs(timeZone, Date.parse(changeHour.startsAt))
    const time = timeFormat.format(wallMs)
    if (Math.floor(wallMs / DAY_MS) === Math.floor(currentWallMs / DAY_MS)) {
      return t(isSafeNow ? "outdoor.safeUntil" : "outdoor.nextSafe", { time })
    }
    return t(
      isSafeNow ? "outdoor.safeUntilTomorrow" : "outdoor.nextSafeTomorrow",
      { time },
    )
  }

  const isDeviceTime =
    timeFormat.format(currentWallMs) === formatDeviceTime(currentHourMs)
  return (
    <Banner
      tone={isSafeNow || changeHour ? "success" : "warning"}
      icon="clock"
      title={getTitle()}
      description={isDeviceTime ? undefined : t("outdoor.stationTime")}
    />
  )
}
