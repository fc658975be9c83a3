import type { OpenLumaReader } from "./monitoringTypes"
import { createTrackVideo, getScaledSize } from "./trackVideo"

function convertToLuma(rgba: Uint8ClampedArray): Uint8Array {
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

export const openLumaReader: OpenLumaReader = (track, maxDimension) => {
  const video = createTrackVideo(track)
  const canvas = new OffscreenCanvas(maxDimension, maxDimension)
  const context = canvas.getContext("2d", { willReadFrequently: true })!
  // Averaging the source pixels, instead of sampling a few, removes most sensor noise.
  context.imageSmoothingQuality = "high"
  return {
    async readFrame() {
      await video.play()
      const { width, height } = getScaledSize(video, maxDimension)
      context.drawImage(video, 0, 0, width, height)
      const { data } = context.getImageData(0, 0, width, height)
      return { width, height, data: convertToLuma(data) }
    },
    close() {
      video.srcObject = null
    },
  }
}
