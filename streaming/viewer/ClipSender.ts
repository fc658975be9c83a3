import { fromByteArray } from "base64-js"
import { createStore } from "zustand/vanilla"
import type { ClipFormat, PeerMessage } from "../peerMessages"
import type { StationLink } from "./StationLink"

const CHUNK_BYTES = 12_000
/**
 * Paced by acknowledgements, because react-native-webrtc reports a wrong bufferedAmount.
 * A small window keeps talk's keepalive from queueing behind the clip on a slow link.
 */
const WINDOW_BYTES = 4 * CHUNK_BYTES
export const CLIP_PROGRESS_TIMEOUT_MS = 8000

export interface PlayableClip {
  id: string
  format: ClipFormat
  byteLength: number
  durationSec: number
  readBytes(): Promise<Uint8Array>
}

export interface ClipPlayback {
  clipId: string
  status: "sending" | "playing" | "failed"
  /** 0 to 1 while sending. */
  sentRatio: number
}

interface ClipRequest {
  id: string
  clip: PlayableClip
  /** Read only when the Station asks for the bytes. */
  bytes?: Promise<Uint8Array>
  sentBytes: number
}

/** Plays a comfort clip on the Station, and sends it first unless the Station has it cached. */
export class ClipSender {
  readonly store = createStore<ClipPlayback | null>(() => null)
  private request: ClipRequest | null = null
  private timer: ReturnType<typeof setTimeout> | undefined

  constructor(
    private readonly link: StationLink,
    private readonly createId: () => string,
  ) {}

  /** Follows the link until the returned function is called. A playing clip runs to its end. */
  attach(): () => void {
    this.link.events.on("message", this.handlePeerMessage)
    return () => {
      this.link.events.off("message", this.handlePeerMessage)
      this.endRequest(null)
    }
  }

  play(clip: PlayableClip): void {
    const request = { id: this.createId(), clip, sentBytes: 0 }
    this.request = request
    this.link.send({
      type: "clip_play",
      requestId: request.id,
      clipId: clip.id,
      format: clip.format,
      byteLength: clip.byteLength,
    })
    this.recordProgress(request, 0)
  }

  stop(): void {
    if (this.request)
      this.link.send({ type: "clip_stop", requestId: this.request.id })
    this.endRequest(null)
  }

  private readonly handlePeerMessage = (message: PeerMessage): void => {
    const request = this.request
    if (
      !request ||
      !("requestId" in message) ||
      message.requestId !== request.id
    )
      return

    if (message.type === "clip_ack") {
      this.recordProgress(request, message.receivedBytes)
      this.sendChunks(request, message.receivedBytes).catch(() =>
        this.failRequest(request),
      )
    }
    if (message.type !== "clip_status") return
    if (message.status === "playing") this.recordPlaying(request)
    if (message.status === "finished") this.endRequest(null)
    if (message.status === "failed") this.failRequest(request)
  }

  private async sendChunks(
    request: ClipRequest,
    receivedBytes: number,
  ): Promise<void> {
    request.bytes ??= request.clip.readBytes()
    const bytes = await request.bytes
    const endOffset = Math.min(bytes.length, receivedBytes + WINDOW_BYTES)
    while (request === this.request && request.sentBytes < endOffset) {
      const chunk = bytes.subarray(
        request.sentBytes,
        request.sentBytes + CHUNK_BYTES,
      )
      this.link.send({
        type: "clip_chunk",
        requestId: request.id,
        base64: fromByteArray(chunk),
      })
      request.sentBytes += chunk.length
    }
  }

  private recordProgress(request: ClipRequest, receivedBytes: number): void {
    const { id: clipId, byteLength } = request.clip
    this.store.setState(
      { clipId, status: "sending", sentRatio: receivedBytes / byteLength },
      true,
    )
    this.setTimer(() => this.failRequest(request), CLIP_PROGRESS_TIMEOUT_MS)
  }

  private recordPlaying({ clip }: ClipRequest): void {
    this.store.setState(
      { clipId: clip.id, status: "playing", sentRatio: 1 },
      true,
    )
    // "finished" is lost if the connection is replaced during playback.
    this.setTimer(
      () => this.endRequest(null),
      clip.durationSec * 1000 + CLIP_PROGRESS_TIMEOUT_MS,
    )
  }

  private failRequest(request: ClipRequest): void {
    if (request !== this.request) return
    this.link.send({ type: "clip_stop", requestId: request.id })
    this.endRequest({ clipId: request.clip.id, status: "failed", sentRatio: 0 })
  }

  private endRequest(playback: ClipPlayback | null): void {
    clearTimeout(this.timer)
    this.request = null
    this.store.setState(playback, true)
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer)
    this.timer = setTimeout(callback, delayMs)
  }
}
