import type { Station } from "@/api/schema"
import type { CameraCapture } from "@/media/captureTypes"
import type {
  RecordedSegment,
  SegmentRecorder,
  StartSegmentRecorder,
} from "@/media/segmentTypes"
import { StorageFullError } from "@/services/fileStoreTypes"
import { getRetryDelayMs } from "@/streaming/retryPolicy"
import { createStore } from "zustand/vanilla"
import type { SegmentQueue } from "./SegmentQueue"
import { SegmentUploader, type UploadSegment } from "./SegmentUploader"

const ENCODING = {
  segmentDurationMs: 60_000,
  maxDimension: 960,
  maxFrameRate: 15,
  videoBitsPerSec: 600_000,
  audioBitsPerSec: 48_000,
  keyFrameIntervalMs: 2000,
}

export interface CloudRecorderState {
  isRecording: boolean
  /** Cleared by the next segment that is queued. */
  failure: "recorder" | "storage_full" | null
}

export interface CloudRecorderInputs {
  station: Pick<Station, "premium" | "recording" | "monitoring" | "locked">
  capture: CameraCapture | null
  isWatched: boolean
}

export interface CloudRecorderDependencies {
  startSegmentRecorder: StartSegmentRecorder
  queue: SegmentQueue
  uploadSegment: UploadSegment
}

export function isRecordingEnabled({
  premium,
  recording,
  monitoring,
  locked,
}: CloudRecorderInputs["station"]): boolean {
  return premium && recording && monitoring && !locked
}

/** Records segments into the queue while the Station's settings ask for it, and uploads them. */
export class CloudRecorder {
  readonly store = createStore<CloudRecorderState>(() => ({
    isRecording: false,
    failure: null,
  }))
  readonly uploader: SegmentUploader
  private capture: CameraCapture | null = null
  private recorder: SegmentRecorder | null = null
  private failureCount = 0
  private retryTimer: ReturnType<typeof setTimeout> | undefined

  constructor(private readonly dependencies: CloudRecorderDependencies) {
    const { queue, uploadSegment } = dependencies
    this.uploader = new SegmentUploader(queue, uploadSegment)
  }

  update({ station, capture, isWatched }: CloudRecorderInputs): void {
    this.uploader.setRetryEnabled(true)
    this.uploader.setConditions({ isPremium: station.premium, isWatched })
    this.setCapture(isRecordingEnabled(station) ? capture : null)
  }

  /** The last, partial segment is still queued and gets one attempt to upload. */
  stop(): void {
    this.uploader.setRetryEnabled(false)
    this.setCapture(null)
  }

  private setCapture(capture: CameraCapture | null): void {
    if (capture === this.capture) return
    this.capture = capture
    clearTimeout(this.retryTimer)
    void this.recorder?.stop()
    this.recorder = null
    this.failureCount = 0
    this.store.setState({ isRecording: false, failure: null })
    if (capture) this.startRecorder(capture)
  }

  private startRecorder(capture: CameraCapture): void {
    this.store.setState({ isRecording: true })
    this.recorder = this.dependencies.startSegmentRecorder(capture, {
      ...ENCODING,
      onSegment: (segment) => void this.queueSegment(segment),
      onError: (error) => this.handleRecorderError(capture, error),
    })
  }

  private handleRecorderError(capture: CameraCapture, error: unknown): void {
    if (capture !== this.capture) return
    console.warn("The segment recorder failed and will restart", error)
    this.store.setState({ isRecording: false, failure: "recorder" })
    const delayMs = getRetryDelayMs(this.failureCount++)
    this.retryTimer = setTimeout(() => this.startRecorder(capture), delayMs)
  }

  private async queueSegment(segment: RecordedSegment): Promise<void> {
    try {
      await this.dependencies.queue.addSegment(segment)
      this.failureCount = 0
      if (this.store.getState().isRecording)
        this.store.setState({ failure: null })
    } catch (error) {
      console.warn(`Segment lost: startedAtMs=${segment.startedAtMs}`, error)
      const isFull = error instanceof StorageFullError
      this.store.setState({ failure: isFull ? "storage_full" : "recorder" })
    }
    this.uploader.requestDrain()
  }
}
