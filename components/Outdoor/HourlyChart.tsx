import type { SafetyHour } from "@/api/schema"
import { Icon } from "@/components/Ui/Icon"
import { Text } from "@/components/Ui/Text"
import { SPACING, TONES, useTheme } from "@/utils/theme"
import { useIsLargeText } from "@/utils/useIsLargeText"
import { useIsNarrowLayout } from "@/utils/useIsNarrowLayout"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { HourlyList } from "./HourlyList"
import { useHourItems } from "./useHourItems"

const MAX_HOUR_COUNT = 7
const MIN_BAR_HEIGHT = 26
const MAX_BAR_HEIGHT = 72
/** A smaller range of temperatures is not stretched to the full height. */
const MIN_RANGE_C = 12
const LABEL_HEIGHT = 24

/** The pavement temperature and the verdict of each coming hour. */
export function HourlyChart({
  hours,
  timeZone,
}: {
  hours: SafetyHour[]
  timeZone: string
}): ReactElement {
  const theme = useTheme()
  const isLargeText = useIsLargeText()
  // A narrow layout shows one hour less, so that "20:00" fits its column.
  const hourCount = MAX_HOUR_COUNT - (useIsNarrowLayout() ? 1 : 0)
  const items = useHourItems(hours.slice(0, hourCount), timeZone)
  if (isLargeText) return <HourlyList items={items} />

  const temperatures = items.map((item) => item.pavementTemperatureC)
  const maxC = Math.max(...temperatures)
  const rangeC = Math.max(maxC - Math.min(...temperatures), MIN_RANGE_C)
  return (
    <View style={styles.chart}>
      {items.map(
        (
          { key, time, pavementTemperatureC, degrees, label, icon, tone },
          index,
        ) => {
          const { container, content } = TONES[tone]
          const height =
            MAX_BAR_HEIGHT -
            ((maxC - pavementTemperatureC) / rangeC) *
              (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT)
          return (
            <View
              key={key}
              accessible
              role="img"
              aria-label={label}
              style={[
                styles.column,
                index === 0 ?
                  { minWidth: `${90 / items.length}%` }
                : styles.equalColumn,
              ]}
            >
              <View style={styles.plot}>
                <Text
                  variant="caption"
                  color={content}
                  isCentered
                  maxFontSizeMultiplier={1.1}
                >
                  {degrees}
                </Text>
                <View
                  style={[
                    styles.bar,
                    { height, backgroundColor: theme[container] },
                  ]}
                >
                  <Icon name={icon} size={14} color={content} />
                </View>
              </View>
              <Text
                variant="tab"
                color="onSurfaceVariant"
                isCentered
                maxFontSizeMultiplier={1.1}
              >
                {time}
              </Text>
            </View>
          )
        },
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: SPACING.xs },
  column: { gap: SPACING.xs },
  // The first column takes its width from "Now", which is a long word in some locales.
  equalColumn: { flex: 1 },
  plot: {
    height: MAX_BAR_HEIGHT + LABEL_HEIGHT,
    justifyContent: "flex-end",
    gap: 2,
  },
  bar: {
    alignItems: "center",
    justifyContent: "flex-end",
    paddingBottom: 6,
    borderRadius: 10,
  },
})
