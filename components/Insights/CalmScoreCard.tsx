import type { Insights } from "@/api/schema"
import { Card } from "@/components/Ui/Card"
import { Chip, type ChipProps } from "@/components/Ui/Chip"
import { Footnote } from "@/components/Ui/Footnote"
import { Text } from "@/components/Ui/Text"
import { SPACING } from "@/utils/theme"
import { useIsNarrowLayout } from "@/utils/useIsNarrowLayout"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { CalmChart } from "./CalmChart"
import { getScoreChange, useInsightsFormatters } from "./useInsightsFormatters"

function getChangeLook(
  change: number | null,
): Pick<ChipProps, "icon" | "tone"> {
  if (!change) return { icon: "equal", tone: "neutral" }
  return change > 0 ?
      { icon: "trending-up", tone: "success" }
    : { icon: "trending-down", tone: "warning" }
}

export function CalmScoreCard({
  insights,
}: {
  insights: Insights
}): ReactElement {
  const { t } = useTranslation()
  const isNarrow = useIsNarrowLayout()
  const { formatValue, formatDuration, describeChange } =
    useInsightsFormatters()
  const score =
    insights.calmScore === null ?
      t("insights.noScore")
    : formatValue(insights.calmScore)
  const changeLabel = describeChange(insights)
  return (
    <Card style={styles.card}>
      <View style={isNarrow ? styles.stackedHeader : styles.header}>
        <View
          accessible
          role="group"
          aria-label={`${t("insights.calmScore")}, ${score}`}
        >
          <Text variant="caption" color="onSurfaceVariant">
            {t("insights.calmScore")}
          </Text>
          <Text
            variant="title"
            maxFontSizeMultiplier={1.3}
            style={insights.calmScore !== null && styles.score}
          >
            {score}
          </Text>
        </View>
        {changeLabel !== null && (
          <View style={isNarrow ? styles.stackedChange : styles.change}>
            <Chip
              label={changeLabel}
              {...getChangeLook(getScoreChange(insights))}
            />
          </View>
        )}
      </View>
      <CalmChart days={insights.days} />
      <Footnote
        icon="ear"
        text={t("insights.monitored", {
          duration: formatDuration(insights.monitoredSec),
        })}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.md,
  },
  stackedHeader: { gap: SPACING.xs },
  score: { fontSize: 52, lineHeight: 62 },
  change: { flexShrink: 1, maxWidth: 190 },
  stackedChange: { flexDirection: "row" },
})
