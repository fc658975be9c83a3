import type { SafetyHour } from "@/api/schema"
import type { IconName } from "@/components/Ui/Icon"
import { convertToWallMs } from "@/monitoring/schedules/utcOffset"
import { useHourFormat } from "@/utils/i18n/useHourFormat"
import type { Tone } from "@/utils/theme"
import { useTranslation } from "react-i18next"
import { useTemperatureFormatters } from "./useTemperatureFormatters"
import { VERDICTS } from "./verdicts"

export interface HourItem {
  key: string
  time: string
  pavementTemperatureC: number
  degrees: string
  /** The time, verdict and temperature, for screen readers. */
  label: string
  icon: IconName
  tone: Tone
}

/** Formats `hours`, which start with the current one, in the Station's `timeZone`. */
export function useHourItems(
  hours: SafetyHour[],
  timeZone: string,
): HourItem[] {
  const { t } = useTranslation()
  const { formatDegrees, formatTemperature } = useTemperatureFormatters()
  const formatHour = useHourFormat()
  return hours.map(({ startsAt, verdict, pavementTemperatureC }, index) => {
    const { icon, tone, labelKey } = VERDICTS[verdict]
    const time =
      index === 0 ?
        t("outdoor.now")
      : formatHour(convertToWallMs(timeZone, Date.parse(startsAt)))
    return {
      key: startsAt,
      time,
      pavementTemperatureC,
      degrees: formatDegrees(pavementTemperatureC),
      label: `${time}, ${t(labelKey)}, ${formatTemperature(pavementTemperatureC)}`,
      icon,
      tone,
    }
  })
}
