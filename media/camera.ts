import {
  CameraError,
  JPEG_QUALITY,
  VIDEO_CONSTRAINTS,
  type Camera,
  type CameraCapture,
} from "./cameraTypes"

/** Noise suppression and gain control are tuned for speech and attenuate a pet's sounds. */
const AUDIO_CONSTRAINTS: MediaTrackConstraints = {
  echoCancellation: true,
  noiseSuppression: false,
  autoGainControl: false,
}

async function openStream(video: MediaTrackConstraints): Promise<MediaStream> {
  const { mediaDevices } = navigator
  try {
    // A browser refuses the whole request when only the microphone is missing or denied.
    return await mediaDevices
      .getUserMedia({ video, audio: AUDIO_CONSTRAINTS })
      .catch(() => mediaDevices.getUserMedia({ video }))
  } catch (error) {
    const isDenied = (error as DOMException).name === "NotAllowedError"
    throw new CameraError(isDenied ? "denied" : "unavailable", error)
  }
}

function encodeJpeg(video: HTMLVideoElement, maxDimension: number): string {
  const { videoWidth, videoHeight } = video
  if (videoWidth === 0) throw new Error("The video has no frame: videoWidth=0")
  const scale = Math.min(1, maxDimension / Math.max(videoWidth, videoHeight))
  const canvas = document.createElement("canvas")
  canvas.width = Math.round(videoWidth * scale)
  canvas.height = Math.round(videoHeight * scale)
  canvas.getContext("2d")?.drawImage(video, 0, 0, canvas.width, canvas.height)
  return canvas.toDataURL("image/jpeg", JPEG_QUALITY).replace(/^.*,/, "")
}

function createCapture(stream: MediaStream): CameraCapture {
  const [videoTrack] = stream.getVideoTracks()
  if (!videoTrack) throw new CameraError("unavailable")

  const video = document.createElement("video")
  video.muted = true
  video.playsInline = true
  video.srcObject = new MediaStream([videoTrack])
  const playback = video.play().catch(() => undefined)

  return {
    stream,
    videoTrack,
    audioTrack: stream.getAudioTracks()[0] ?? null,
    // Browsers mute a track whose device has stopped delivering frames.
    checkFrames: async () =>
      !videoTrack.muted &&
      stream.getTracks().every(({ readyState }) => readyState === "live"),
    captureJpeg: async (maxDimension) => {
      await playback
      return encodeJpeg(video, maxDimension)
    },
    close: () => {
      video.srcObject = null
      for (const track of stream.getTracks()) track.stop()
    },
  }
}

export const camera: Camera = {
  async open(facing) {
    if (!window.isSecureContext) throw new CameraError("insecure_context")
    return createCapture(await openStream(VIDEO_CONSTRAINTS[facing]))
  },

  async checkPermission() {
    const { state } = await navigator.permissions.query({ name: "camera" })
    return state === "granted"
  },
}
