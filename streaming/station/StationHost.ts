import type { OfferMessage, ServerMessage } from "@/api/schema"
import mitt from "mitt"
import { createStore } from "zustand/vanilla"
import { shallow } from "zustand/vanilla/shallow"
import { MAX_PEER_MESSAGE_LENGTH, type PeerMessage } from "../peerMessages"
import type { StreamingDependencies } from "../signalling"
import { AccessList } from "./AccessList"
import { StationConnection, type LocalTracks } from "./StationConnection"

const ENFORCEMENT_INTERVAL_MS = 1000
const CONNECT_TIMEOUT_MS = 30_000
const MAX_PICTURE_LENGTH = MAX_PEER_MESSAGE_LENGTH - 100

export interface StationHostDependencies extends StreamingDependencies {
  /** Resolves to the camera's current frame as base64 JPEG, or to null if there is none. */
  capturePicture(): Promise<string | null>
  /** Resolves to an Event's thumbnail as base64 JPEG, or to null if there is none. */
  readThumbnail(eventId: string): Promise<string | null>
}

export interface WatcherMessage {
  connection: StationConnection
  message: PeerMessage
}

/** Answers Viewers, and sends media only to those with an unexpired Session. */
export class StationHost {
  /** "watcherMessage" carries only the messages of a Viewer with a Session. */
  readonly events = mitt<{ watcherMessage: WatcherMessage }>()
  /** The connections that are receiving media. */
  watchingConnections: StationConnection[] = []
  /** The names of the devices that are receiving media. */
  readonly watcherStore = createStore<string[]>(() => [])
  /** Oldest first. */
  private connections: StationConnection[] = []
  private accessList = new AccessList([], Date.now())
  private tracks: LocalTracks | null = null
  private previousEncodedFrameCount = 0
  private enforcementTimer: ReturnType<typeof setInterval> | undefined

  constructor(private readonly dependencies: StationHostDependencies) {}

  start(): void {
    this.dependencies.signalling.events.on("open", this.handleSocketOpen)
    this.dependencies.signalling.events.on("message", this.handleSignal)
    // An interval rather than one timer per expiry: timers pause during sleep.
    this.enforcementTimer = setInterval(
      this.enforceAccess,
      ENFORCEMENT_INTERVAL_MS,
    )
  }

  stop(): void {
    this.dependencies.signalling.events.off("open", this.handleSocketOpen)
    this.dependencies.signalling.events.off("message", this.handleSignal)
    clearInterval(this.enforcementTimer)
    this.closeConnections(() => true)
    this.enforceAccess()
  }

  setTracks(tracks: LocalTracks | null): void {
    this.tracks = tracks
    this.enforceAccess()
  }

  /** Resolves to true if a sender encoded a frame since the previous call. */
  async checkEncoderProgress(): Promise<boolean> {
    const counts = await Promise.all(
      this.connections.map(({ transport }) =>
        transport
          .readVideoCounter("outbound-rtp", "framesEncoded")
          .catch(() => 0),
      ),
    )
    const frameCount = counts.reduce((sum, count) => sum + count, 0)
    const hasProgress = frameCount > this.previousEncodedFrameCount
    this.previousEncodedFrameCount = frameCount
    return hasProgress
  }

  private readonly handleSocketOpen = (): void => {
    this.dependencies.signalling.send({ type: "hello", sessionIds: [] })
  }

  private readonly handleSignal = (message: ServerMessage): void => {
    if (message.type === "access") {
      this.accessList = new AccessList(message.viewers, Date.now())
      this.enforceAccess()
    } else if (message.type === "offer") {
      this.acceptOffer(message)
    } else if (message.type === "ice") {
      this.findConnection(message)?.transport.addIceCandidate(message.candidate)
    }
  }

  private findConnection(signal: {
    peerId: string
    connectionId: string
  }): StationConnection | undefined {
    return this.connections.find(
      ({ id, viewerDeviceId }) =>
        id === signal.connectionId && viewerDeviceId === signal.peerId,
    )
  }

