import { Button } from "@/components/Ui/Button"
import { Chip } from "@/components/Ui/Chip"
import { DarkTheme } from "@/components/Ui/DarkTheme"
import { IconButton } from "@/components/Ui/IconButton"
import { useFormatters } from "@/utils/i18n/useFormatters"
import {
  MEDIA_COLORS,
  RADIUS,
  SPACING,
  THEMES,
  useIsPhoneLandscape,
} from "@/utils/theme"
import { useEffect, useState, type ReactElement, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native"
import { useStore } from "zustand"
import { StageMessage } from "./StageMessage"
import type { MountedPlayback } from "./usePlayback"

const ASPECT_RATIO = 16 / 9
/** Leaves room for the timeline below. */
const MAX_WINDOW_HEIGHT_RATIO = 0.48
/** The timeline is beside the picture. */
const PHONE_LANDSCAPE_HEIGHT_RATIO = 0.6
/** A shorter wait, as at each seek, shows no spinner. */
const SPINNER_DELAY_MS = 400

interface PlaybackStageProps extends MountedPlayback {
  /** Shown over the bottom of the picture. */
  caption?: ReactNode
  /** Shown where there is no recording. */
  children?: ReactNode
}

function DelayedSpinner(): ReactElement | null {
  const { t } = useTranslation()
  const [isVisible, setVisible] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setVisible(true), SPINNER_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])
  if (!isVisible) return null
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      size="large"
      color={THEMES.dark.onSurface}
    />
  )
}

/** The picture, which is always labelled as recorded, or the reason why there is none. */
export function PlaybackStage({
  playback,
  views,
  caption,
  children,
}: PlaybackStageProps): ReactElement {
  const { t } = useTranslation()
  const { formatTimeWithSeconds } = useFormatters()
  const { store } = playback
  const status = useStore(store, (state) => state.status)
  const isMuted = useStore(store, (state) => state.isMuted)
  const visibleIndex = useStore(store, (state) => state.visiblePlayerIndex)
  const frameSecondMs = useStore(
    store,
    ({ frameTimeMs }) => frameTimeMs && frameTimeMs - (frameTimeMs % 1000),
  )
  const [width, setWidth] = useState(0)
  const heightRatio =
    useIsPhoneLandscape() ?
      PHONE_LANDSCAPE_HEIGHT_RATIO
    : MAX_WINDOW_HEIGHT_RATIO
  const maxHeight = useWindowDimensions().height * heightRatio
  // A minimum, so that a long message in large text can make the stage taller.
  const minHeight = Math.min(width / ASPECT_RATIO, maxHeight)
  const hasFrame = frameSecondMs !== null

  return (
    <DarkTheme>
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.stage, { minHeight }]}
      >
        {views.map((view, index) => (
          <View
            key={index}
            style={[
              styles.layer,
              !(hasFrame && index === visibleIndex) && styles.hidden,
            ]}
          >
            {view}
          </View>
        ))}
        {status === "loading" && <DelayedSpinner />}
        {status === "gap" && children}
        {status === "error" && (
          <StageMessage icon="cloud-off" title={t("recordings.playFailed")}>
            <Button
              variant="secondary"
              label={t("common.retry")}
              onPress={() => playback.play()}
            />
          </StageMessage>
        )}
        {hasFrame && (
          <View style={styles.overlay}>
            <Chip
              label={t("recordings.recordedAt", {
                time: formatTimeWithSeconds(frameSecondMs),
              })}
            />
            <IconButton
              variant="media"
              icon={isMuted ? "volume-x" : "volume-2"}
              label={isMuted ? t("live.unmute") : t("live.mute")}
              onPress={() => playback.setMuted(!isMuted)}
            />
          </View>
        )}
        <View style={styles.caption}>{caption}</View>
      </View>
    </DarkTheme>
  )
}

const styles = StyleSheet.create({
  stage: {
    justifyContent: "center",
    borderRadius: RADIUS.card,
    overflow: "hidden",
    backgroundColor: THEMES.dark.surface,
  },
  layer: {
    ...StyleSheet.absoluteFill,
    backgroundColor: MEDIA_COLORS.backdrop,
  },
  caption: { position: "absolute", bottom: SPACING.md, start: SPACING.md },
  hidden: { opacity: 0 },
  overlay: {
    position: "absolute",
    top: SPACING.sm,
    start: SPACING.md,
    end: SPACING.sm,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
})
