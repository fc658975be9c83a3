import { Footnote } from "@/components/Ui/Footnote"
import { IconButton } from "@/components/Ui/IconButton"
import { Text } from "@/components/Ui/Text"
import { SPACING } from "@/utils/theme"
import { useIsLargeText } from "@/utils/useIsLargeText"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

interface FleetHeaderProps {
  hasTiles: boolean
  onClose(): void
}

export function FleetHeader({
  hasTiles,
  onClose,
}: FleetHeaderProps): ReactElement {
  const { t } = useTranslation()
  // FleetGrid then shows the hint below the tiles, where it scrolls.
  const isLargeText = useIsLargeText()
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-down"
        label={t("common.close")}
        onPress={onClose}
      />
      <View style={styles.labels}>
        <Text role="heading" variant="heading">
          {t("fleet.title")}
        </Text>
        {hasTiles && !isLargeText && (
          <Footnote icon="volume-x" text={t("fleet.hint")} />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  labels: { flex: 1 },
})
