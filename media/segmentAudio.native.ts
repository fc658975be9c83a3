import { AUDIO_SAMPLE_RATE_HZ } from "@/modules/media-capture"
import { subscribeToMicrophone } from "./microphone"

const GAP_CHECK_INTERVAL_MS = 1000
/** 100 ms: the offset from the clock at which the audio is corrected. */
const MAX_OFFSET_SAMPLE_COUNT = AUDIO_SAMPLE_RATE_HZ / 10

/**
 * Passes the microphone's samples to `writeSamples` as a continuous stream that keeps time
 * with the clock, as an MP4 track requires: silence fills gaps, and a surplus is dropped.
 * Returns the function that stops it.
 */
export function startSegmentAudio(
  writeSamples: (samples: Int16Array) => void,
): () => void {
  const startTimeMs = performance.now()
  let sampleCount = 0
  /** The minimum since the last check, so that late delivery is not mistaken for a gap. */
  let minMissingCount = Infinity

  function getMissingCount(): number {
    const elapsedSec = (performance.now() - startTimeMs) / 1000
    return Math.round(elapsedSec * AUDIO_SAMPLE_RATE_HZ) - sampleCount
  }

  function appendSamples(samples: Int16Array): void {
    sampleCount += samples.length
    writeSamples(samples)
  }

  const unsubscribe = subscribeToMicrophone((samples) => {
    const surplusCount = samples.length - getMissingCount()
    if (surplusCount <= MAX_OFFSET_SAMPLE_COUNT) appendSamples(samples)
    minMissingCount = Math.min(minMissingCount, getMissingCount())
  })

  const gapTimer = setInterval(() => {
    const gapCount = Math.min(minMissingCount, getMissingCount())
    minMissingCount = Infinity
    if (gapCount > MAX_OFFSET_SAMPLE_COUNT)
      appendSamples(new Int16Array(gapCount))
  }, GAP_CHECK_INTERVAL_MS)

  return () => {
    clearInterval(gapTimer)
    unsubscribe()
  }
}
