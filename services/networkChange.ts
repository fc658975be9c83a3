/**
 * Calls `listener` when the device's network changes, and returns the unsubscribe function.
 * NetInfo is not used here: in Chromium it also fires on every bandwidth estimate.
 */
export function subscribeToNetworkChange(listener: () => void): () => void {
  window.addEventListener("online", listener)
  window.addEventListener("offline", listener)
  return () => {
    window.removeEventListener("online", listener)
    window.removeEventListener("offline", listener)
  }
}
