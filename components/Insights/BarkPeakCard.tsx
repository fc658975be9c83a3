import type { Insights } from "@/api/schema"
import { Card } from "@/components/Ui/Card"
import { Row } from "@/components/Ui/Row"
import { Text } from "@/components/Ui/Text"
import { HOUR_MS } from "@/utils/durations"
import { useLocale } from "@/utils/i18n/i18n"
import { isRightToLeft } from "@/utils/i18n/locales"
import { useHourFormat } from "@/utils/i18n/useHourFormat"
import { SPACING, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import Svg, { Rect } from "react-native-svg"
import { useInsightsFormatters } from "./useInsightsFormatters"

const CHART_HEIGHT = 48
const MIN_BAR_HEIGHT = 3
const BAR_WIDTH_RATIO = 0.7
const LABELLED_HOURS = [0, 6, 12, 18]

/** Renders nothing for a week without barking. */
export function BarkPeakCard({
  insights,
}: {
  insights: Insights
}): ReactElement | null {
  const { t } = useTranslation()
  const theme = useTheme()
  const isMirrored = isRightToLeft(useLocale())
  const formatHour = useHourFormat()
  const { describePeak, formatValue } = useInsightsFormatters()
  const peakDescription = describePeak(insights)
  if (peakDescription === null) return null

  const counts = insights.barkCountsByHour
  const peakCount = Math.max(...counts)
  const columnPercent = 100 / counts.length
  const textAlternative = counts.flatMap((count, hour) =>
    count > 0 ? [`${formatHour(hour * HOUR_MS)}: ${formatValue(count)}`] : [],
  )
  return (
    <Card>
      <Row icon="lightbulb" iconTone="primary" title={peakDescription} />
      <View
        accessible
        role="img"
        aria-label={[t("insights.barksByHour"), ...textAlternative].join(", ")}
        style={styles.chart}
      >
        <Svg width="100%" height={CHART_HEIGHT}>
          {counts.map((count, hour) => {
            const column = isMirrored ? counts.length - 1 - hour : hour
            const height =
              MIN_BAR_HEIGHT +
              (count / peakCount) * (CHART_HEIGHT - MIN_BAR_HEIGHT)
            return (
              <Rect
                key={hour}
                x={`${(column + (1 - BAR_WIDTH_RATIO) / 2) * columnPercent}%`}
                y={CHART_HEIGHT - height}
                width={`${BAR_WIDTH_RATIO * columnPercent}%`}
                height={height}
                rx={3}
                fill={count === 0 ? theme.outlineVariant : theme.primary}
                fillOpacity={count === 0 || count === peakCount ? 1 : 0.5}
              />
            )
          })}
        </Svg>
        <View style={styles.axis}>
          {LABELLED_HOURS.map((hour) => (
            <Text
              key={hour}
              variant="tab"
              color="onSurfaceVariant"
              maxFontSizeMultiplier={1.5}
              style={styles.axisLabel}
            >
              {formatHour(hour * HOUR_MS)}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs, padding: SPACING.lg, paddingTop: SPACING.xs },
  axis: { flexDirection: "row" },
  axisLabel: { flex: 1 },
})
