import { useTranslation } from "react-i18next"

const SPACE_AFTER_NUMBER_PATTERN = /(\p{Nd}) /gu

/**
 * Returns a function that writes "40 s", "6 min" or "1 hr 45 min", rounded down.
 * The units are abbreviated, so the result fits any grammatical case.
 * A no-break space joins each number to its unit.
 */
export function useFormatDuration(): (durationSec: number) => string {
  const { t } = useTranslation()

  function translateDuration(durationSec: number): string {
    const hours = Math.floor(durationSec / 3600)
    const minutes = Math.floor((durationSec % 3600) / 60)
    if (hours > 0 && minutes > 0)
      return t("duration.hoursMinutes", { hours, minutes })
    if (hours > 0) return t("duration.hours", { hours })
    if (minutes > 0) return t("duration.minutes", { minutes })
    return t("duration.seconds", { seconds: Math.floor(durationSec) })
  }

  return (durationSec) =>
    translateDuration(durationSec).replace(
      SPACE_AFTER_NUMBER_PATTERN,
      "$1\u00a0",
    )
}
