import type { Station } from "@/api/schema"
import { Button } from "@/components/Ui/Button"
import { IconButton } from "@/components/Ui/IconButton"
import { AudioOutput } from "@/media/AudioOutput"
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
import { ZoomView } from "./ZoomView"

interface LiveVideoProps {
  station: Station
  live: Live
  fullScreen: FullScreen
  onSizeChange(size: VideoSize): void
  /** Shown opposite the badge. */
  topEnd?: ReactNode
}

/** The picture with its badge, sound and full-screen controls. It fills its parent. */
export function LiveVideo({
  station,
  live,
  fullScreen,
  onSizeChange,
  topEnd,
}: LiveVideoProps): ReactElement {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const sound = useLiveSound()
  const isConnected = live.status === "connected"
  const safeAreaStyle = fullScreen.isActive && {
    marginTop: insets.top,
    marginBottom: insets.bottom,
    marginHorizontal: Math.max(insets.left, insets.right),
  }

  return (
    <>
      <ZoomView>
        {live.videoStream && (
          <VideoView
            stream={live.videoStream}
            fit="contain"
            onSizeChange={onSizeChange}
          />
        )}
      </ZoomView>
      {live.audioStream && (
        <AudioOutput
          stream={live.audioStream}
          isMuted={sound.isMuted}
          onPlaybackBlocked={sound.handlePlaybackBlocked}
        />
      )}
      {!isConnected && <NotLiveOverlay station={station} live={live} />}

      <View style={[styles.controls, safeAreaStyle]}>
        <View style={[styles.row, styles.topRow]}>
          <LiveBadge status={live.status} />
          {topEnd}
        </View>
        <View style={[styles.row, styles.bottomRow]}>
          {isConnected &&
            (sound.isBlocked ?
              <Button
                icon="volume-2"
                label={t("live.unmute")}
                onPress={sound.toggleMuted}
              />
            : <IconButton
                variant="media"
                icon={sound.isMuted ? "volume-x" : "volume-2"}
                label={sound.isMuted ? t("live.unmute") : t("live.mute")}
                onPress={sound.toggleMuted}
              />)}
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
        </View>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  controls: {
    ...StyleSheet.absoluteFill,
    justifyContent: "space-between",
    padding: SPACING.lg,
    pointerEvents: "box-none",
  },
  row: { flexDirection: "row", gap: SPACING.sm, pointerEvents: "box-none" },
  topRow: { alignItems: "flex-start", justifyContent: "space-between" },
  bottomRow: { alignItems: "center", justifyContent: "flex-end" },
})
