import { clampTime, type TimeRange } from "@/streaming/playback/coverage"

const MIN_CLIP_DURATION_MS = 1000
export const MAX_CLIP_DURATION_MS = 60_000
const DEFAULT_CLIP_DURATION_MS = 20_000
/** The largest distance of the handles from the playhead. */
const BOUNDS_BEFORE_MS = 30_000
const BOUNDS_AFTER_MS = 60_000
const STEP_MS = 1000

export interface ClipDraft {
  /** Where the handles can go. Its length is whole seconds, all of them recorded. */
  bounds: TimeRange
  range: TimeRange
}

function snapTime(timeMs: number, { startMs }: TimeRange): number {
  return startMs + Math.round((timeMs - startMs) / STEP_MS) * STEP_MS
}

/** Starts a clip at `timeMs`, or earlier near the end of `span`. Null if `span` is too short. */
export function createClipDraft(
  span: TimeRange,
  timeMs: number,
): ClipDraft | null {
  const startMs = Math.round(Math.max(span.startMs, timeMs - BOUNDS_BEFORE_MS))
  const availableMs = Math.min(span.endMs, timeMs + BOUNDS_AFTER_MS) - startMs
  if (availableMs < MIN_CLIP_DURATION_MS) return null
  const bounds = {
    startMs,
    endMs: startMs + Math.floor(availableMs / STEP_MS) * STEP_MS,
  }
  const endMs = clampTime(
    snapTime(timeMs + DEFAULT_CLIP_DURATION_MS, bounds),
    bounds,
  )
  const range = {
    startMs: clampTime(endMs - DEFAULT_CLIP_DURATION_MS, bounds),
    endMs,
  }
  return { bounds, range }
}

/** Moves one edge. Past the longest duration, the other edge follows it. */
export function moveClipEdge(
  { bounds, range }: ClipDraft,
  edge: keyof TimeRange,
  timeMs: number,
): TimeRange {
  const targetMs = clampTime(snapTime(timeMs, bounds), bounds)
  if (edge === "startMs") {
    const startMs = Math.min(targetMs, range.endMs - MIN_CLIP_DURATION_MS)
    const endMs = Math.min(range.endMs, startMs + MAX_CLIP_DURATION_MS)
    return { startMs, endMs }
  }
  const endMs = Math.max(targetMs, range.startMs + MIN_CLIP_DURATION_MS)
  const startMs = Math.max(range.startMs, endMs - MAX_CLIP_DURATION_MS)
  return { startMs, endMs }
}
