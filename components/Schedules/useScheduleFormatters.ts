import type { ScheduleWindow } from "@/monitoring/schedules/weeklySpans"
import { getFirstWeekday } from "@/utils/i18n/firstWeekday"
import { useLocale } from "@/utils/i18n/i18n"
import type { Locale } from "@/utils/i18n/locales"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { useTranslation } from "react-i18next"
import { convertTimeToDate } from "./timeOfDay"

export interface Weekday {
  /** 0 is Sunday. */
  day: number
  name: string
  shortName: string
}

export interface ScheduleFormatters {
  /** From the first day of the device's week. */
  weekdays: Weekday[]
  formatTimeOfDay(time: string): string
  formatTimeRange(window: ScheduleWindow): string
  formatDays(window: ScheduleWindow): string
}

const weekdaysByLocale = new Map<Locale, Weekday[]>()

function createWeekdays(locale: Locale): Weekday[] {
  const longFormat = new Intl.DateTimeFormat(locale, { weekday: "long" })
  const shortFormat = new Intl.DateTimeFormat(locale, { weekday: "short" })
  const firstDay = getFirstWeekday()
  return Array.from({ length: 7 }, (_, index) => {
    const day = (firstDay + index) % 7
    // 7 January 2024 was a Sunday.
    const date = new Date(2024, 0, 7 + day, 12)
    return {
      day,
      name: longFormat.format(date),
      shortName: shortFormat.format(date),
    }
  })
}

function getWeekdays(locale: Locale): Weekday[] {
  const weekdays = weekdaysByLocale.get(locale) ?? createWeekdays(locale)
  weekdaysByLocale.set(locale, weekdays)
  return weekdays
}

export function useScheduleFormatters(): ScheduleFormatters {
  const { t } = useTranslation()
  const { formatTime } = useFormatters()
  const weekdays = getWeekdays(useLocale())
  // No-break spaces keep "PM" with its time when a range wraps.
  const formatTimeOfDay = (time: string): string =>
    formatTime(convertTimeToDate(time).getTime()).replace(/ /g, "\u00a0")

  return {
    weekdays,
    formatTimeOfDay,
    formatTimeRange: ({ start, end }) =>
      t("schedules.timeRange", {
        start: formatTimeOfDay(start),
        end: formatTimeOfDay(end),
      }),
    formatDays: ({ days }) =>
      days.length === weekdays.length ?
        t("schedules.everyDay")
      : weekdays
          .filter(({ day }) => days.includes(day))
          .map(({ shortName }) => shortName)
          .join(" · "),
  }
}
