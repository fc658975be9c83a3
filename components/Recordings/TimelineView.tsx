import type { Timeline } from "@/api/schema"
import { Card } from "@/components/Ui/Card"
import { Text } from "@/components/Ui/Text"
import { clampTime, type TimeRange } from "@/streaming/playback/coverage"
import type { SegmentPlayback } from "@/streaming/playback/SegmentPlayback"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { RADIUS, useTheme } from "@/utils/theme"
import { useRef, useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { GestureDetector } from "react-native-gesture-handler"
import { useStore } from "zustand"
import { EventDot } from "./EventDot"
import { getEventStartMs } from "./eventRecording"
import { BAND_HEIGHT, BAND_TOP, CoverageSpan, TimePoint } from "./TimelineItems"
import { computeTimelineLayout } from "./timelineLayout"
import { TimeSlider } from "./TimeSlider"
import { useBrowserEvent } from "./useBrowserEvent"
import { usePlayheadSecondMs } from "./usePlayback"
import { useTimelineGestures } from "./useTimelineGestures"
import type { TimelineZoom } from "./useTimelineZoom"

export const TIMELINE_HEIGHT = 116
const KEY_STEP_PX = 8
const MARKER_TAP_RADIUS_PX = 22
/** The wheel distance that doubles the scale. A trackpad's pinch sets ctrlKey and moves less. */
const WHEEL_DOUBLING_PX = 300
const PINCH_DOUBLING_PX = 70

interface TimelineViewProps {
  playback: SegmentPlayback
  timeline: Timeline
  day: TimeRange
  /** The part of `day` that the playhead can reach. */
  bounds: TimeRange
  zoom: TimelineZoom
}

/** A day's coverage and Events, which slide under a fixed playhead. */
export function TimelineView({
  playback,
  timeline,
  day,
  bounds,
  zoom,
}: TimelineViewProps): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  const { formatTime, formatTimeWithSeconds } = useFormatters()
  const viewRef = useRef<View>(null)
  const [width, setWidth] = useState(useWindowDimensions().width)
  const { msPerPx, layoutMsPerPx } = zoom
  const playheadMs = usePlayheadSecondMs(playback)

  // The items cover twice the width, and change only after a quarter of it has passed.
  const widthMs = Math.max(width, 1) * layoutMsPerPx
  const anchorMs = useStore(
    playback.store,
    ({ timeMs }) => (Math.round((timeMs / widthMs) * 4) * widthMs) / 4,
  )
  const layout = computeTimelineLayout(
    timeline,
    day,
    { startMs: anchorMs - widthMs, endMs: anchorMs + widthMs },
    layoutMsPerPx,
  )
  const formatTick = layout.hasSecondTicks ? formatTimeWithSeconds : formatTime

  function seekByPx(distancePx: number): void {
    const { timeMs } = playback.store.getState()
    const targetMs = Math.round(timeMs + distancePx * msPerPx.get())
    playback.seek(clampTime(targetMs, bounds))
  }

  function handleTap(x: number, y: number): void {
    const { timeMs } = playback.store.getState()
    const getDistancePx = (event: { timeMs: number }): number =>
      Math.abs((event.timeMs - timeMs) / msPerPx.get() - (x - width / 2))
    const [marker] = layout.markers
      .filter((event) => getDistancePx(event) <= MARKER_TAP_RADIUS_PX)
      .sort((a, b) => getDistancePx(a) - getDistancePx(b))
    if (!marker || y > BAND_TOP) return seekByPx(x - width / 2)
    playback.seek(getEventStartMs(timeline, marker.timeMs) ?? marker.timeMs)
  }

  const { centerMs, gesture } = useTimelineGestures(
    playback,
    bounds,
    zoom,
    handleTap,
  )
  const axis = { centerMs, msPerPx }

  useBrowserEvent(viewRef, "wheel", (event) => {
    event.preventDefault()
    const { deltaX, deltaY, ctrlKey } = event
    if (Math.abs(deltaX) > Math.abs(deltaY)) return seekByPx(deltaX)
    zoom.zoomBy(
      2 ** (-deltaY / (ctrlKey ? PINCH_DOUBLING_PX : WHEEL_DOUBLING_PX)),
    )
  })

  return (
    <TimeSlider
      label={t("recordings.timeline")}
      timeMs={playheadMs}
      bounds={bounds}
      stepMs={Math.ceil((KEY_STEP_PX * layoutMsPerPx) / 1000) * 1000}
      onChange={(timeMs) => playback.seek(timeMs)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.slider}
    >
      <Card>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false}>
            <View ref={viewRef} aria-hidden style={styles.track}>
              <View
                style={[
                  styles.baseline,
                  { backgroundColor: theme.outlineVariant },
                ]}
              />
              {layout.spans.map((span) => (
                <CoverageSpan
                  key={span.startMs}
                  {...axis}
                  {...span}
                  timelineWidth={width}
                />
              ))}
              {layout.markers.map(({ id, type, timeMs }) => (
                <TimePoint
                  key={id}
                  {...axis}
                  timeMs={timeMs}
                  style={styles.marker}
                >
                  <EventDot type={type} />
                </TimePoint>
              ))}
              {layout.ticksMs.map((timeMs) => (
                <TimePoint
                  key={timeMs}
                  {...axis}
                  timeMs={timeMs}
                  style={styles.tick}
                >
                  <View
                    style={[
                      styles.tickMark,
                      { backgroundColor: theme.outline },
                    ]}
                  />
                  <Text
                    variant="caption"
                    color="onSurfaceVariant"
                    maxFontSizeMultiplier={1.2}
                    isTabular
                  >
                    {formatTick(timeMs)}
                  </Text>
                </TimePoint>
              ))}
              <View
                style={[styles.playhead, { backgroundColor: theme.onSurface }]}
              />
            </View>
          </View>
        </GestureDetector>
      </Card>
    </TimeSlider>
  )
}

const styles = StyleSheet.create({
  slider: { borderRadius: RADIUS.card },
  track: { height: TIMELINE_HEIGHT, alignItems: "center", cursor: "pointer" },
  baseline: {
    position: "absolute",
    top: BAND_TOP + BAND_HEIGHT / 2,
    width: "100%",
    height: 1,
  },
  marker: { top: 20 },
  tick: { top: BAND_TOP + BAND_HEIGHT + 4, gap: 2 },
  tickMark: { width: 1, height: 4 },
  playhead: {
    position: "absolute",
    top: BAND_TOP - 7,
    width: 3,
    height: BAND_HEIGHT + 14,
    borderRadius: RADIUS.full,
  },
})
