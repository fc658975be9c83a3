/** A WebSocket whose server is the test, or a FakeServer. */
export class FakeWebSocket {
  static instances = []
  static handleCreate = undefined

  isClosed = false
  sentMessages = []
  handleSend = undefined

  constructor(url, protocols) {
    this.url = url
    this.protocols = protocols
    FakeWebSocket.instances.push(this)
    FakeWebSocket.handleCreate?.(this)
  }

  static install(handleCreate) {
    FakeWebSocket.instances = []
    FakeWebSocket.handleCreate = handleCreate
    globalThis.WebSocket = FakeWebSocket
  }

  static getLatest() {
    return FakeWebSocket.instances.at(-1)
  }

  send(data) {
    const message = JSON.parse(data)
    this.sentMessages.push(message)
    this.handleSend?.(message)
  }

  close() {
    this.isClosed = true
  }

  /** Completes the handshake and sends the server's first message. */
  accept(iceServers = [], expiresInSec = 3600, serverTimeMs = Date.now()) {
    this.onopen?.({})
    this.receiveMessage({
      type: "ice_servers",
      iceServers,
      expiresInSec,
      serverTimeMs,
    })
  }

  receiveMessage(message) {
    this.onmessage?.({ data: JSON.stringify(message) })
  }

  closeFromServer(code = 1006) {
    this.isClosed = true
    this.onclose?.({ code })
  }

  getSentMessages(type) {
    return this.sentMessages.filter((message) => message.type === type)
  }
}
