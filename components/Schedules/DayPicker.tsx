import { FieldError } from "@/components/Ui/FieldError"
import { Text } from "@/components/Ui/Text"
import { Touchable } from "@/components/Ui/Touchable"
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from "@/utils/theme"
import { useIsLargeText } from "@/utils/useIsLargeText"
import { useIsNarrowLayout } from "@/utils/useIsNarrowLayout"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { useScheduleFormatters, type Weekday } from "./useScheduleFormatters"

/** Longer names, such as the Arabic ones, need wider cells. */
const MAX_SHORT_NAME_LENGTH = 5

/** A narrow layout has no room for seven touch targets in a row. */
function useColumnCount(weekdays: Weekday[]): number {
  const isNarrow = useIsNarrowLayout()
  const isLargeText = useIsLargeText()
  const hasLongNames = weekdays.some(
    ({ shortName }) => shortName.length > MAX_SHORT_NAME_LENGTH,
  )
  if (isLargeText) return hasLongNames ? 3 : 4
  return isNarrow || hasLongNames ? 4 : 7
}

interface DayPickerProps {
  days: number[]
  onChange(days: number[]): void
  error?: string
}

export function DayPicker({
  days,
  onChange,
  error,
}: DayPickerProps): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  const { weekdays } = useScheduleFormatters()
  // Rounded down, so that rounding errors cannot wrap the last cell of a row.
  const cellPercent = Math.floor(10_000 / useColumnCount(weekdays)) / 100
  return (
    <View role="group" aria-label={t("schedules.days")} style={styles.field}>
      <Text variant="caption" color="onSurfaceVariant" style={styles.label}>
        {t("schedules.days")}
      </Text>
      <View style={styles.days}>
        {weekdays.map(({ day, name, shortName }) => {
          const isSelected = days.includes(day)
          const otherDays = days.filter((other) => other !== day)
          const backgroundColor =
            isSelected ? theme.onSurface : theme.surfaceContainer
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-checked={isSelected}
              label={name}
              onPress={() => onChange(isSelected ? otherDays : [...days, day])}
              style={[styles.cell, { minWidth: `${cellPercent}%` }]}
            >
              <View style={[styles.day, { backgroundColor }]}>
                <Text
                  variant="caption"
                  color={isSelected ? "background" : "onSurface"}
                >
                  {shortName}
                </Text>
              </View>
            </Touchable>
          )
        })}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  label: { paddingHorizontal: SPACING.lg },
  days: { flexDirection: "row", flexWrap: "wrap" },
  // Padding instead of a gap keeps the space between two days pressable.
  cell: { padding: 2 },
  day: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 2,
    borderRadius: RADIUS.full,
  },
})
