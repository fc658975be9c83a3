const MONDAY = 1

/** Older browsers have the property, newer ones the method, and some neither. */
type LocaleWithWeekInfo = Intl.Locale & {
  weekInfo?: { firstDay: number }
  getWeekInfo?(): { firstDay: number }
}

/** Returns the first day of the device's week, where 0 is Sunday. expo-localization reports null in a browser. */
export function getFirstWeekday(): number {
  const locale: LocaleWithWeekInfo = new Intl.Locale(navigator.language)
  const weekInfo = locale.getWeekInfo?.() ?? locale.weekInfo
  return (weekInfo?.firstDay ?? MONDAY) % 7
}
