import { useEffect, useEffectEvent } from "react"
import { useRootNavigation } from "./useRootNavigation"

/** Replaces a screen whose precondition no longer holds with the start screen. */
export function RedirectToStart(): null {
  const resetToStart = useEffectEvent(useRootNavigation().resetToStart)
  useEffect(() => resetToStart(), [])
  return null
}
