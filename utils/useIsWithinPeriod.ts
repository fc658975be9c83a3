import { useSyncExternalStore } from "react"
import { AppState } from "react-native"

const CHECK_INTERVAL_MS = 1000

/** A single timeout would fire late after the device sleeps or its clock changes. */
function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CHECK_INTERVAL_MS)
  const subscription = AppState.addEventListener("change", listener)
  return () => {
    clearInterval(timer)
    subscription.remove()
  }
}

/** Returns whether the time is from `startMs` to before `endMs`, and renders again when that changes. */
export function useIsWithinPeriod(startMs: number, endMs: number): boolean {
  return useSyncExternalStore(subscribeToClock, () => {
    const nowMs = Date.now()
    return nowMs >= startMs && nowMs < endMs
  })
}
