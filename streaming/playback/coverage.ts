import type { Segment } from "@/api/schema"

/** A shorter gap between segments counts as covered. The server has the same value for clips. */
const MAX_JOINED_GAP_MS = 2000

export interface TimeRange {
  startMs: number
  endMs: number
}

export function containsTime(range: TimeRange, timeMs: number): boolean {
  return range.startMs <= timeMs && timeMs < range.endMs
}

export function clampTime(timeMs: number, range: TimeRange): number {
  "worklet"
  return Math.min(Math.max(timeMs, range.startMs), range.endMs)
}

/** Returns the segment that shows `timeMs`: the later of two that overlap, or the one after a short gap. */
export function findSegment(
  segments: Segment[],
  timeMs: number,
): Segment | undefined {
  const segment = segments.findLast((each) => containsTime(each, timeMs))
  if (segment) return segment
  const index = segments.findIndex(({ startMs }) => startMs > timeMs)
  const [previous, next] = [segments[index - 1], segments[index]]
  const isJoined =
    previous && next && next.startMs - previous.endMs <= MAX_JOINED_GAP_MS
  return isJoined ? next : undefined
}

/** Returns the segment that shows `timeMs`, or else the first one after it. */
export function findPlayableSegment(
  segments: Segment[],
  timeMs: number,
): Segment | undefined {
  return (
    findSegment(segments, timeMs) ??
    segments.find(({ startMs }) => startMs > timeMs)
  )
}

/** Joins ranges, sorted by start, that are at most `maxGapMs` apart. */
export function joinRanges(
  ranges: TimeRange[],
  maxGapMs = MAX_JOINED_GAP_MS,
): TimeRange[] {
  const spans: TimeRange[] = []
  for (const { startMs, endMs } of ranges) {
    const span = spans.at(-1)
    if (span && startMs - span.endMs <= maxGapMs)
      span.endMs = Math.max(span.endMs, endMs)
    else spans.push({ startMs, endMs })
  }
  return spans
}
