import { Icon } from "@/components/Ui/Icon"
import { Text } from "@/components/Ui/Text"
import { RADIUS, SPACING, TONES, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import type { HourItem } from "./useHourItems"

/** The hourly chart as one row an hour, for text that is too large for columns. */
export function HourlyList({ items }: { items: HourItem[] }): ReactElement {
  const theme = useTheme()
  return (
    <View role="list" style={styles.list}>
      {items.map(({ key, time, degrees, label, icon, tone }) => {
        const { container, content } = TONES[tone]
        return (
          <View
            key={key}
            accessible
            role="listitem"
            aria-label={label}
            style={[styles.row, { backgroundColor: theme[container] }]}
          >
            <Text variant="caption" color={content} style={styles.time}>
              {time}
            </Text>
            <Text variant="caption" color={content} isTabular>
              {degrees}
            </Text>
            <Icon name={icon} size={24} color={content} />
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tile,
  },
  time: { flex: 1 },
})
