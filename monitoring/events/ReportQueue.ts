import type {
  EventReportMessage,
  IntervalReportMessage,
  ReportAckMessage,
  ServerMessage,
} from "@/api/schema"
import type { Signalling } from "@/streaming/signalling"

const QUEUE_KEY = "reportQueue"
export const MAX_REPORT_COUNT = 3000
/** A third of the socket's rate limit, so that a backlog leaves room for signalling. */
export const MAX_REPORTS_PER_SECOND = 20
export const ACK_TIMEOUT_MS = 10_000

type Queued<Message> = Omit<Message, "ageSec"> & { startedAtMs: number }
export type EventReport = Queued<EventReportMessage>
export type Report = EventReport | Queued<IntervalReportMessage>

/** False if `ack` is for an earlier version of `report`. An interval can end with its duration unchanged. */
function isAcknowledged(report: Report, ack: ReportAckMessage): boolean {
  const ongoing = report.type === "monitoring_interval" && report.ongoing
  return report.durationSec === ack.durationSec && ongoing === ack.ongoing
}

/** Stores reports until the server acknowledges them, and sends them oldest first. */
export class ReportQueue {
  private readonly reports = new Map<string, Report>()
  private readonly sentAtMsById = new Map<string, number>()
  private remainingSendCount = MAX_REPORTS_PER_SECOND
  private timer: ReturnType<typeof setInterval> | undefined

  constructor(
    private readonly signalling: Signalling,
    private readonly storage: Pick<Storage, "getItem" | "setItem">,
  ) {
    const stored: Report[] = JSON.parse(storage.getItem(QUEUE_KEY) ?? "[]")
    for (const report of stored) {
      // An interval that an earlier run left open ended with that run.
      if (report.type === "monitoring_interval") report.ongoing = false
      this.reports.set(report.id, report)
    }
  }

  start(): void {
    this.signalling.events.on("open", this.handleSocketOpen)
    this.signalling.events.on("message", this.handleSignal)
    this.timer = setInterval(() => {
      this.remainingSendCount = MAX_REPORTS_PER_SECOND
      this.sendReports()
    }, 1000)
  }

  stop(): void {
    this.signalling.events.off("open", this.handleSocketOpen)
    this.signalling.events.off("message", this.handleSignal)
    clearInterval(this.timer)
  }

  /** Replaces the queued report with the same id. A full queue drops its oldest Event. */
  putReport(report: Report): void {
    // An interval moves to the end: sent before its Events, it would count their time as quiet.
    if (report.type === "monitoring_interval") this.reports.delete(report.id)
    this.reports.set(report.id, report)
    this.sentAtMsById.delete(report.id)
    if (this.reports.size > MAX_REPORT_COUNT) {
      const reports = [...this.reports.values()]
      const oldest = reports.find(({ type }) => type === "event") ?? reports[0]!
      this.removeReport(oldest.id)
    }
    this.sendReports()
    this.saveReports()
  }

  private readonly handleSocketOpen = (): void => {
    this.sentAtMsById.clear()
    this.sendReports()
  }

  private readonly handleSignal = (message: ServerMessage): void => {
    if (message.type !== "report_ack") return
    const report = this.reports.get(message.id)
    if (!report || !isAcknowledged(report, message)) return
    this.removeReport(message.id)
    this.saveReports()
  }

  private sendReports(): void {
    if (!this.signalling.isOpen) return
    const nowMs = Date.now()
    for (const { startedAtMs, ...fields } of this.reports.values()) {
      if (this.remainingSendCount === 0) return
      const sentAtMs = this.sentAtMsById.get(fields.id) ?? -Infinity
      if (Math.abs(nowMs - sentAtMs) < ACK_TIMEOUT_MS) continue

      this.remainingSendCount -= 1
      this.sentAtMsById.set(fields.id, nowMs)
      // An age instead of a time makes the offset of this device's clock irrelevant.
      const ageSec = Math.max(0, nowMs - startedAtMs) / 1000
      this.signalling.send({ ...fields, ageSec })
    }
  }

  private removeReport(id: string): void {
    this.reports.delete(id)
    this.sentAtMsById.delete(id)
  }

  private saveReports(): void {
    this.storage.setItem(QUEUE_KEY, JSON.stringify([...this.reports.values()]))
  }
}
