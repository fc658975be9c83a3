import { FieldError } from "@/components/Ui/FieldError"
import { Text } from "@/components/Ui/Text"
import { Touchable } from "@/components/Ui/Touchable"
import { RADIUS, SPACING, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { useScheduleFormatters } from "./useScheduleFormatters"

/** Seven fill the width of a common phone. */
const DAY_SIZE = 46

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
              style={[styles.day, { backgroundColor }]}
            >
              <Text
                variant="caption"
                color={isSelected ? "background" : "onSurface"}
              >
                {shortName}
              </Text>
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
  days: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
  day: {
    minWidth: DAY_SIZE,
    minHeight: DAY_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
  },
})
