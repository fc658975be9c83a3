import type { Station, Timeline } from "@/api/schema"
import { Button } from "@/components/Ui/Button"
import type { SegmentPlayback } from "@/streaming/playback/SegmentPlayback"
import { useNow } from "@/utils/useNow"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"
import { getMissingReason } from "./eventRecording"
import { MISSING_REASONS } from "./missingReasons"
import { StageMessage } from "./StageMessage"

interface GapMessageProps {
  playback: SegmentPlayback
  station: Station
  timeline: Timeline
  eventTimeMs: number | undefined
  onShowDay(timeMs: number): void
}

/** Says why there is no picture at the playhead. */
export function GapMessage({
  playback,
  station,
  timeline,
  eventTimeMs,
  onShowDay,
}: GapMessageProps): ReactElement {
  const { t } = useTranslation()
  const nowMs = useNow(60_000)
  const isAtEvent = useStore(
    playback.store,
    ({ timeMs }) => timeMs === eventTimeMs,
  )
  const { segments, latestEndMs } = timeline

  if (isAtEvent && eventTimeMs !== undefined) {
    const { icon, titleKey, descriptionKey } =
      MISSING_REASONS[getMissingReason(station, timeline, eventTimeMs, nowMs)]
    return (
      <StageMessage
        icon={icon}
        title={t(titleKey)}
        description={t(descriptionKey)}
      />
    )
  }
  if (segments.length > 0)
    return <StageMessage icon="video-off" title={t("recordings.gap.title")} />
  return (
    <StageMessage icon="video-off" title={t("recordings.emptyDay")}>
      {latestEndMs !== null && (
        <Button
          variant="secondary"
          label={t("recordings.showLatest")}
          onPress={() => onShowDay(latestEndMs - 1)}
        />
      )}
    </StageMessage>
  )
}
