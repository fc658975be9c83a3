import type { EventReport } from "./ReportQueue"

export const EVENT_WINDOW_SEC = 60
/** Each update is a transaction on the server and a message to every Viewer. */
export const EVENT_UPDATE_DELAY_MS = 5000
/** Up to this duration, updates have no delay, so that a short Event is complete at once. */
const SHORT_EVENT_SEC = 5

/** One analysed window or frame in which something happened. */
export interface Detection {
  type: EventReport["eventType"]
  confidence: number | null
  durationSec: number
}

interface OpenEvent extends Omit<Detection, "type"> {
  id: string
  startedAtMs: number
}

export interface EventDebouncerOptions {
  createId(): string
  onEventStart(eventId: string): void
  /** Called when an Event starts, and again as its duration grows. */
  onReport(report: EventReport): void
}

/** Merges the detections of each type into one Event per 60 s. */
export class EventDebouncer {
  private readonly openEvents = new Map<Detection["type"], OpenEvent>()
  private readonly pendingUpdates = new Map<string, EventReport>()
  private updateTimer: ReturnType<typeof setTimeout> | undefined

  constructor(private readonly options: EventDebouncerOptions) {}

  addDetection({ type, confidence, durationSec }: Detection): void {
    const event = this.findOpenEvent(type) ?? this.startEvent(type)
    const reportedSec = Math.ceil(event.durationSec)
    event.durationSec = Math.min(
      EVENT_WINDOW_SEC,
      event.durationSec + durationSec,
    )
    if (confidence !== null) {
      event.confidence = Math.max(event.confidence ?? 0, confidence)
    }
    if (Math.ceil(event.durationSec) === reportedSec) return
    const report: EventReport = {
      ...event,
      type: "event",
      eventType: type,
      durationSec: Math.ceil(event.durationSec),
    }
    if (report.durationSec <= SHORT_EVENT_SEC)
      return this.options.onReport(report)
    this.pendingUpdates.set(event.id, report)
    this.updateTimer ??= setTimeout(
      () => this.flushUpdates(),
      EVENT_UPDATE_DELAY_MS,
    )
  }

  flushUpdates(): void {
    clearTimeout(this.updateTimer)
    this.updateTimer = undefined
    for (const report of this.pendingUpdates.values()) {
      this.options.onReport(report)
    }
    this.pendingUpdates.clear()
  }

  private findOpenEvent(type: Detection["type"]): OpenEvent | undefined {
    const event = this.openEvents.get(type)
    // The absolute value also closes the window when the clock is set back.
    const elapsedMs = Math.abs(Date.now() - (event?.startedAtMs ?? 0))
    return elapsedMs < EVENT_WINDOW_SEC * 1000 ? event : undefined
  }

  private startEvent(type: Detection["type"]): OpenEvent {
    const event: OpenEvent = {
      id: this.options.createId(),
      startedAtMs: Date.now(),
      confidence: null,
      durationSec: 0,
    }
    this.openEvents.set(type, event)
    this.options.onEventStart(event.id)
    return event
  }
}
