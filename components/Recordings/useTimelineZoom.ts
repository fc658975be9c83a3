import { useState } from "react"
import { useSharedValue, type SharedValue } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

/** On a phone: 45 s across, 6 minutes across, 95 minutes across, and the whole day. */
const MIN_MS_PER_PX = 2 ** 7
const EVENT_MS_PER_PX = 2 ** 10
const DEFAULT_MS_PER_PX = 2 ** 14
const MAX_MS_PER_PX = 2 ** 18

export interface TimelineZoom {
  msPerPx: SharedValue<number>
  /** `msPerPx` in coarse steps, so that a pinch causes few renders. */
  layoutMsPerPx: number
  canZoomIn: boolean
  canZoomOut: boolean
  /** A worklet. A `factor` above 1 zooms in. */
  zoomBy(factor: number): void
}

export function useTimelineZoom(isEventOpen: boolean): TimelineZoom {
  const initialMsPerPx = isEventOpen ? EVENT_MS_PER_PX : DEFAULT_MS_PER_PX
  const msPerPx = useSharedValue(initialMsPerPx)
  const [layoutMsPerPx, setLayoutMsPerPx] = useState(initialMsPerPx)

  function zoomBy(factor: number): void {
    "worklet"
    const nextMsPerPx = Math.min(
      Math.max(msPerPx.get() / factor, MIN_MS_PER_PX),
      MAX_MS_PER_PX,
    )
    msPerPx.set(nextMsPerPx)
    const stepIndex = Math.round(Math.log2(nextMsPerPx) * 3)
    scheduleOnRN(setLayoutMsPerPx, 2 ** (stepIndex / 3))
  }

  return {
    msPerPx,
    layoutMsPerPx,
    canZoomIn: layoutMsPerPx > MIN_MS_PER_PX,
    canZoomOut: layoutMsPerPx < MAX_MS_PER_PX,
    zoomBy,
  }
}
