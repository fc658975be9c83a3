import {
  addCaptureListener,
  appendSegmentAudio,
  startSegmentRecording,
  stopSegmentRecording,
} from "@/modules/media-capture"
import { createId } from "@/utils/ids"
import type { CameraCapture } from "./captureTypes"
import { startSegmentAudio } from "./segmentAudio"
import {
  createSegment,
  createTemporaryDirectory,
  deleteTemporaryFiles,
} from "./segmentFiles"
import type { SegmentRecorderOptions } from "./segmentTypes"
import { getTrackReference } from "./trackReference"

/** Apple's AAC encoder refuses a higher rate for mono at 16 kHz. */
const MAX_AUDIO_BITS_PER_SEC = 48_000

/** One recorder of the native module, from its start to its last event. */
export class NativeRecording {
  private readonly recorderId = createId()
  private readonly deliveredFileNames = new Set<string>()
  private readonly cleanups: (() => void)[] = []
  private isRunning = false
  private isStopRequested = false

  constructor(
    private readonly capture: CameraCapture,
    private readonly options: SegmentRecorderOptions,
  ) {}

  /** Settles after the last segment has gone to `onSegment`. Rejects if the recorder fails. */
  async run(): Promise<void> {
    try {
      await new Promise<void>((resolve, reject) => {
        this.addListeners(resolve, reject)
        this.startRecorder().catch(reject)
      })
    } finally {
      this.stop()
      for (const cleanup of this.cleanups) cleanup()
      deleteTemporaryFiles(
        (name) =>
          name.startsWith(this.recorderId) &&
          !this.deliveredFileNames.has(name),
      )
    }
  }

  stop(): void {
    this.isStopRequested = true
    if (!this.isRunning) return
    this.isRunning = false
    void stopSegmentRecording(this.recorderId)
  }

  private addListeners(
    onStopped: () => void,
    onError: (error: Error) => void,
  ): void {
    this.cleanups.push(
      addCaptureListener("onSegmentComplete", (event) => {
        if (event.recorderId !== this.recorderId) return
        this.options.onSegment(createSegment(event.fileName, event.startedAtMs))
        this.deliveredFileNames.add(event.fileName)
      }),
      addCaptureListener("onSegmentRecordingEnd", (event) => {
        if (event.recorderId !== this.recorderId) return
        if (event.errorMessage) onError(new Error(event.errorMessage))
        else onStopped()
      }),
    )
  }

  private async startRecorder(): Promise<void> {
    const { recorderId, capture, options } = this
    const hasAudio = capture.audioTrack !== null
    await startSegmentRecording(
      getTrackReference(capture.videoTrack),
      createTemporaryDirectory(),
      {
        recorderId,
        hasAudio,
        segmentDurationMs: options.segmentDurationMs,
        maxDimension: options.maxDimension,
        maxFrameRate: options.maxFrameRate,
        // Android before 7.1 accepts only whole seconds.
        keyFrameIntervalSec: Math.ceil(options.keyFrameIntervalMs / 1000),
        videoBitsPerSec: options.videoBitsPerSec,
        audioBitsPerSec: Math.min(
          options.audioBitsPerSec,
          MAX_AUDIO_BITS_PER_SEC,
        ),
      },
    )
    this.isRunning = true
    // A stop or a failure may have preceded the end of the start.
    if (this.isStopRequested) return this.stop()
    if (hasAudio) {
      this.cleanups.push(
        startSegmentAudio(
          (samples) => void appendSegmentAudio(recorderId, samples),
        ),
      )
    }
  }
}
