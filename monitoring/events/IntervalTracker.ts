import type { Report } from "./ReportQueue"

const REPORT_INTERVAL_MS = 30_000
/** A longer step between two windows is sleep or a change of the clock, and was not monitored. */
const MAX_STEP_MS = 5000

interface Interval {
  id: string
  startedAtMs: number
  endedAtMs: number
}

/** Reports the periods in which windows of sound were really analysed. */
export class IntervalTracker {
  private interval: Interval | null = null
  private reportedAtMs = -Infinity

  constructor(
    private readonly createId: () => string,
    private readonly onReport: (report: Report) => void,
  ) {}

  /** Extends the interval to now, or starts one. */
  recordWindow(): void {
    const nowMs = Date.now()
    const stepMs = nowMs - (this.interval?.endedAtMs ?? nowMs)
    if (stepMs < 0 || stepMs > MAX_STEP_MS) this.endInterval()

    this.interval ??= {
      id: this.createId(),
      startedAtMs: nowMs,
      endedAtMs: nowMs,
    }
    this.interval.endedAtMs = nowMs
    if (nowMs - this.reportedAtMs >= REPORT_INTERVAL_MS) {
      this.reportedAtMs = nowMs
      this.reportInterval(true)
    }
  }

  /** Makes the next window report the interval, which a new socket requires. */
  requestReport(): void {
    this.reportedAtMs = -Infinity
  }

  endInterval(): void {
    this.reportInterval(false)
    this.interval = null
    this.requestReport()
  }

  private reportInterval(ongoing: boolean): void {
    if (!this.interval) return
    const { id, startedAtMs, endedAtMs } = this.interval
    const durationSec = (endedAtMs - startedAtMs) / 1000
    const type = "monitoring_interval"
    this.onReport({ type, id, startedAtMs, durationSec, ongoing })
  }
}
