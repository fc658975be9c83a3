import { Text } from "@/components/Ui/Text"
import { clampTime, type TimeRange } from "@/streaming/playback/coverage"
import type { SegmentPlayback } from "@/streaming/playback/SegmentPlayback"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { MIN_TOUCH_SIZE, RADIUS, useTheme } from "@/utils/theme"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { useStore } from "zustand"
import { getTrackOffset, TrackHandle } from "./TrackHandle"
import { useTransportDirection } from "./useTransportDirection"

interface ClipProgressProps {
  playback: SegmentPlayback
  bounds: TimeRange
}

export function ClipProgress({
  playback,
  bounds,
}: ClipProgressProps): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  const { formatTimer } = useFormatters()
  const flexDirection = useTransportDirection()
  const [layoutWidth, setLayoutWidth] = useState(0)
  const timeMs = useStore(playback.store, (state) =>
    clampTime(state.timeMs, bounds),
  )
  const width = Math.max(layoutWidth - MIN_TOUCH_SIZE, 1)
  const track = { bounds, width }
  const elapsedWidth = getTrackOffset(track, timeMs) + width / 2
  const elapsedStyle = {
    width: elapsedWidth,
    backgroundColor: theme.primary,
    transform: [{ translateX: (elapsedWidth - width) / 2 }],
  }

  return (
    <View style={[styles.progress, { flexDirection }]}>
      <View
        onLayout={({ nativeEvent }) => setLayoutWidth(nativeEvent.layout.width)}
        style={styles.track}
      >
        <View
          style={[
            styles.line,
            { width, backgroundColor: theme.outlineVariant },
          ]}
        />
        <View style={[styles.line, elapsedStyle]} />
        <TrackHandle
          label={t("recordings.timeline")}
          track={track}
          timeMs={timeMs}
          // The end is exclusive, so the last frame is just before it.
          onMove={(targetMs) =>
            playback.scrub(Math.min(targetMs, bounds.endMs - 1))
          }
          onRelease={() => playback.endScrub()}
        >
          <View style={[styles.thumb, { backgroundColor: theme.onSurface }]} />
        </TrackHandle>
      </View>
      <Text variant="caption" color="onSurfaceVariant" isTabular>
        {formatTimer(timeMs - bounds.startMs)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  progress: { flex: 1, alignItems: "center" },
  track: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  line: { position: "absolute", height: 6, borderRadius: RADIUS.full },
  thumb: { width: 18, height: 18, borderRadius: RADIUS.full },
})
