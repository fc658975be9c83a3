import { clampTime, type TimeRange } from "@/streaming/playback/coverage"
import { MIN_TOUCH_SIZE, RADIUS } from "@/utils/theme"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import { useSharedValue } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import { TimeSlider } from "./TimeSlider"

const STEP_MS = 1000

/** A fixed range of time drawn across `width`, in a parent that centres its children. */
export interface Track {
  bounds: TimeRange
  width: number
}

/** Returns the distance from the track's centre, which no layout direction mirrors. */
export function getTrackOffset(
  { bounds, width }: Track,
  timeMs: number,
): number {
  const elapsedMs = clampTime(timeMs, bounds) - bounds.startMs
  return (elapsedMs / (bounds.endMs - bounds.startMs) - 0.5) * width
}

interface TrackHandleProps {
  label: string
  track: Track
  timeMs: number
  /** Shifts the touch target from `timeMs`, so that two handles never overlap. */
  shift?: number
  onMove(timeMs: number): void
  onRelease(): void
  children: ReactNode
}

export function TrackHandle({
  label,
  track,
  timeMs,
  shift = 0,
  onMove,
  onRelease,
  children,
}: TrackHandleProps): ReactElement {
  const { bounds, width } = track
  const dragStartMs = useSharedValue(timeMs)
  const msPerPx = (bounds.endMs - bounds.startMs) / Math.max(width, 1)
  const pan = Gesture.Pan()
    .minDistance(1)
    .onStart(() => dragStartMs.set(timeMs))
    .onUpdate(({ translationX }) => {
      const targetMs = Math.round(dragStartMs.get() + translationX * msPerPx)
      scheduleOnRN(onMove, clampTime(targetMs, bounds))
    })
    .onEnd(() => scheduleOnRN(onRelease))
  const translateX = getTrackOffset(track, timeMs) + shift

  return (
    <TimeSlider
      label={label}
      timeMs={timeMs}
      bounds={bounds}
      stepMs={STEP_MS}
      onChange={(targetMs) => {
        onMove(targetMs)
        onRelease()
      }}
      style={[styles.slider, { transform: [{ translateX }] }]}
    >
      <GestureDetector gesture={pan}>
        <View collapsable={false} style={styles.target}>
          {children}
        </View>
      </GestureDetector>
    </TimeSlider>
  )
}

const styles = StyleSheet.create({
  slider: { position: "absolute", borderRadius: RADIUS.tile },
  target: {
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    cursor: "pointer",
  },
})
