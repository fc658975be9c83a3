import { createPeerConnection } from "@/media/peerConnection"
import { subscribeToNetworkChange } from "@/services/networkChange"
import { getServices } from "@/services/services"
import type { Role } from "@/stores/tokens"
import type { StreamingDependencies } from "@/streaming/signalling"
import { createId } from "@/utils/ids"
import { AppState } from "react-native"
import { handleUnauthorized } from "./client"
import { SocketClient } from "./SocketClient"

export function createSocket(role: Role, token: string): SocketClient {
  return new SocketClient({
    url: `${getServices().serverUrl.replace(/^http/, "ws")}/socket`,
    token,
    onUnauthorized: () => handleUnauthorized(role, token),
  })
}

export function createStreamingDependencies(
  socket: SocketClient,
): StreamingDependencies {
  return { signalling: socket, createPeerConnection, createId }
}

/**
 * Starts `socket` and retries it on every network change and return to the foreground.
 * Returns the function that stops it.
 */
export function runSocket(
  socket: SocketClient,
  onNetworkChange?: () => void,
): () => void {
  socket.start()
  const unsubscribeFromNetwork = subscribeToNetworkChange((isOnline) => {
    if (isOnline) socket.handleNetworkChange()
    else socket.handleNetworkLoss()
    onNetworkChange?.()
  })
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    if (state === "active") socket.verifyConnection()
  })
  return () => {
    unsubscribeFromNetwork()
    appStateSubscription.remove()
    socket.stop()
  }
}
