import type { ErrorCode, ServerMessage, StationStatus } from "@/api/schema"
import mitt from "mitt"
import { shallow } from "zustand/vanilla/shallow"
import { createStore } from "zustand/vanilla"
import { getRetryDelayMs } from "../retryPolicy"
import type { StreamingDependencies } from "../signalling"
import {
  ConnectionStatusMachine,
  type ConnectionStatus,
} from "./ConnectionStatusMachine"
import type { StationLink } from "./StationLink"

const SAMPLE_INTERVAL_MS = 100
const FIRST_FRAME_SAMPLE_INTERVAL_MS = 25

/** What shows a Session: the Live screen's player, or a tile of Fleet View. */
export type SessionView = "player" | "tile"

export interface LiveState {
  status: ConnectionStatus
  /** The server's reason for refusing the Session; `status` is then "ended". */
  refusalCode: ErrorCode | null
  startedAtMs: number | null
  /** The time of the frame on screen while it is not live; null while connected. */
  staleFrameAtMs: number | null
  videoStream: MediaStream | null
  audioStream: MediaStream | null
  /** True while only a tile shows the Session, which then has a low bitrate and no audio. */
  isVideoOnly: boolean
}

const INITIAL_LIVE_STATE: LiveState = {
  status: "connecting",
  refusalCode: null,
  startedAtMs: null,
  staleFrameAtMs: null,
  videoStream: null,
  audioStream: null,
  isVideoOnly: false,
}

type LiveSessionEvents = {
  connected: undefined
  /** The picture stopped being live, other than by closing or suspending the Session. */
  lost: undefined
}

/** Watches one Station: holds the Session on the server and publishes what the Live screen shows. */
export class LiveSession {
  readonly events = mitt<LiveSessionEvents>()
  readonly store = createStore<LiveState>(() => INITIAL_LIVE_STATE)
  /** Null after the Session has ended. */
  sessionId: string | null = null

  private readonly views = new Set<SessionView>()
  private machine = new ConnectionStatusMachine(Date.now)
  private previousFrameAtMs: number | null = null
  private startedAtMs: number | null = null
  private expiresAtMs = Infinity
  private refusalCode: ErrorCode | null = null
  private isStationOffline = false
  private isDataSaverActive = false
  private isSuspended = false
  private sampleTimer: ReturnType<typeof setTimeout> | undefined
  private isSamplingFast = false
  private retryTimer: ReturnType<typeof setTimeout> | undefined
  private failureCount = 0

  constructor(
    private readonly dependencies: StreamingDependencies,
    private readonly stationId: string,
    readonly link: StationLink,
    view: SessionView,
  ) {
    this.views.add(view)
    link.events.on("frame", this.handleFrame)
    link.events.on("change", this.handleLinkChange)
  }

  hasViewOtherThan(view: SessionView): boolean {
    return [...this.views].some((other) => other !== view)
  }

  /** Changes the quality on the open connection. */
  setViewOpen(view: SessionView, isOpen: boolean): void {
    if (isOpen === this.views.has(view)) return
    if (isOpen) this.views.add(view)
    else this.views.delete(view)
    this.requestMedia()
    this.publishState()
  }

  /** Starts a new Session, also after the previous one has ended. */
  start(): void {
    this.previousFrameAtMs =
      this.machine.lastFrameAtMs ?? this.previousFrameAtMs
    this.machine = new ConnectionStatusMachine(Date.now)
    this.machine.setStationOffline(this.isStationOffline)
    this.sessionId = this.dependencies.createId()
    this.startedAtMs = null
    this.expiresAtMs = Infinity
    this.refusalCode = null
    this.requestSession()
    this.requestMedia()
    this.sampleFrames()
  }

  close(): void {
    this.events.all.clear()
    this.link.events.off("frame", this.handleFrame)
    this.link.events.off("change", this.handleLinkChange)
    this.end()
  }

  /** Idempotent on the server, so it is repeated on every new socket. */
  requestSession(): void {
    clearTimeout(this.retryTimer)
    if (this.sessionId === null) return
    this.dependencies.signalling.send({
      type: "session_start",
      sessionId: this.sessionId,
      stationId: this.stationId,
    })
  }

  setDataSaverActive(isDataSaverActive: boolean): void {
    this.isDataSaverActive = isDataSaverActive
    this.requestMedia()
  }

