import { getCalendars, getLocales } from "expo-localization"

/** Returns the device's language tags, most preferred first. */
export function getPreferredTags(): string[] {
  return getLocales().map(({ languageTag }) => languageTag)
}

export function getHourCycle(): "h12" | "h23" {
  // expo-localization reports null in a browser, where the default Intl locale has the setting.
  const uses24HourClock =
    getCalendars()[0].uses24hourClock ??
    !new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions()
      .hour12
  return uses24HourClock ? "h23" : "h12"
}
