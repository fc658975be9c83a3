const SAMPLE_INTERVAL_MS = 200
/** Below this, 720p at the coarsest quantizer exceeds the encoder's target. */
const CONGESTED_BITRATE_BPS = 500_000
const RECOVERED_BITRATE_BPS = 900_000
/** The target needs this long to rise from the start bitrate or from a lifted limit. */
const START_DELAY_MS = 600
/** Each change of resolution costs a key frame. */
const MIN_CONGESTION_DURATION_MS = 3000

export interface CongestionMonitorOptions {
  /** Resolves to the video encoder's target in bit/s, or to null while it has none. */
  readTargetBitrate(): Promise<number | null>
  onChange(): void
}

/**
 * Reports a link that is too slow for full resolution, from its creation until `stop`. WebRTC's
 * own scaler takes 5 s or more to react, and meanwhile the send queue grows and the picture freezes.
 */
export class CongestionMonitor {
  isCongested = false
  private isStopped = false
  private timer: ReturnType<typeof setTimeout> | undefined

  constructor(private readonly options: CongestionMonitorOptions) {
    this.scheduleSample(START_DELAY_MS)
  }

  stop(): void {
    this.isStopped = true
    clearTimeout(this.timer)
  }

  private scheduleSample(delayMs: number): void {
    this.timer = setTimeout(() => void this.sampleBitrate(), delayMs)
  }

  private async sampleBitrate(): Promise<void> {
    const bitrateBps = await this.options.readTargetBitrate().catch(() => null)
    if (this.isStopped) return
    const thresholdBps =
      this.isCongested ? RECOVERED_BITRATE_BPS : CONGESTED_BITRATE_BPS
    const isCongested =
      bitrateBps ? bitrateBps < thresholdBps : this.isCongested
    if (isCongested === this.isCongested) {
      return this.scheduleSample(SAMPLE_INTERVAL_MS)
    }
    this.isCongested = isCongested
    this.scheduleSample(
      isCongested ? MIN_CONGESTION_DURATION_MS : SAMPLE_INTERVAL_MS,
    )
    this.options.onChange()
  }
}
