import { useEffect } from "react"

/** Keeps the screen on. A browser releases the lock when the tab is hidden, so it is reacquired. */
export function useWakeLock(): void {
  useEffect(() => {
    let request: Promise<WakeLockSentinel | null> | undefined

    function acquireLock(): void {
      if (document.visibilityState !== "visible") return
      // Refused in battery-saving modes; absent outside a secure context.
      request = navigator.wakeLock?.request("screen").catch(() => null)
    }

    acquireLock()
    document.addEventListener("visibilitychange", acquireLock)
    return () => {
      document.removeEventListener("visibilitychange", acquireLock)
      void request?.then((sentinel) => sentinel?.release())
    }
  }, [])
}
