import type { Insights } from "@/api/schema"
import { EVENT_TYPES } from "@/components/Events/eventTypes"
import { Card } from "@/components/Ui/Card"
import { IconTile } from "@/components/Ui/IconTile"
import { Text } from "@/components/Ui/Text"
import { SPACING } from "@/utils/theme"
import { useIsLargeText } from "@/utils/useIsLargeText"
import { useIsNarrowLayout } from "@/utils/useIsNarrowLayout"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { COUNT_TYPES, getMeasuredCount } from "./countTypes"
import { useInsightsFormatters } from "./useInsightsFormatters"

export function CountTiles({ insights }: { insights: Insights }): ReactElement {
  const { t } = useTranslation()
  const { formatValue } = useInsightsFormatters()
  const isLargeText = useIsLargeText()
  const isNarrow = useIsNarrowLayout()
  return (
    <View style={styles.grid}>
      {COUNT_TYPES.map(({ type, labelKey }) => {
        const count = formatValue(getMeasuredCount(insights, type))
        return (
          <Card
            key={type}
            accessible
            role="group"
            aria-label={`${t(labelKey)}, ${count}`}
            style={[
              styles.tile,
              isLargeText ? styles.fullWidth : isNarrow && styles.stacked,
            ]}
          >
            <IconTile
              icon={EVENT_TYPES[type].icon}
              tone={EVENT_TYPES[type].tone}
            />
            <View style={styles.labels}>
              <Text variant="heading">{count}</Text>
              <Text variant="caption" color="onSurfaceVariant">
                {t(labelKey)}
              </Text>
            </View>
          </Card>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  // A long label wraps below the icon.
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm + 2,
    padding: SPACING.md + 2,
  },
  stacked: {
    flexDirection: "column",
    flexWrap: "nowrap",
    alignItems: "flex-start",
  },
  fullWidth: { flexBasis: "100%" },
  labels: { flexShrink: 1 },
})
