import type { TimeRange } from "@/streaming/playback/coverage"
import { useTheme } from "@/utils/theme"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, type ViewStyle } from "react-native"
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from "react-native-reanimated"

export const BAND_TOP = 42
export const BAND_HEIGHT = 34
const MIN_SPAN_WIDTH = 3
/** Keeps the rounded end of a span that is cut off outside the card. */
const SPAN_OVERHANG = 16

/** Items are placed from the centre by a transform, so time runs left to right in every locale. */
export interface TimeAxis {
  centerMs: SharedValue<number>
  msPerPx: SharedValue<number>
}

interface TimePointProps extends TimeAxis {
  timeMs: number
  style: ViewStyle
  children: ReactNode
}

/** Centres its children on `timeMs`. */
export function TimePoint({
  timeMs,
  centerMs,
  msPerPx,
  style,
  children,
}: TimePointProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (timeMs - centerMs.get()) / msPerPx.get() }],
  }))
  return (
    <Animated.View style={[styles.point, style, positionStyle]}>
      {children}
    </Animated.View>
  )
}

interface CoverageSpanProps extends TimeAxis, TimeRange {
  timelineWidth: number
}

export function CoverageSpan({
  startMs,
  endMs,
  centerMs,
  msPerPx,
  timelineWidth,
}: CoverageSpanProps): ReactElement {
  const theme = useTheme()
  const positionStyle = useAnimatedStyle(() => {
    const maxOffset = timelineWidth / 2 + SPAN_OVERHANG
    const getOffset = (timeMs: number): number =>
      Math.min(
        Math.max((timeMs - centerMs.get()) / msPerPx.get(), -maxOffset),
        maxOffset,
      )
    const [left, right] = [getOffset(startMs), getOffset(endMs)]
    return {
      width: Math.max(right - left, MIN_SPAN_WIDTH),
      transform: [{ translateX: (left + right) / 2 }],
    }
  })
  const colorStyle = {
    backgroundColor: theme.primaryContainer,
    borderColor: theme.primary,
  }
  return <Animated.View style={[styles.span, colorStyle, positionStyle]} />
}

const styles = StyleSheet.create({
  point: { position: "absolute", alignItems: "center" },
  span: {
    position: "absolute",
    top: BAND_TOP,
    height: BAND_HEIGHT,
    borderWidth: 1,
    borderRadius: 8,
  },
})
