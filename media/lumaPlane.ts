import type { LumaFrame } from "./monitoringTypes"

/** A 5 × 5 grid in each block averages out sensor noise, at the same cost for any resolution. */
const SAMPLES_PER_SIDE = 5
const LIMITED_RANGE_BLACK = 16
const LIMITED_RANGE_SCALE = 255 / 219

/** The Y plane of a YUV frame. */
export interface LumaPlane {
  bytes: Uint8Array
  width: number
  height: number
  stride: number
  isFullRange: boolean
}

function averageBlock(
  { bytes, stride }: LumaPlane,
  [left, right]: [number, number],
  [top, bottom]: [number, number],
): number {
  const step = Math.ceil((right - left) / SAMPLES_PER_SIDE)
  let sum = 0
  let sampleCount = 0
  for (let y = top; y < bottom; y += step) {
    for (let x = left; x < right; x += step) {
      sum += bytes[y * stride + x]!
      sampleCount += 1
    }
  }
  return sum / sampleCount
}

function getBlockBounds(
  index: number,
  blockCount: number,
  length: number,
): [number, number] {
  return [
    Math.floor((index * length) / blockCount),
    Math.floor(((index + 1) * length) / blockCount),
  ]
}

/** Averages `plane` into a full-range frame, whose black is 0 as the motion detector's gains assume. */
export function downscaleLumaPlane(
  plane: LumaPlane,
  { width, height }: { width: number; height: number },
): LumaFrame {
  const data = new Uint8ClampedArray(width * height)
  for (let row = 0; row < height; row++) {
    const rows = getBlockBounds(row, height, plane.height)
    for (let column = 0; column < width; column++) {
      const columns = getBlockBounds(column, width, plane.width)
      const luma = averageBlock(plane, columns, rows)
      data[row * width + column] =
        plane.isFullRange ? luma : (
          (luma - LIMITED_RANGE_BLACK) * LIMITED_RANGE_SCALE
        )
    }
  }
  return { width, height, data: new Uint8Array(data.buffer) }
}
