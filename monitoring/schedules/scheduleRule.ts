import { DAY_MS, MINUTE_MS } from "@/utils/durations"
import {
  convertToWallMs,
  createWallTimeResolver,
  getMinuteOfWeek,
  WEEK_MINUTES,
} from "./utcOffset"
import { listWeeklySpans, type ScheduleWindow } from "./weeklySpans"

/** Over two weeks, because a daylight saving change can skip a weekly window once. */
const SEARCH_RANGE_MS = 15 * DAY_MS
/** Covers SEARCH_RANGE_MS from any time in the current week. */
const WEEK_OFFSETS = [-3, -2, -1, 0, 1, 2, 3]

/** The fields of a Station that decide when it monitors. */
export interface ScheduledStation {
  premium: boolean
  timeZone: string
  schedules: ScheduleWindow[]
}

/** An instant at which the schedules turn monitoring on or off. */
export interface Boundary {
  atMs: number
  monitoring: boolean
}

export interface ScheduleState {
  /** Whether the instant is inside a window; null if no schedule is running. */
  monitoring: boolean | null
  /** Null if the windows cover all of the week or none of it. */
  latestBoundary: Boundary | null
  upcomingBoundaries: Boundary[]
}

export function evaluateSchedules(
  { premium, timeZone, schedules }: ScheduledStation,
  nowMs: number,
): ScheduleState {
  const spans = premium ? listWeeklySpans(schedules) : []
  if (spans.length === 0) {
    return { monitoring: null, latestBoundary: null, upcomingBoundaries: [] }
  }
  const fromMs = nowMs - SEARCH_RANGE_MS
  const toMs = nowMs + SEARCH_RANGE_MS
  const resolveWallTime = createWallTimeResolver(timeZone, fromMs, toMs)
  const wallNowMs = convertToWallMs(timeZone, nowMs)
  const weekStartMinute =
    Math.floor(wallNowMs / MINUTE_MS) - getMinuteOfWeek(wallNowMs)

  const edges: Boundary[] = []
  function addEdge(minute: number, monitoring: boolean): void {
    const atMs = resolveWallTime((weekStartMinute + minute) * MINUTE_MS)
    // Opposite edges at one instant cancel: at the end of the week, or in a skipped hour.
    if (edges.at(-1)?.atMs === atMs) edges.pop()
    else edges.push({ atMs, monitoring })
  }
  for (const weekOffset of WEEK_OFFSETS) {
    for (const { start, end } of spans) {
      addEdge(weekOffset * WEEK_MINUTES + start, true)
      addEdge(weekOffset * WEEK_MINUTES + end, false)
    }
  }

  const boundaries = edges.filter(({ atMs }) => fromMs < atMs && atMs < toMs)
  const latestBoundary = boundaries.findLast(({ atMs }) => atMs <= nowMs)
  return {
    monitoring: latestBoundary?.monitoring ?? true,
    latestBoundary: latestBoundary ?? null,
    upcomingBoundaries: boundaries.filter(({ atMs }) => atMs > nowMs),
  }
}

/** Returns the next boundary that changes `station.monitoring`, which a toggle may have set. */
export function findNextChange(
  station: ScheduledStation & { monitoring: boolean },
  nowMs: number,
): Boundary | undefined {
  return evaluateSchedules(station, nowMs).upcomingBoundaries.find(
    ({ monitoring }) => monitoring !== station.monitoring,
  )
}

/**
 * Returns the value that `monitoring` takes when the schedules, the plan or the time zone
 * change, or null if it keeps its value because the change does not affect `nowMs`.
 */
export function getMonitoringAfterEdit(
  previous: ScheduledStation,
  current: ScheduledStation,
  nowMs: number,
): boolean | null {
  const before = evaluateSchedules(previous, nowMs).monitoring
  const after = evaluateSchedules(current, nowMs).monitoring
  if (before === after) return null
  // With no schedule left, no boundary would ever turn monitoring on again.
  if (before === false && after === null) return true
  return after
}
