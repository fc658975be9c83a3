import type { TimelineEvent } from "@/api/schema"
import {
  containsTime,
  joinRanges,
  type TimeRange,
} from "@/streaming/playback/coverage"
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/utils/durations"

const TICK_INTERVALS_MS = [
  ...[15, 30].map((seconds) => seconds * SECOND_MS),
  ...[1, 2, 5, 10, 15, 30].map((minutes) => minutes * MINUTE_MS),
  ...[1, 2, 3, 6, 12].map((hours) => hours * HOUR_MS),
]
const MIN_TICK_SPACING_PX = 84
const MARKER_SPACING_PX = 11
/** A narrower gap would be invisible. */
const MIN_GAP_PX = 2
/** Where markers collide, the first type in this list is shown. */
const MARKER_PRIORITY = ["crash", "bark", "meow", "sound", "motion"]

export interface TimelineLayout {
  ticksMs: number[]
  hasSecondTicks: boolean
  spans: TimeRange[]
  markers: TimelineEvent[]
}

/** Ticks follow the wall clock, so a 23-hour day skips one hour and a 25-hour day repeats one. */
function listTicks(
  day: TimeRange,
  viewport: TimeRange,
  intervalMs: number,
): number[] {
  const stepMs = Math.min(intervalMs, HOUR_MS)
  const firstIndex = Math.ceil((viewport.startMs - day.startMs) / stepMs)
  const endMs = Math.min(viewport.endMs, day.endMs)
  const ticksMs = []
  let timeMs = day.startMs + Math.max(0, firstIndex) * stepMs
  for (; timeMs <= endMs; timeMs += stepMs) {
    if (new Date(timeMs).getHours() % (intervalMs / stepMs) === 0)
      ticksMs.push(timeMs)
  }
  return ticksMs
}

/** Keeps the Events that have room for a marker. */
export function selectMarkers(
  events: TimelineEvent[],
  viewport: TimeRange,
  msPerPx: number,
): TimelineEvent[] {
  const getRank = ({ type }: TimelineEvent): number =>
    MARKER_PRIORITY.indexOf(type)
  const markers: TimelineEvent[] = []
  // All Events take part, so that panning never changes which ones are kept.
  for (const event of events) {
    const last = markers.at(-1)
    if (!last || event.timeMs - last.timeMs >= MARKER_SPACING_PX * msPerPx)
      markers.push(event)
    else if (getRank(event) < getRank(last)) markers.splice(-1, 1, event)
  }
  return markers.filter(({ timeMs }) => containsTime(viewport, timeMs))
}

/** Returns what to draw in `viewport`. Its size depends on the pixels, not on the day's content. */
export function computeTimelineLayout(
  { segments, events }: { segments: TimeRange[]; events: TimelineEvent[] },
  day: TimeRange,
  viewport: TimeRange,
  msPerPx: number,
): TimelineLayout {
  const intervalMs =
    TICK_INTERVALS_MS.find((each) => each >= MIN_TICK_SPACING_PX * msPerPx) ??
    12 * HOUR_MS
  return {
    ticksMs: listTicks(day, viewport, intervalMs),
    hasSecondTicks: intervalMs < MINUTE_MS,
    spans: joinRanges(joinRanges(segments), MIN_GAP_PX * msPerPx).filter(
      ({ startMs, endMs }) =>
        endMs > viewport.startMs && startMs < viewport.endMs,
    ),
    markers: selectMarkers(events, viewport, msPerPx),
  }
}
