import { useEffect } from "react"
import { AccessibilityInfo } from "react-native"

/** Speaks `message` whenever it changes. Browsers ignore this and need a live region as well. */
export function useAnnouncement(message: string): void {
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(message),
    [message],
  )
}
