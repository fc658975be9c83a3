import { createStore } from "zustand/vanilla"
import { shallow } from "zustand/vanilla/shallow"
import type { PeerMessage } from "../peerMessages"
import type { StationConnection } from "./StationConnection"
import type { StationHost, WatcherMessage } from "./StationHost"
import type { TalkbackLedger } from "./TalkbackLedger"

/** A Viewer repeats its uplink message, so silence means that it was killed or disconnected. */
export const UPLINK_TIMEOUT_MS = 1500
const UPDATE_INTERVAL_MS = 50

type TalkStatus = PeerMessage<"talk_status">["status"]

interface UplinkSignal extends PeerMessage<"uplink"> {
  receivedAtMs: number
}

interface Press {
  id: string
  connection: StationConnection
  /** The end of the last second that has been charged. */
  chargedUntilMs: number
}

export interface UplinkReceiverState {
  talkerStream: MediaStream | null
  faceCamStream: MediaStream | null
}

/** Decides which Viewer the Station plays and shows: one talker at a time, within the allowance. */
export class UplinkReceiver {
  readonly store = createStore<UplinkReceiverState>(() => ({
    talkerStream: null,
    faceCamStream: null,
  }))
  private readonly signals = new Map<StationConnection, UplinkSignal>()
  /** A press that was refused or cut off stays so, although its keepalives are still arriving. */
  private readonly endedPressIds = new WeakMap<StationConnection, string>()
  private press: Press | null = null
  private timer: ReturnType<typeof setTimeout> | undefined

  constructor(
    private readonly host: StationHost,
    private readonly ledger: TalkbackLedger,
    private readonly createId: () => string,
  ) {
    host.events.on("watcherMessage", this.handleMessage)
  }

  stop(): void {
    this.signals.clear()
    this.update()
  }

  private readonly handleMessage = ({
    connection,
    message,
  }: WatcherMessage): void => {
    if (message.type !== "uplink") return
    this.signals.set(connection, { ...message, receivedAtMs: Date.now() })
    this.update()
  }

  private update(): void {
    this.removeInactiveSignals()
    this.updatePress()
    for (const [connection, { pressId }] of this.signals) {
      if (pressId !== null) this.requestPress(connection, pressId)
    }

    const [faceCamConnection] =
      [...this.signals].find(([, signal]) => signal.isFaceCamActive) ?? []
    const state = {
      talkerStream: this.press?.connection.transport.audioStream ?? null,
      faceCamStream: faceCamConnection?.transport.videoStream ?? null,
    }
    if (!shallow(state, this.store.getState())) this.store.setState(state)

    clearTimeout(this.timer)
    if (this.signals.size > 0)
      this.timer = setTimeout(() => this.update(), UPDATE_INTERVAL_MS)
  }

  private removeInactiveSignals(): void {
    for (const [connection, { pressId, isFaceCamActive, receivedAtMs }] of this
      .signals) {
      const isActive =
        (pressId !== null || isFaceCamActive) &&
        Math.abs(Date.now() - receivedAtMs) < UPLINK_TIMEOUT_MS &&
        this.host.watchingConnections.includes(connection)
      if (!isActive) this.signals.delete(connection)
    }
  }

  private requestPress(connection: StationConnection, pressId: string): void {
    const isKnown =
      pressId === this.press?.id ||
      pressId === this.endedPressIds.get(connection)
    if (isKnown) return
    const press = { id: pressId, connection, chargedUntilMs: Date.now() }
    if (this.press) {
      this.endedPressIds.set(connection, pressId)
      return this.sendStatus(press, "busy")
    }
    this.press = press
    // The Station names the usage, so that a Viewer cannot reuse an id that is already paid.
    this.ledger.beginPress(this.createId())
    this.updatePress()
  }

  private updatePress(): void {
    const press = this.press
    if (!press) return
    if (this.signals.get(press.connection)?.pressId !== press.id) {
      return this.endPress(press, "interrupted")
    }
    if (this.ledger.isPressRefused) return this.endPress(press, "exhausted")
    if (Date.now() < press.chargedUntilMs) return

    if (!this.ledger.chargeSecond()) return this.endPress(press, "exhausted")
    press.chargedUntilMs += 1000
    press.connection.setTalkbackAudible(true)
    this.sendStatus(press, "playing")
  }

  private endPress(press: Press, status: TalkStatus): void {
    this.press = null
    this.endedPressIds.set(press.connection, press.id)
    press.connection.setTalkbackAudible(false)
    this.sendStatus(press, status)
  }

  private sendStatus({ id, connection }: Press, status: TalkStatus): void {
    connection.transport.send({
      type: "talk_status",
      pressId: id,
      status,
      remainingSec: this.ledger.getRemainingSec(),
    })
  }
}
