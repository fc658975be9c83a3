import { StoredImage } from "@/components/Library/StoredImage"
import { Text } from "@/components/Ui/Text"
import { Touchable } from "@/components/Ui/Touchable"
import type { Snapshot } from "@/stores/snapshots"
import { MEDIA_COLORS, RADIUS, SPACING } from "@/utils/theme"
import { useAnnouncement } from "@/utils/useAnnouncement"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

export function SnapshotConfirmation({
  snapshot,
  onPress,
}: {
  snapshot: Snapshot
  onPress(): void
}): ReactElement {
  const { t } = useTranslation()
  useAnnouncement(t("snapshots.saved"))
  return (
    <Touchable
      aria-live="polite"
      label={t("snapshots.saved")}
      onPress={onPress}
      style={styles.confirmation}
    >
      <View style={styles.thumbnail}>
        <StoredImage path={snapshot.path} fit="cover" />
      </View>
      <Text variant="caption" maxFontSizeMultiplier={1.2}>
        {t("snapshots.saved")}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  confirmation: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingEnd: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: MEDIA_COLORS.control,
  },
  thumbnail: {
    width: 56,
    height: 40,
    borderRadius: RADIUS.field - SPACING.xs,
    overflow: "hidden",
  },
})
