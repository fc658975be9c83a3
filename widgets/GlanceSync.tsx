import type { ServerMessage, Station } from "@/api/schema"
import { STATIONS_KEY } from "@/api/stations"
import { useViewer } from "@/components/Viewer/viewerContext"
import { matchQuery, useQueryClient } from "@tanstack/react-query"
import { useEffect } from "react"
import { getReading, storeReading } from "./reading"

const STATIONS_FILTER = { queryKey: STATIONS_KEY, exact: true }

/** Stores a reading whenever the open app learns about the first Station. A restored cache is not news. */
export function GlanceSync({ token }: { token: string }): null {
  const queryClient = useQueryClient()
  const { socket } = useViewer()

  useEffect(() => {
    let previousStation: Station | undefined
    return queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== "updated" || !matchQuery(STATIONS_FILTER, event.query))
        return
      const stations: Station[] = event.query.state.data ?? []
      const hasChanged = stations[0] !== previousStation
      previousStation = stations[0]
      if (event.action.type !== "success") return

      const isFetched = !event.action.manual
      if (isFetched || (hasChanged && socket.isOpen)) {
        storeReading(token, stations, Date.now())
      } else if (hasChanged) {
        // A removal can promote a cached Station, whose status no socket has kept current.
        const reading = getReading()
        if (reading) storeReading(token, stations, reading.updatedAtMs)
      }
    })
  }, [queryClient, socket, token])

  // An alert can precede the Station's new status or last Event.
  useEffect(() => {
    function refetchOnAlert(message: ServerMessage): void {
      if (message.type === "alert")
        void queryClient.invalidateQueries(STATIONS_FILTER)
    }
    socket.events.on("message", refetchOnAlert)
    return () => socket.events.off("message", refetchOnAlert)
  }, [queryClient, socket])

  return null
}
