import { SAMPLE_RATE_HZ } from "@/media/monitoringTypes"

const BLOCK_LENGTH = SAMPLE_RATE_HZ / 10
/** 30 s. A steady sound becomes the floor within its first 60 s Event. */
const HISTORY_BLOCK_COUNT = 300
const FLOOR_PERCENTILE = 0.2
const MIN_LEVEL_DB = -100

/** Returns the RMS level in dBFS of each 100 ms block of `samples`. */
export function measureBlockLevels(samples: Float32Array): number[] {
  const levels: number[] = []
  for (let start = 0; start < samples.length; start += BLOCK_LENGTH) {
    const block = samples.subarray(start, start + BLOCK_LENGTH)
    let energy = 0
    for (let index = 0; index < block.length; index++) {
      energy += block[index]! ** 2
    }
    levels.push(Math.max(MIN_LEVEL_DB, 10 * Math.log10(energy / block.length)))
  }
  return levels
}

/** The room's running background level. */
export class NoiseFloor {
  private levels: number[] = []

  addLevels(levels: number[]): void {
    this.levels = [...this.levels, ...levels].slice(-HISTORY_BLOCK_COUNT)
  }

  get levelDb(): number {
    const sortedLevels = [...this.levels].sort((left, right) => left - right)
    const index = Math.floor(sortedLevels.length * FLOOR_PERCENTILE)
    return sortedLevels[index] ?? MIN_LEVEL_DB
  }
}
