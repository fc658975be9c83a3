import type { CameraCapture } from "./captureTypes"

export type SegmentFormat = "mp4" | "webm"

/** One complete media file that starts with a key frame and plays on its own. */
export interface RecordedSegment {
  format: SegmentFormat
  /** The time of the first frame, on the clock of `Date.now()`. */
  startedAtMs: number
  byteLength: number
  /**
   * Moves the file to `path` in the file store, creating its directory. It is called exactly once.
   * On rejection the segment is discarded and no temporary file remains.
   */
  moveTo(path: string): Promise<void>
}

export interface SegmentRecorderOptions {
  segmentDurationMs: number
  /** A larger frame is scaled down until its longer side fits. */
  maxDimension: number
  maxFrameRate: number
  videoBitsPerSec: number
  audioBitsPerSec: number
  /** The longest distance between key frames, which bounds the cost of a seek. */
  keyFrameIntervalMs: number
  /** Called for each segment, in order. */
  onSegment(segment: RecordedSegment): void
  /** Called at most once, also for a failure to start. The recorder has then stopped itself. */
  onError(error: unknown): void
}

export interface SegmentRecorder {
  /** Resolves after the last, partial segment has gone to `onSegment`. Never rejects. */
  stop(): Promise<void>
}

/** Records back-to-back segments, with audio if `capture` has it. Never throws. */
export type StartSegmentRecorder = (
  capture: CameraCapture,
  options: SegmentRecorderOptions,
) => SegmentRecorder
