import { RADIUS, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { StyleSheet, View, type ViewStyle } from "react-native"

const CHART_HEIGHT = 36
const QUIET_HEIGHT = 6
const MIN_NOISE_HEIGHT = 14
const UNMONITORED_HEIGHT = 2

/** A bar for each part of a period. Decorative: the card's text gives the same figures. */
export function NoiseChart({
  noiseRatios,
}: {
  noiseRatios: (number | null)[]
}): ReactElement {
  const theme = useTheme()

  function getBarStyle(ratio: number | null): ViewStyle {
    if (ratio === null)
      return {
        height: UNMONITORED_HEIGHT,
        backgroundColor: theme.outlineVariant,
      }
    if (ratio === 0)
      return {
        height: QUIET_HEIGHT,
        backgroundColor: theme.success,
        opacity: 0.35,
      }
    const height = MIN_NOISE_HEIGHT + ratio * (CHART_HEIGHT - MIN_NOISE_HEIGHT)
    return { height, backgroundColor: theme.primary }
  }

  return (
    <View aria-hidden style={styles.chart}>
      {noiseRatios.map((ratio, index) => (
        <View key={index} style={[styles.bar, getBarStyle(ratio)]} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  chart: {
    height: CHART_HEIGHT,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
  },
  bar: { width: "1.8%", borderRadius: RADIUS.full },
})
