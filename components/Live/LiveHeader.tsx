import type { Station } from "@/api/schema"
import { BatteryChip } from "@/components/Station/BatteryChip"
import { Footnote } from "@/components/Ui/Footnote"
import { IconButton } from "@/components/Ui/IconButton"
import { Text } from "@/components/Ui/Text"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { SPACING } from "@/utils/theme"
import { useNow } from "@/utils/useNow"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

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
  const subtitle =
    startedAtMs === null ?
      t("live.encrypted")
    : t("live.encryptedTimer", {
        time: formatTimer(Math.max(0, nowMs - startedAtMs)),
      })

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-down"
        label={t("common.close")}
        onPress={onClose}
      />
      <View style={styles.summary}>
        <View style={styles.labels}>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
            {station.name}
          </Text>
          <Footnote icon="lock" text={subtitle} />
        </View>
        {station.lastHeartbeat !== null && (
          <BatteryChip battery={station} tone="neutral" />
        )}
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
    gap: SPACING.xs,
    paddingStart: SPACING.xs,
  },
  labels: { flexShrink: 1 },
})
