import { useEffect, type ReactElement } from "react"
import type { ViewProps } from "react-native"
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated"

const PULSE_DURATION_MS = 900

/** A view whose opacity pulses. Reanimated skips the pulse under reduced motion. */
export function Pulse({ style }: Pick<ViewProps, "style">): ReactElement {
  const opacity = useSharedValue(1)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true),
    )
  }, [opacity])

  return <Animated.View style={[style, pulseStyle]} />
}
