import type { TimelineEvent } from "@/api/schema"
import type { TimeRange } from "@/streaming/playback/coverage"
import type { SegmentPlayback } from "@/streaming/playback/SegmentPlayback"
import { MIN_TOUCH_SIZE, RADIUS, useTheme } from "@/utils/theme"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View, type ViewStyle } from "react-native"
import { useStore } from "zustand"
import { moveClipEdge, type ClipDraft } from "./clipRange"
import { EventDot } from "./EventDot"
import { selectMarkers } from "./timelineLayout"
import { getTrackOffset, TrackHandle, type Track } from "./TrackHandle"

const BAR_HEIGHT = 48
const GRIP_WIDTH = 16
/** Each touch target lies outside the selection, with its grip against the edge. */
const EDGES = [
  { edge: "startMs", labelKey: "savedClips.start", side: -1 },
  { edge: "endMs", labelKey: "savedClips.end", side: 1 },
] as const

interface TrimBarProps {
  playback: SegmentPlayback
  draft: ClipDraft
  events: TimelineEvent[]
  onChange(range: TimeRange): void
}

function createOffsetStyle(translateX: number): ViewStyle {
  return { position: "absolute", transform: [{ translateX }] }
}

function Playhead({
  playback,
  track,
}: {
  playback: SegmentPlayback
  track: Track
}): ReactElement {
  const backgroundColor = useTheme().onSurface
  const timeMs = useStore(playback.store, (state) => state.timeMs)
  const positionStyle = createOffsetStyle(getTrackOffset(track, timeMs))
  return <View style={[styles.playhead, positionStyle, { backgroundColor }]} />
}

/** The trim handles. Moving one shows the frame at that edge. */
export function TrimBar({
  playback,
  draft,
  events,
  onChange,
}: TrimBarProps): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  const [layoutWidth, setLayoutWidth] = useState(0)
  const { bounds, range } = draft
  const width = Math.max(layoutWidth - 2 * MIN_TOUCH_SIZE + GRIP_WIDTH, 1)
  const track = { bounds, width }
  const left = getTrackOffset(track, range.startMs)
  const right = getTrackOffset(track, range.endMs)
  const markers = selectMarkers(
    events,
    bounds,
    (bounds.endMs - bounds.startMs) / width,
  )

  function moveEdge(edge: keyof TimeRange, timeMs: number): void {
    const nextRange = moveClipEdge(draft, edge, timeMs)
    onChange(nextRange)
    playback.pause()
    // The end is exclusive, so the last frame is just before it.
    playback.scrub(Math.min(nextRange[edge], nextRange.endMs - 1))
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setLayoutWidth(nativeEvent.layout.width)}
      style={styles.bar}
    >
      <View
        style={[
          styles.band,
          {
            width: width + 2 * GRIP_WIDTH,
            backgroundColor: theme.surfaceContainer,
          },
        ]}
      />
      <View
        style={[
          styles.selection,
          createOffsetStyle((left + right) / 2),
          {
            width: right - left + 2 * GRIP_WIDTH,
            backgroundColor: theme.primaryContainer,
            borderColor: theme.primary,
          },
        ]}
      />
      {markers.map(({ id, type, timeMs }) => (
        <View key={id} style={createOffsetStyle(getTrackOffset(track, timeMs))}>
          <EventDot type={type} />
        </View>
      ))}
      <Playhead playback={playback} track={track} />
      {EDGES.map(({ edge, labelKey, side }) => (
        <TrackHandle
          key={edge}
          label={t(labelKey)}
          track={track}
          timeMs={range[edge]}
          shift={(side * MIN_TOUCH_SIZE) / 2}
          onMove={(timeMs) => moveEdge(edge, timeMs)}
          onRelease={() => playback.endScrub()}
        >
          <View
            style={[
              styles.grip,
              createOffsetStyle((side * (GRIP_WIDTH - MIN_TOUCH_SIZE)) / 2),
              { backgroundColor: theme.onPrimary },
            ]}
          />
        </TrackHandle>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    height: BAR_HEIGHT + 12,
    alignItems: "center",
    justifyContent: "center",
  },
  band: { position: "absolute", height: BAR_HEIGHT, borderRadius: 12 },
  // The side borders are the handles.
  selection: {
    height: BAR_HEIGHT,
    borderWidth: 3,
    borderStartWidth: GRIP_WIDTH,
    borderEndWidth: GRIP_WIDTH,
    borderRadius: 12,
  },
  grip: { width: 3, height: 18, borderRadius: RADIUS.full },
  playhead: { width: 3, height: BAR_HEIGHT + 12, borderRadius: RADIUS.full },
})
