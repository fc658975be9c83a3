/** Above the 1 s to which browsers throttle the timers of a hidden tab. */
export const MAX_SAMPLE_INTERVAL_MS = 1250

/** Detects new frames from samples of a decoder's cumulative frame count. */
export class FrameCounter {
  private previousSample: { frameCount: number; atMs: number } | null = null

  /**
   * Returns true if a frame was decoded within the last MAX_SAMPLE_INTERVAL_MS.
   * After a longer interval, such as a suspension, an increase does not tell when
   * the frames were decoded, so the sample only sets the baseline.
   */
  recordSample(
    frameCount: number,
    requestedAtMs: number,
    nowMs: number,
  ): boolean {
    const previousSample = this.previousSample
    this.previousSample = { frameCount, atMs: requestedAtMs }
    if (previousSample === null) return false
    const intervalMs = nowMs - previousSample.atMs
    return (
      frameCount > previousSample.frameCount &&
      intervalMs >= 0 &&
      intervalMs <= MAX_SAMPLE_INTERVAL_MS
    )
  }
}
