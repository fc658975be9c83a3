import type { Event } from "@/api/schema"
import { useViewer } from "@/components/Viewer/viewerContext"
import { useQuery } from "@tanstack/react-query"
import { isDetectedEvent } from "./eventTypes"

const GC_TIME_MS = 10 * 60_000

/** Returns the URI of the Event's picture once its Station has sent it, peer to peer. */
export function useEventThumbnail(event: Event): string | null {
  const { client } = useViewer()
  const { data: jpegBase64 } = useQuery({
    queryKey: ["thumbnail", event.id],
    queryFn: ({ signal }) =>
      client.thumbnails.fetchThumbnail(event.stationId, event.id, signal),
    enabled: isDetectedEvent(event),
    staleTime: "static",
    gcTime: GC_TIME_MS,
    meta: { isTransient: true },
  })
  return jpegBase64 ? `data:image/jpeg;base64,${jpegBase64}` : null
}
