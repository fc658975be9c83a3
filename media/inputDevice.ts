import { CaptureError, type InputDevice, type InputKind } from "./captureTypes"
import { closeStream, openStream } from "./userMedia"

/** Android's names, which browsers ignore. There, Station mode's opposite values persist in the process. */
const VOICE_CONSTRAINTS = {
  echoCancellation: true,
  googNoiseSuppression: true,
  googAutoGainControl: true,
  googHighpassFilter: true,
}

const INPUT_CONSTRAINTS: Record<InputKind, MediaStreamConstraints> = {
  microphone: { audio: VOICE_CONSTRAINTS },
  camera: {
    video: { facingMode: "user", width: 640, height: 480, frameRate: 24 },
  },
}

/** Opens the Viewer's microphone or front camera. Rejects with CaptureError. */
export async function openInputDevice(kind: InputKind): Promise<InputDevice> {
  const stream = await openStream(INPUT_CONSTRAINTS[kind])
  const [track] = stream.getTracks()
  if (!track) throw new CaptureError("unavailable")
  return { stream, track, close: () => closeStream(stream) }
}
