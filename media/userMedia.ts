import { CaptureError } from "./captureTypes"

/** Prompts for permission if required. Rejects with CaptureError. */
export async function openStream(
  constraints: MediaStreamConstraints,
): Promise<MediaStream> {
  if (!window.isSecureContext) throw new CaptureError("insecure_context")
  try {
    return await navigator.mediaDevices.getUserMedia(constraints)
  } catch (error) {
    const isDenied = (error as DOMException).name === "NotAllowedError"
    throw new CaptureError(isDenied ? "denied" : "unavailable", error)
  }
}

export function closeStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop()
}
