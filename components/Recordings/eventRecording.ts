import type { Station, Timeline, TimelineEvent } from "@/api/schema"
import {
  containsTime,
  joinRanges,
  type TimeRange,
} from "@/streaming/playback/coverage"
import { RETENTION_MS } from "./days"

const EVENT_LEAD_MS = 5000
/** Within this time of an Event's start, "previous" goes to the one before it, as on a music player. */
const REWIND_TOLERANCE_MS = 2000

export type MissingReason = "expired" | "off" | "uploading" | "gap"

function getLeadTimeMs(spans: TimeRange[], eventTimeMs: number): number | null {
  const span = spans.find((each) => containsTime(each, eventTimeMs))
  return span ? Math.max(span.startMs, eventTimeMs - EVENT_LEAD_MS) : null
}

/** Returns where playback of an Event starts, or null if the Event was not recorded. */
export function getEventStartMs(
  { segments }: Timeline,
  eventTimeMs: number,
): number | null {
  return getLeadTimeMs(joinRanges(segments), eventTimeMs)
}

/** Returns where playback of each recorded Event starts, in order. */
export function listEventStarts({ segments, events }: Timeline): number[] {
  const spans = joinRanges(segments)
  return events.flatMap(({ timeMs }) => getLeadTimeMs(spans, timeMs) ?? [])
}

/** Returns the latest Event within the lead time of `timeMs`, before or after it. */
export function findNearbyEvent(
  events: TimelineEvent[],
  timeMs: number,
): TimelineEvent | undefined {
  return events.findLast(
    (event) => Math.abs(event.timeMs - timeMs) <= EVENT_LEAD_MS,
  )
}

export function findNextStart(
  startsMs: number[],
  timeMs: number,
): number | undefined {
  return startsMs.find((startMs) => startMs > timeMs)
}

export function findPreviousStart(
  startsMs: number[],
  timeMs: number,
): number | undefined {
  return startsMs.findLast((startMs) => startMs < timeMs - REWIND_TOLERANCE_MS)
}

/** Says why an Event that was not recorded has no recording. */
export function getMissingReason(
  station: Station,
  { latestEndMs }: Timeline,
  eventTimeMs: number,
  nowMs: number,
): MissingReason {
  if (nowMs - eventTimeMs >= RETENTION_MS) return "expired"
  // Segments upload in order, so a later one proves that none will arrive for this time.
  if (latestEndMs !== null && latestEndMs > eventTimeMs) return "gap"
  return station.recording ? "uploading" : "off"
}