  /** Stops the media while the app cannot show it. The Session continues. */
  setSuspended(isSuspended: boolean): void {
    if (isSuspended === this.isSuspended) return
    this.isSuspended = isSuspended
    if (isSuspended) this.machine.recordInterruption()
    else this.machine.recordResume()
    this.requestMedia()
  }

  setStationStatus(status: StationStatus): void {
    this.isStationOffline = status === "offline"
    this.machine.setStationOffline(this.isStationOffline)
    this.publishState()
  }

  handleNetworkChange(): void {
    this.machine.recordInterruption()
    this.publishState()
  }

  handleSignal(message: ServerMessage): void {
    const isForThisSession =
      this.sessionId !== null &&
      "sessionId" in message &&
      message.sessionId === this.sessionId
    if (!isForThisSession) return

    if (message.type === "session_started") {
      this.failureCount = 0
      this.startedAtMs = Date.now() - message.elapsedSec * 1000
      this.expiresAtMs = Date.now() + message.expiresInSec * 1000
      this.publishState()
    } else if (message.type === "session_ended") {
      // The server closes the Session of a Viewer that was unreachable; only expiry needs a tap.
      if (message.reason === "expired") this.end()
      else this.start()
    } else if (message.type === "error") {
      if (message.code === "internal_error") return this.scheduleRetry()
      this.refusalCode = message.code
      this.end()
    }
  }

  /** The socket stays open through a database outage, so no new one would repeat the request. */
  private scheduleRetry(): void {
    clearTimeout(this.retryTimer)
    this.retryTimer = setTimeout(
      () => this.requestSession(),
      getRetryDelayMs(this.failureCount++),
    )
  }

  private get isVideoOnly(): boolean {
    return !this.views.has("player")
  }

  private readonly handleFrame = (): void => {
    if (!this.isSuspended) this.machine.recordFrame()
    this.publishState()
  }

  private readonly handleLinkChange = (): void => {
    const isSampling = this.sampleTimer !== undefined
    if (isSampling && !this.isSamplingFast && this.link.isAwaitingFirstFrame) {
      this.sampleFrames()
    }
    this.publishState()
  }

  private sampleFrames(): void {
    if (Date.now() >= this.expiresAtMs) return this.end()
    clearTimeout(this.sampleTimer)
    this.isSamplingFast = this.link.isAwaitingFirstFrame
    this.sampleTimer = setTimeout(
      () => this.sampleFrames(),
      this.isSamplingFast ? FIRST_FRAME_SAMPLE_INTERVAL_MS : SAMPLE_INTERVAL_MS,
    )
    void this.link.sampleFrames()
    // Published without waiting for the sample, so that a hung getStats() still reads as a stall.
    this.publishState()
  }

  private requestMedia(): void {
    this.link.setWatchRequest({
      sessionId: this.isSuspended ? null : this.sessionId,
      isDataSaverActive: this.isDataSaverActive || this.isVideoOnly,
      isVideoOnly: this.isVideoOnly,
    })
  }

  private end(): void {
    clearTimeout(this.retryTimer)
    clearTimeout(this.sampleTimer)
    this.sampleTimer = undefined
    this.machine.endSession()
    this.publishState()
    this.sessionId = null
    this.requestMedia()
  }

  private publishState(): void {
    const status = this.machine.getStatus()
    const connection = this.link.displayedConnection
    const lastFrameAtMs = this.machine.lastFrameAtMs ?? this.previousFrameAtMs
    const state: LiveState = {
      status,
      refusalCode: this.refusalCode,
      startedAtMs: this.startedAtMs,
      staleFrameAtMs: status === "connected" ? null : lastFrameAtMs,
      videoStream: connection?.transport.videoStream ?? null,
      audioStream: connection?.transport.audioStream ?? null,
      isVideoOnly: this.isVideoOnly,
    }
    const previousState = this.store.getState()
    if (shallow(state, previousState)) return
    this.store.setState(state)

    if (status === previousState.status) return
    if (status === "connected") this.events.emit("connected")
    if (previousState.status === "connected" && !this.isSuspended) {
      this.events.emit("lost")
    }
    if (this.sessionId !== null) {
      this.dependencies.signalling.send({
        type: "session_state",
        sessionId: this.sessionId,
        state: status,
      })
    }
  }
}
