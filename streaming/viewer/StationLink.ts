import type { ServerMessage } from "@/api/schema"
import mitt from "mitt"
import type { PeerMessage, WatchRequest } from "../peerMessages"
import { getRetryDelayMs } from "../retryPolicy"
import type { StreamingDependencies } from "../signalling"
import { isFrameRecent } from "./ConnectionStatusMachine"
import { ViewerConnection, type UplinkTracks } from "./ViewerConnection"

const ANSWER_TIMEOUT_MS = 4000
export const ATTEMPT_TIMEOUT_MS = 12_000

type StationLinkEvents = {
  /** The active connection can carry peer messages. */
  open: undefined
  message: PeerMessage
  /** The active connection decoded a frame. */
  frame: undefined
  change: undefined
}

/**
 * Keeps one working connection to a Station. Without a Session it is a standby
 * connection that carries no media. Recovery builds a new connection beside the
 * active one, which keeps showing its last frame until the new one decodes a frame.
 */
export class StationLink {
  readonly events = mitt<StationLinkEvents>()
  private activeConnection: ViewerConnection | null = null
  private pendingConnection: ViewerConnection | null = null
  private watchRequest: WatchRequest = {
    sessionId: null,
    isDataSaverActive: false,
  }
  private uplinkTracks: UplinkTracks = { audio: null, video: null }
  private watchStartedAtMs: number | null = null
  private isCameraUnavailable = false
  /** Set by a network change: the active connection is replaced even if it still works. */
  private isReplacementRequired = false
  private retryIndex = 0
  private retryTimer: ReturnType<typeof setTimeout> | undefined
  private attemptTimer: ReturnType<typeof setTimeout> | undefined
  private isClosed = false

  constructor(
    private readonly dependencies: StreamingDependencies,
    private readonly stationId: string,
  ) {}

  /** The connection whose media the screen shows. */
  get displayedConnection(): ViewerConnection | null {
    const hasFrame = this.activeConnection?.lastFrameAtMs != null
    return hasFrame ?
        this.activeConnection
      : (this.pendingConnection ?? this.activeConnection)
  }

  get isAwaitingFirstFrame(): boolean {
    return (
      this.expectsFrames &&
      this.connections.some(
        ({ transport, lastFrameAtMs }) =>
          transport.isConnected && lastFrameAtMs === null,
      )
    )
  }

  setWatchRequest(watchRequest: WatchRequest): void {
    const isNewSession = watchRequest.sessionId !== this.watchRequest.sessionId
    this.watchRequest = watchRequest
    for (const connection of this.connections) {
      connection.setWatchRequest(watchRequest)
    }
    if (isNewSession) {
      this.watchStartedAtMs = Date.now()
      this.resetBackoff()
    }
    this.reconcile()
  }

  setCameraUnavailable(isCameraUnavailable: boolean): void {
    if (isCameraUnavailable === this.isCameraUnavailable) return
    this.isCameraUnavailable = isCameraUnavailable
    this.watchStartedAtMs = Date.now()
    this.resetBackoff()
    this.reconcile()
  }

  setUplinkTracks(uplinkTracks: UplinkTracks): void {
    this.uplinkTracks = uplinkTracks
    this.activeConnection?.setUplinkTracks(uplinkTracks)
  }

  send(message: PeerMessage): void {
    this.activeConnection?.transport.send(message)
  }

  async sampleFrames(): Promise<void> {
    await Promise.all(
      this.connections.map(async (connection) => {
        const hasNewFrame = await connection.sampleFrames()
        this.reconcile()
        if (hasNewFrame && connection === this.activeConnection) {
          this.events.emit("frame")
        }
      }),
    )
    this.reconcile()
  }

  handleSignal(message: ServerMessage): void {
    if (message.type === "hello" && message.peerId === this.stationId) {
      // The Station reloaded or changed network; a standby connection cannot tell which.
      this.isReplacementRequired ||= !this.isWatching
      this.retryNow()
    }
    if (!("connectionId" in message)) return
    const connection = this.connections.find(
      ({ id }) => id === message.connectionId,
    )
    if (!connection) return

    if (message.type === "answer") connection.acceptAnswer(message.sdp)
    if (message.type === "ice") {
      connection.transport.addIceCandidate(message.candidate)
    }
    if (message.type === "error" && !connection.hasAnswer) this.failAttempt()
  }

