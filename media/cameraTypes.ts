export type CameraFailureReason = "denied" | "unavailable" | "insecure_context"

export class CameraError extends Error {
  constructor(
    readonly reason: CameraFailureReason,
    cause?: unknown,
  ) {
    super(`The camera could not be opened: reason=${reason}`, { cause })
  }
}

export interface CameraCapture {
  stream: MediaStream
  videoTrack: MediaStreamTrack
  /** Null when the microphone is missing or not permitted. */
  audioTrack: MediaStreamTrack | null
  /** Resolves to false only when the capture is known to have stopped. Never rejects. */
  checkFrames(): Promise<boolean>
  /** Resolves to the current frame as base64 JPEG. */
  captureJpeg(maxDimension: number): Promise<string>
  close(): void
}

export interface Camera {
  /** Prompts for permission if required. Rejects with CameraError. */
  open(facing: "front" | "back"): Promise<CameraCapture>
  /** Resolves to whether the camera permission is granted, without prompting. */
  checkPermission(): Promise<boolean>
}

export const JPEG_QUALITY = 0.6

export const VIDEO_CONSTRAINTS = {
  front: { facingMode: "user", width: 1280, height: 720, frameRate: 30 },
  back: { facingMode: "environment", width: 1280, height: 720, frameRate: 30 },
} as const
