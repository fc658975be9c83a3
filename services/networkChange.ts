/**
 * Calls `listener` when the device's network changes, and returns the unsubscribe function.
 * NetInfo is not used here: in Chromium it also fires on every bandwidth estimate.
 */
export function subscribeToNetworkChange(
  listener: (isOnline: boolean) => void,
): () => void {
  const handleEvent = ({ type }: Event): void => listener(type === "online")
  window.addEventListener("online", handleEvent)
  window.addEventListener("offline", handleEvent)
  return () => {
    window.removeEventListener("online", handleEvent)
    window.removeEventListener("offline", handleEvent)
  }
}
