import { Button } from "@/components/Ui/Button"
import { Card } from "@/components/Ui/Card"
import { FieldError } from "@/components/Ui/FieldError"
import { Footnote } from "@/components/Ui/Footnote"
import {
  appendLevel,
  LevelMeter,
  SILENT_LEVELS,
} from "@/components/Ui/LevelMeter"
import { Notice } from "@/components/Ui/Notice"
import { PermissionActions } from "@/components/Ui/PermissionActions"
import { Text } from "@/components/Ui/Text"
import {
  CaptureError,
  MAX_CLIP_DURATION_SEC,
  type EncodedClip,
} from "@/media/captureTypes"
import { useClipRecorder } from "@/media/useClipRecorder"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { SPACING } from "@/utils/theme"
import { useIsFocused } from "@react-navigation/native"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

export function ClipRecorderPanel({
  onRecorded,
}: {
  onRecorded(clip: EncodedClip): void
}): ReactElement {
  const { t } = useTranslation()
  const { formatTimer } = useFormatters()
  const [levels, setLevels] = useState(SILENT_LEVELS)
  const [error, setError] = useState<unknown>(null)
  const isFocused = useIsFocused()
  const recorder = useClipRecorder({
    isFocused,
    onLevel: (decibels) =>
      setLevels((previousLevels) => appendLevel(previousLevels, decibels)),
    onRecorded,
    onError: setError,
  })
  const isRecording = recorder.status === "recording"

  function startRecording(): void {
    setError(null)
    void recorder.startRecording()
  }

  if (error instanceof CaptureError) {
    return (
      <Notice
        icon="mic-off"
        tone="warning"
        title={t("permissions.microphone.denied")}
        description={t("clips.microphoneReason")}
      >
        <PermissionActions onRetry={startRecording} />
      </Notice>
    )
  }

  return (
    <>
      <Text color="onSurfaceVariant">{t("clips.recordHint")}</Text>
      <Card style={styles.card}>
        <Text
          role="timer"
          variant="display"
          color={isRecording ? "error" : "onSurface"}
          maxFontSizeMultiplier={1}
          isCentered
          isTabular
        >
          {formatTimer(recorder.elapsedMs)}
        </Text>
        <LevelMeter levels={levels} label={t("live.soundLevel")} />
        <Footnote
          icon="timer"
          text={t("clips.maxDuration", { count: MAX_CLIP_DURATION_SEC })}
          isCentered
        />
      </Card>
      {error !== null && (
        <FieldError message={t("permissions.microphone.unavailable")} />
      )}
      {isRecording ?
        <Button
          variant="destructive"
          icon="square"
          label={t("clips.stopRecording")}
          onPress={recorder.stopRecording}
        />
      : <Button
          icon="mic"
          label={t("clips.startRecording")}
          isLoading={recorder.status === "busy"}
          onPress={startRecording}
        />
      }
      <Footnote
        icon="shield-check"
        text={t("clips.microphoneReason")}
        isCentered
      />
    </>
  )
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.screen,
    padding: SPACING.screen,
    paddingTop: SPACING.xxl,
  },
})
