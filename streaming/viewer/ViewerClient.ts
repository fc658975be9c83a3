import type { ServerMessage, Station } from "@/api/schema"
import mitt from "mitt"
import { createStore } from "zustand/vanilla"
import type { StreamingDependencies } from "../signalling"
import { LiveSession, type SessionView } from "./LiveSession"
import { StationLink } from "./StationLink"
import { ThumbnailRequests } from "./ThumbnailRequests"

type ViewerClientEvents = {
  picture: { stationId: string; jpegBase64: string }
}

/** The Viewer's connections: a link to each Station that is watched or on standby. */
export class ViewerClient {
  readonly events = mitt<ViewerClientEvents>()
  /** The open LiveSessions by Station id. */
  readonly sessionStore = createStore<ReadonlyMap<string, LiveSession>>(
    () => new Map(),
  )
  readonly thumbnails = new ThumbnailRequests((stationId, message) =>
    this.links.get(stationId)?.send(message),
  )
  private readonly links = new Map<string, StationLink>()
  private stations: Station[] = []
  private standbyHolderCount = 0
  private isDataSaverActive = false

  constructor(private readonly dependencies: StreamingDependencies) {}

  start(): void {
    this.dependencies.signalling.events.on("open", this.handleSocketOpen)
    this.dependencies.signalling.events.on("message", this.handleSignal)
  }

  stop(): void {
    this.stations = []
    for (const stationId of this.sessions.keys()) this.endSession(stationId)
    this.updateLinks()
    this.dependencies.signalling.events.off("open", this.handleSocketOpen)
    this.dependencies.signalling.events.off("message", this.handleSignal)
  }

  setStations(stations: Station[]): void {
    this.stations = stations
    this.updateLinks()
  }

  /**
   * Keeps a connection without media to every reachable Station, so that Live opens
   * at once, until the returned function is called.
   */
  holdStandby(): () => void {
    this.standbyHolderCount += 1
    this.updateLinks()
    return () => {
      this.standbyHolderCount -= 1
      this.updateLinks()
    }
  }

  setDataSaverActive(isDataSaverActive: boolean): void {
    this.isDataSaverActive = isDataSaverActive
    this.sessions.forEach((session) =>
      session.setDataSaverActive(isDataSaverActive),
    )
  }

  setSuspended(isSuspended: boolean): void {
    this.sessions.forEach((session) => session.setSuspended(isSuspended))
  }

  /** Shows `stationId` in `view`. The views of a Station share one Session and connection. */
  openSession(stationId: string, view: SessionView = "player"): void {
    const openSession = this.sessions.get(stationId)
    if (openSession) return openSession.setViewOpen(view, true)
    const link = this.links.get(stationId) ?? this.createLink(stationId)
    const session = new LiveSession(this.dependencies, stationId, link, view)
    session.start()
    session.setDataSaverActive(this.isDataSaverActive)
    this.setSessions(new Map(this.sessions).set(stationId, session))
  }

  /** Resolves once the offer for `stationId` has been sent, or at once if none is needed. */
  async waitForOffer(stationId: string): Promise<void> {
    const connection = this.links.get(stationId)?.displayedConnection
    await connection?.transport.waitForOperations()
  }

  /** Ends the Session when its last view closes. */
  closeSession(stationId: string, view: SessionView = "player"): void {
    const session = this.sessions.get(stationId)
    if (session?.hasViewOtherThan(view)) session.setViewOpen(view, false)
    else this.endSession(stationId)
  }

  requestPictures(): void {
    for (const stationId of this.links.keys()) this.requestPicture(stationId)
  }

  handleNetworkChange(): void {
    this.sessions.forEach((session) => session.handleNetworkChange())
    this.links.forEach((link) => link.handleNetworkChange())
  }

  retryNow(): void {
    this.links.forEach((link) => link.retryNow())
  }

  private get sessions(): ReadonlyMap<string, LiveSession> {
    return this.sessionStore.getState()
  }

  private endSession(stationId: string): void {
    const session = this.sessions.get(stationId)
    if (!session) return
    // Closing the link releases the audio device and the last decoded frame.
    this.closeLink(stationId)
    session.close()
    const sessions = new Map(this.sessions)
    sessions.delete(stationId)
    this.setSessions(sessions)
  }

  private setSessions(sessions: ReadonlyMap<string, LiveSession>): void {
    this.sessionStore.setState(sessions, true)
    this.dependencies.signalling.setSessionActive(sessions.size > 0)
    this.updateLinks()
  }

  private readonly handleSocketOpen = (): void => {
    const sessionIds = [...this.sessions.values()]
      .map(({ sessionId }) => sessionId)
      .filter((sessionId) => sessionId !== null)
    this.dependencies.signalling.send({ type: "hello", sessionIds })
    this.sessions.forEach((session) => session.requestSession())
    this.retryNow()
  }

  private readonly handleSignal = (message: ServerMessage): void => {
    this.links.forEach((link) => link.handleSignal(message))
    this.sessions.forEach((session) => session.handleSignal(message))
  }

  private updateLinks(): void {
    const linkedStations = this.stations.filter(
      ({ id, status, locked }) =>
        this.sessions.has(id) ||
        (this.standbyHolderCount > 0 && status !== "offline" && !locked),
    )
    for (const stationId of this.links.keys()) {
      const isLinked = linkedStations.some(({ id }) => id === stationId)
      if (!isLinked && !this.sessions.has(stationId)) this.closeLink(stationId)
    }
    for (const { id, status } of linkedStations) {
      if (!this.links.has(id)) this.createLink(id).retryNow()
      this.links.get(id)?.setCameraUnavailable(status === "camera_unavailable")
      this.sessions.get(id)?.setStationStatus(status)
    }
  }

  private createLink(stationId: string): StationLink {
    const link = new StationLink(this.dependencies, stationId)
    link.events.on("open", () => {
      this.requestPicture(stationId)
      this.thumbnails.repeatRequests(stationId)
    })
    link.events.on("message", (message) => {
      if (message.type === "thumbnail") {
        this.thumbnails.handleThumbnail(stationId, message)
      }
      if (message.type !== "picture") return
      this.events.emit("picture", { stationId, jpegBase64: message.jpegBase64 })
    })
    this.links.set(stationId, link)
    return link
  }

  private closeLink(stationId: string): void {
    this.links.get(stationId)?.close()
    this.links.delete(stationId)
  }

  private requestPicture(stationId: string): void {
    if (this.sessions.has(stationId)) return
    this.links.get(stationId)?.send({ type: "picture_request" })
  }
}
