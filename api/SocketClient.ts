import { getRetryDelayMs } from "@/streaming/retryPolicy"
import type { Signalling, SignallingEvents } from "@/streaming/signalling"
import mitt from "mitt"
import { createStore } from "zustand/vanilla"
import type { ClientMessage, IceServersMessage, ServerMessage } from "./schema"

const UNAUTHORIZED_CLOSE_CODE = 4401
const REPLACED_CLOSE_CODE = 4409

const UNREACHABLE_DELAY_MS = 10_000
/** After a restart, an attempt can wait this long in the server's queue. A new one would join its end. */
const CONNECT_TIMEOUT_MS = 45_000
const IDLE_PING_INTERVAL_MS = 15_000
const SESSION_PING_INTERVAL_MS = 2000
const PONG_TIMEOUT_MS = 3000
const PROBE_INTERVAL_MS = 2000
/** Every fifth probe gets LONG_PROBE_TIMEOUT_MS, so that a slow link can finish its handshake. */
const PROBE_CYCLE_LENGTH = 5
const LONG_PROBE_TIMEOUT_MS = 10_000
/** A retry is early by up to this fraction, so that devices do not return from a restart at once. */
const MAX_RETRY_JITTER = 0.25

export type SocketStatus =
  | "connecting"
  | "open"
  | "unreachable"
  /** Another tab took over this device's socket. Reconnecting unasked would take it back. */
  | "replaced"

export interface SocketClientOptions {
  url: string
  token: string
  onUnauthorized(): void
}

type Timer = ReturnType<typeof setTimeout> | undefined

/** The device's one WebSocket. It detects silent failures and reconnects until stopped. */
export class SocketClient implements Signalling {
  readonly events = mitt<SignallingEvents>()
  readonly statusStore = createStore<SocketStatus>(() => "connecting")
  /** The server's time minus this device's. It is low by the latency, and 0 before the first message. */
  readonly clockOffsetMsStore = createStore<number>(() => 0)
  iceServers: RTCIceServer[] = []

  private socket: WebSocket | null = null
  private isStarted = false
  private isSessionActive = false
  private hasDiscardedSocketOpened = false
  private failureCount = 0
  private connectStartedAtMs = 0
  private iceServersRefreshAtMs = Infinity
  /** The one pending deadline: connect timeout, next ping, pong timeout or retry. */
  private timer: Timer

  constructor(private readonly options: SocketClientOptions) {}

  get isOpen(): boolean {
    return this.statusStore.getState() === "open"
  }

  start(): void {
    this.isStarted = true
    this.reconnectNow()
  }

  stop(): void {
    this.isStarted = false
    this.discardSocket("connecting")
  }

  send(message: ClientMessage): void {
    if (this.isOpen) this.socket?.send(JSON.stringify(message))
  }

  setSessionActive(isSessionActive: boolean): void {
    if (isSessionActive === this.isSessionActive) return
    this.isSessionActive = isSessionActive
    if (isSessionActive && this.statusStore.getState() !== "replaced") {
      this.verifyConnection()
    }
  }

  /** Replaces the socket at once: one whose local address has vanished never closes by itself. */
  handleNetworkChange(): void {
    if (this.statusStore.getState() !== "replaced") this.reconnectNow()
  }

  /** Drops the socket without a new attempt. Retries continue, in case the report is wrong. */
  handleNetworkLoss(): void {
    if (!this.isStarted || this.statusStore.getState() === "replaced") return
    this.discardSocket("unreachable")
    this.setTimer(() => this.connect(), PROBE_INTERVAL_MS)
  }

  /** Pings an open socket, and otherwise connects at once, unless a recent attempt is pending. */
  verifyConnection(): void {
    if (this.isOpen) this.sendPing()
    else if (!this.socket || this.attemptAgeMs >= UNREACHABLE_DELAY_MS) {
      this.reconnectNow()
    }
  }

  private get attemptAgeMs(): number {
    return Math.max(0, Date.now() - this.connectStartedAtMs)
  }

  private reconnectNow(): void {
    if (!this.isStarted) return
    this.failureCount = 0
    const isUnreachable = this.statusStore.getState() === "unreachable"
    this.discardSocket(isUnreachable ? "unreachable" : "connecting")
    this.connect()
  }

