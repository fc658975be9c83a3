import { toByteArray } from "base64-js"
import { createStore } from "zustand/vanilla"
import type { PeerMessage } from "../peerMessages"
import type { ClipCache } from "./ClipCache"
import type { StationConnection } from "./StationConnection"
import type { StationHost, WatcherMessage } from "./StationHost"

/** Plays the stored file to its end, or until `signal` aborts. Rejects if it cannot be played. */
export type PlayAudioFile = (
  path: string,
  options: { signal: AbortSignal; onStart(): void },
) => Promise<void>

interface ClipRequest extends PeerMessage<"clip_play"> {
  connection: StationConnection
  abortController: AbortController
  /** Allocated when the clip turns out not to be cached. */
  bytes: Uint8Array | null
  receivedBytes: number
}

/** Receives and plays comfort clips, one at a time. A new request replaces the previous one. */
export class ClipReceiver {
  readonly isPlayingStore = createStore<boolean>(() => false)
  private request: ClipRequest | null = null

  constructor(
    host: StationHost,
    private readonly cache: ClipCache,
    private readonly playAudioFile: PlayAudioFile,
  ) {
    host.events.on("watcherMessage", this.handleMessage)
  }

  stop(): void {
    if (this.request) this.endRequest(this.request, "finished")
  }

  private readonly handleMessage = ({
    connection,
    message,
  }: WatcherMessage): void => {
    if (message.type === "clip_play") {
      this.stop()
      const abortController = new AbortController()
      const request = {
        ...message,
        connection,
        abortController,
        bytes: null,
        receivedBytes: 0,
      }
      this.request = request
      this.startRequest(request).catch(() => this.endRequest(request, "failed"))
      return
    }

    const request = this.request
    if (
      !request ||
      !("requestId" in message) ||
      message.requestId !== request.requestId
    )
      return
    if (message.type === "clip_stop") this.stop()
    if (message.type === "clip_chunk") {
      this.appendChunk(request, message.base64).catch(() =>
        this.endRequest(request, "failed"),
      )
    }
  }

  private async startRequest(request: ClipRequest): Promise<void> {
    const path = await this.cache.findPath(request)
    if (path !== null) return this.playClip(request, path)
    request.bytes = new Uint8Array(request.byteLength)
    this.sendAcknowledgement(request)
  }

  private async appendChunk(
    request: ClipRequest,
    base64: string,
  ): Promise<void> {
    if (!request.bytes) return
    const chunk = toByteArray(base64)
    // Throws a RangeError for more bytes than the request announced.
    request.bytes.set(chunk, request.receivedBytes)
    request.receivedBytes += chunk.length
    this.sendAcknowledgement(request)
    if (request.receivedBytes === request.byteLength) {
      await this.playClip(
        request,
        await this.cache.storeClip(request, request.bytes),
      )
    }
  }

  private async playClip(request: ClipRequest, path: string): Promise<void> {
    if (request !== this.request) return
    await this.playAudioFile(path, {
      signal: request.abortController.signal,
      onStart: () => {
        this.isPlayingStore.setState(true, true)
        this.sendStatus(request, "playing")
      },
    })
    this.endRequest(request, "finished")
  }

  private endRequest(
    request: ClipRequest,
    status: "finished" | "failed",
  ): void {
    if (request !== this.request) return
    this.request = null
    request.abortController.abort()
    this.isPlayingStore.setState(false, true)
    this.sendStatus(request, status)
  }

  private sendAcknowledgement({
    connection,
    requestId,
    receivedBytes,
  }: ClipRequest): void {
    connection.transport.send({ type: "clip_ack", requestId, receivedBytes })
  }

  private sendStatus(
    { connection, requestId }: ClipRequest,
    status: PeerMessage<"clip_status">["status"],
  ): void {
    connection.transport.send({ type: "clip_status", requestId, status })
  }
}
