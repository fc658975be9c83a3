import { MEDIA_COLORS } from "@/utils/theme"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

const MAX_SCALE = 5
const DOUBLE_TAP_SCALE = 2.5
const MIN_SWIPE_DISTANCE = 60

interface ZoomViewProps {
  /** Called for a horizontal drag while not zoomed in. */
  onSwipe?(direction: "left" | "right"): void
  children: ReactNode
}

/** Fills its parent. Pinch or double-tap to zoom, and drag to pan within the content. */
export function ZoomView({ onSwipe, children }: ZoomViewProps): ReactElement {
  const size = useSharedValue({ width: 0, height: 0 })
  const scale = useSharedValue(1)
  const offsetX = useSharedValue(0)
  const offsetY = useSharedValue(0)

  function clampOffset(
    offset: number,
    length: number,
    currentScale: number,
  ): number {
    "worklet"
    const maxOffset = (length * (currentScale - 1)) / 2
    return clamp(offset, -maxOffset, maxOffset)
  }

  /** Returns the offset that keeps the point at `focal` stationary while scaling to `nextScale`. */
  function getZoomedOffset(
    offset: number,
    focal: number,
    length: number,
    nextScale: number,
  ): number {
    "worklet"
    const focalFromCenter = focal - length / 2
    const nextOffset =
      focalFromCenter - (focalFromCenter - offset) * (nextScale / scale.get())
    return clampOffset(nextOffset, length, nextScale)
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const { width, height } = size.get()
    const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE)
    offsetX.set(getZoomedOffset(offsetX.get(), focalX, width, nextScale))
    offsetY.set(getZoomedOffset(offsetY.get(), focalY, height, nextScale))
    scale.set(nextScale)
  })

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { width, height } = size.get()
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()))
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()))
    })
    .onEnd(({ translationX }) => {
      if (
        onSwipe &&
        scale.get() === 1 &&
        Math.abs(translationX) >= MIN_SWIPE_DISTANCE
      ) {
        scheduleOnRN(onSwipe, translationX < 0 ? "left" : "right")
      }
    })

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const { width, height } = size.get()
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE
      offsetX.set(
        withTiming(getZoomedOffset(offsetX.get(), x, width, nextScale)),
      )
      offsetY.set(
        withTiming(getZoomedOffset(offsetY.get(), y, height, nextScale)),
      )
      scale.set(withTiming(nextScale))
    })

  const zoomStyle = useAnimatedStyle(() => {
    const { width, height } = size.get()
    return {
      // Clamped again, because a rotation changes the size without a gesture.
      transform: [
        { translateX: clampOffset(offsetX.get(), width, scale.get()) },
        { translateY: clampOffset(offsetY.get(), height, scale.get()) },
        { scale: scale.get() },
      ],
    }
  })

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        style={styles.viewport}
        onLayout={({ nativeEvent: { layout } }) =>
          size.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[styles.content, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  viewport: { ...StyleSheet.absoluteFill, overflow: "hidden" },
  // Opaque, because a blending layer among the children would otherwise show its own colour.
  content: {
    ...StyleSheet.absoluteFill,
    backgroundColor: MEDIA_COLORS.backdrop,
  },
})
