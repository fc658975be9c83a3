import { PeriodStepper } from "@/components/Ui/PeriodStepper"
import type { TimeRange } from "@/streaming/playback/coverage"
import { useFormatters } from "@/utils/i18n/useFormatters"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { getDayRange, RETENTION_MS } from "./days"

interface DaySwitcherProps {
  day: TimeRange
  nowMs: number
  onShowDay(timeMs: number): void
}

export function DaySwitcher({
  day,
  nowMs,
  onShowDay,
}: DaySwitcherProps): ReactElement {
  const { t } = useTranslation()
  const { formatShortDay } = useFormatters()
  const today = getDayRange(nowMs)

  function getLabel(): string {
    if (day.startMs === today.startMs) return t("common.today")
    if (day.endMs === today.startMs) return t("common.yesterday")
    return formatShortDay(day.startMs)
  }

  return (
    <PeriodStepper
      label={getLabel()}
      previous={{
        label: t("recordings.previousDay"),
        isDisabled: day.startMs <= nowMs - RETENTION_MS,
        onPress: () => onShowDay(day.startMs - 1),
      }}
      next={{
        label: t("recordings.nextDay"),
        isDisabled: day.endMs > nowMs,
        onPress: () => onShowDay(day.endMs),
      }}
      style={styles.stepper}
    />
  )
}

const styles = StyleSheet.create({ stepper: { maxWidth: "100%" } })
