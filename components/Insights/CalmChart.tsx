import type { InsightsDay } from "@/api/schema"
import { Text } from "@/components/Ui/Text"
import { useLocale } from "@/utils/i18n/i18n"
import { isRightToLeft } from "@/utils/i18n/locales"
import { useIsWideLayout, useTheme } from "@/utils/theme"
import { getTextStyle } from "@/utils/typography"
import { useIsLargeText } from "@/utils/useIsLargeText"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import Svg, { Circle, G, Path, Text as SvgText } from "react-native-svg"
import { AXIS_WIDTH, computeCalmChartLayout } from "./calmChartLayout"
import { useInsightsFormatters } from "./useInsightsFormatters"

/** The width of the drawing until it has been measured. */
const DEFAULT_WIDTH = 320
const HEIGHT = 140
const WIDE_LAYOUT_HEIGHT = 260
const MAX_FONT_SCALE = 1.5
/** Some locales, such as Arabic, have no abbreviation that fits a column. */
const MAX_WEEKDAY_LENGTH = 4
const MAX_LARGE_WEEKDAY_LENGTH = 2

/** The drawing is decorative: the row below it gives each day's score as text. */
export function CalmChart({ days }: { days: InsightsDay[] }): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  const locale = useLocale()
  const { formatValue, formatWeekday, formatWeekdayInitial, formatDay } =
    useInsightsFormatters()
  const isLargeText = useIsLargeText()
  const height = useIsWideLayout() ? WIDE_LAYOUT_HEIGHT : HEIGHT
  const [width, setWidth] = useState(DEFAULT_WIDTH)
  const maxWeekdayLength =
    isLargeText ? MAX_LARGE_WEEKDAY_LENGTH : MAX_WEEKDAY_LENGTH
  const needsInitials = days.some(
    ({ date }) => formatWeekday(date).length > maxWeekdayLength,
  )
  const layout = computeCalmChartLayout(
    days.map(({ calmScore }) => calmScore),
    { width, height },
    isRightToLeft(locale),
  )
  return (
    <View>
      <View
        aria-hidden
        onLayout={({ nativeEvent }) =>
          setWidth(nativeEvent.layout.width || DEFAULT_WIDTH)
        }
      >
        <Svg width="100%" height={height} viewBox={`0 0 ${width} ${height}`}>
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
            <Text
              variant="caption"
              isCentered
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {formatValue(calmScore)}
            </Text>
            <Text
              variant="tab"
              color="onSurfaceVariant"
              isCentered
              maxFontSizeMultiplier={isLargeText ? MAX_FONT_SCALE : 1.1}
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
  days: { flexDirection: "row", paddingStart: AXIS_WIDTH },
  day: { flex: 1 },
})