  private acceptOffer(offer: OfferMessage): void {
    if (!this.accessList.hasDevice(offer.peerId)) return
    const connection = this.findConnection(offer) ?? this.addConnection(offer)
    connection.answerOffer(offer.sdp)
    this.enforceAccess()
  }

  /** A device has at most two connections: its newest that connected, and the new attempt. */
  private addConnection(offer: OfferMessage): StationConnection {
    const retainedConnection = this.connections.findLast(
      ({ viewerDeviceId, hasConnected }) =>
        viewerDeviceId === offer.peerId && hasConnected,
    )
    this.closeConnections(
      (other) =>
        other.viewerDeviceId === offer.peerId && other !== retainedConnection,
    )
    const connection = new StationConnection(this.dependencies, offer, {
      onMessage: (message) => this.handlePeerMessage(connection, message),
      onStateChange: this.enforceAccess,
    })
    this.connections.push(connection)
    return connection
  }

  private handlePeerMessage(
    connection: StationConnection,
    message: PeerMessage,
  ): void {
    if (message.type === "picture_request") void this.sendPicture(connection)
    else if (message.type === "thumbnail_request") {
      void this.sendThumbnail(connection, message.eventId)
    } else if (this.watchingConnections.includes(connection)) {
      this.events.emit("watcherMessage", { connection, message })
    }
  }

  private async sendPicture(connection: StationConnection): Promise<void> {
    const jpegBase64 = await this.dependencies.capturePicture()
    if (jpegBase64 !== null && jpegBase64.length <= MAX_PICTURE_LENGTH) {
      connection.transport.send({ type: "picture", jpegBase64 })
    }
  }

  private async sendThumbnail(
    connection: StationConnection,
    eventId: string,
  ): Promise<void> {
    const jpegBase64 = await this.dependencies.readThumbnail(eventId)
    connection.transport.send({ type: "thumbnail", eventId, jpegBase64 })
  }

  private readonly enforceAccess = (): void => {
    const nowMs = Date.now()
    this.closeConnections(
      ({ viewerDeviceId, transport, hasConnected, createdAtMs }) =>
        !this.accessList.hasDevice(viewerDeviceId) ||
        transport.hasFailed ||
        (!hasConnected && nowMs - createdAtMs > CONNECT_TIMEOUT_MS),
    )

    this.watchingConnections = []
    for (const connection of this.connections) {
      const { viewerDeviceId, watchRequest, transport } = connection
      const isWatching =
        this.accessList.hasSession(
          viewerDeviceId,
          watchRequest.sessionId,
          nowMs,
        ) && !this.isSuperseded(connection)
      connection.setTracks(isWatching ? this.tracks : null)
      if (isWatching && transport.isConnected) {
        this.watchingConnections.push(connection)
      }
    }

    const watcherNames = this.watchingConnections.map(({ viewerDeviceId }) =>
      this.accessList.getDeviceName(viewerDeviceId),
    )
    if (!shallow(watcherNames, this.watcherStore.getState())) {
      this.watcherStore.setState(watcherNames, true)
    }
    this.dependencies.signalling.setSessionActive(
      this.accessList.hasAnySession(nowMs),
    )
  }

  /** A superseded connection sends nothing, so that recovery does not double the bitrate. */
  private isSuperseded(connection: StationConnection): boolean {
    return this.connections
      .slice(this.connections.indexOf(connection) + 1)
      .some(
        ({ viewerDeviceId, transport }) =>
          viewerDeviceId === connection.viewerDeviceId && transport.isConnected,
      )
  }

  private closeConnections(
    shouldClose: (connection: StationConnection) => boolean,
  ): void {
    const closing = this.connections.filter(shouldClose)
    this.connections = this.connections.filter(
      (connection) => !closing.includes(connection),
    )
    for (const connection of closing) connection.close()
  }
}
