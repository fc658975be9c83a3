import type { MotionSensitivity } from "@/api/schema"
import type {
  LumaFrame,
  LumaReader,
  OpenLumaReader,
} from "@/media/monitoringTypes"
import type { Detection } from "../events/EventDebouncer"
import { measureChangedRatio } from "./frameDifference"

export const FRAME_INTERVAL_MS = 500
export const FRAME_DIMENSION = 64

const MIN_CHANGED_RATIOS: Record<MotionSensitivity, number> = {
  low: 0.08,
  medium: 0.04,
  high: 0.02,
}

/** Compares consecutive frames of the camera. */
export class MotionMonitor {
  sensitivity: MotionSensitivity = "medium"
  private track: MediaStreamTrack | null = null
  private reader: LumaReader | null = null
  private timer: ReturnType<typeof setTimeout> | undefined

  constructor(
    private readonly openLumaReader: OpenLumaReader,
    private readonly onMotion: (detection: Detection) => void,
  ) {}

  /** Null stops the comparison. */
  setTrack(track: MediaStreamTrack | null): void {
    if (track === this.track) return
    this.track = track
    clearTimeout(this.timer)
    this.reader?.close()
    this.reader = track && this.openLumaReader(track, FRAME_DIMENSION)
    if (this.reader) this.scheduleComparison(this.reader, null)
  }

  private scheduleComparison(
    reader: LumaReader,
    previousFrame: LumaFrame | null,
  ): void {
    this.timer = setTimeout(async () => {
      // CameraSupervisor detects and reports a camera without frames.
      const frame = await reader.readFrame().catch(() => null)
      if (reader !== this.reader) return
      this.scheduleComparison(reader, frame)
      if (previousFrame && frame) this.compareFrames(previousFrame, frame)
    }, FRAME_INTERVAL_MS)
  }

  private compareFrames(previousFrame: LumaFrame, frame: LumaFrame): void {
    const changedRatio = measureChangedRatio(previousFrame, frame)
    if (changedRatio < MIN_CHANGED_RATIOS[this.sensitivity]) return
    const durationSec = FRAME_INTERVAL_MS / 1000
    this.onMotion({ type: "motion", confidence: null, durationSec })
  }
}
