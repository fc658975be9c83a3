import NetInfo, { type NetInfoState } from "@react-native-community/netinfo"

/** Omits signal strength and reachability, which change without affecting sockets. */
function getNetworkKey({ type, isConnected, details }: NetInfoState): string {
  const ipAddress = details && "ipAddress" in details ? details.ipAddress : null
  return JSON.stringify([type, isConnected, ipAddress])
}

/** Calls `listener` when the device's network changes, and returns the unsubscribe function. */
export function subscribeToNetworkChange(
  listener: (isOnline: boolean) => void,
): () => void {
  let previousKey: string | undefined
  return NetInfo.addEventListener((state) => {
    const key = getNetworkKey(state)
    const hasChanged = previousKey !== undefined && key !== previousKey
    previousKey = key
    if (hasChanged) listener(state.isConnected !== false)
  })
}
