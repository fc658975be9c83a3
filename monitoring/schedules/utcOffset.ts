/**
 * Time zone arithmetic for Hermes. dayjs's timezone plugin passes a localized string to
 * `new Date()`, which Hermes cannot parse, and `formatToParts` mislabels parts on iOS.
 * A wall time is a zone's clock reading, expressed as the epoch time of that reading in UTC.
 */

import { MINUTE_MS } from "@/utils/durations"

export const DAY_MINUTES = 24 * 60
export const WEEK_MINUTES = 7 * DAY_MINUTES

const WEEKDAY_NAMES = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"]

// Intl constructors are slow on Hermes.
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>()

function createFormat(timeZone: string): Intl.DateTimeFormat {
  const options = {
    weekday: "short",
    hour: "2-digit",
    minute: "2-digit",
    hourCycle: "h23",
  } as const
  try {
    return new Intl.DateTimeFormat("en-US", { ...options, timeZone })
  } catch {
    // Hermes refuses some valid names, such as Asia/Kolkata on iOS. On a Station,
    // the device's time zone is the one that `timeZone` names.
    return new Intl.DateTimeFormat("en-US", options)
  }
}

/** Also accepts a 12-hour time, because iOS lets the user's clock setting override `hourCycle`. */
function parseMinuteOfWeek(text: string): number {
  const day = WEEKDAY_NAMES.findIndex((name) => text.includes(name))
  const [hour = 0, minute = 0] = text.match(/\d+/g)?.map(Number) ?? []
  const hourOfDay =
    /PM/i.test(text) ? (hour % 12) + 12
    : /AM/i.test(text) ? hour % 12
    : hour % 24
  return day * DAY_MINUTES + hourOfDay * 60 + minute
}

/** Returns the minutes since Sunday 00:00. */
export function getMinuteOfWeek(wallMs: number): number {
  const date = new Date(wallMs)
  return (
    date.getUTCDay() * DAY_MINUTES +
    date.getUTCHours() * 60 +
    date.getUTCMinutes()
  )
}

function getUtcOffsetMs(timeZone: string, epochMs: number): number {
  const format = formatsByTimeZone.get(timeZone) ?? createFormat(timeZone)
  formatsByTimeZone.set(timeZone, format)
  const difference =
    parseMinuteOfWeek(format.format(epochMs)) - getMinuteOfWeek(epochMs)
  const weekCount = Math.round(difference / WEEK_MINUTES)
  return (difference - weekCount * WEEK_MINUTES) * MINUTE_MS
}

export function convertToWallMs(timeZone: string, epochMs: number): number {
  return epochMs + getUtcOffsetMs(timeZone, epochMs)
}

/**
 * Returns a function from a wall time to the first instant at which the clock reaches it:
 * the first occurrence of a repeated time, and the moment of the jump for a skipped one.
 * The offset may change at most once between `fromMs` and `toMs`.
 */
export function createWallTimeResolver(
  timeZone: string,
  fromMs: number,
  toMs: number,
): (wallMs: number) => number {
  const firstOffsetMs = getUtcOffsetMs(timeZone, fromMs)
  const lastOffsetMs = getUtcOffsetMs(timeZone, toMs)
  if (firstOffsetMs === lastOffsetMs) return (wallMs) => wallMs - firstOffsetMs

  let lowMinute = Math.floor(fromMs / MINUTE_MS)
  let highMinute = Math.floor(toMs / MINUTE_MS)
  while (highMinute - lowMinute > 1) {
    const minute = Math.floor((lowMinute + highMinute) / 2)
    const offsetMs = getUtcOffsetMs(timeZone, minute * MINUTE_MS)
    if (offsetMs === firstOffsetMs) lowMinute = minute
    else highMinute = minute
  }
  const transitionMs = highMinute * MINUTE_MS
  return (wallMs) =>
    wallMs - firstOffsetMs < transitionMs ?
      wallMs - firstOffsetMs
    : Math.max(transitionMs, wallMs - lastOffsetMs)
}
