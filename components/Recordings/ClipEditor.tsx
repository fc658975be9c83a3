import { useSaveClip } from "@/api/recordings"
import type { Clip, TimelineEvent } from "@/api/schema"
import { useErrorMessage } from "@/api/useErrorMessage"
import { Button } from "@/components/Ui/Button"
import { Card } from "@/components/Ui/Card"
import { FieldError } from "@/components/Ui/FieldError"
import { Text } from "@/components/Ui/Text"
import { showToast } from "@/components/Ui/Toast"
import type { TimeRange } from "@/streaming/playback/coverage"
import type { SegmentPlayback } from "@/streaming/playback/SegmentPlayback"
import { playSuccessHaptic } from "@/utils/haptics"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { createId } from "@/utils/ids"
import { SPACING } from "@/utils/theme"
import { useFocusEffect } from "@react-navigation/native"
import { useEffect, useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { BackHandler, Platform, StyleSheet, View } from "react-native"
import { MAX_CLIP_DURATION_MS, type ClipDraft } from "./clipRange"
import { PlayButton } from "./PlayButton"
import { TrimBar } from "./TrimBar"

interface ClipEditorProps {
  playback: SegmentPlayback
  stationId: string
  initialDraft: ClipDraft
  events: TimelineEvent[]
  onSaved(clip: Clip): void
  onCancel(): void
}

export function ClipEditor({
  playback,
  stationId,
  initialDraft,
  events,
  onSaved,
  onCancel,
}: ClipEditorProps): ReactElement {
  const { t } = useTranslation()
  const { formatTimer } = useFormatters()
  const getErrorMessage = useErrorMessage()
  const saveClip = useSaveClip()
  // The id changes with the range, so that only a retry of the same clip is deduplicated.
  const [{ id, range }, setClip] = useState(() => ({
    id: createId(),
    range: initialDraft.range,
  }))

  useEffect(() => {
    playback.setPlaybackRange(range)
    return () => playback.setPlaybackRange(null)
  }, [playback, range])

  useFocusEffect(() => {
    if (Platform.OS !== "android") return
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        onCancel()
        return true
      },
    )
    return () => subscription.remove()
  })

  function changeRange(nextRange: TimeRange): void {
    if (nextRange.startMs !== range.startMs || nextRange.endMs !== range.endMs)
      setClip({ id: createId(), range: nextRange })
  }

  function handleSaved(clip: Clip): void {
    playSuccessHaptic()
    showToast({ tone: "success", icon: "check", title: t("savedClips.saved") })
    onSaved(clip)
  }

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.summary}>
          <View style={styles.labels}>
            <Text role="timer" variant="heading" isTabular>
              {formatTimer(range.endMs - range.startMs)}
            </Text>
            <Text variant="caption" color="onSurfaceVariant">
              {t("savedClips.trimHint", { count: MAX_CLIP_DURATION_MS / 1000 })}
            </Text>
          </View>
          <PlayButton playback={playback} />
        </View>
        <TrimBar
          playback={playback}
          draft={{ bounds: initialDraft.bounds, range }}
          events={events}
          onChange={changeRange}
        />
      </Card>
      {saveClip.error && (
        <FieldError message={getErrorMessage(saveClip.error)} />
      )}
      <Button
        icon="check"
        label={t("savedClips.save")}
        isLoading={saveClip.isPending}
        onPress={() =>
          saveClip.mutate(
            { id, stationId, ...range },
            { onSuccess: handleSaved },
          )
        }
      />
      <Button
        variant="secondary"
        label={t("common.cancel")}
        onPress={onCancel}
      />
    </>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: SPACING.lg },
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
  },
  labels: { flex: 1 },
})
