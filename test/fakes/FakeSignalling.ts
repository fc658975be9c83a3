import mitt from "mitt"
import { FakePeerConnection } from "./FakePeerConnection"

/** A Signalling whose server is the test. */
export class FakeSignalling {
  events = mitt()
  isOpen = true
  isSessionActive = false
  iceServers = [{ urls: ["stun:turn.example.com"] }]
  sentMessages = []
  handleSend = undefined

  send(message) {
    if (!this.isOpen) return
    this.sentMessages.push(message)
    this.handleSend?.(message)
  }

  setSessionActive(isSessionActive) {
    this.isSessionActive = isSessionActive
  }

  open() {
    this.isOpen = true
    this.events.emit("open")
  }

  receiveMessage(message) {
    this.events.emit("message", message)
  }

  getSentMessages(type) {
    return this.sentMessages.filter((message) => message.type === type)
  }
}

/** Returns new StreamingDependencies, and forgets earlier peer connections. */
export function createFakeDependencies() {
  FakePeerConnection.instances = []
  let nextId = 1
  return {
    signalling: new FakeSignalling(),
    createPeerConnection: (configuration) =>
      new FakePeerConnection(configuration),
    createId: () => `id-${nextId++}`,
  }
}
