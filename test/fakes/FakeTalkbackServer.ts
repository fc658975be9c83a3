import { createAllowance } from "../fixtures"

const LATENCY_MS = 20

/** Keeps one account's allowance for its Stations. It follows docs/protocol-server.md. */
export class FakeTalkbackServer {
  private sockets = []
  private usages = new Map()

  constructor(remainingSec) {
    this.remainingSec = remainingSec
  }

  /** Sends the allowance to a FakeSignalling, and answers its reports while it is open. */
  connect(signalling) {
    this.sockets.push(signalling)
    signalling.handleSend = (message) => {
      if (message.type !== "talkback_usage") return
      setTimeout(() => this.chargeUsage(signalling, message), LATENCY_MS)
    }
    this.sendAllowance(signalling, null)
  }

  private chargeUsage(sender, { usageId, usedSec }) {
    const usage = this.usages.get(usageId) ?? { usedSec: 0, grantedSec: 0 }
    const increaseSec = Math.max(0, usedSec - usage.usedSec)
    const chargedSec = Math.min(increaseSec, this.remainingSec)
    const grantedSec = usage.grantedSec + chargedSec
    this.remainingSec -= chargedSec
    this.usages.set(usageId, {
      usedSec: usage.usedSec + increaseSec,
      grantedSec,
    })
    for (const socket of this.sockets) {
      const receipt = { usageId, usedSec, grantedSec }
      this.sendAllowance(socket, socket === sender ? receipt : null)
    }
  }

  private sendAllowance(socket, receipt) {
    if (!socket.isOpen) return
    const allowance = createAllowance({ remainingSec: this.remainingSec })
    socket.receiveMessage({ type: "talkback_allowance", allowance, receipt })
  }
}
