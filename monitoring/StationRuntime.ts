import type { BatteryStatus } from "@/media/battery"
import type { Camera, JpegOptions } from "@/media/captureTypes"
import type { StreamingDependencies } from "@/streaming/signalling"
import type { ClipCache } from "@/streaming/station/ClipCache"
import {
  ClipReceiver,
  type PlayAudioFile,
} from "@/streaming/station/ClipReceiver"
import { sendSoundLevels } from "@/streaming/station/soundLevels"
import { StationHost } from "@/streaming/station/StationHost"
import { TalkbackLedger } from "@/streaming/station/TalkbackLedger"
import { UplinkReceiver } from "@/streaming/station/UplinkReceiver"
import { fromByteArray } from "base64-js"
import { createStore } from "zustand/vanilla"
import { CameraSupervisor } from "./CameraSupervisor"
import type { ThumbnailStore } from "./events/ThumbnailStore"
import { HeartbeatSender } from "./HeartbeatSender"
import { RoomMonitor, type RoomMonitorDependencies } from "./RoomMonitor"

/** Polled, because Android reports level changes only at its low and okay thresholds. */
const BATTERY_POLL_INTERVAL_MS = 5000
const UNKNOWN_BATTERY: BatteryStatus = { batteryPct: null, charging: false }
const PICTURE_OPTIONS: JpegOptions = { maxDimension: 800, quality: 0.6 }
const THUMBNAIL_OPTIONS: JpegOptions = { maxDimension: 320, quality: 0.6 }

export interface StationRuntimeDependencies
  extends StreamingDependencies, RoomMonitorDependencies {
  camera: Camera
  readBatteryStatus(): Promise<BatteryStatus>
  captureJpeg(
    track: MediaStreamTrack,
    options: JpegOptions,
  ): Promise<Uint8Array>
  playAudioFile: PlayAudioFile
  clipCache: ClipCache
  thumbnails: ThumbnailStore
}

function encodeBase64(bytes: Uint8Array | null): string | null {
  return bytes && fromByteArray(bytes)
}

/** Everything that runs while a device is in Station mode. */
export class StationRuntime {
  readonly camera: CameraSupervisor
  readonly host: StationHost
  readonly uplink: UplinkReceiver
  readonly clips: ClipReceiver
  readonly monitor: RoomMonitor
  /** Null until the first reading. */
  readonly batteryStore = createStore<BatteryStatus | null>(() => null)
  private readonly heartbeat: HeartbeatSender
  private readonly ledger: TalkbackLedger
  private batteryTimer: ReturnType<typeof setInterval> | undefined

  constructor(private readonly dependencies: StationRuntimeDependencies) {
    this.host = new StationHost({
      ...dependencies,
      capturePicture: () =>
        this.captureFrame(PICTURE_OPTIONS).then(encodeBase64),
      readThumbnail: (eventId) =>
        dependencies.thumbnails.readThumbnail(eventId).then(encodeBase64),
    })
    this.camera = new CameraSupervisor(dependencies.camera, () =>
      this.host.checkEncoderProgress(),
    )
    this.heartbeat = new HeartbeatSender(dependencies.signalling)
    this.ledger = new TalkbackLedger(
      dependencies.signalling,
      dependencies.storage,
    )
    this.uplink = new UplinkReceiver(
      this.host,
      this.ledger,
      dependencies.createId,
    )
    this.clips = new ClipReceiver(
      this.host,
      dependencies.clipCache,
      dependencies.playAudioFile,
    )
    this.monitor = new RoomMonitor({
      ...dependencies,
      isPlaybackActive: () =>
        this.uplink.store.getState().talkerStream !== null ||
        this.clips.isPlayingStore.getState(),
      onEventStart: (eventId) =>
        dependencies.thumbnails.storeThumbnail(
          eventId,
          this.captureFrame(THUMBNAIL_OPTIONS),
        ),
    })
    sendSoundLevels(this.host)

    this.camera.store.subscribe(({ capture }) => {
      this.host.setTracks(capture)
      this.monitor.setCapture(capture)
      this.updateHealth()
    })
    this.batteryStore.subscribe(() => this.updateHealth())
    this.monitor.sound.statusStore.subscribe(() => this.updateHealth())
  }

  /** The camera starts separately, through `camera.start(facing)`. */
  start(): void {
    this.host.start()
    this.heartbeat.start()
    this.ledger.start()
    this.monitor.start()
    void this.pollBattery()
    this.batteryTimer = setInterval(
      () => void this.pollBattery(),
      BATTERY_POLL_INTERVAL_MS,
    )
  }

  stop(): void {
    clearInterval(this.batteryTimer)
    this.heartbeat.stop()
    this.uplink.stop()
    this.clips.stop()
    this.ledger.stop()
    this.monitor.stop()
    this.host.stop()
    this.camera.stop()
  }

  private async pollBattery(): Promise<void> {
    // Heartbeats wait for the first reading, and a browser's permissions policy can refuse it.
    const battery = await this.dependencies
      .readBatteryStatus()
      .catch(() => UNKNOWN_BATTERY)
    this.batteryStore.setState(battery, true)
  }

  private updateHealth(): void {
    const battery = this.batteryStore.getState()
    const { status, capture } = this.camera.store.getState()
    // While the camera starts, neither "available" nor "unavailable" is known to be true.
    if (battery === null || status === "starting") return
    this.heartbeat.setHealth({
      ...battery,
      cameraAvailable: status === "running",
      microphoneAvailable:
        Boolean(capture?.audioTrack) &&
        this.monitor.sound.statusStore.getState() !== "unavailable",
    })
  }

  private async captureFrame(options: JpegOptions): Promise<Uint8Array | null> {
    const { status, capture } = this.camera.store.getState()
    if (status !== "running" || !capture) return null
    try {
      return await this.dependencies.captureJpeg(capture.videoTrack, options)
    } catch (error) {
      console.warn(
        `captureJpeg failed: maxDimension=${options.maxDimension}`,
        error,
      )
      return null
    }
  }
}
