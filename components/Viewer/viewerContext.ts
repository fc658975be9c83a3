import type { SocketClient, SocketStatus } from "@/api/SocketClient"
import type { ViewerClient } from "@/streaming/viewer/ViewerClient"
import { createContext, useContext } from "react"
import { useStore } from "zustand"

export interface Viewer {
  socket: SocketClient
  client: ViewerClient
}

export const ViewerContext = createContext<Viewer | null>(null)

export function useViewer(): Viewer {
  const viewer = useContext(ViewerContext)
  if (!viewer) throw new Error("useViewer() requires a ViewerProvider")
  return viewer
}

export function useSocketStatus(): SocketStatus {
  return useStore(useViewer().socket.statusStore)
}

/** True when Station statuses cannot be current and nothing can be changed. */
export function useIsDisconnected(): boolean {
  const status = useSocketStatus()
  return status === "unreachable" || status === "replaced"
}

/** Returns what to add to this device's time before comparing it with a time from the server. */
export function useClockOffsetMs(): number {
  return useStore(useViewer().socket.clockOffsetMsStore)
}
