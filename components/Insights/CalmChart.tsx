import type { InsightsDay } from "@/api/schema"
import { Text } from "@/components/Ui/Text"
import { useLocale } from "@/utils/i18n/i18n"
import { isRightToLeft } from "@/utils/i18n/locales"
import { useTheme } from "@/utils/theme"
import { getTextStyle } from "@/utils/typography"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import Svg, { Circle, G, Path, Text as SvgText } from "react-native-svg"
import { AXIS_WIDTH, computeCalmChartLayout } from "./calmChartLayout"
import { useInsightsFormatters } from "./useInsightsFormatters"

const SIZE = { width: 320, height: 140 }
/** Some locales, such as Arabic, have no abbreviation that fits a column. */
const MAX_WEEKDAY_LENGTH = 4

/** The drawing is decorative: the row below it gives each day's score as text. */
export function CalmChart({ days }: { days: InsightsDay[] }): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  const locale = useLocale()
  const { formatValue, formatWeekday, formatWeekdayInitial, formatDay } =
    useInsightsFormatters()
  const needsInitials = days.some(
    ({ date }) => formatWeekday(date).length > MAX_WEEKDAY_LENGTH,
  )
  const layout = computeCalmChartLayout(
    days.map(({ calmScore }) => calmScore),
    SIZE,
    isRightToLeft(locale),
  )
  return (
    <View>
      <View aria-hidden style={styles.drawing}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}
        >
          {layout.gridlines.map(({ score, y, path }) => (
            <G key={score}>
              <Path d={path} stroke={theme.outlineVariant} />
              <SvgText
                x={layout.axisLabelX}
                y={y + 4}
                textAnchor="middle"
                fontSize={11}
                fontFamily={getTextStyle("caption", "en").fontFamily}
                fill={theme.onSurfaceVariant}
              >
                {formatValue(score)}
              </SvgText>
            </G>
          ))}
          <Path d={layout.areaPath} fill={theme.primary} fillOpacity={0.16} />
          <Path
            d={layout.linePath}
            fill="none"
            stroke={theme.primary}
            strokeWidth={3}
          />
          {layout.points.map(({ x, y }) => (
            <Circle
              key={x}
              cx={x}
              cy={y}
              r={4.5}
              fill={theme.onPrimaryContainer}
              stroke={theme.surface}
              strokeWidth={2}
            />
          ))}
        </Svg>
      </View>
      <View style={styles.days}>
        {days.map(({ date, calmScore }) => (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${formatDay(date)}, ${calmScore === null ? t("insights.noScore") : formatValue(calmScore)}`}
            style={styles.day}
          >
            <Text variant="caption" isCentered maxFontSizeMultiplier={1.3}>
              {formatValue(calmScore)}
            </Text>
            <Text
              variant="tab"
              color="onSurfaceVariant"
              isCentered
              maxFontSizeMultiplier={1.1}
            >
              {needsInitials ? formatWeekdayInitial(date) : formatWeekday(date)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  drawing: { aspectRatio: SIZE.width / SIZE.height },
  days: {
    flexDirection: "row",
    paddingStart: `${(100 * AXIS_WIDTH) / SIZE.width}%`,
  },
  day: { flex: 1 },
})
