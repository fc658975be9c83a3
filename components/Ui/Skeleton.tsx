import { RADIUS, useTheme } from "@/utils/theme"
import { useEffect, type ReactElement } from "react"
import type { ViewStyle } from "react-native"
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated"

const PULSE_DURATION_MS = 900

/** A pulsing placeholder; `style` gives its size. Reanimated skips the pulse under reduced motion. */
export function Skeleton({ style }: { style: ViewStyle }): ReactElement {
  const theme = useTheme()
  const opacity = useSharedValue(1)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true),
    )
  }, [opacity])

  return (
    <Animated.View
      style={[
        { backgroundColor: theme.surfaceContainer, borderRadius: RADIUS.tile },
        style,
        pulseStyle,
      ]}
    />
  )
}