  private connect(): void {
    // A browser cannot set headers on a WebSocket, and a URL would put the token in logs.
    const socket = new WebSocket(this.options.url, [
      "sunpatch",
      `bearer.${this.options.token}`,
    ])
    socket.onmessage = ({ data }) => this.handleMessage(JSON.parse(data))
    socket.onclose = ({ code }) => this.handleClose(code)
    this.socket = socket
    this.hasDiscardedSocketOpened = false
    this.connectStartedAtMs = Date.now()

    if (this.isSessionActive) {
      const isLongProbe = (this.failureCount + 1) % PROBE_CYCLE_LENGTH === 0
      this.setTimer(
        () => this.handleFailure(),
        isLongProbe ? LONG_PROBE_TIMEOUT_MS : PROBE_INTERVAL_MS,
      )
    } else {
      this.setTimer(() => this.handleSlowAttempt(), UNREACHABLE_DELAY_MS)
    }
  }

  private handleSlowAttempt(): void {
    if (this.isSessionActive) return this.handleFailure()
    this.setTimer(
      () => this.handleFailure(),
      CONNECT_TIMEOUT_MS - UNREACHABLE_DELAY_MS,
    )
    this.statusStore.setState("unreachable", true)
  }

  private handleMessage(message: ServerMessage): void {
    this.setTimer(
      () => this.sendPing(),
      this.isSessionActive ? SESSION_PING_INTERVAL_MS : IDLE_PING_INTERVAL_MS,
    )
    if (message.type === "ice_servers") this.storeIceServers(message)
    if ("serverTimeMs" in message)
      this.clockOffsetMsStore.setState(message.serverTimeMs - Date.now(), true)
    if (!this.isOpen) {
      this.failureCount = 0
      this.statusStore.setState("open", true)
      this.events.emit("open")
    }
    if (Date.now() >= this.iceServersRefreshAtMs) {
      this.iceServersRefreshAtMs = Infinity
      this.send({ type: "ice_servers_request" })
    }
    this.events.emit("message", message)
  }

  private storeIceServers({
    iceServers,
    expiresInSec,
  }: IceServersMessage): void {
    this.iceServers = iceServers.map(({ urls, username, credential }) =>
      username === null || credential === null ?
        { urls }
      : { urls, username, credential },
    )
    this.iceServersRefreshAtMs = Date.now() + (expiresInSec * 1000) / 2
  }

  private sendPing(): void {
    this.send({ type: "ping" })
    this.setTimer(() => this.reconnectNow(), PONG_TIMEOUT_MS)
  }

  private handleClose(code: number): void {
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      this.stop()
      this.options.onUnauthorized()
    } else if (code === REPLACED_CLOSE_CODE) {
      if (this.hasDiscardedSocketOpened) this.reconnectNow()
      else this.discardSocket("replaced")
    } else {
      this.handleFailure()
    }
  }

  private handleFailure(): void {
    const delayMs = Math.max(0, this.computeRemainingBackoffMs())
    // One lost socket does not make the server unreachable; a failed attempt does.
    this.discardSocket(this.isOpen ? "connecting" : "unreachable")
    this.failureCount += 1
    this.setTimer(() => this.connect(), delayMs)
  }

  /** The backoff counts from the start of a failed attempt, or from the loss of an open socket. */
  private computeRemainingBackoffMs(): number {
    if (this.isSessionActive) return PROBE_INTERVAL_MS - this.attemptAgeMs
    const backoffMs =
      getRetryDelayMs(this.failureCount) *
      (1 - MAX_RETRY_JITTER * Math.random())
    return this.isOpen ? backoffMs : backoffMs - this.attemptAgeMs
  }

  private discardSocket(status: SocketStatus): void {
    clearTimeout(this.timer)
    const socket = this.socket
    if (socket) {
      socket.onmessage = socket.onclose = null
      socket.onopen = () => this.handleDiscardedSocketOpen(socket)
      socket.close()
      this.socket = null
    }
    this.statusStore.setState(status, true)
  }

  /**
   * React Native on Android ignores close() during the handshake. The server then
   * replaces the current socket with the discarded one.
   */
  private handleDiscardedSocketOpen(socket: WebSocket): void {
    socket.close()
    this.hasDiscardedSocketOpened = true
    if (this.statusStore.getState() === "replaced") this.reconnectNow()
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer)
    this.timer = setTimeout(callback, delayMs)
  }
}
