import type { ReactElement } from "react"
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native"

/** A view whose opacity pulses. CSS animates it, which keeps Reanimated out of the first load. */
export function Pulse({ style }: Pick<ViewProps, "style">): ReactElement {
  const isMotionReduced = matchMedia("(prefers-reduced-motion: reduce)").matches
  return <View style={[style, !isMotionReduced && styles.pulse]} />
}

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: [{ to: { opacity: 0.5 } }],
    animationDuration: "900ms",
    animationDirection: "alternate",
    animationIterationCount: "infinite",
  } as ViewStyle,
})
