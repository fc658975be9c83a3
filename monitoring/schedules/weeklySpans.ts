import type { Schedule } from "@/api/schema"
import { DAY_MINUTES, WEEK_MINUTES } from "./utcOffset"

export type ScheduleWindow = Pick<
  Schedule,
  "days" | "start" | "end" | "enabled"
>

/** In minutes; `end` is exclusive. */
export interface Span {
  start: number
  end: number
}

/** Returns the minutes since midnight of an "HH:mm" time. */
export function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3))
}

export function endsOnNextDay({
  start,
  end,
}: Pick<ScheduleWindow, "start" | "end">): boolean {
  return parseTimeOfDay(end) < parseTimeOfDay(start)
}

function expandWindow(window: ScheduleWindow): Span[] {
  return window.days.flatMap((day) => {
    const endDay = endsOnNextDay(window) ? day + 1 : day
    const start = day * DAY_MINUTES + parseTimeOfDay(window.start)
    const end = endDay * DAY_MINUTES + parseTimeOfDay(window.end)
    if (end <= WEEK_MINUTES) return [{ start, end }]
    return [
      { start, end: WEEK_MINUTES },
      { start: 0, end: end - WEEK_MINUTES },
    ]
  })
}

/** Returns the union of the enabled windows, counted from Sunday 00:00 and in order. */
export function listWeeklySpans(windows: ScheduleWindow[]): Span[] {
  const spans = windows
    .filter(({ enabled }) => enabled)
    .flatMap(expandWindow)
    .filter(({ start, end }) => start < end)
    .sort((first, second) => first.start - second.start)
  const merged: Span[] = []
  for (const span of spans) {
    const last = merged.at(-1)
    if (last && span.start <= last.end) last.end = Math.max(last.end, span.end)
    else merged.push(span)
  }
  return merged
}

/** Returns the parts of `weeklySpans` on `day`, counted from its midnight. */
export function listDaySpans(weeklySpans: Span[], day: number): Span[] {
  return weeklySpans
    .map(({ start, end }) => ({
      start: Math.max(0, start - day * DAY_MINUTES),
      end: Math.min(DAY_MINUTES, end - day * DAY_MINUTES),
    }))
    .filter(({ start, end }) => start < end)
}
