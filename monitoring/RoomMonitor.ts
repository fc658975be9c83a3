import type { MotionSensitivity } from "@/api/schema"
import type { CameraCapture } from "@/media/captureTypes"
import type { OpenLumaReader } from "@/media/monitoringTypes"
import type { Signalling } from "@/streaming/signalling"
import { EventDebouncer } from "./events/EventDebouncer"
import { IntervalTracker } from "./events/IntervalTracker"
import { ReportQueue, type Report } from "./events/ReportQueue"
import { MotionMonitor } from "./motion/MotionMonitor"
import { SoundMonitor, type SoundMonitorOptions } from "./sound/SoundMonitor"

export interface RoomMonitorDependencies extends Pick<
  SoundMonitorOptions,
  "startPcmCapture" | "loadSoundModel"
> {
  signalling: Signalling
  storage: Pick<Storage, "getItem" | "setItem">
  createId(): string
  openLumaReader: OpenLumaReader
}

interface RoomMonitorOptions extends RoomMonitorDependencies {
  isPlaybackActive(): boolean
  onEventStart(eventId: string): void
}

export interface MonitoringSettings {
  isEnabled: boolean
  motionSensitivity: MotionSensitivity
}

/** Detects sound and motion, and reports them with the periods in which it listened. */
export class RoomMonitor {
  readonly sound: SoundMonitor
  private readonly motion: MotionMonitor
  private readonly queue: ReportQueue
  private readonly debouncer: EventDebouncer
  private readonly intervals: IntervalTracker
  private capture: CameraCapture | null = null
  private isEnabled = false

  constructor(private readonly options: RoomMonitorOptions) {
    this.queue = new ReportQueue(options.signalling, options.storage)
    const onReport = (report: Report): void => this.queue.putReport(report)
    this.debouncer = new EventDebouncer({ ...options, onReport })
    this.intervals = new IntervalTracker(options.createId, onReport)
    this.motion = new MotionMonitor(options.openLumaReader, (detection) =>
      this.debouncer.addDetection(detection),
    )
    this.sound = new SoundMonitor({
      ...options,
      onWindow: (detections) => {
        this.intervals.recordWindow()
        for (const detection of detections)
          this.debouncer.addDetection(detection)
      },
    })
    this.sound.statusStore.subscribe((status) => {
      if (status !== "listening") this.intervals.endInterval()
    })
  }

  start(): void {
    this.queue.start()
    this.sound.preloadModel()
    this.options.signalling.events.on("open", this.handleSocketOpen)
  }

  stop(): void {
    this.debouncer.flushUpdates()
    this.setCapture(null)
    this.options.signalling.events.off("open", this.handleSocketOpen)
    this.queue.stop()
  }

  applySettings({ isEnabled, motionSensitivity }: MonitoringSettings): void {
    this.isEnabled = isEnabled
    this.motion.sensitivity = motionSensitivity
    this.updateTracks()
  }

  setCapture(capture: CameraCapture | null): void {
    this.capture = capture
    this.updateTracks()
  }

  private readonly handleSocketOpen = (): void => this.intervals.requestReport()

  private updateTracks(): void {
    const capture = this.isEnabled ? this.capture : null
    this.sound.setTrack(capture?.audioTrack ?? null)
    this.motion.setTrack(capture?.videoTrack ?? null)
  }
}
