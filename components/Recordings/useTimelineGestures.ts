import { clampTime, type TimeRange } from "@/streaming/playback/coverage"
import type { SegmentPlayback } from "@/streaming/playback/SegmentPlayback"
import { useEffect } from "react"
import { Gesture, type ComposedGesture } from "react-native-gesture-handler"
import {
  cancelAnimation,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  type SharedValue,
} from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import type { TimelineZoom } from "./useTimelineZoom"

/** A slower release stops where it is, so that a frame can be picked exactly. */
const MIN_FLING_PX_PER_SEC = 700
const FLING_DECELERATION = 0.992
const DRAG_THRESHOLD_PX = 4
/** A drag that first moves this far vertically scrolls the screen instead. */
const SCROLL_THRESHOLD_PX = 16

interface TimelineGestures {
  /** The time under the playhead. It follows a drag on the UI thread, and playback otherwise. */
  centerMs: SharedValue<number>
  gesture: ComposedGesture
}

export function useTimelineGestures(
  playback: SegmentPlayback,
  bounds: TimeRange,
  { msPerPx, zoomBy }: TimelineZoom,
  onTap: (x: number, y: number) => void,
): TimelineGestures {
  const centerMs = useSharedValue(playback.store.getState().timeMs)
  const isFlinging = useSharedValue(false)
  const scrubTo = (timeMs: number): void => playback.scrub(Math.round(timeMs))
  const endScrub = (): void => playback.endScrub()

  useEffect(() => {
    function followPlayback(): void {
      const { timeMs, isScrubbing } = playback.store.getState()
      if (!isScrubbing) centerMs.set(timeMs)
    }
    followPlayback()
    return playback.store.subscribe(followPlayback)
  }, [playback, centerMs])

  useAnimatedReaction(
    () => (isFlinging.get() ? centerMs.get() : null),
    (timeMs) => {
      if (timeMs !== null) scheduleOnRN(scrubTo, timeMs)
    },
  )

  function startFling(velocityX: number): void {
    "worklet"
    const startMs = centerMs.get()
    const scale = msPerPx.get()
    isFlinging.set(true)
    centerMs.set(
      withDecay(
        {
          velocity: -velocityX,
          velocityFactor: scale,
          deceleration: FLING_DECELERATION,
          clamp: [
            Math.min(bounds.startMs, startMs),
            Math.max(bounds.endMs, startMs),
          ],
        },
        (isFinished) => {
          isFlinging.set(false)
          if (isFinished) scheduleOnRN(scrubTo, centerMs.get())
          scheduleOnRN(endScrub)
        },
      ),
    )
  }

  const pan = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-DRAG_THRESHOLD_PX, DRAG_THRESHOLD_PX])
    .failOffsetY([-SCROLL_THRESHOLD_PX, SCROLL_THRESHOLD_PX])
    .onBegin(() => cancelAnimation(centerMs))
    .onChange(({ changeX }) => {
      const timeMs = clampTime(centerMs.get() - changeX * msPerPx.get(), bounds)
      centerMs.set(timeMs)
      scheduleOnRN(scrubTo, timeMs)
    })
    .onEnd(({ velocityX }, isSuccessful) => {
      if (isSuccessful && Math.abs(velocityX) >= MIN_FLING_PX_PER_SEC)
        startFling(velocityX)
      else scheduleOnRN(endScrub)
    })

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    zoomBy(scaleChange),
  )

  const tap = Gesture.Tap()
    .maxDistance(DRAG_THRESHOLD_PX * 2)
    .onEnd(({ x, y }, isSuccessful) => {
      if (isSuccessful) scheduleOnRN(onTap, x, y)
    })

  const gesture = Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)
  return { centerMs, gesture }
}
