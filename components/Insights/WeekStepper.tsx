import { IconButton } from "@/components/Ui/IconButton"
import { Text } from "@/components/Ui/Text"
import { RADIUS, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

interface WeekStepperProps {
  /** 0 is this week, and -1 last week. */
  weekOffset: number
  /** The dates of the week, shown before last week. */
  period: string
  onChange(weekOffset: number): void
}

export function WeekStepper({
  weekOffset,
  period,
  onChange,
}: WeekStepperProps): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  const recentLabels = [t("insights.thisWeek"), t("insights.lastWeek")]
  return (
    <View style={[styles.stepper, { backgroundColor: theme.surfaceContainer }]}>
      <IconButton
        icon="chevron-left"
        label={t("insights.previousWeek")}
        onPress={() => onChange(weekOffset - 1)}
      />
      <Text
        aria-live="polite"
        variant="caption"
        isCentered
        style={styles.label}
      >
        {recentLabels.at(-weekOffset) ?? period}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t("insights.nextWeek")}
        isDisabled={weekOffset === 0}
        onPress={() => onChange(weekOffset + 1)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: {
    flexGrow: 1,
    flexBasis: 200,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.full,
  },
  label: { flex: 1 },
})
