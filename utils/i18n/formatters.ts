import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@/utils/durations"
import { RelativeTimeFormat } from "./intl"
import type { Locale } from "./locales"

export type FormatSettings = {
  locale: Locale
  /** `locale` with the device's region, from `getRegionalTag`. */
  regionalTag: string
  hourCycle: "h12" | "h23"
}

export type Formatters = {
  /** Hours and minutes. */
  formatTime: (epochMs: number) => string
  formatTimeWithSeconds: (epochMs: number) => string
  /** The abbreviated weekday and date. */
  formatShortDay: (epochMs: number) => string
  /** The time, with the date unless it is today and the year unless it is this year. */
  formatDateTime: (epochMs: number, nowMs: number) => string
  /** The weekday and date, with the year unless it is this year. */
  formatDay: (epochMs: number, nowMs: number) => string
  /** "5 minutes ago". Under a minute ago, or in the future through clock skew, is "now". */
  formatRelativeTime: (epochMs: number, nowMs: number) => string
  /** m:ss or h:mm:ss. The bidi algorithm treats it as one number, so it is never mirrored. */
  formatTimer: (durationMs: number) => string
  /** `percent` is 0 to 100. */
  formatPercent: (percent: number) => string
  formatNumber: (value: number) => string
}

const RELATIVE_UNITS = [
  { unit: "year", unitMs: 365 * DAY_MS },
  { unit: "month", unitMs: 30 * DAY_MS },
  { unit: "day", unitMs: DAY_MS },
  { unit: "hour", unitMs: HOUR_MS },
  { unit: "minute", unitMs: MINUTE_MS },
] as const

/** Danish, Finnish and Indonesian write 1.05 where the other locales write 1:05. */
function getTimeSeparator(regionalTag: string): string {
  const sample = new Intl.DateTimeFormat(regionalTag, {
    hour: "numeric",
    minute: "2-digit",
    hourCycle: "h23",
  }).format(0)
  return sample.includes(".") ? "." : ":"
}

export function createFormatters({
  locale,
  regionalTag,
  hourCycle,
}: FormatSettings): Formatters {
  const timeOptions = { hour: "numeric", minute: "2-digit", hourCycle } as const
  const dateOptions = {
    ...timeOptions,
    month: "short",
    day: "numeric",
  } as const
  const timeFormat = new Intl.DateTimeFormat(regionalTag, timeOptions)
  const secondsFormat = new Intl.DateTimeFormat(regionalTag, {
    ...timeOptions,
    second: "2-digit",
  })
  const shortDayFormat = new Intl.DateTimeFormat(regionalTag, {
    weekday: "short",
    month: "short",
    day: "numeric",
  })
  const dateFormat = new Intl.DateTimeFormat(regionalTag, dateOptions)
  const yearFormat = new Intl.DateTimeFormat(regionalTag, {
    ...dateOptions,
    year: "numeric",
  })
  const dayOptions = { weekday: "long", month: "long", day: "numeric" } as const
  const dayFormat = new Intl.DateTimeFormat(regionalTag, dayOptions)
  const dayYearFormat = new Intl.DateTimeFormat(regionalTag, {
    ...dayOptions,
    year: "numeric",
  })
  const numberFormat = new Intl.NumberFormat(regionalTag)
  const percentFormat = new Intl.NumberFormat(regionalTag, { style: "percent" })
  // "always": 30 hours ago is not necessarily "yesterday".
  const relativeFormat = new RelativeTimeFormat(locale, { numeric: "always" })
  const nowText = new RelativeTimeFormat(locale, { numeric: "auto" }).format(
    0,
    "second",
  )
  const timeSeparator = getTimeSeparator(regionalTag)

  const formatNumber = (value: number): string => numberFormat.format(value)
  const formatTwoDigits = (value: number): string =>
    formatNumber(value).padStart(2, formatNumber(0))

  return {
    formatNumber,
    formatPercent: (percent) => percentFormat.format(percent / 100),
    formatTime: (epochMs) => timeFormat.format(epochMs),
    formatTimeWithSeconds: (epochMs) => secondsFormat.format(epochMs),
    formatShortDay: (epochMs) => shortDayFormat.format(epochMs),

    formatDateTime(epochMs, nowMs) {
      const date = new Date(epochMs)
      const now = new Date(nowMs)
      if (date.toDateString() === now.toDateString())
        return timeFormat.format(epochMs)
      const isCurrentYear = date.getFullYear() === now.getFullYear()
      return (isCurrentYear ? dateFormat : yearFormat).format(epochMs)
    },

    formatDay(epochMs, nowMs) {
      const isCurrentYear =
        new Date(epochMs).getFullYear() === new Date(nowMs).getFullYear()
      return (isCurrentYear ? dayFormat : dayYearFormat).format(epochMs)
    },

    formatRelativeTime(epochMs, nowMs) {
      const elapsedMs = nowMs - epochMs
      const largestUnit = RELATIVE_UNITS.find(
        ({ unitMs }) => elapsedMs >= unitMs,
      )
      if (!largestUnit) return nowText
      const count = Math.floor(elapsedMs / largestUnit.unitMs)
      // The part with a unit is the number. It takes the region's digits.
      return relativeFormat
        .formatToParts(-count, largestUnit.unit)
        .map((part) => ("unit" in part ? formatNumber(count) : part.value))
        .join("")
    },

    formatTimer(durationMs) {
      const totalMs = Math.max(0, durationMs)
      const hours = Math.floor(totalMs / HOUR_MS)
      const minutes = Math.floor((totalMs % HOUR_MS) / MINUTE_MS)
      const seconds = Math.floor((totalMs % MINUTE_MS) / SECOND_MS)
      const leadingFields =
        hours > 0 ?
          [formatNumber(hours), formatTwoDigits(minutes)]
        : [formatNumber(minutes)]
      return [...leadingFields, formatTwoDigits(seconds)].join(timeSeparator)
    },
  }
}
