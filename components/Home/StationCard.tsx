import type { Station } from "@/api/schema"
import { StationPreview } from "@/components/Station/StationPreview"
import { Card } from "@/components/Ui/Card"
import { Footnote } from "@/components/Ui/Footnote"
import { Icon } from "@/components/Ui/Icon"
import { IconButton } from "@/components/Ui/IconButton"
import { Text } from "@/components/Ui/Text"
import { Touchable } from "@/components/Ui/Touchable"
import { useIsDisconnected } from "@/components/Viewer/viewerContext"
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from "@/utils/theme"
import { useIsLargeText } from "@/utils/useIsLargeText"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { LastEventNote } from "./LastEventNote"

interface StationCardProps {
  station: Station
  onWatch(): void
  onOpenDetails(): void
}

export function StationCard({
  station,
  onWatch,
  onOpenDetails,
}: StationCardProps): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  const isLargeText = useIsLargeText()
  const canWatch = !useIsDisconnected() && !station.locked
  const { name } = station

  // The watch button lies behind the content, so that screen readers reach the status and battery.
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Touchable
        label={t("home.watch", { name })}
        disabled={!canWatch}
        onPress={onWatch}
        style={StyleSheet.absoluteFill}
        pressedStyle={{ backgroundColor: theme.surfaceContainer }}
      />
      <View style={styles.passive}>
        <StationPreview station={station} />
      </View>
      <View style={[styles.footer, isLargeText && styles.wrappedFooter]}>
        <View
          style={[
            styles.labels,
            styles.passive,
            isLargeText && styles.fullWidth,
          ]}
        >
          <Text role="heading" variant="heading">
            {name}
          </Text>
          {station.locked ?
            <Footnote icon="lock" text={t("home.locked")} />
          : <LastEventNote lastEvent={station.lastEvent} />}
        </View>
        <IconButton
          icon="ellipsis"
          label={t("station.detailsNamed", { name })}
          onPress={onOpenDetails}
        />
        <View
          style={[
            styles.playIcon,
            styles.passive,
            {
              backgroundColor:
                canWatch ? theme.primary : theme.surfaceContainer,
            },
          ]}
        >
          <Icon
            name="play"
            size={20}
            color={canWatch ? "onPrimary" : "outline"}
          />
        </View>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  passive: { pointerEvents: "none" },
  footer: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    pointerEvents: "box-none",
  },
  wrappedFooter: { flexWrap: "wrap", justifyContent: "flex-end" },
  fullWidth: { flexBasis: "100%" },
  labels: { flex: 1, gap: 2 },
  playIcon: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
  },
})
