import type { ClientMessage, ServerMessage } from "@/api/schema"
import type { Emitter } from "mitt"

export type SignallingEvents = {
  /** The socket is authenticated and `iceServers` is current. */
  open: undefined
  message: ServerMessage
}

/** The device's socket to the server, as the streaming logic uses it. */
export interface Signalling {
  readonly events: Emitter<SignallingEvents>
  readonly isOpen: boolean
  readonly iceServers: RTCIceServer[]
  /** Discards `message` while the socket is not open. Senders repeat their state on `open`. */
  send(message: ClientMessage): void
  /** Selects fast failure detection and reconnection, which a Session requires. */
  setSessionActive(isSessionActive: boolean): void
}

/** The platform services that the streaming logic depends on. */
export interface StreamingDependencies {
  signalling: Signalling
  createPeerConnection(configuration: RTCConfiguration): RTCPeerConnection
  createId(): string
}
