import type { BatteryStatus } from "@/media/battery"
import type { Signalling } from "@/streaming/signalling"

const HEARTBEAT_INTERVAL_MS = 30_000

export interface StationHealth extends BatteryStatus {
  cameraAvailable: boolean
  microphoneAvailable: boolean
}

/** Sends the Station's health on every new socket, on every change and every 30 s. */
export class HeartbeatSender {
  private health: StationHealth | null = null
  private timer: ReturnType<typeof setInterval> | undefined

  constructor(private readonly signalling: Signalling) {}

  start(): void {
    this.signalling.events.on("open", this.sendHeartbeat)
    this.timer = setInterval(this.sendHeartbeat, HEARTBEAT_INTERVAL_MS)
  }

  stop(): void {
    this.signalling.events.off("open", this.sendHeartbeat)
    clearInterval(this.timer)
  }

  setHealth(health: StationHealth): void {
    if (JSON.stringify(health) === JSON.stringify(this.health)) return
    this.health = health
    this.sendHeartbeat()
  }

  private readonly sendHeartbeat = (): void => {
    if (this.health) this.signalling.send({ type: "heartbeat", ...this.health })
  }
}
