import type { SafetyHour } from "@/api/schema"
import { Icon } from "@/components/Ui/Icon"
import { Text } from "@/components/Ui/Text"
import { convertToWallMs } from "@/monitoring/schedules/utcOffset"
import { useHourFormat } from "@/utils/i18n/useHourFormat"
import { SPACING, TONES, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { useTemperatureFormatters } from "./useTemperatureFormatters"
import { VERDICTS } from "./verdicts"

const MAX_HOUR_COUNT = 7
/** A narrower window shows one hour less, so that "20:00" fits its column. */
const MIN_FULL_WINDOW_WIDTH = 360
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
  const { t } = useTranslation()
  const theme = useTheme()
  const { formatDegrees, formatTemperature } = useTemperatureFormatters()
  const formatHour = useHourFormat()
  const isNarrow = useWindowDimensions().width < MIN_FULL_WINDOW_WIDTH
  const shownHours = hours.slice(0, MAX_HOUR_COUNT - (isNarrow ? 1 : 0))
  const temperatures = shownHours.map((hour) => hour.pavementTemperatureC)
  const minC = Math.min(...temperatures)
  const rangeC = Math.max(Math.max(...temperatures) - minC, MIN_RANGE_C)

  return (
    <View style={styles.chart}>
      {shownHours.map(({ startsAt, verdict, pavementTemperatureC }, index) => {
        const { icon, tone, labelKey } = VERDICTS[verdict]
        const { container, content } = TONES[tone]
        const time =
          index === 0 ?
            t("outdoor.now")
          : formatHour(convertToWallMs(timeZone, Date.parse(startsAt)))
        const height =
          MIN_BAR_HEIGHT +
          ((pavementTemperatureC - minC) / rangeC) *
            (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT)
        return (
          <View
            key={startsAt}
            accessible
            role="img"
            aria-label={`${time}, ${t(labelKey)}, ${formatTemperature(pavementTemperatureC)}`}
            style={styles.column}
          >
            <View style={styles.plot}>
              <Text
                variant="caption"
                color={content}
                isCentered
                maxFontSizeMultiplier={1.1}
              >
                {formatDegrees(pavementTemperatureC)}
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
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: SPACING.xs },
  column: { flex: 1, gap: SPACING.xs },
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
