import type { PeerMessage, WatchRequest } from "../peerMessages"
import { PeerTransport } from "../PeerTransport"
import type { StreamingDependencies } from "../signalling"
import { FrameCounter } from "./FrameCounter"

export interface ViewerConnectionOptions {
  stationId: string
  watchRequest: WatchRequest
  onMessage(message: PeerMessage): void
  onStateChange(): void
}

/** The Viewer's microphone and front camera; null while not in use. */
export type UplinkTracks = Record<"audio" | "video", MediaStreamTrack | null>

/** An active audio encoding opens a phone's microphone even without a track. */
const INACTIVE_ENCODINGS = [{ active: false }]

/** The Viewer's end of one peer connection. The Viewer always offers, so offers never collide. */
export class ViewerConnection {
  readonly id: string
  readonly transport: PeerTransport
  lastFrameAtMs: number | null = null
  hasAnswer = false

  private readonly frameCounter = new FrameCounter()
  private readonly videoTransceiver: RTCRtpTransceiver
  private readonly audioTransceiver: RTCRtpTransceiver
  private watchRequest: WatchRequest
  private isAwaitingAnswer = false
  private isAudioOffered = false
  private isSampling = false

  constructor(
    private readonly dependencies: StreamingDependencies,
    private readonly options: ViewerConnectionOptions,
  ) {
    this.id = dependencies.createId()
    this.watchRequest = options.watchRequest
    this.transport = new PeerTransport(dependencies, {
      peerId: options.stationId,
      connectionId: this.id,
      onMessage: options.onMessage,
      onChannelOpen: () => this.sendWatchRequest(),
      onStateChange: options.onStateChange,
    })

    const { peerConnection } = this.transport
    this.videoTransceiver = peerConnection.addTransceiver("video", {
      direction: "sendrecv",
      sendEncodings: INACTIVE_ENCODINGS,
    })
    // Audio stays inactive until a Session starts: receiving it opens the audio
    // device, which on iOS stops other apps' playback and asks for the microphone.
    this.audioTransceiver = peerConnection.addTransceiver("audio", {
      direction: "inactive",
      sendEncodings: INACTIVE_ENCODINGS,
    })
    this.sendOffer()
  }

  setWatchRequest(watchRequest: WatchRequest): void {
    this.watchRequest = watchRequest
    this.sendWatchRequest()
    this.offerAudioIfRequired()
  }

  setUplinkTracks({ audio, video }: UplinkTracks): void {
    this.setSenderTrack(this.audioTransceiver.sender, audio)
    this.setSenderTrack(this.videoTransceiver.sender, video)
  }

  acceptAnswer(sdp: string): void {
    if (!this.isAwaitingAnswer) return
    this.isAwaitingAnswer = false
    this.hasAnswer = true
    this.transport.enqueueOperation(() =>
      this.transport.setRemoteDescription("answer", sdp),
    )
    this.offerAudioIfRequired()
  }

  /** Repeats a renegotiation offer that a socket outage may have discarded. */
  repeatUnansweredOffer(): void {
    if (this.hasAnswer && this.isAwaitingAnswer) this.sendOffer()
  }

  /** Resolves to true if a frame was decoded since the previous sample. */
  async sampleFrames(): Promise<boolean> {
    if (this.isSampling || this.transport.hasFailed) return false
    this.isSampling = true
    const requestedAtMs = Date.now()
    const frameCount = await this.transport
      .readVideoCounter("inbound-rtp", "framesDecoded")
      .catch(() => null)
    this.isSampling = false

    const hasNewFrame =
      frameCount !== null &&
      this.frameCounter.recordSample(frameCount, requestedAtMs, Date.now())
    if (hasNewFrame) {
      this.lastFrameAtMs = Date.now()
      this.offerAudioIfRequired()
    }
    return hasNewFrame
  }

  private get isAudioRequested(): boolean {
    const { sessionId, isVideoOnly } = this.watchRequest
    return sessionId !== null && !isVideoOnly
  }

  private setSenderTrack(
    sender: RTCRtpSender,
    track: MediaStreamTrack | null,
  ): void {
    this.transport.enqueueOperation(async () => {
      if (sender.track === track) return
      await sender.replaceTrack(track)
      const parameters = sender.getParameters()
      for (const encoding of parameters.encodings)
        encoding.active = track !== null
      await sender.setParameters(parameters)
    })
  }

  private sendWatchRequest(): void {
    this.transport.send({ type: "watch", ...this.watchRequest })
  }

  /** Waits for the first frame, which renegotiating and opening the audio device would delay. */
  private offerAudioIfRequired(): void {
    const isRequired = this.isAudioRequested && this.lastFrameAtMs !== null
    if (isRequired && !this.isAudioOffered && !this.isAwaitingAnswer) {
      this.sendOffer()
    }
  }

  private sendOffer(): void {
    const { peerConnection } = this.transport
    const { sessionId } = this.watchRequest
    this.isAwaitingAnswer = true
    this.isAudioOffered ||= this.isAudioRequested

    this.transport.enqueueOperation(async () => {
      if (this.isAudioOffered) this.audioTransceiver.direction = "sendrecv"
      const offer = await peerConnection.createOffer()
      // Sent before setLocalDescription, so that it precedes every ICE candidate.
      this.dependencies.signalling.send({
        type: "offer",
        peerId: this.options.stationId,
        connectionId: this.id,
        sdp: offer.sdp ?? "",
        sessionId,
      })
      await peerConnection.setLocalDescription(offer)
    })
  }
}
