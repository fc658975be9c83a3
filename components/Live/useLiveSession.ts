import { useViewer } from "@/components/Viewer/viewerContext"
import { playConnectionCue, prepareConnectionCue } from "@/media/connectionCue"
import type {
  LiveSession,
  LiveState,
  SessionView,
} from "@/streaming/viewer/LiveSession"
import { useEffect } from "react"
import { useStore } from "zustand"

export interface Live extends LiveState {
  session: LiveSession
}

/** Watches `stationId` while the component is mounted. Returns undefined until the Session is open. */
export function useOpenSession(
  stationId: string,
  view: SessionView = "player",
): LiveSession | undefined {
  const { client } = useViewer()
  useEffect(() => {
    client.openSession(stationId, view)
    return () => client.closeSession(stationId, view)
  }, [client, stationId, view])
  return useStore(client.sessionStore, (sessions) => sessions.get(stationId))
}

/** Returns the state of `session`, and plays the cue when its picture stops being live. */
export function useLive(session: LiveSession): Live {
  useEffect(() => {
    session.events.on("connected", prepareConnectionCue)
    session.events.on("lost", playConnectionCue)
    // The first frame can arrive before this screen has mounted.
    if (session.store.getState().status === "connected") prepareConnectionCue()
    return () => {
      session.events.off("connected", prepareConnectionCue)
      session.events.off("lost", playConnectionCue)
    }
  }, [session])
  return { ...useStore(session.store), session }
}
