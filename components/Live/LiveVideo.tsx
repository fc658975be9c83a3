import type { Station } from "@/api/schema"
import { Button } from "@/components/Ui/Button"
import { Chip } from "@/components/Ui/Chip"
import { IconButton } from "@/components/Ui/IconButton"
import { Spacer } from "@/components/Ui/Spacer"
import { ZoomView } from "@/components/Ui/ZoomView"
import { AudioOutput } from "@/media/AudioOutput"
import { NightEnhanceLayer } from "@/media/NightEnhanceLayer"
import { VideoView } from "@/media/VideoView"
import type { VideoSize } from "@/media/viewTypes"
import { SPACING } from "@/utils/theme"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { LiveBadge } from "./LiveBadge"
import { NotLiveOverlay } from "./NotLiveOverlay"
import type { FullScreen } from "./useFullScreen"
import type { Live } from "./useLiveSession"
import { useLiveSound } from "./useLiveSound"

interface LiveVideoProps {
  station: Station
  live: Live
  fullScreen: FullScreen
  isEnhanced: boolean
  /** Silences the room while the owner talks, so that their voice cannot echo back. */
  isTalking: boolean
  onEnhanceFailure(): void
  onSizeChange(size: VideoSize): void
  topEnd: ReactNode
  bottomStart: ReactNode
  bottomEnd: ReactNode
}

/** The picture with its badge, sound and full-screen controls. It fills its parent. */
export function LiveVideo({
  station,
  live,
  fullScreen,
  isEnhanced,
  isTalking,
  onEnhanceFailure,
  onSizeChange,
  topEnd,
  bottomStart,
  bottomEnd,
}: LiveVideoProps): ReactElement {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const sound = useLiveSound()
  const { videoStream, audioStream } = live
  const isConnected = live.status === "connected"
  const safeAreaStyle = fullScreen.isActive && {
    marginTop: insets.top,
    marginBottom: insets.bottom,
    marginHorizontal: Math.max(insets.left, insets.right),
  }

  return (
    <>
      <ZoomView>
        {videoStream && (
          <VideoView
            stream={videoStream}
            fit="contain"
            onSizeChange={onSizeChange}
          />
        )}
        {videoStream && isEnhanced && isConnected && (
          <NightEnhanceLayer
            stream={videoStream}
            onFailure={onEnhanceFailure}
          />
        )}
      </ZoomView>
      {audioStream && (
        <AudioOutput
          stream={audioStream}
          isMuted={sound.isMuted || isTalking}
          onPlaybackBlocked={sound.handlePlaybackBlocked}
        />
      )}
      {!isConnected && <NotLiveOverlay station={station} live={live} />}

      <View style={[styles.controls, safeAreaStyle]}>
        <View style={[styles.row, styles.topRow]}>
          <View
            style={[
              styles.row,
              styles.chips,
              fullScreen.isActive && styles.fullScreenChips,
            ]}
          >
            <LiveBadge status={live.status} />
            {isEnhanced && isConnected && (
              <Chip icon="moon-star" label={t("nightEnhance.label")} />
            )}
          </View>
          {topEnd}
        </View>
        {isConnected && sound.isBlocked && (
          <View style={styles.unmute}>
            <Button
              icon="volume-2"
              label={t("live.unmute")}
              onPress={sound.toggleMuted}
            />
          </View>
        )}
        <View style={[styles.row, styles.bottomRow]}>
          {bottomStart}
          <Spacer />
          {isConnected && !sound.isBlocked && (
            <IconButton
              variant="media"
              icon={sound.isMuted ? "volume-x" : "volume-2"}
              label={sound.isMuted ? t("live.unmute") : t("live.mute")}
              onPress={sound.toggleMuted}
            />
          )}
          {fullScreen.canToggle && (isConnected || fullScreen.isActive) && (
            <IconButton
              variant="media"
              icon={fullScreen.isActive ? "minimize-2" : "maximize-2"}
              label={
                fullScreen.isActive ?
                  t("live.exitFullScreen")
                : t("live.fullScreen")
              }
              onPress={fullScreen.toggle}
            />
          )}
          {bottomEnd}
        </View>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  controls: {
    ...StyleSheet.absoluteFill,
    justifyContent: "space-between",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    pointerEvents: "box-none",
  },
  row: { flexDirection: "row", gap: SPACING.sm, pointerEvents: "box-none" },
  chips: { flex: 1, flexWrap: "wrap" },
  // Level with the battery chip, which is centred on the close button.
  fullScreenChips: { paddingTop: 7 },
  unmute: { alignSelf: "center", maxWidth: "100%" },
  topRow: { alignItems: "flex-start" },
  bottomRow: { alignItems: "center" },
})
