import type { ServerMessage, Station } from "@/api/schema"
import type { KeyValueStorage } from "@/stores/storage"
import type { Signalling } from "@/streaming/signalling"
import { MINUTE_MS } from "@/utils/durations"
import { createJSONStorage, persist } from "zustand/middleware"
import { createStore, type StoreApi } from "zustand/vanilla"
import { evaluateSchedules, getMonitoringAfterEdit } from "./scheduleRule"

/** An interval rather than one timer per boundary: timers pause during sleep. */
const CHECK_INTERVAL_MS = 1000
export const RESEND_INTERVAL_MS = 15_000

export interface ScheduleRunnerDependencies {
  signalling: Signalling
  storage: KeyValueStorage
  createId(): string
  /** Returns null after the pairing has been erased. */
  getStation(): Station | null
  storeStation(station: Station): void
}

/** Times are on this device's clock and are never compared with the server's. */
interface RunnerState {
  /** Every boundary up to this time has been applied. */
  evaluatedAtMs: number
  /** The latest local change of `monitoring`, until the server acknowledges it. */
  pendingChange: { id: string; monitoring: boolean; atMs: number } | null
}

const INITIAL_STATE: RunnerState = { evaluatedAtMs: 0, pendingChange: null }

const getEpochMinute = (epochMs: number): number =>
  Math.floor(epochMs / MINUTE_MS)

/**
 * Keeps the stored Station current. A boundary or a toggle on this device sets `monitoring`
 * at once; the server later orders that change against the Viewers' toggles.
 */
export class ScheduleRunner {
  private readonly store: StoreApi<RunnerState>
  private checkTimer: ReturnType<typeof setInterval> | undefined
  private resendTimer: ReturnType<typeof setInterval> | undefined

  constructor(private readonly dependencies: ScheduleRunnerDependencies) {
    this.store = createStore<RunnerState>()(
      persist(() => INITIAL_STATE, {
        name: "scheduleRunner",
        version: 1,
        storage: createJSONStorage(() => dependencies.storage),
      }),
    )
  }

  start(): void {
    this.dependencies.signalling.events.on("open", this.sendPendingChange)
    this.dependencies.signalling.events.on("message", this.handleSignal)
    this.checkTimer = setInterval(this.applyBoundary, CHECK_INTERVAL_MS)
    this.resendTimer = setInterval(this.sendPendingChange, RESEND_INTERVAL_MS)
    this.applyBoundary()
  }

  stop(): void {
    this.dependencies.signalling.events.off("open", this.sendPendingChange)
    this.dependencies.signalling.events.off("message", this.handleSignal)
    clearInterval(this.checkTimer)
    clearInterval(this.resendTimer)
  }

  /** A manual toggle on this device. It holds until the next boundary. */
  setMonitoring(monitoring: boolean): void {
    this.applyBoundary()
    this.recordChange(monitoring, Date.now())
  }

  private readonly applyBoundary = (): void => {
    const station = this.dependencies.getStation()
    const { evaluatedAtMs } = this.store.getState()
    const nowMs = Date.now()
    // Boundaries fall on whole minutes.
    if (!station || getEpochMinute(nowMs) === getEpochMinute(evaluatedAtMs)) {
      return
    }
    const { latestBoundary, upcomingBoundaries } = evaluateSchedules(
      station,
      nowMs,
    )
    const isClockSetBackOverBoundary = upcomingBoundaries.some(
      ({ atMs }) => atMs <= evaluatedAtMs,
    )
    if (
      latestBoundary &&
      (latestBoundary.atMs > evaluatedAtMs || isClockSetBackOverBoundary)
    ) {
      this.recordChange(latestBoundary.monitoring, latestBoundary.atMs)
    }
    this.store.setState({ evaluatedAtMs: nowMs })
  }

  private readonly handleSignal = (message: ServerMessage): void => {
    if (message.type === "station_status") this.applyStatus(message.station)
    if (
      message.type === "monitoring_ack" &&
      message.id === this.store.getState().pendingChange?.id
    ) {
      this.store.setState({ pendingChange: null })
      this.storeMonitoring(message.monitoring)
    }
  }

  private applyStatus(station: Station): void {
    this.applyBoundary()
    const previous = this.dependencies.getStation()
    if (!previous) return
    const nowMs = Date.now()
    const editedMonitoring = getMonitoringAfterEdit(previous, station, nowMs)
    // Until it acknowledges a change, the server still sends the value from before it.
    const monitoring =
      editedMonitoring ??
      this.store.getState().pendingChange?.monitoring ??
      station.monitoring
    this.dependencies.storeStation({ ...station, monitoring })
    if (editedMonitoring === null) return
    // Dated at the boundary, so that a toggle made between the edit and its arrival holds.
    const { latestBoundary } = evaluateSchedules(station, nowMs)
    this.recordChange(editedMonitoring, latestBoundary?.atMs ?? nowMs)
  }

  private recordChange(monitoring: boolean, atMs: number): void {
    const id = this.dependencies.createId()
    this.store.setState({ pendingChange: { id, monitoring, atMs } })
    this.storeMonitoring(monitoring)
    this.sendPendingChange()
  }

  private storeMonitoring(monitoring: boolean): void {
    const station = this.dependencies.getStation()
    if (station && station.monitoring !== monitoring) {
      this.dependencies.storeStation({ ...station, monitoring })
    }
  }

  private readonly sendPendingChange = (): void => {
    const { pendingChange } = this.store.getState()
    if (!pendingChange) return
    const { id, monitoring, atMs } = pendingChange
    this.dependencies.signalling.send({
      type: "monitoring_change",
      id,
      monitoring,
      ageSec: Math.max(0, Date.now() - atMs) / 1000,
    })
  }
}
