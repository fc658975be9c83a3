import { Icon } from "@/components/Ui/Icon"
import { playPressHaptic } from "@/utils/haptics"
import { RADIUS, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, StyleSheet, View } from "react-native"
import type { Presence } from "./usePresence"

const SIZES = {
  large: { diameter: 96, halo: 10, icon: 38 },
  medium: { diameter: 64, halo: 4, icon: 28 },
  small: { diameter: 52, halo: 4, icon: 24 },
}

/** How far a thumb may drift before the press ends. */
const PRESS_RETENTION_OFFSET = 80

/** Browser-only props: no delay before the press, and no context menu during it. */
const WEB_PRESS_PROPS = {
  delayPressIn: 0,
  onContextMenu: (event: { preventDefault(): void }) => event.preventDefault(),
}

interface TalkButtonProps {
  presence: Presence
  isDisabled: boolean
  size: keyof typeof SIZES
}

export function TalkButton({
  presence,
  isDisabled,
  size,
}: TalkButtonProps): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  const { diameter, halo, icon } = SIZES[size]
  const isMicrophoneOn = presence.talkStatus !== "idle"

  function startTalk(): void {
    presence.startTalk()
    playPressHaptic()
  }

  function stopTalk(): void {
    presence.stopTalk()
    playPressHaptic()
  }

  return (
    <Pressable
      role="button"
      aria-label={t("talk.hold")}
      disabled={isDisabled}
      onPressIn={startTalk}
      onPressOut={stopTalk}
      onBlur={presence.stopTalk}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      // A screen reader or a switch cannot hold, so its activation toggles.
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={isMicrophoneOn ? stopTalk : startTalk}
      {...WEB_PRESS_PROPS}
      style={[
        styles.round,
        {
          padding: halo,
          backgroundColor:
            isMicrophoneOn ? theme.errorContainer : theme.primaryContainer,
        },
        isDisabled && styles.disabled,
      ]}
    >
      <View
        style={[
          styles.round,
          {
            width: diameter,
            height: diameter,
            backgroundColor: isMicrophoneOn ? theme.error : theme.primary,
          },
        ]}
      >
        <Icon
          name={isMicrophoneOn ? "audio-lines" : "mic"}
          size={icon}
          color="onPrimary"
        />
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  round: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
  },
  disabled: { opacity: 0.35 },
})
