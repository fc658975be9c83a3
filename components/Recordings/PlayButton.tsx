import { Icon } from "@/components/Ui/Icon"
import { Touchable } from "@/components/Ui/Touchable"
import type { SegmentPlayback } from "@/streaming/playback/SegmentPlayback"
import { RADIUS, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { useStore } from "zustand"

export const PLAY_BUTTON_SIZE = 64

interface PlayButtonProps {
  playback: SegmentPlayback
  isDisabled?: boolean
}

export function PlayButton({
  playback,
  isDisabled = false,
}: PlayButtonProps): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  const isPlaying = useStore(playback.store, (state) => state.isPlaying)
  const backgroundColor = isDisabled ? theme.surfaceContainer : theme.primary
  return (
    <Touchable
      label={isPlaying ? t("recordings.pause") : t("recordings.play")}
      disabled={isDisabled}
      onPress={() => (isPlaying ? playback.pause() : playback.play())}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon
        name={isPlaying ? "pause" : "play"}
        size={26}
        color={isDisabled ? "outline" : "onPrimary"}
      />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
  },
})
