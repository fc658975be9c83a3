import type { Timeline } from "@/api/schema"
import { Button } from "@/components/Ui/Button"
import { joinRanges } from "@/streaming/playback/coverage"
import type { SegmentPlayback } from "@/streaming/playback/SegmentPlayback"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"
import { createClipDraft, type ClipDraft } from "./clipRange"

interface SaveClipButtonProps {
  playback: SegmentPlayback
  timeline: Timeline
  onStart(draft: ClipDraft): void
}

/** Opens the clip editor at the playhead. It is disabled in a gap. */
export function SaveClipButton({
  playback,
  timeline,
  onStart,
}: SaveClipButtonProps): ReactElement {
  const { t } = useTranslation()
  const spans = joinRanges(timeline.segments)

  function createDraft(timeMs: number): ClipDraft | null {
    const span = spans.find(
      ({ startMs, endMs }) => startMs <= timeMs && timeMs <= endMs,
    )
    return span ? createClipDraft(span, timeMs) : null
  }

  const canSave = useStore(
    playback.store,
    ({ timeMs }) => createDraft(timeMs) !== null,
  )

  function startEditing(): void {
    playback.pause()
    const draft = createDraft(playback.store.getState().timeMs)
    if (!draft) return
    playback.seek(draft.range.startMs)
    onStart(draft)
  }

  return (
    <Button
      variant="secondary"
      icon="scissors"
      label={t("savedClips.create")}
      isDisabled={!canSave}
      onPress={startEditing}
    />
  )
}
