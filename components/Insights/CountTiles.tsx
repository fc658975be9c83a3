import type { Insights } from "@/api/schema"
import { EVENT_TYPES } from "@/components/Events/eventTypes"
import { Card } from "@/components/Ui/Card"
import { IconTile } from "@/components/Ui/IconTile"
import { Text } from "@/components/Ui/Text"
import { SPACING } from "@/utils/theme"
import { useIsLargeText } from "@/utils/useIsLargeText"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { COUNT_TYPES, getMeasuredCount } from "./countTypes"
import { useInsightsFormatters } from "./useInsightsFormatters"

export function CountTiles({ insights }: { insights: Insights }): ReactElement {
  const { t } = useTranslation()
  const isLargeText = useIsLargeText()
  const { formatValue } = useInsightsFormatters()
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
            style={[styles.tile, isLargeText && styles.fullWidth]}
          >
            <View style={styles.count}>
              <IconTile
                icon={EVENT_TYPES[type].icon}
                tone={EVENT_TYPES[type].tone}
              />
              <Text variant="heading">{count}</Text>
            </View>
            <Text variant="caption" color="onSurfaceVariant">
              {t(labelKey)}
            </Text>
          </Card>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    gap: SPACING.sm,
    padding: SPACING.md + 2,
  },
  fullWidth: {
    flexBasis: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  count: { flexDirection: "row", alignItems: "center", gap: SPACING.sm + 2 },
})
