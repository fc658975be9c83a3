import { captureLumaFrame, isFrameTimeoutError } from "@/modules/media-capture"
import { Camera as ExpoCamera } from "expo-camera"
import { CaptureError, VIDEO_CONSTRAINTS, type Camera } from "./captureTypes"
import { getTrackReference } from "./trackReference"
import { closeStream, openStream } from "./userMedia"

const FRAME_CHECK_DIMENSION = 16

/** Android's names for the constraints; noise suppression attenuates a pet's sounds. */
const AUDIO_CONSTRAINTS = {
  googEchoCancellation: true,
  googNoiseSuppression: false,
  googAutoGainControl: false,
  googHighpassFilter: false,
}

async function checkFrames(track: MediaStreamTrack): Promise<boolean> {
  try {
    await captureLumaFrame(getTrackReference(track), FRAME_CHECK_DIMENSION)
    return true
  } catch (error) {
    // Any other error is a fault of the capture call, not of the camera.
    return !isFrameTimeoutError(error)
  }
}

export const camera: Camera = {
  async open(facing) {
    const stream = await openStream({
      video: VIDEO_CONSTRAINTS[facing],
      audio: AUDIO_CONSTRAINTS as MediaTrackConstraints,
    })
    const [videoTrack] = stream.getVideoTracks()
    if (!videoTrack) {
      closeStream(stream)
      const isPermitted = await camera.checkPermission()
      throw new CaptureError(isPermitted ? "unavailable" : "denied")
    }
    return {
      stream,
      videoTrack,
      audioTrack: stream.getAudioTracks()[0] ?? null,
      checkFrames: () => checkFrames(videoTrack),
      close: () => closeStream(stream),
    }
  },

  async checkPermission() {
    return (await ExpoCamera.getCameraPermissionsAsync()).granted
  },
}
