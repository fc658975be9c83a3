import type { OfferMessage } from "@/api/schema"
import type { PeerMessage, WatchRequest } from "../peerMessages"
import { PeerTransport } from "../PeerTransport"
import type { StreamingDependencies } from "../signalling"
import { CongestionMonitor, type EncoderStats } from "./CongestionMonitor"
import { addStartBitrate } from "./startBitrate"

const FULL_QUALITY_ENCODING = {
  maxBitrate: 2_000_000,
  maxFramerate: 30,
  scaleResolutionDownBy: 1,
}
const HALF_RESOLUTION_ENCODING = {
  ...FULL_QUALITY_ENCODING,
  scaleResolutionDownBy: 2,
}
/** At half resolution the first key frame is sent sooner, and the link is probed meanwhile. */
const STARTUP_DURATION_MS = 800
const DATA_SAVER_ENCODING = {
  maxBitrate: 250_000,
  maxFramerate: 15,
  scaleResolutionDownBy: 2,
}

export interface LocalTracks {
  videoTrack: MediaStreamTrack
  /** Null when the microphone is missing or not permitted. */
  audioTrack: MediaStreamTrack | null
}

export interface StationConnectionOptions {
  onMessage(message: PeerMessage): void
  onStateChange(): void
}

/** The Station's end of one peer connection. It sends media only when given tracks. */
export class StationConnection {
  readonly id: string
  readonly viewerDeviceId: string
  readonly createdAtMs = Date.now()
  readonly transport: PeerTransport
  watchRequest: WatchRequest
  tracks: LocalTracks | null = null
  hasConnected = false
  private congestionMonitor: CongestionMonitor | null = null
  private isStarting = true
  private startupTimer: ReturnType<typeof setTimeout> | undefined

  constructor(
    private readonly dependencies: StreamingDependencies,
    offer: OfferMessage,
    options: StationConnectionOptions,
  ) {
    this.id = offer.connectionId
    this.viewerDeviceId = offer.peerId
    this.watchRequest = { sessionId: offer.sessionId, isDataSaverActive: false }
    this.transport = new PeerTransport(dependencies, {
      peerId: offer.peerId,
      connectionId: offer.connectionId,
      onMessage: (message) => {
        if (message.type !== "watch") return options.onMessage(message)
        const isQualityChanged =
          message.isDataSaverActive !== this.watchRequest.isDataSaverActive
        const isAudioChanged =
          !message.isVideoOnly !== !this.watchRequest.isVideoOnly
        this.watchRequest = message
        if (isAudioChanged) this.updateSenders()
        if (isQualityChanged) {
          this.restartCongestionMonitor()
          this.updateEncoding()
        }
        options.onStateChange()
      },
      // A phone plays every enabled remote audio track, so the Viewer's starts disabled.
      onTrack: (track) => {
        if (track.kind === "audio") track.enabled = false
      },
      onStateChange: () => {
        this.hasConnected ||= this.transport.isConnected
        options.onStateChange()
      },
    })
  }

  answerOffer(sdp: string): void {
    const { peerConnection } = this.transport
    this.transport.enqueueOperation(async () => {
      await this.transport.setRemoteDescription("offer", addStartBitrate(sdp))
      for (const transceiver of peerConnection.getTransceivers()) {
        transceiver.direction = "sendrecv"
      }
      const answer = await peerConnection.createAnswer()
      // Sent before setLocalDescription, so that it precedes every ICE candidate.
      this.dependencies.signalling.send({
        type: "answer",
        peerId: this.viewerDeviceId,
        connectionId: this.id,
        sdp: answer.sdp ?? "",
      })
      await peerConnection.setLocalDescription(answer)
    })
    this.updateEncoding()
  }

  /** Null stops the media. */
  setTracks(tracks: LocalTracks | null): void {
    if (tracks === this.tracks) return
    this.tracks = tracks
    this.updateSenders()
    this.restartCongestionMonitor()
    if (tracks && this.startupTimer === undefined) {
      this.startupTimer = setTimeout(() => {
        this.isStarting = false
        this.updateEncoding()
      }, STARTUP_DURATION_MS)
    }
  }

  setTalkbackAudible(isAudible: boolean): void {
    for (const track of this.transport.audioStream?.getAudioTracks() ?? []) {
      track.enabled = isAudible
    }
  }

  /** Resolves to the microphone's level from 0 to 1, or to null while no audio is sent. */
  async readMicrophoneLevel(): Promise<number | null> {
    const [, audio] = this.transport.peerConnection.getTransceivers()
    if (!audio) return null
    const stats = await readSenderStats<{ audioLevel: number }>(
      audio.sender,
      "media-source",
    )
    return stats.audioLevel ?? null
  }

  close(): void {
    clearTimeout(this.startupTimer)
    this.congestionMonitor?.stop()
    this.transport.close()
  }

  /** Data saver's own bitrate limit would count as congestion, so it has no monitor. */
  private restartCongestionMonitor(): void {
    const wasCongested = this.congestionMonitor?.isCongested
    this.congestionMonitor?.stop()
    this.congestionMonitor =
      this.tracks && !this.watchRequest.isDataSaverActive ?
        new CongestionMonitor({
          readEncoderStats: () => this.readEncoderStats(),
          onChange: () => this.updateEncoding(),
        })
      : null
    if (wasCongested) this.updateEncoding()
  }

  private async readEncoderStats(): Promise<EncoderStats | null> {
    const { targetBitrate, bytesSent = 0 } =
      await readSenderStats<EncoderStats>(
        this.getTransceivers().video.sender,
        "outbound-rtp",
      )
    return targetBitrate ? { targetBitrate, bytesSent } : null
  }

  private updateSenders(): void {
    this.transport.enqueueOperation(async () => {
      const { video, audio } = this.getTransceivers()
      await video.sender.replaceTrack(this.tracks?.videoTrack ?? null)
      const audioTrack =
        this.watchRequest.isVideoOnly ? null : this.tracks?.audioTrack
      await audio.sender.replaceTrack(audioTrack ?? null)
    })
  }

  private updateEncoding(): void {
    this.transport.enqueueOperation(() =>
      this.configureVideoSender(this.getTransceivers().video.sender),
    )
  }

  private getTransceivers(): Record<"video" | "audio", RTCRtpTransceiver> {
    const [video, audio] = this.transport.peerConnection.getTransceivers()
    if (!video || !audio) throw new Error("The offer lacks video or audio")
    return { video, audio }
  }

  private async configureVideoSender(sender: RTCRtpSender): Promise<void> {
    const parameters = sender.getParameters()
    const limits =
      this.watchRequest.isDataSaverActive ? DATA_SAVER_ENCODING
      : this.isStarting || this.congestionMonitor?.isCongested ?
        HALF_RESOLUTION_ENCODING
      : FULL_QUALITY_ENCODING
    for (const encoding of parameters.encodings) Object.assign(encoding, limits)
    // On a poor link the resolution drops, so that frames keep arriving.
    parameters.degradationPreference = "maintain-framerate"
    // The encoder's default limits still give a picture, so a refusal is not fatal.
    await sender.setParameters(parameters).catch((error: unknown) => {
      console.warn(`setParameters failed on connection ${this.id}`, error)
    })
  }
}

/** Resolves to the sender's statistics of `statsType`, which are empty until it has any. */
async function readSenderStats<Stats>(
  sender: RTCRtpSender,
  statsType: RTCStatsType,
): Promise<Partial<Stats>> {
  const report = await sender.getStats()
  let result: Partial<Stats> = {}
  report.forEach((stats) => {
    if (stats.type === statsType) result = stats
  })
  return result
}
