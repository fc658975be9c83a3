import type { IceCandidate } from "@/api/schema"
import { parsePeerMessage, type PeerMessage } from "./peerMessages"
import type { StreamingDependencies } from "./signalling"

export interface PeerTransportOptions {
  peerId: string
  connectionId: string
  onMessage(message: PeerMessage): void
  onChannelOpen?(): void
  onTrack?(track: MediaStreamTrack): void
  onStateChange(): void
}

/**
 * Tracks are attached after negotiation, so the SDP names no stream ("msid:-").
 * react-native-webrtc renders only streams, so each track gets one named after itself.
 * Separate streams also keep audio buffering from delaying the video.
 */
function assignStreamIds(sdp: string): string {
  return sdp.replace(/msid:- (\S+)/g, "msid:$1 $1")
}

/** One peer connection and its data channel: the part that Viewer and Station have in common. */
export class PeerTransport {
  readonly peerConnection: RTCPeerConnection
  /** The streams received from the peer. */
  videoStream: MediaStream | null = null
  audioStream: MediaStream | null = null
  private readonly channel: RTCDataChannel
  private operationQueue: Promise<void> = Promise.resolve()
  private hasFailedOperation = false
  private isClosed = false
  private readonly closeListeners: (() => void)[] = []

  constructor(
    { signalling, createPeerConnection }: StreamingDependencies,
    private readonly options: PeerTransportOptions,
  ) {
    const { peerId, connectionId } = options
    this.peerConnection = createPeerConnection({
      iceServers: signalling.iceServers,
      bundlePolicy: "max-bundle",
    })
    this.peerConnection.onicecandidate = ({ candidate }) => {
      if (!candidate?.candidate) return
      signalling.send({
        type: "ice",
        peerId,
        connectionId,
        candidate: {
          candidate: candidate.candidate,
          sdpMid: candidate.sdpMid ?? null,
          sdpMLineIndex: candidate.sdpMLineIndex ?? null,
        },
      })
    }
    this.peerConnection.onconnectionstatechange = () => this.notifyStateChange()

    this.peerConnection.ontrack = ({ track, streams: [stream = null] }) => {
      if (track.kind === "video") this.videoStream = stream
      else this.audioStream = stream
      options.onTrack?.(track)
      this.notifyStateChange()
    }

    // A negotiated channel opens without the in-band handshake's round trip.
    this.channel = this.peerConnection.createDataChannel("control", {
      negotiated: true,
      id: 0,
    })
    this.channel.onopen = () => {
      options.onChannelOpen?.()
      this.notifyStateChange()
    }
    this.channel.onclose = () => this.notifyStateChange()
    this.channel.onmessage = ({ data }) => {
      const message = parsePeerMessage(data)
      if (message && !this.isClosed) options.onMessage(message)
    }
  }

  /** True while ICE and DTLS are connected. It does not imply that frames arrive. */
  get isConnected(): boolean {
    return (
      !this.hasFailed && this.peerConnection.connectionState === "connected"
    )
  }

  get isOpen(): boolean {
    return this.isConnected && this.channel.readyState === "open"
  }

  /** True once the transport can never carry data again. */
  get hasFailed(): boolean {
    return (
      this.isClosed ||
      this.hasFailedOperation ||
      this.peerConnection.connectionState === "failed" ||
      this.channel.readyState === "closed"
    )
  }

  /** Runs `operation` after all earlier operations. A rejection fails the transport. */
  enqueueOperation(operation: () => Promise<void>): void {
    this.operationQueue = this.operationQueue
      .then(() => (this.hasFailed ? undefined : operation()))
      .catch((error: unknown) => {
        if (this.isClosed) return
        console.warn(`Connection ${this.options.connectionId} failed`, error)
        this.hasFailedOperation = true
        this.notifyStateChange()
      })
  }

  /** Resolves when the operations enqueued so far have ended, or the transport has closed. */
  waitForOperations(): Promise<void> {
    if (this.isClosed) return Promise.resolve()
    // Closing a peer connection leaves its pending promises unsettled.
    return new Promise((resolve) => {
      this.closeListeners.push(resolve)
      void this.operationQueue.then(resolve)
    })
  }

  setRemoteDescription(type: "offer" | "answer", sdp: string): Promise<void> {
    return this.peerConnection.setRemoteDescription({
      type,
      sdp: assignStreamIds(sdp),
    })
  }

  addIceCandidate(candidate: IceCandidate): void {
    this.enqueueOperation(() =>
      // One unusable candidate must not fail the connection: others may work.
      this.peerConnection.addIceCandidate(candidate).catch(() => undefined),
    )
  }

  /** Discards `message` while the data channel is not open. */
  send(message: PeerMessage): void {
    if (!this.isClosed && this.channel.readyState === "open") {
      this.channel.send(JSON.stringify(message))
    }
  }

  /** Returns `counter` from the video statistics of `statsType`, or 0 before the first packet. */
  async readVideoCounter(
    statsType: "inbound-rtp" | "outbound-rtp",
    counter: "framesDecoded" | "framesEncoded",
  ): Promise<number> {
    let count = 0
    const report = await this.peerConnection.getStats()
    report.forEach((stats) => {
      if (stats.type === statsType && stats.kind === "video") {
        count += stats[counter] ?? 0
      }
    })
    return count
  }

  close(): void {
    this.isClosed = true
    this.peerConnection.close()
    for (const listener of this.closeListeners) listener()
  }

  private notifyStateChange(): void {
    if (!this.isClosed) this.options.onStateChange()
  }
}
