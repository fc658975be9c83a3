import {
  captureJpegFile,
  captureLumaFrame,
  isFrameTimeoutError,
  type TrackReference,
} from "@/modules/media-capture"
import { createId } from "@/utils/ids"
import { Camera as ExpoCamera } from "expo-camera"
import { File, Paths } from "expo-file-system"
import { mediaDevices } from "react-native-webrtc"
import {
  CameraError,
  JPEG_QUALITY,
  VIDEO_CONSTRAINTS,
  type Camera,
} from "./cameraTypes"

const LOCAL_PEER_CONNECTION_ID = -1
const FRAME_CHECK_DIMENSION = 16

/** Android's names for the constraints; noise suppression attenuates a pet's sounds. */
const AUDIO_CONSTRAINTS = {
  googEchoCancellation: true,
  googNoiseSuppression: false,
  googAutoGainControl: false,
  googHighpassFilter: false,
}

async function checkFrames(track: TrackReference): Promise<boolean> {
  try {
    await captureLumaFrame(track, FRAME_CHECK_DIMENSION)
    return true
  } catch (error) {
    // Any other error is a fault of the capture call, not of the camera.
    return !isFrameTimeoutError(error)
  }
}

async function captureJpeg(
  track: TrackReference,
  maxDimension: number,
): Promise<string> {
  const file = new File(Paths.cache, `${createId()}.jpg`)
  try {
    await captureJpegFile(track, file.uri, maxDimension, JPEG_QUALITY)
    return await file.base64()
  } finally {
    if (file.exists) file.delete()
  }
}

export const camera: Camera = {
  async open(facing) {
    // getUserMedia resolves with the permitted tracks, and rejects only if both are denied.
    const stream = await mediaDevices
      .getUserMedia({
        video: VIDEO_CONSTRAINTS[facing],
        audio: AUDIO_CONSTRAINTS as object,
      })
      .catch(() => null)
    const videoTrack = stream?.getVideoTracks()[0]
    if (!stream || !videoTrack) {
      stream?.release()
      const isPermitted = await camera.checkPermission()
      throw new CameraError(isPermitted ? "unavailable" : "denied")
    }

    const track = {
      peerConnectionId: LOCAL_PEER_CONNECTION_ID,
      trackId: videoTrack.id,
    }
    // react-native-webrtc implements the subset of the DOM types that the app uses.
    const domStream = stream as unknown as MediaStream
    return {
      stream: domStream,
      videoTrack: videoTrack as unknown as MediaStreamTrack,
      audioTrack: domStream.getAudioTracks()[0] ?? null,
      checkFrames: () => checkFrames(track),
      captureJpeg: (maxDimension) => captureJpeg(track, maxDimension),
      close: () => {
        for (const mediaTrack of stream.getTracks()) mediaTrack.stop()
        stream.release()
      },
    }
  },

  async checkPermission() {
    return (await ExpoCamera.getCameraPermissionsAsync()).granted
  },
}
