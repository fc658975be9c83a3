import { Button } from "@/components/Ui/Button"
import { StackHeader } from "@/components/Ui/Header"
import { Notice } from "@/components/Ui/Notice"
import { Screen } from "@/components/Ui/Screen"
import { updatePreferences, usePreference } from "@/stores/preferences"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Platform } from "react-native"

/** WebRTC's audio device on iOS opens the microphone even for playback, so iOS asks for it. */
export function useNeedsMicrophoneNotice(): boolean {
  return !usePreference("hasSeenMicrophoneNotice") && Platform.OS === "ios"
}

export function MicrophoneNotice({
  stationName,
}: {
  stationName: string
}): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen header={<StackHeader title={stationName} />}>
      <Notice
        icon="mic"
        title={t("live.microphoneTitle")}
        description={t("live.microphoneDescription")}
      >
        <Button
          label={t("common.continue")}
          onPress={() => updatePreferences({ hasSeenMicrophoneNotice: true })}
        />
      </Notice>
    </Screen>
  )
}
