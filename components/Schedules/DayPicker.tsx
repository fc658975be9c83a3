import { FieldError } from "@/components/Ui/FieldError"
import { Text } from "@/components/Ui/Text"
import { Touchable } from "@/components/Ui/Touchable"
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { useScheduleFormatters } from "./useScheduleFormatters"

/** A narrower window has no room for seven touch targets, and shows rows of four and three. */
const MIN_SINGLE_ROW_WIDTH = 7 * MIN_TOUCH_SIZE + 2 * SPACING.screen
/** So do longer names, such as the Arabic ones. */
const MAX_SINGLE_ROW_NAME_LENGTH = 5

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
  const isSingleRow =
    useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH &&
    weekdays.every(
      ({ shortName }) => shortName.length <= MAX_SINGLE_ROW_NAME_LENGTH,
    )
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
              style={[
                styles.cell,
                { minWidth: isSingleRow ? "14.28%" : "25%" },
              ]}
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
