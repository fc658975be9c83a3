import {
  mediaDevices,
  type MediaStream as NativeStream,
} from "react-native-webrtc"
import { CaptureError } from "./captureTypes"

type NativeConstraints = Parameters<typeof mediaDevices.getUserMedia>[0]

/**
 * Prompts for permission if required. Resolves with the permitted tracks, and rejects
 * with CaptureError if there are none.
 */
export async function openStream(
  constraints: MediaStreamConstraints,
): Promise<MediaStream> {
  try {
    const stream = await mediaDevices.getUserMedia(
      constraints as NativeConstraints,
    )
    // react-native-webrtc implements the subset of the DOM type that the app uses.
    return stream as unknown as MediaStream
  } catch (error) {
    const isDenied = (error as Error).name === "SecurityError"
    throw new CaptureError(isDenied ? "denied" : "unavailable", error)
  }
}

export function closeStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop()
  // stop() alone does not free the native device.
  const nativeStream = stream as unknown as NativeStream
  nativeStream.release()
}
