import type { Clip } from "@/api/schema"
import { useStation } from "@/api/stations"
import { Card } from "@/components/Ui/Card"
import { Icon } from "@/components/Ui/Icon"
import { Text } from "@/components/Ui/Text"
import { Touchable } from "@/components/Ui/Touchable"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { MEDIA_COLORS, RADIUS, SPACING } from "@/utils/theme"
import { useIsLargeText } from "@/utils/useIsLargeText"
import { Image } from "expo-image"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

interface SavedClipRowProps {
  clip: Clip
  nowMs: number
  onPress(): void
}

export function SavedClipRow({
  clip,
  nowMs,
  onPress,
}: SavedClipRowProps): ReactElement {
  const { t } = useTranslation()
  const { formatDateTime, formatTimer } = useFormatters()
  const isLargeText = useIsLargeText()
  const name = useStation(clip.stationId)?.name ?? t("recordings.station")
  const recordedText = t("recordings.recordedAt", {
    time: formatDateTime(clip.startMs, nowMs),
  })
  const durationText = formatTimer(clip.endMs - clip.startMs)
  return (
    <Card>
      <Touchable
        label={[name, recordedText, durationText].join(", ")}
        onPress={onPress}
        style={isLargeText ? styles.column : styles.row}
      >
        <Image
          accessibilityLabel=""
          source={clip.thumbnailUri}
          cachePolicy="memory"
          style={[styles.thumbnail, isLargeText && styles.largeThumbnail]}
        />
        <View style={!isLargeText && styles.labels}>
          <Text variant="label">{name}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {recordedText}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" isTabular>
            {durationText}
          </Text>
        </View>
        {!isLargeText && (
          <Icon name="chevron-right" size={18} color="onSurfaceVariant" />
        )}
      </Touchable>
    </Card>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
  },
  column: { gap: SPACING.md, padding: SPACING.lg },
  thumbnail: {
    width: 96,
    height: 64,
    borderRadius: RADIUS.tile,
    backgroundColor: MEDIA_COLORS.backdrop,
  },
  largeThumbnail: { width: 144, height: 96 },
  labels: { flex: 1 },
})
