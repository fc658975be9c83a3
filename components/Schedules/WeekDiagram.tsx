import { Text } from "@/components/Ui/Text"
import {
  convertToWallMs,
  DAY_MINUTES,
  getMinuteOfWeek,
} from "@/monitoring/schedules/utcOffset"
import {
  listDaySpans,
  listWeeklySpans,
  type ScheduleWindow,
} from "@/monitoring/schedules/weeklySpans"
import { HOUR_MS } from "@/utils/durations"
import { useFontScale } from "@/utils/fontScale"
import { useHourFormat } from "@/utils/i18n/useHourFormat"
import { RADIUS, SPACING, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { useScheduleFormatters } from "./useScheduleFormatters"

const AXIS_HOURS = [6, 12, 18]
const ROW_HEIGHT = 22
const TRACK_HEIGHT = 12
const MAX_FONT_SCALE = 1.5
const MAX_AXIS_FONT_SCALE = 1.3

const getDayPercent = (minutes: number): `${number}%` =>
  `${(minutes / DAY_MINUTES) * 100}%`

interface WeekDiagramProps {
  windows: ScheduleWindow[]
  timeZone: string
  nowMs: number
}

/** One bar a day with the monitored hours, and a marker at the Station's current time. */
export function WeekDiagram({
  windows,
  timeZone,
  nowMs,
}: WeekDiagramProps): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  const { weekdays } = useScheduleFormatters()
  const formatHour = useHourFormat()
  const height = ROW_HEIGHT * Math.min(useFontScale(), MAX_FONT_SCALE)
  const weeklySpans = listWeeklySpans(windows)
  const currentMinute = getMinuteOfWeek(convertToWallMs(timeZone, nowMs))
  const today = Math.floor(currentMinute / DAY_MINUTES)

  return (
    <View
      accessible
      role="img"
      aria-label={t("schedules.weekDiagram")}
      style={styles.diagram}
    >
      <View>
        {weekdays.map(({ day, shortName }) => (
          <View key={day} style={[styles.row, { height }]}>
            <Text
              variant="caption"
              color={day === today ? "onSurface" : "onSurfaceVariant"}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {shortName}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.tracks}>
        {weekdays.map(({ day }) => (
          <View key={day} style={[styles.row, { height }]}>
            <View
              style={[
                styles.track,
                { backgroundColor: theme.surfaceContainer },
              ]}
            >
              {listDaySpans(weeklySpans, day).map(({ start, end }) => (
                <View
                  key={start}
                  style={[
                    styles.span,
                    {
                      start: getDayPercent(start),
                      width: getDayPercent(end - start),
                      backgroundColor: theme.primary,
                    },
                  ]}
                />
              ))}
            </View>
            {day === today && (
              <View
                style={[
                  styles.marker,
                  {
                    start: getDayPercent(currentMinute % DAY_MINUTES),
                    backgroundColor: theme.onSurface,
                  },
                ]}
              />
            )}
          </View>
        ))}
        <View style={styles.axis}>
          {AXIS_HOURS.map((hour) => (
            <View key={hour} style={styles.axisLabel}>
              <Text
                variant="tab"
                color="onSurfaceVariant"
                isCentered
                maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
              >
                {formatHour(hour * HOUR_MS)}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  diagram: { flexDirection: "row", gap: SPACING.md, padding: SPACING.lg },
  tracks: { flex: 1 },
  row: { justifyContent: "center" },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.full,
    overflow: "hidden",
  },
  span: { position: "absolute", height: TRACK_HEIGHT, minWidth: 2 },
  marker: {
    position: "absolute",
    top: 1,
    bottom: 1,
    width: 3,
    marginStart: -1.5,
    borderRadius: RADIUS.full,
  },
  // Three labels a quarter wide, centred as a group, are centred on the quarters of the day.
  axis: { flexDirection: "row", justifyContent: "center", marginTop: 2 },
  axisLabel: { width: "25%" },
})