  handleNetworkChange(): void {
    this.isReplacementRequired = true
    this.discardPendingConnection()
    this.retryNow()
  }

  /** Resets the backoff and restarts an attempt that has not connected, whose signals may be lost. */
  retryNow(): void {
    if (!this.pendingConnection?.transport.isConnected) {
      this.discardPendingConnection()
    }
    for (const connection of this.connections) {
      connection.repeatUnansweredOffer()
    }
    this.resetBackoff()
    this.reconcile()
  }

  close(): void {
    this.isClosed = true
    this.resetBackoff()
    this.discardPendingConnection()
    this.activeConnection?.transport.close()
    this.activeConnection = null
  }

  private get connections(): ViewerConnection[] {
    return [this.activeConnection, this.pendingConnection].filter(
      (connection) => connection !== null,
    )
  }

  private get isWatching(): boolean {
    return this.watchRequest.sessionId !== null
  }

  private get expectsFrames(): boolean {
    return this.isWatching && !this.isCameraUnavailable
  }

  private isWorking(connection: ViewerConnection): boolean {
    return (
      isFrameRecent(connection.lastFrameAtMs, Date.now()) ||
      (!this.expectsFrames && connection.transport.isOpen)
    )
  }

  private needsNewConnection(): boolean {
    const connection = this.activeConnection
    if (!connection || this.isReplacementRequired) return true
    if (connection.transport.hasFailed) return true
    // An open connection gets one stall timeout to deliver the first frame of a Session.
    const isStarting =
      connection.transport.isOpen &&
      isFrameRecent(this.watchStartedAtMs, Date.now())
    return !isStarting && !this.isWorking(connection)
  }

  private reconcile(): void {
    if (this.isClosed) return
    if (this.pendingConnection?.transport.hasFailed) return this.failAttempt()
    if (this.pendingConnection && this.isWorking(this.pendingConnection)) {
      this.activatePendingConnection(this.pendingConnection)
    }

    if (!this.needsNewConnection()) {
      this.discardPendingConnection()
      this.resetBackoff()
    } else if (
      !this.pendingConnection &&
      this.retryTimer === undefined &&
      this.dependencies.signalling.isOpen
    ) {
      this.startAttempt()
    }
    this.events.emit("change")
  }

  private startAttempt(): void {
    const connection = new ViewerConnection(this.dependencies, {
      stationId: this.stationId,
      watchRequest: this.watchRequest,
      onMessage: (message) => this.events.emit("message", message),
      onStateChange: () => this.reconcile(),
    })
    this.pendingConnection = connection
    this.attemptTimer = setTimeout(() => {
      if (!connection.hasAnswer) return this.failAttempt()
      this.attemptTimer = setTimeout(
        () => this.failAttempt(),
        ATTEMPT_TIMEOUT_MS - ANSWER_TIMEOUT_MS,
      )
    }, ANSWER_TIMEOUT_MS)
  }

  private failAttempt(): void {
    this.discardPendingConnection()
    this.retryTimer = setTimeout(() => {
      this.retryTimer = undefined
      this.reconcile()
    }, getRetryDelayMs(this.retryIndex++))
    this.events.emit("change")
  }

  private activatePendingConnection(connection: ViewerConnection): void {
    clearTimeout(this.attemptTimer)
    this.activeConnection?.transport.close()
    this.activeConnection = connection
    this.pendingConnection = null
    this.isReplacementRequired = false
    connection.setUplinkTracks(this.uplinkTracks)
    this.events.emit("open")
  }

  private discardPendingConnection(): void {
    clearTimeout(this.attemptTimer)
    this.pendingConnection?.transport.close()
    this.pendingConnection = null
  }

  private resetBackoff(): void {
    clearTimeout(this.retryTimer)
    this.retryTimer = undefined
    this.retryIndex = 0
  }
}
