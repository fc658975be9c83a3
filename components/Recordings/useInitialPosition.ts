import type { Timeline } from "@/api/schema"
import {
  clampTime,
  containsTime,
  type TimeRange,
} from "@/streaming/playback/coverage"
import type { SegmentPlayback } from "@/streaming/playback/SegmentPlayback"
import { useEffect, useEffectEvent } from "react"
import { getEventStartMs } from "./eventRecording"

export interface DaySelection {
  day: TimeRange
  /** The time of the Event to open. */
  eventTimeMs?: number
  /** True if playback reached `day` from an earlier one, and goes on from its playhead. */
  isContinuation?: boolean
}

/** Today opens at its newest segment, and an earlier day at its first. */
function getDefaultTimeMs({ segments }: Timeline, day: TimeRange): number {
  const nowMs = Date.now()
  const isToday = containsTime(day, nowMs)
  const segment = segments.at(isToday ? -1 : 0)
  if (segment) return clampTime(segment.startMs, day)
  return isToday ? nowMs : (day.startMs + day.endMs) / 2
}

/** Gives `playback` the day's segments, and positions the playhead when the day has loaded. */
export function useInitialPosition(
  playback: SegmentPlayback,
  timeline: Timeline | undefined,
  { day, eventTimeMs, isContinuation }: DaySelection,
): void {
  const segments = timeline?.segments
  useEffect(() => playback.setSegments(segments ?? []), [playback, segments])

  const positionPlayhead = useEffectEvent(() => {
    if (isContinuation) {
      if (timeline) playback.resume()
      return
    }
    playback.pause()
    playback.seek(
      eventTimeMs ?? (timeline ? getDefaultTimeMs(timeline, day) : day.endMs),
    )
  })
  const isLoaded = timeline !== undefined
  const isEmpty = timeline?.latestEndMs === null
  useEffect(() => positionPlayhead(), [isLoaded, isEmpty, day.startMs])

  // Also runs when the Event's segment arrives later, unless the owner has moved on.
  const eventStartMs =
    timeline && eventTimeMs !== undefined ?
      getEventStartMs(timeline, eventTimeMs)
    : null
  useEffect(() => {
    const isAtEvent = playback.store.getState().timeMs === eventTimeMs
    if (eventStartMs === null || !isAtEvent) return
    playback.seek(eventStartMs)
    playback.play()
  }, [playback, eventStartMs, eventTimeMs])
}
