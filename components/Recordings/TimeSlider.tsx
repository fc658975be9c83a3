import { clampTime, type TimeRange } from "@/streaming/playback/coverage"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { useRef, type ReactElement } from "react"
import { View, type ViewProps } from "react-native"
import { useBrowserEvent } from "./useBrowserEvent"

const STEP_COUNT_BY_KEY: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -10,
  PageUp: 10,
  Home: -Infinity,
  End: Infinity,
}
const ACTIONS = [{ name: "increment" }, { name: "decrement" }]

interface TimeSliderProps extends ViewProps {
  label: string
  timeMs: number
  bounds: TimeRange
  stepMs: number
  onChange(timeMs: number): void
}

/** Makes a draggable time adjustable by keyboard and screen reader. */
export function TimeSlider({
  label,
  timeMs,
  bounds,
  stepMs,
  onChange,
  ...viewProps
}: TimeSliderProps): ReactElement {
  const { formatTimeWithSeconds } = useFormatters()
  const viewRef = useRef<View>(null)
  const getValue = (epochMs: number): number =>
    Math.floor((clampTime(epochMs, bounds) - bounds.startMs) / 1000)

  function moveBySteps(stepCount: number): void {
    onChange(clampTime(timeMs + stepCount * stepMs, bounds))
  }

  useBrowserEvent(viewRef, "keydown", (event) => {
    const stepCount = STEP_COUNT_BY_KEY[event.key]
    if (stepCount === undefined || event.altKey || event.metaKey) return
    event.preventDefault()
    moveBySteps(stepCount)
  })

  return (
    <View
      {...viewProps}
      ref={viewRef}
      accessible
      tabIndex={0}
      // Browsers read this as "slider". Phones make only this name adjustable.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={getValue(bounds.endMs)}
      aria-valuenow={getValue(timeMs)}
      aria-valuetext={formatTimeWithSeconds(timeMs)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        moveBySteps(actionName === "increment" ? 1 : -1)
      }
    />
  )
}
