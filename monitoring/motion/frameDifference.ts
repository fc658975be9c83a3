import type { LumaFrame } from "@/media/monitoringTypes"

const MIN_PIXEL_DIFFERENCE = 12
/** Five times the median difference is 3.4 standard deviations of Gaussian sensor noise. */
const NOISE_MULTIPLIER = 5
/** A larger change of the whole frame's brightness is a light or the exposure. */
const MAX_FRAME_GAIN = 1.25
const BLOCK_SIZE = 6
/** A block whose brightness gain explains all but this share of its difference was only relit. */
const MAX_RELIT_RESIDUAL_RATIO = 0.3
const MAX_LUMA = 255

/** Returns the share of pixels, 0 to 1, that changed for a reason other than light or noise. */
export function measureChangedRatio(
  previous: LumaFrame,
  current: LumaFrame,
): number {
  const { width, height } = current
  if (previous.width !== width || previous.height !== height) return 0

  const histogram = new Uint32Array(MAX_LUMA + 1)
  let previousSum = 1
  let currentSum = 1
  for (let index = 0; index < current.data.length; index++) {
    histogram[Math.abs(current.data[index]! - previous.data[index]!)]! += 1
    previousSum += previous.data[index]!
    currentSum += current.data[index]!
  }
  const gain = currentSum / previousSum
  if (Math.max(gain, 1 / gain) > MAX_FRAME_GAIN) return 0

  const threshold = Math.max(
    MIN_PIXEL_DIFFERENCE,
    NOISE_MULTIPLIER * findMedian(histogram, current.data.length),
  )
  let changedCount = 0
  for (let top = 0; top < height; top += BLOCK_SIZE) {
    for (let left = 0; left < width; left += BLOCK_SIZE) {
      const indexes = listBlockIndexes(current, left, top)
      changedCount += countChangedPixels(previous, current, indexes, threshold)
    }
  }
  return changedCount / current.data.length
}

function findMedian(histogram: Uint32Array, totalCount: number): number {
  let count = 0
  return histogram.findIndex(
    (binCount) => (count += binCount) >= totalCount / 2,
  )
}

function listBlockIndexes(
  { width, height }: LumaFrame,
  left: number,
  top: number,
): number[] {
  const indexes: number[] = []
  for (let y = top; y < Math.min(top + BLOCK_SIZE, height); y++) {
    for (let x = left; x < Math.min(left + BLOCK_SIZE, width); x++) {
      indexes.push(y * width + x)
    }
  }
  return indexes
}

/** Light scales a block's pattern and motion replaces it, so a relit block counts as unchanged. */
function countChangedPixels(
  previous: LumaFrame,
  current: LumaFrame,
  indexes: number[],
  threshold: number,
): number {
  let previousSum = 1
  let currentSum = 1
  for (const index of indexes) {
    previousSum += previous.data[index]!
    currentSum += current.data[index]!
  }
  const gain = currentSum / previousSum

  let changedCount = 0
  let differenceSum = 0
  let residualSum = 0
  for (const index of indexes) {
    const previousLuma = previous.data[index]!
    const currentLuma = current.data[index]!
    const difference = Math.abs(currentLuma - previousLuma)
    if (difference > threshold) changedCount += 1
    differenceSum += difference
    residualSum += Math.abs(
      currentLuma - Math.min(MAX_LUMA, gain * previousLuma),
    )
  }
  return residualSum <= MAX_RELIT_RESIDUAL_RATIO * differenceSum ?
      0
    : changedCount
}
