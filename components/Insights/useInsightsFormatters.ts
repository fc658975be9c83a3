import type { Insights } from "@/api/schema"
import { HOUR_MS } from "@/utils/durations"
import { useDateTimeFormat } from "@/utils/i18n/useDateTimeFormat"
import { useFormatDuration } from "@/utils/i18n/useFormatDuration"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { useTranslation } from "react-i18next"
import type { Week } from "./weeks"

/** Stands for a value that was not measured. */
export const NO_VALUE = "–"

/** The wording that the screen and the report share. A date is YYYY-MM-DD. */
export interface InsightsFormatters {
  /** Writes null as NO_VALUE. */
  formatValue(value: number | null): string
  formatDuration(durationSec: number): string
  formatWeekday(date: string): string
  formatWeekdayInitial(date: string): string
  /** The weekday, month and day. */
  formatDay(date: string): string
  formatPeriod(week: Week): string
  formatPeriodWithYear(week: Week): string
  /** Returns null unless both weeks have a score. */
  describeChange(insights: Insights): string | null
  /** Returns null for a week without barking. */
  describePeak(insights: Insights): string | null
}

export function getScoreChange({
  calmScore,
  previousCalmScore,
}: Insights): number | null {
  return calmScore === null || previousCalmScore === null ?
      null
    : calmScore - previousCalmScore
}

export function useInsightsFormatters(): InsightsFormatters {
  const { t } = useTranslation()
  const { formatNumber } = useFormatters()
  const formatDuration = useFormatDuration()
  // Date.parse reads a bare date as UTC, so formatting in UTC leaves it unchanged.
  const timeZone = "UTC"
  const dateOptions = { month: "short", day: "numeric", timeZone } as const
  const weekdayFormat = useDateTimeFormat({ weekday: "short", timeZone })
  const initialFormat = useDateTimeFormat({ weekday: "narrow", timeZone })
  const dayFormat = useDateTimeFormat({ ...dateOptions, weekday: "short" })
  const dateFormat = useDateTimeFormat(dateOptions)
  const yearFormat = useDateTimeFormat({ ...dateOptions, year: "numeric" })
  const timeFormat = useDateTimeFormat({
    hour: "numeric",
    minute: "2-digit",
    timeZone,
  })

  const formatWeek = (
    { start, end }: Week,
    format: Intl.DateTimeFormat,
  ): string =>
    t("insights.period", {
      start: format.format(Date.parse(start)),
      end: format.format(Date.parse(end)),
    })

  return {
    formatDuration,
    formatValue: (value) => (value === null ? NO_VALUE : formatNumber(value)),
    formatWeekday: (date) => weekdayFormat.format(Date.parse(date)),
    formatWeekdayInitial: (date) => initialFormat.format(Date.parse(date)),
    formatDay: (date) => dayFormat.format(Date.parse(date)),
    formatPeriod: (week) => formatWeek(week, dateFormat),
    formatPeriodWithYear: (week) => formatWeek(week, yearFormat),

    describeChange(insights) {
      const change = getScoreChange(insights)
      if (change === null) return null
      if (change === 0) return t("insights.unchanged")
      return t(change > 0 ? "insights.calmer" : "insights.lessCalm", {
        count: Math.abs(change),
      })
    },

    describePeak({ barkCountsByHour }) {
      const peakCount = Math.max(...barkCountsByHour)
      if (peakCount === 0) return null
      const startMs = barkCountsByHour.indexOf(peakCount) * HOUR_MS
      return t("insights.peak", {
        start: timeFormat.format(startMs),
        end: timeFormat.format(startMs + HOUR_MS),
      })
    },
  }
}
