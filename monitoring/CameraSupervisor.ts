import type { CameraFacing } from "@/api/schema"
import {
  CaptureError,
  type Camera,
  type CameraCapture,
} from "@/media/captureTypes"
import { createStore } from "zustand/vanilla"

const CHECK_INTERVAL_MS = 1000
const REOPEN_INTERVAL_MS = 2000
/** One failed check can be a camera that is slow to start. */
const MAX_FAILED_CHECK_COUNT = 2

export type CameraStatus =
  "starting" | "running" | "unavailable" | "denied" | "insecure_context"

export interface CameraState {
  status: CameraStatus
  capture: CameraCapture | null
}

/** Keeps the camera capturing: reopens it after an interruption and once permission is granted. */
export class CameraSupervisor {
  readonly store = createStore<CameraState>(() => ({
    status: "starting",
    capture: null,
  }))
  /** Incremented on every restart, so that a superseded operation can discard its result. */
  private generation = 0
  private facing: CameraFacing = "back"
  private timer: ReturnType<typeof setTimeout> | undefined

  /**
   * `checkEncoderProgress` is a second source of evidence for frames, so that a
   * faulty frame check cannot restart a camera that a Viewer is receiving.
   */
  constructor(
    private readonly camera: Camera,
    private readonly checkEncoderProgress: () => Promise<boolean>,
  ) {}

  /** Opens the camera, and closes the previous one first. */
  start(facing: CameraFacing = this.facing): void {
    this.facing = facing
    this.stop()
    void this.openCamera(this.generation)
  }

  stop(): void {
    this.generation += 1
    clearTimeout(this.timer)
    const { status, capture } = this.store.getState()
    this.store.setState({
      status: status === "running" ? "starting" : status,
      capture: null,
    })
    capture?.close()
  }

  private async openCamera(generation: number): Promise<void> {
    try {
      const capture = await this.camera.open(this.facing)
      if (generation !== this.generation) return capture.close()
      // A camera that was unavailable stays so until it has delivered a frame.
      const isRecovering = this.store.getState().status === "unavailable"
      this.store.setState({
        status: isRecovering ? "unavailable" : "running",
        capture,
      })
      this.scheduleFrameCheck(capture, 0)
    } catch (error) {
      if (generation !== this.generation) return
      const status =
        error instanceof CaptureError ? error.reason : "unavailable"
      this.store.setState({ status })
      if (status === "denied") this.schedulePermissionCheck()
      if (status === "unavailable") {
        this.timer = setTimeout(() => this.start(), REOPEN_INTERVAL_MS)
      }
    }
  }

  private scheduleFrameCheck(
    capture: CameraCapture,
    failedCount: number,
  ): void {
    const generation = this.generation
    this.timer = setTimeout(async () => {
      const hasFrames =
        (await capture.checkFrames()) || (await this.checkEncoderProgress())
      if (generation !== this.generation) return
      this.store.setState({ status: hasFrames ? "running" : "unavailable" })

      const nextFailedCount = hasFrames ? 0 : failedCount + 1
      if (nextFailedCount >= MAX_FAILED_CHECK_COUNT) this.start()
      else this.scheduleFrameCheck(capture, nextFailedCount)
    }, CHECK_INTERVAL_MS)
  }

  /** Polls the permission instead of opening the camera, which would prompt again. */
  private schedulePermissionCheck(): void {
    const generation = this.generation
    this.timer = setTimeout(async () => {
      const hasPermission = await this.camera.checkPermission()
      if (generation !== this.generation) return
      if (hasPermission) this.start()
      else this.schedulePermissionCheck()
    }, REOPEN_INTERVAL_MS)
  }
}
