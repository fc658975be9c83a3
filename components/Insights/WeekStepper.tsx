import { PeriodStepper } from "@/components/Ui/PeriodStepper"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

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
  const recentLabels = [t("insights.thisWeek"), t("insights.lastWeek")]
  return (
    <PeriodStepper
      label={recentLabels.at(-weekOffset) ?? period}
      previous={{
        label: t("insights.previousWeek"),
        onPress: () => onChange(weekOffset - 1),
      }}
      next={{
        label: t("insights.nextWeek"),
        isDisabled: weekOffset === 0,
        onPress: () => onChange(weekOffset + 1),
      }}
      style={styles.stepper}
    />
  )
}

const styles = StyleSheet.create({ stepper: { flexGrow: 1, flexBasis: 200 } })
