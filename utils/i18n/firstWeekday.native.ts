import { getCalendars, Weekday } from "expo-localization"

/** Returns the first day of the device's week, where 0 is Sunday. */
export function getFirstWeekday(): number {
  return (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY
}
