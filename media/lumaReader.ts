import { downscaleLumaPlane } from "./lumaPlane"
import type { LumaFrame, OpenLumaReader } from "./monitoringTypes"
import { createTrackVideo, getScaledSize } from "./trackVideo"

/** The 8-bit formats whose first plane is the luma. */
const YUV_FORMAT_PATTERN = /^(I4\d\dA?|NV12)$/

function convertToLuma(rgba: Uint8Array | Uint8ClampedArray): Uint8Array {
  const luma = new Uint8Array(rgba.length / 4)
  for (let index = 0; index < luma.length; index++) {
    const offset = index * 4
    luma[index] =
      0.299 * rgba[offset]! +
      0.587 * rgba[offset + 1]! +
      0.114 * rgba[offset + 2]!
  }
  return luma
}

/** Resolves to null without WebCodecs, and for a frame that the browser cannot convert. */
function createPlaneReader(
  maxDimension: number,
): (video: HTMLVideoElement) => Promise<LumaFrame | null> {
  let buffer = new Uint8Array()
  return async (video) => {
    if (typeof VideoFrame === "undefined") return null
    const frame = new VideoFrame(video)
    try {
      const isYuv = YUV_FORMAT_PATTERN.test(frame.format ?? "")
      const options: VideoFrameCopyToOptions = isYuv ? {} : { format: "RGBA" }
      const byteLength = frame.allocationSize(options)
      if (buffer.length !== byteLength) buffer = new Uint8Array(byteLength)
      const { offset, stride } = (await frame.copyTo(buffer, options))[0]!
      const { width, height } = frame.visibleRect!
      const bytes = buffer.subarray(offset)
      const plane =
        isYuv ?
          { bytes, stride, isFullRange: frame.colorSpace.fullRange ?? false }
        : { bytes: convertToLuma(bytes), stride: stride / 4, isFullRange: true }
      return downscaleLumaPlane(
        { ...plane, width, height },
        getScaledSize({ videoWidth: width, videoHeight: height }, maxDimension),
      )
    } catch (error) {
      if ((error as DOMException).name === "NotSupportedError") return null
      throw error
    } finally {
      frame.close()
    }
  }
}

function createCanvasReader(
  maxDimension: number,
): (video: HTMLVideoElement) => LumaFrame {
  const canvas = new OffscreenCanvas(maxDimension, maxDimension)
  const context = canvas.getContext("2d", { willReadFrequently: true })!
  // Averaging the source pixels, instead of sampling a few, removes most sensor noise.
  context.imageSmoothingQuality = "high"
  return (video) => {
    const { width, height } = getScaledSize(video, maxDimension)
    context.drawImage(video, 0, 0, width, height)
    const { data } = context.getImageData(0, 0, width, height)
    return { width, height, data: convertToLuma(data) }
  }
}

/** The canvas is only a fallback: Chromium caches a full-size copy of each frame drawn to one. */
export const openLumaReader: OpenLumaReader = (track, maxDimension) => {
  const video = createTrackVideo(track)
  const readPlane = createPlaneReader(maxDimension)
  const readCanvas = createCanvasReader(maxDimension)
  return {
    async readFrame() {
      await video.play()
      return (await readPlane(video)) ?? readCanvas(video)
    },
    close() {
      video.srcObject = null
    },
  }
}
