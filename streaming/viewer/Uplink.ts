import {
  CaptureError,
  type CaptureFailureReason,
  type InputDevice,
  type InputKind,
} from "@/media/captureTypes"
import mitt from "mitt"
import { createStore } from "zustand/vanilla"
import type { PeerMessage } from "../peerMessages"
import type { ConnectionStatus } from "./ConnectionStatusMachine"
import type { LiveSession } from "./LiveSession"

export const GLIMPSE_DURATION_MS = 5000
const KEEPALIVE_INTERVAL_MS = 400

/** Face Cam outlasts a short interruption, such as the one that Android's permission prompt causes. */
const USABLE_STATUSES: Record<InputKind, ConnectionStatus[]> = {
  microphone: ["connected"],
  camera: ["connected", "reconnecting"],
}

export type FaceCamMode = "live" | "glimpse"

export interface UplinkState {
  /** "starting" lasts until the Station confirms that it plays the voice. */
  talkStatus: "idle" | "starting" | "talking"
  faceCamMode: FaceCamMode | null
  /** The front camera, once it is open. */
  selfViewStream: MediaStream | null
}

const IDLE_UPLINK_STATE: UplinkState = {
  talkStatus: "idle",
  faceCamMode: null,
  selfViewStream: null,
}

type UplinkEvents = {
  /** The free seconds left, as the Station counts them. */
  remainingSec: number
  talkRefused: "busy" | "exhausted" | "interrupted"
  captureFailed: { kind: InputKind; reason: CaptureFailureReason }
}

export interface UplinkDependencies {
  openInputDevice(kind: InputKind): Promise<InputDevice>
  createId(): string
}

/** What a Viewer sends to the Station: its voice while talk is held, and Face Cam. */
export class Uplink {
  readonly events = mitt<UplinkEvents>()
  readonly store = createStore<UplinkState>(() => IDLE_UPLINK_STATE)
  /** Identifies the current use of each input, so that a device that opens late is closed. */
  private readonly requestIds: Record<InputKind, string | null> = {
    microphone: null,
    camera: null,
  }
  private readonly devices: Record<InputKind, InputDevice | null> = {
    microphone: null,
    camera: null,
  }
  private isAttached = false
  private keepaliveTimer: ReturnType<typeof setInterval> | undefined
  private glimpseTimer: ReturnType<typeof setTimeout> | undefined

  constructor(
    private readonly dependencies: UplinkDependencies,
    private readonly session: LiveSession,
  ) {}

  /** Follows the Session until the returned function is called, which releases both inputs. */
  attach(): () => void {
    this.isAttached = true
    this.session.link.events.on("message", this.handlePeerMessage)
    const unsubscribe = this.session.store.subscribe(() => {
      if (!this.canUseInput("microphone")) this.stopTalk()
      if (!this.canUseInput("camera")) this.stopFaceCam()
    })
    return () => {
      this.isAttached = false
      unsubscribe()
      this.session.link.events.off("message", this.handlePeerMessage)
      this.stopTalk()
      this.stopFaceCam()
    }
  }

  async startTalk(): Promise<void> {
    if (!this.canUseInput("microphone") || this.requestIds.microphone !== null)
      return
    this.store.setState({ talkStatus: "starting" })
    await this.openInput("microphone")
  }

  stopTalk(): void {
    if (this.closeInput("microphone"))
      this.store.setState({ talkStatus: "idle" })
  }

  async startFaceCam(faceCamMode: FaceCamMode): Promise<void> {
    if (!this.canUseInput("camera")) return
    this.stopFaceCam()
    this.store.setState({ faceCamMode })
    const device = await this.openInput("camera")
    if (!device) return
    this.store.setState({ selfViewStream: device.stream })
    if (faceCamMode === "glimpse") {
      this.glimpseTimer = setTimeout(
        () => this.stopFaceCam(),
        GLIMPSE_DURATION_MS,
      )
    }
  }

  stopFaceCam(): void {
    clearTimeout(this.glimpseTimer)
    if (this.closeInput("camera")) {
      this.store.setState({ faceCamMode: null, selfViewStream: null })
    }
  }

  /** False while detached, when nothing would release an input. */
  private canUseInput(kind: InputKind): boolean {
    const { status } = this.session.store.getState()
    return this.isAttached && USABLE_STATUSES[kind].includes(status)
  }

  /** Resolves to null if the device failed to open, or is no longer needed by then. */
  private async openInput(kind: InputKind): Promise<InputDevice | null> {
    const requestId = this.dependencies.createId()
    this.requestIds[kind] = requestId
    try {
      const device = await this.dependencies.openInputDevice(kind)
      if (this.requestIds[kind] !== requestId) {
        device.close()
        return null
      }
      this.devices[kind] = device
      this.applyDevices()
      return device
    } catch (error) {
      if (this.requestIds[kind] === requestId) {
        if (kind === "microphone") this.stopTalk()
        else this.stopFaceCam()
      }
      const reason =
        error instanceof CaptureError ? error.reason : "unavailable"
      this.events.emit("captureFailed", { kind, reason })
      return null
    }
  }

  /** Returns false if the input was not in use. */
  private closeInput(kind: InputKind): boolean {
    if (this.requestIds[kind] === null) return false
    const device = this.devices[kind]
    this.requestIds[kind] = this.devices[kind] = null
    if (device) {
      this.applyDevices()
      device.close()
    }
    return true
  }

  private applyDevices(): void {
    const { microphone, camera } = this.devices
    const { link } = this.session
    link.setUplinkTracks({
      audio: microphone?.track ?? null,
      video: camera?.track ?? null,
    })

    const message: PeerMessage = {
      type: "uplink",
      pressId: microphone && this.requestIds.microphone,
      isFaceCamActive: camera !== null,
    }
    link.send(message)
    clearInterval(this.keepaliveTimer)
    if (microphone || camera) {
      this.keepaliveTimer = setInterval(
        () => link.send(message),
        KEEPALIVE_INTERVAL_MS,
      )
    }
  }

  private readonly handlePeerMessage = (message: PeerMessage): void => {
    if (message.type !== "talk_status") return
    const { pressId, status, remainingSec } = message
    if (remainingSec !== null) this.events.emit("remainingSec", remainingSec)
    if (pressId !== this.requestIds.microphone) return

    if (status === "playing")
      return this.store.setState({ talkStatus: "talking" })
    this.stopTalk()
    this.events.emit("talkRefused", status)
  }
}
