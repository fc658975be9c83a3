import type { Timeline } from "@/api/schema"
import { IconButton } from "@/components/Ui/IconButton"
import type { SegmentPlayback } from "@/streaming/playback/SegmentPlayback"
import { SPACING } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { useStore } from "zustand"
import {
  findNextStart,
  findPreviousStart,
  listEventStarts,
} from "./eventRecording"
import { PlayButton } from "./PlayButton"
import type { TimelineZoom } from "./useTimelineZoom"
import { useTransportDirection } from "./useTransportDirection"

const ZOOM_FACTOR = 4

interface TransportControlsProps {
  playback: SegmentPlayback
  timeline: Timeline
  zoom: TimelineZoom
}

export function TransportControls({
  playback,
  timeline,
  zoom,
}: TransportControlsProps): ReactElement {
  const { t } = useTranslation()
  const flexDirection = useTransportDirection()
  const startsMs = listEventStarts(timeline)
  const previousMs = useStore(playback.store, ({ timeMs }) =>
    findPreviousStart(startsMs, timeMs),
  )
  const nextMs = useStore(playback.store, ({ timeMs }) =>
    findNextStart(startsMs, timeMs),
  )

  function jumpTo(timeMs: number | undefined): void {
    if (timeMs !== undefined) playback.seek(timeMs)
  }

  return (
    <View style={[styles.controls, { flexDirection }]}>
      <IconButton
        icon="zoom-out"
        label={t("recordings.zoomOut")}
        isDisabled={!zoom.canZoomOut}
        onPress={() => zoom.zoomBy(1 / ZOOM_FACTOR)}
      />
      <View style={[styles.transport, { flexDirection }]}>
        <IconButton
          icon="skip-back"
          label={t("recordings.previousEvent")}
          isDisabled={previousMs === undefined}
          onPress={() => jumpTo(previousMs)}
        />
        <PlayButton
          playback={playback}
          isDisabled={timeline.segments.length === 0}
        />
        <IconButton
          icon="skip-forward"
          label={t("recordings.nextEvent")}
          isDisabled={nextMs === undefined}
          onPress={() => jumpTo(nextMs)}
        />
      </View>
      <IconButton
        icon="zoom-in"
        label={t("recordings.zoomIn")}
        isDisabled={!zoom.canZoomIn}
        onPress={() => zoom.zoomBy(ZOOM_FACTOR)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  controls: {
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  transport: {
    flex: 1,
    maxWidth: 196,
    alignItems: "center",
    justifyContent: "space-evenly",
  },
})
