import type { JpegOptions } from "./captureTypes"
import { createTrackVideo, getScaledSize } from "./trackVideo"

const FRAME_TIMEOUT_MS = 2000

function waitForFrame(video: HTMLVideoElement): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No frame within ${FRAME_TIMEOUT_MS} ms`)),
      FRAME_TIMEOUT_MS,
    )
    video.onloadeddata = () => {
      clearTimeout(timer)
      resolve()
    }
    video.play().catch(reject)
  })
}

/** Encodes the next frame of `track`. Rejects if none arrives within 2 s. */
export async function captureJpeg(
  track: MediaStreamTrack,
  { maxDimension, quality }: JpegOptions,
): Promise<Uint8Array> {
  const video = createTrackVideo(track)
  try {
    await waitForFrame(video)
    const { width, height } = getScaledSize(video, maxDimension)
    const canvas = new OffscreenCanvas(width, height)
    canvas.getContext("2d")?.drawImage(video, 0, 0, width, height)
    const blob = await canvas.convertToBlob({ type: "image/jpeg", quality })
    return new Uint8Array(await blob.arrayBuffer())
  } finally {
    video.srcObject = null
  }
}
