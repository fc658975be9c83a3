import { SAMPLE_RATE_HZ } from "@/media/monitoringTypes"

const FRAME_WIDTH = 64
const FRAME_HEIGHT = 36

/** Returns a seeded generator of numbers from 0 to 1. */
export function createRandom(seed) {
  let state = seed
  return () => (state = (state * 48271) % 2147483647) / 2147483647
}

/** Returns samples whose RMS level is `levelDb`. */
export function createSamples(durationSec, levelDb) {
  return new Float32Array(durationSec * SAMPLE_RATE_HZ).fill(
    10 ** (levelDb / 20),
  )
}

export function createFrame(getLuma) {
  const data = Uint8ClampedArray.from(
    { length: FRAME_WIDTH * FRAME_HEIGHT },
    (_, index) => getLuma(index % FRAME_WIDTH, Math.floor(index / FRAME_WIDTH)),
  )
  return {
    width: FRAME_WIDTH,
    height: FRAME_HEIGHT,
    data: Uint8Array.from(data),
  }
}

/** A patterned room, with a luma from 60 to 160. */
export const getRoomLuma = (x, y) =>
  110 + 50 * Math.sin(x / 2) * Math.cos(y / 3)

/** Returns the room with a striped object over `ratio` of its pixels, in a band ten rows high. */
export function createFrameWithObject(ratio) {
  const objectWidth = Math.round((ratio * FRAME_WIDTH * FRAME_HEIGHT) / 10)
  return createFrame((x, y) =>
    x < objectWidth && y < 10 ?
      x % 2 ?
        10
      : 240
    : getRoomLuma(x, y),
  )
}
