export type CaptureFailureReason = "denied" | "unavailable" | "insecure_context"

export class CaptureError extends Error {
  constructor(
    readonly reason: CaptureFailureReason,
    cause?: unknown,
  ) {
    super(`The capture device could not be opened: reason=${reason}`, { cause })
  }
}

export interface CameraCapture {
  stream: MediaStream
  videoTrack: MediaStreamTrack
  /** Null when the microphone is missing or not permitted. */
  audioTrack: MediaStreamTrack | null
  /** Resolves to false only when the capture is known to have stopped. Never rejects. */
  checkFrames(): Promise<boolean>
  close(): void
}

export interface Camera {
  /** Prompts for permission if required. Rejects with CaptureError. */
  open(facing: "front" | "back"): Promise<CameraCapture>
  /** Resolves to whether the camera permission is granted, without prompting. */
  checkPermission(): Promise<boolean>
}

export type InputKind = "microphone" | "camera"

/** A Viewer's open microphone or front camera. */
export interface InputDevice {
  stream: MediaStream
  track: MediaStreamTrack
  close(): void
}

export interface JpegOptions {
  /** A larger frame is scaled down until its longer side fits. */
  maxDimension: number
  /** 0 to 1. */
  quality: number
}

export const MAX_CLIP_DURATION_SEC = 30

export interface EncodedClip {
  bytes: Uint8Array
  format: "wav" | "m4a"
  durationSec: number
}

export const VIDEO_CONSTRAINTS = {
  front: { facingMode: "user", width: 1280, height: 720, frameRate: 30 },
  back: { facingMode: "environment", width: 1280, height: 720, frameRate: 30 },
} as const
