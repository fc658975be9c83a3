import type { PeerMessage } from "../peerMessages"

interface PendingRequest {
  stationId: string
  eventId: string
  resolve(jpegBase64: string | null): void
}

/** Requests for Event thumbnails. Each stays pending until its Station answers or it is aborted. */
export class ThumbnailRequests {
  private readonly requests = new Set<PendingRequest>()

  constructor(
    private readonly sendMessage: (
      stationId: string,
      message: PeerMessage,
    ) => void,
  ) {}

  /** Resolves to the base64 JPEG, or to null if the Station has none. */
  fetchThumbnail(
    stationId: string,
    eventId: string,
    signal: AbortSignal,
  ): Promise<string | null> {
    return new Promise((resolve, reject) => {
      const request = { stationId, eventId, resolve }
      this.requests.add(request)
      signal.addEventListener("abort", () => {
        this.requests.delete(request)
        reject(new Error(`The request for eventId=${eventId} was aborted`))
      })
      this.sendRequest(request)
    })
  }

  /** A request that was sent without an open connection is lost. */
  repeatRequests(stationId: string): void {
    for (const request of this.requests) {
      if (request.stationId === stationId) this.sendRequest(request)
    }
  }

  handleThumbnail(
    stationId: string,
    { eventId, jpegBase64 }: PeerMessage<"thumbnail">,
  ): void {
    for (const request of this.requests) {
      if (request.stationId !== stationId || request.eventId !== eventId)
        continue
      this.requests.delete(request)
      request.resolve(jpegBase64)
    }
  }

  private sendRequest({ stationId, eventId }: PendingRequest): void {
    this.sendMessage(stationId, { type: "thumbnail_request", eventId })
  }
}
