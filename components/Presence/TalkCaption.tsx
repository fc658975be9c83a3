import { Text } from "@/components/Ui/Text"
import type { UplinkState } from "@/streaming/viewer/Uplink"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

interface TalkCaptionProps {
  talkStatus: UplinkState["talkStatus"]
  /** Null for a plan without a limit. */
  remainingSec: number | null
  isBesideButton?: boolean
}

/** Says whether the microphone is on, and how much of the allowance is left. */
export function TalkCaption({
  talkStatus,
  remainingSec,
  isBesideButton = false,
}: TalkCaptionProps): ReactElement {
  const { t } = useTranslation()
  const isMicrophoneOn = talkStatus !== "idle"
  const isExhausted = remainingSec === 0 && !isMicrophoneOn

  function getTitle(): string {
    if (talkStatus === "talking") return t("talk.talking")
    if (talkStatus === "starting") return t("talk.starting")
    return isExhausted ? t("talk.exhausted") : t("talk.hold")
  }

  function getDetail(): string {
    if (isExhausted) return t("talk.upgradeHint")
    if (remainingSec === null)
      return isMicrophoneOn ? t("talk.micOn") : t("talk.micOff")
    return isMicrophoneOn ?
        t("talk.micOnRemaining", { count: remainingSec })
      : t("talk.micOffRemaining", { count: remainingSec })
  }

  return (
    <View style={isBesideButton && styles.beside}>
      <Text
        aria-live="polite"
        variant="label"
        color={isMicrophoneOn ? "error" : "onSurface"}
        isCentered={!isBesideButton}
      >
        {getTitle()}
      </Text>
      <Text
        variant="caption"
        color="onSurfaceVariant"
        isCentered={!isBesideButton}
        isTabular
      >
        {getDetail()}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  beside: { flex: 1 },
})
