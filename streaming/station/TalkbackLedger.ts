import type { ServerMessage, TalkbackReceipt } from "@/api/schema"
import type { Signalling } from "../signalling"

const QUEUE_KEY = "talkbackUsageQueue"

interface Usage {
  usageId: string
  startedAtMs: number
  usedSec: number
  /** The part of usedSec that the server's allowance already includes. */
  acknowledgedSec: number
}

interface Allowance {
  remainingSec: number | null
  weeklySec: number
  resetsAtMs: number
}

/**
 * Counts talkback seconds against the account's allowance. The server never sees the
 * audio, so the Station reports each second, and stores reports until they are acknowledged.
 */
export class TalkbackLedger {
  private allowance: Allowance | null = null
  private queue: Usage[]
  /** The latest press. It stays here after its reports leave the queue. */
  private currentUsage: Usage | null = null
  private isCurrentUsageRefused = false

  constructor(
    private readonly signalling: Signalling,
    private readonly storage: Pick<Storage, "getItem" | "setItem">,
  ) {
    this.queue = JSON.parse(storage.getItem(QUEUE_KEY) ?? "[]")
  }

  start(): void {
    this.signalling.events.on("open", this.sendQueue)
    this.signalling.events.on("message", this.handleSignal)
  }

  stop(): void {
    this.signalling.events.off("open", this.sendQueue)
    this.signalling.events.off("message", this.handleSignal)
  }

  /** True once the server has refused a second of the current press: another Station took it. */
  get isPressRefused(): boolean {
    return this.isCurrentUsageRefused
  }

  /** Returns null for an unlimited plan, and 0 until the server has sent the allowance. */
  getRemainingSec(atMs = Date.now()): number | null {
    if (!this.allowance) return 0
    const { remainingSec, weeklySec, resetsAtMs } = this.allowance
    if (remainingSec === null) return null

    const isNewWeek = atMs >= resetsAtMs
    const unacknowledgedSec = this.queue
      .filter(({ startedAtMs }) => !isNewWeek || startedAtMs >= resetsAtMs)
      .reduce((sum, usage) => sum + usage.usedSec - usage.acknowledgedSec, 0)
    return Math.max(
      0,
      (isNewWeek ? weeklySec : remainingSec) - unacknowledgedSec,
    )
  }

  beginPress(usageId: string): void {
    this.currentUsage = {
      usageId,
      startedAtMs: Date.now(),
      usedSec: 0,
      acknowledgedSec: 0,
    }
    this.isCurrentUsageRefused = false
  }

  /** Charges the current press for the second that is about to play. Returns false if none is left. */
  chargeSecond(): boolean {
    const usage = this.currentUsage
    // A press that is held across the reset charges the week in which it began.
    const remainingSec = this.getRemainingSec(usage?.startedAtMs)
    if (remainingSec === null) return true
    if (remainingSec === 0 || !usage) return false

    usage.usedSec += 1
    if (!this.queue.includes(usage)) this.queue.push(usage)
    this.sendUsage(usage)
    this.saveQueue()
    return true
  }

  private readonly sendQueue = (): void => {
    for (const usage of this.queue) this.sendUsage(usage)
  }

  private sendUsage({ usageId, usedSec, startedAtMs }: Usage): void {
    const ageSec = Math.max(0, Date.now() - startedAtMs) / 1000
    this.signalling.send({ type: "talkback_usage", usageId, usedSec, ageSec })
  }

  private readonly handleSignal = (message: ServerMessage): void => {
    if (message.type !== "talkback_allowance") return
    const { remainingSec, weeklySec, resetsInSec } = message.allowance
    this.allowance = {
      remainingSec,
      weeklySec,
      resetsAtMs: Date.now() + resetsInSec * 1000,
    }
    if (message.receipt) this.applyReceipt(message.receipt)
  }

  private applyReceipt({
    usageId,
    usedSec,
    grantedSec,
  }: TalkbackReceipt): void {
    const usage = this.queue.find((queued) => queued.usageId === usageId)
    if (!usage) return
    usage.acknowledgedSec = Math.max(usage.acknowledgedSec, usedSec)
    if (usage === this.currentUsage && grantedSec < usedSec)
      this.isCurrentUsageRefused = true
    this.queue = this.queue.filter(
      (queued) => queued.acknowledgedSec < queued.usedSec,
    )
    this.saveQueue()
  }

  private saveQueue(): void {
    this.storage.setItem(QUEUE_KEY, JSON.stringify(this.queue))
  }
}
