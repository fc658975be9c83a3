export type ConnectionStatus =
  "connecting" | "connected" | "reconnecting" | "offline" | "ended"

export const STALL_TIMEOUT_MS = 1500
const OFFLINE_TIMEOUT_MS = 30_000

/** A negative age means that the clock was set back, so the frame's real age is unknown. */
export function isFrameRecent(
  frameAtMs: number | null,
  nowMs: number,
): boolean {
  if (frameAtMs === null) return false
  const ageMs = nowMs - frameAtMs
  return ageMs >= 0 && ageMs < STALL_TIMEOUT_MS
}

/**
 * Derives the status of one Session. Only a decoded frame yields "connected":
 * ICE state and heartbeats stay healthy for seconds after the picture has stopped.
 */
export class ConnectionStatusMachine {
  lastFrameAtMs: number | null = null
  private lastSuccessAtMs: number
  private isInterrupted = false
  private isStationOffline = false
  private hasEnded = false

  /** `getNowMs` must be a wall clock, because monotonic clocks pause while a device sleeps. */
  constructor(private readonly getNowMs: () => number) {
    this.lastSuccessAtMs = getNowMs()
  }

  recordFrame(): void {
    if (this.hasEnded) return
    this.lastFrameAtMs = this.lastSuccessAtMs = this.getNowMs()
    this.isInterrupted = false
  }

  /** Invalidates the last frame, after a network change or a move to the background. */
  recordInterruption(): void {
    this.isInterrupted = true
  }

  /** Restarts the offline timeout, because no attempt ran while the Viewer was suspended. */
  recordResume(): void {
    this.lastSuccessAtMs = this.getNowMs()
  }

  setStationOffline(isStationOffline: boolean): void {
    this.isStationOffline = isStationOffline
  }

  endSession(): void {
    this.hasEnded = true
  }

  getStatus(): ConnectionStatus {
    const nowMs = this.getNowMs()
    if (this.hasEnded) return "ended"
    // Latched, so that a clock that was set back cannot make an old frame recent again.
    this.isInterrupted ||= !isFrameRecent(this.lastFrameAtMs, nowMs)
    if (!this.isInterrupted) return "connected"
    if (
      this.isStationOffline ||
      nowMs - this.lastSuccessAtMs >= OFFLINE_TIMEOUT_MS
    ) {
      return "offline"
    }
    return this.lastFrameAtMs === null ? "connecting" : "reconnecting"
  }
}
