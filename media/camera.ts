import { CaptureError, VIDEO_CONSTRAINTS, type Camera } from "./captureTypes"
import { closeStream, openStream } from "./userMedia"

/** Noise suppression and gain control are tuned for speech and attenuate a pet's sounds. */
const AUDIO_CONSTRAINTS: MediaTrackConstraints = {
  echoCancellation: true,
  noiseSuppression: false,
  autoGainControl: false,
}

export const camera: Camera = {
  async open(facing) {
    const video = VIDEO_CONSTRAINTS[facing]
    // A browser refuses the whole request when only the microphone is missing or denied.
    const stream = await openStream({ video, audio: AUDIO_CONSTRAINTS }).catch(
      () => openStream({ video }),
    )
    const [videoTrack] = stream.getVideoTracks()
    if (!videoTrack) throw new CaptureError("unavailable")
    return {
      stream,
      videoTrack,
      audioTrack: stream.getAudioTracks()[0] ?? null,
      // Browsers mute a track whose device has stopped delivering frames.
      checkFrames: async () =>
        !videoTrack.muted &&
        stream.getTracks().every(({ readyState }) => readyState === "live"),
      close: () => closeStream(stream),
    }
  },

  async checkPermission() {
    const { state } = await navigator.permissions.query({ name: "camera" })
    return state === "granted"
  },
}
