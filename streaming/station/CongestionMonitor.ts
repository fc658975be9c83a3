const SAMPLE_INTERVAL_MS = 200
/** Each change of resolution costs a key frame, so congestion lasts at least this long. */
const CONGESTED_SAMPLE_INTERVAL_MS = 3000
/** The target needs this long to rise from the start bitrate or from a lifted limit. */
const START_DELAY_MS = 600
/** Below this, 720p at the coarsest quantizer exceeds the encoder's target. */
const CONGESTED_BITRATE_BPS = 500_000
const RECOVERED_BITRATE_BPS = 900_000
const MIN_TARGET_UTILIZATION = 0.75

type LinkState =
  | "clear"
  | "congested"
  /** A still scene sends too little for the bandwidth estimate to rise, but also fits at 720p. */
  | "underused"

export interface EncoderStats {
  targetBitrate: number
  bytesSent: number
}

export interface CongestionMonitorOptions {
  /** Resolves to null while the video encoder has no target. */
  readEncoderStats(): Promise<EncoderStats | null>
  onChange(): void
}

/**
 * Reports a link that is too slow for full resolution, from its creation until `stop`. WebRTC's
 * own scaler takes 5 s or more to react, and meanwhile the send queue grows and the picture freezes.
 */
export class CongestionMonitor {
  private state: LinkState = "clear"
  private previousSample = { bytesSent: 0, atMs: 0 }
  private isStopped = false
  private timer: ReturnType<typeof setTimeout> | undefined

  constructor(private readonly options: CongestionMonitorOptions) {
    this.scheduleSample(START_DELAY_MS)
  }

  get isCongested(): boolean {
    return this.state === "congested"
  }

  stop(): void {
    this.isStopped = true
    clearTimeout(this.timer)
  }

  private scheduleSample(delayMs: number): void {
    this.timer = setTimeout(() => void this.sampleEncoder(), delayMs)
  }

  private async sampleEncoder(): Promise<void> {
    const stats = await this.options.readEncoderStats().catch(() => null)
    if (this.isStopped) return
    const wasCongested = this.isCongested
    if (stats) {
      this.state = this.computeState(stats)
      this.previousSample = { bytesSent: stats.bytesSent, atMs: Date.now() }
    }
    this.scheduleSample(
      this.isCongested ? CONGESTED_SAMPLE_INTERVAL_MS : SAMPLE_INTERVAL_MS,
    )
    if (this.isCongested !== wasCongested) this.options.onChange()
  }

  private computeState({ targetBitrate, bytesSent }: EncoderStats): LinkState {
    if (targetBitrate >= RECOVERED_BITRATE_BPS) return "clear"
    if (this.state === "clear") {
      return targetBitrate < CONGESTED_BITRATE_BPS ? "congested" : "clear"
    }
    const elapsedSec = (Date.now() - this.previousSample.atMs) / 1000
    const sentBps =
      (8 * (bytesSent - this.previousSample.bytesSent)) / elapsedSec
    const isUnderused = sentBps < MIN_TARGET_UTILIZATION * targetBitrate
    return isUnderused ? "underused" : this.state
  }
}
