import { RADIUS, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

const BAR_COUNT = 44
const MIN_BAR_HEIGHT = 4
const MAX_BAR_HEIGHT = 32
const FLOOR_DB = -55
const LOUD_LEVEL = 0.55

export const SILENT_LEVELS: number[] = Array(BAR_COUNT).fill(0)

/** Returns `levels` shifted by one bar, with `decibels` (dBFS) as the newest. */
export function appendLevel(levels: number[], decibels: number): number[] {
  return [...levels.slice(1), Math.min(1, Math.max(0, 1 - decibels / FLOOR_DB))]
}

/** The last few seconds of sound. `levels` are 0 to 1, oldest first. */
export function LevelMeter({
  levels,
  label,
}: {
  levels: number[]
  label: string
}): ReactElement {
  const theme = useTheme()
  return (
    <View accessible role="img" aria-label={label} style={styles.meter}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(
                MIN_BAR_HEIGHT,
                Math.round(level * MAX_BAR_HEIGHT),
              ),
              backgroundColor:
                level >= LOUD_LEVEL ? theme.primary : theme.outline,
            },
          ]}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  meter: {
    height: MAX_BAR_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  bar: { width: MIN_BAR_HEIGHT, borderRadius: RADIUS.full },
})
