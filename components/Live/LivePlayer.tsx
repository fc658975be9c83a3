import type { Station } from "@/api/schema"
import { DataSaverRow } from "@/components/Settings/DataSaverRow"
import { BatteryChip } from "@/components/Station/BatteryChip"
import { CameraFacingRow } from "@/components/Station/CameraFacingRow"
import { Footnote } from "@/components/Ui/Footnote"
import { IconButton } from "@/components/Ui/IconButton"
import { Section } from "@/components/Ui/Section"
import { useWakeLock } from "@/media/useWakeLock"
import type { VideoSize } from "@/media/viewTypes"
import {
  MEDIA_COLORS,
  RADIUS,
  SPACING,
  useIsWideLayout,
  useTheme,
} from "@/utils/theme"
import { StatusBar } from "expo-status-bar"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native"
import { SafeAreaView } from "react-native-safe-area-context"
import { LiveHeader } from "./LiveHeader"
import { LiveVideo } from "./LiveVideo"
import { useFullScreen } from "./useFullScreen"
import { useLiveSession } from "./useLiveSession"

/** Tall enough for the not-live message over a landscape picture. */
const MIN_STAGE_HEIGHT = 290
const MAX_STAGE_HEIGHT_RATIO = 0.6

interface LivePlayerProps {
  station: Station
  onClose(): void
  onOpenDetails(): void
}

export function LivePlayer({
  station,
  onClose,
  onOpenDetails,
}: LivePlayerProps): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  const window = useWindowDimensions()
  const isWide = useIsWideLayout()
  const live = useLiveSession(station.id)
  const fullScreen = useFullScreen()
  const [aspectRatio, setAspectRatio] = useState(16 / 9)
  useWakeLock()

  function handleSizeChange({ width, height }: VideoSize): void {
    if (height > 0) setAspectRatio(width / height)
  }

  const stageHeight = Math.max(
    MIN_STAGE_HEIGHT,
    Math.min(
      window.width / aspectRatio,
      window.height * MAX_STAGE_HEIGHT_RATIO,
    ),
  )
  const stageStyle =
    fullScreen.isActive ? styles.fill
    : isWide ? styles.wideStage
    : { height: stageHeight }

  // One tree serves every layout, so that a rotation does not remount the video.
  return (
    <SafeAreaView
      edges={fullScreen.isActive ? [] : undefined}
      style={[styles.fill, { backgroundColor: theme.background }]}
    >
      {fullScreen.isActive && <StatusBar hidden />}
      {!fullScreen.isActive && (
        <LiveHeader
          station={station}
          startedAtMs={live.status === "ended" ? null : live.startedAtMs}
          onClose={onClose}
          onOpenDetails={onOpenDetails}
        />
      )}
      <View style={[styles.fill, isWide && styles.wideBody]}>
        <View style={[styles.stage, stageStyle]}>
          <LiveVideo
            station={station}
            live={live}
            fullScreen={fullScreen}
            onSizeChange={handleSizeChange}
            topEnd={
              fullScreen.isActive && (
                <View style={styles.fullScreenControls}>
                  <BatteryChip battery={station} />
                  <IconButton
                    variant="media"
                    icon="x"
                    label={t("common.close")}
                    onPress={onClose}
                  />
                </View>
              )
            }
          />
        </View>
        {!fullScreen.isActive && (
          <ScrollView
            style={isWide && styles.widePanel}
            contentContainerStyle={styles.panel}
          >
            <Section>
              <CameraFacingRow station={station} />
              <DataSaverRow />
            </Section>
            <Footnote icon="zoom-in" text={t("live.zoomHint")} isCentered />
          </ScrollView>
        )}
      </View>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { overflow: "hidden", backgroundColor: MEDIA_COLORS.backdrop },
  panel: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.screen },
  wideBody: { flexDirection: "row" },
  wideStage: {
    flex: 1,
    marginStart: SPACING.screen,
    marginBottom: SPACING.screen,
    borderRadius: RADIUS.card,
  },
  widePanel: { flexGrow: 0, width: 380 },
  fullScreenControls: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
})
