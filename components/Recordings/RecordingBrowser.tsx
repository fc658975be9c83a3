import { fetchSegmentUrl, useTimeline } from "@/api/recordings"
import type { Clip, Station } from "@/api/schema"
import { ErrorNotice } from "@/components/Ui/ErrorNotice"
import { Section } from "@/components/Ui/Section"
import { Skeleton } from "@/components/Ui/Skeleton"
import { clampTime } from "@/streaming/playback/coverage"
import { RADIUS, SPACING } from "@/utils/theme"
import { useIsLargeText } from "@/utils/useIsLargeText"
import { useNow } from "@/utils/useNow"
import { useQueryClient } from "@tanstack/react-query"
import { useState, type ReactElement, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { ClipEditor } from "./ClipEditor"
import type { ClipDraft } from "./clipRange"
import { getDayRange } from "./days"
import { DaySwitcher } from "./DaySwitcher"
import { EventChip } from "./EventChip"
import { GapMessage } from "./GapMessage"
import { NoRecordingsNotice } from "./NoRecordingsNotice"
import { PlaybackStage } from "./PlaybackStage"
import { PLAY_BUTTON_SIZE } from "./PlayButton"
import { RecordingLayout } from "./RecordingLayout"
import { RecordingSwitchRow } from "./RecordingSwitchRow"
import { SaveClipButton } from "./SaveClipButton"
import { TIMELINE_HEIGHT, TimelineView } from "./TimelineView"
import { TransportControls } from "./TransportControls"
import { useInitialPosition, type DaySelection } from "./useInitialPosition"
import { usePlayback } from "./usePlayback"
import { usePlaybackEnd } from "./usePlaybackEnd"
import { useTimelineZoom } from "./useTimelineZoom"

interface RecordingBrowserProps {
  station: Station
  /** The time of the Event to open. */
  initialEventTimeMs: number | undefined
  stationPicker: ReactNode
  /** Shown below the controls, except in the clip editor. */
  footer: ReactNode
  onClipSaved(clip: Clip): void
}

/** One Station's recordings, a day at a time. Key it by the Station and the Event. */
export function RecordingBrowser({
  station,
  initialEventTimeMs,
  stationPicker,
  footer,
  onClipSaved,
}: RecordingBrowserProps): ReactElement {
  const { t } = useTranslation()
  const queryClient = useQueryClient()
  const isLargeText = useIsLargeText()
  const nowMs = useNow(30_000)
  const [selection, setSelection] = useState<DaySelection>(() => ({
    day: getDayRange(initialEventTimeMs ?? Date.now()),
    eventTimeMs: initialEventTimeMs,
  }))
  const { day, eventTimeMs } = selection
  const [draft, setDraft] = useState<ClipDraft | null>(null)
  const { data: timeline, error, refetch } = useTimeline(station.id, day)
  const { playback, views } = usePlayback((segmentId, isRenewed) =>
    fetchSegmentUrl(queryClient, station.id, segmentId, isRenewed),
  )
  const zoom = useTimelineZoom(eventTimeMs !== undefined)
  useInitialPosition(playback, timeline, selection)
  usePlaybackEnd(playback, () => {
    const playedUntilMs = Math.max(day.endMs, playback.store.getState().timeMs)
    if ((timeline?.latestEndMs ?? 0) > playedUntilMs)
      setSelection({ day: getDayRange(day.endMs), isContinuation: true })
  })

  const latestMs = Math.max(nowMs, timeline?.latestEndMs ?? 0)
  const bounds = { startMs: day.startMs, endMs: clampTime(latestMs, day) }

  function showDay(timeMs: number): void {
    setSelection({ day: getDayRange(timeMs) })
  }

  if (timeline?.latestEndMs === null) {
    return (
      <>
        <View style={styles.pickers}>{stationPicker}</View>
        <NoRecordingsNotice
          station={station}
          timeline={timeline}
          eventTimeMs={eventTimeMs}
        />
        {footer}
      </>
    )
  }

  function renderControls(): ReactElement | null {
    if (!timeline) return error ? null : <Skeleton style={styles.skeleton} />
    const dayProps = { playback, timeline }
    return (
      <>
        <TimelineView {...dayProps} day={day} bounds={bounds} zoom={zoom} />
        <TransportControls {...dayProps} zoom={zoom} />
      </>
    )
  }

  const events = timeline?.events ?? []
  const actions =
    draft ?
      <ClipEditor
        playback={playback}
        stationId={station.id}
        initialDraft={draft}
        events={events}
        onCancel={() => setDraft(null)}
        onSaved={(clip) => {
          setDraft(null)
          onClipSaved(clip)
        }}
      />
    : <>
        {timeline && (
          <SaveClipButton
            playback={playback}
            timeline={timeline}
            onStart={setDraft}
          />
        )}
        {footer}
        <Section>
          <RecordingSwitchRow station={station} />
        </Section>
      </>

  const stage =
    error && !timeline ?
      <ErrorNotice
        title={t("recordings.errorTitle")}
        error={error}
        onRetry={refetch}
      />
    : <PlaybackStage
        playback={playback}
        views={views}
        caption={<EventChip playback={playback} events={events} />}
      >
        {timeline && (
          <GapMessage
            playback={playback}
            station={station}
            timeline={timeline}
            eventTimeMs={eventTimeMs}
            onShowDay={showDay}
          />
        )}
      </PlaybackStage>
  const pickers = (
    <View style={isLargeText ? styles.stackedPickers : styles.pickers}>
      {stationPicker}
      <DaySwitcher day={day} nowMs={nowMs} onShowDay={showDay} />
    </View>
  )

  return (
    <RecordingLayout
      stage={stage}
      pickers={!draft && pickers}
      controls={!draft && renderControls()}
      actions={actions}
    />
  )
}

const styles = StyleSheet.create({
  pickers: {
    flexDirection: "row",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  stackedPickers: { gap: SPACING.sm },
  // As tall as the controls, so that the pickers below them stay in place while a day loads.
  skeleton: {
    height: TIMELINE_HEIGHT + SPACING.lg + PLAY_BUTTON_SIZE,
    borderRadius: RADIUS.card,
  },
})
