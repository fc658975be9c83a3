import { IconButton } from "@/components/Ui/IconButton"
import { Text } from "@/components/Ui/Text"
import type { TimeRange } from "@/streaming/playback/coverage"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { RADIUS, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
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
  const theme = useTheme()
  const { formatShortDay } = useFormatters()
  const today = getDayRange(nowMs)

  function getLabel(): string {
    if (day.startMs === today.startMs) return t("common.today")
    if (day.endMs === today.startMs) return t("common.yesterday")
    return formatShortDay(day.startMs)
  }

  return (
    <View style={[styles.pill, { backgroundColor: theme.surfaceContainer }]}>
      <IconButton
        icon="chevron-left"
        label={t("recordings.previousDay")}
        isDisabled={day.startMs <= nowMs - RETENTION_MS}
        onPress={() => onShowDay(day.startMs - 1)}
      />
      <Text aria-live="polite" variant="caption" isCentered>
        {getLabel()}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t("recordings.nextDay")}
        isDisabled={day.endMs > nowMs}
        onPress={() => onShowDay(day.endMs)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "70%",
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.full,
  },
})
