import { useViewer } from "@/components/Viewer/viewerContext"
import { playConnectionCue, prepareConnectionCue } from "@/media/connectionCue"
import {
  INITIAL_LIVE_STATE,
  type LiveSession,
  type LiveState,
} from "@/streaming/viewer/LiveSession"
import { useEffect } from "react"
import { createStore, useStore } from "zustand"

const INITIAL_STORE = createStore<LiveState>(() => INITIAL_LIVE_STATE)

export interface Live extends LiveState {
  /** Undefined until the Session has been opened. */
  session: LiveSession | undefined
}

/** Watches `stationId` while the component is mounted. */
export function useLiveSession(stationId: string): Live {
  const { client } = useViewer()
  const session = useStore(client.sessionStore, (sessions) =>
    sessions.get(stationId),
  )

  useEffect(() => {
    client.openSession(stationId)
    return () => client.closeSession(stationId)
  }, [client, stationId])

  useEffect(() => {
    session?.events.on("connected", prepareConnectionCue)
    session?.events.on("lost", playConnectionCue)
    return () => {
      session?.events.off("connected", prepareConnectionCue)
      session?.events.off("lost", playConnectionCue)
    }
  }, [session])

  return { ...useStore(session?.store ?? INITIAL_STORE), session }
}
