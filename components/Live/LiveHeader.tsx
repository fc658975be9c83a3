import type { Station } from "@/api/schema"
import { BatteryChip } from "@/components/Station/BatteryChip"
import { Footnote } from "@/components/Ui/Footnote"
import { IconButton } from "@/components/Ui/IconButton"
import { Text } from "@/components/Ui/Text"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { SPACING } from "@/utils/theme"
import { useIsLargeText } from "@/utils/useIsLargeText"
import { useNow } from "@/utils/useNow"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, useWindowDimensions, View } from "react-native"

/** Larger text would take the height of the picture and the talk button. */
const MAX_FONT_SCALE = 1.3
const NARROW_WINDOW_WIDTH = 380

interface LiveHeaderProps {
  station: Station
  /** Null while no Session is running. */
  startedAtMs: number | null
  onClose(): void
  onOpenDetails(): void
}

export function LiveHeader({
  station,
  startedAtMs,
  onClose,
  onOpenDetails,
}: LiveHeaderProps): ReactElement {
  const { t } = useTranslation()
  const { formatTimer } = useFormatters()
  const nowMs = useNow(500)
  const { width } = useWindowDimensions()
  // The subtitle then takes a line of its own, and the battery chip stays beside the name.
  const isNarrow = useIsLargeText() || width < NARROW_WINDOW_WIDTH
  const subtitle =
    startedAtMs === null ?
      t("live.encrypted")
    : t("live.encryptedTimer", {
        time: formatTimer(Math.max(0, nowMs - startedAtMs)),
      })
  const footnote = (
    <Footnote
      icon="lock"
      text={subtitle}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    />
  )

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-down"
        label={t("common.close")}
        onPress={onClose}
      />
      <View style={styles.summary}>
        <View style={styles.labels}>
          <Text
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {station.name}
          </Text>
          {!isNarrow && footnote}
        </View>
        {station.lastHeartbeat !== null && (
          <BatteryChip battery={station} tone="neutral" />
        )}
        {isNarrow && <View style={styles.fullLine}>{footnote}</View>}
      </View>
      <IconButton
        icon="ellipsis"
        label={t("station.details")}
        onPress={onOpenDetails}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  // A battery chip that does not fit wraps below the labels instead of squeezing them.
  summary: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.xs,
    paddingStart: SPACING.xs,
  },
  fullLine: { width: "100%" },
  labels: { flexShrink: 1 },
})
