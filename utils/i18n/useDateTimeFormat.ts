import { getHourCycle, getPreferredTags } from "./device"
import { useLocale } from "./i18n"
import { getRegionalTag } from "./locales"

/** Returns a format that `useFormatters` lacks, such as one in another time zone. */
export function useDateTimeFormat(
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const regionalTag = getRegionalTag(useLocale(), getPreferredTags())
  return new Intl.DateTimeFormat(regionalTag, {
    hourCycle: getHourCycle(),
    ...options,
  })
}
