import { FakeMediaStream } from "./FakeMediaStream"

class FakeDataChannel {
  readyState = "connecting"
  sentMessages = []

  send(data) {
    if (this.readyState !== "open") {
      throw new Error(`send() requires "open", got "${this.readyState}"`)
    }
    this.sentMessages.push(JSON.parse(data))
  }

  receiveMessage(message) {
    this.onmessage?.({ data: JSON.stringify(message) })
  }

  getSentMessages(type) {
    return this.sentMessages.filter((message) => message.type === type)
  }
}

class FakeSender {
  track = null
  audioLevel = undefined
  targetBitrate = undefined

  constructor(encodings = [{ active: true }]) {
    this.parameters = { encodings }
  }

  getParameters = () => JSON.parse(JSON.stringify(this.parameters))
  setParameters = async (parameters) => void (this.parameters = parameters)
  replaceTrack = async (track) => void (this.track = track)
  getStats = async () =>
    new Map([
      ["source", { type: "media-source", audioLevel: this.audioLevel }],
      ["out", { type: "outbound-rtp", targetBitrate: this.targetBitrate }],
    ])
}

/** An RTCPeerConnection whose remote end is the test. */
export class FakePeerConnection {
  static instances = []

  connectionState = "new"
  remoteDescription = null
  remoteCandidates = []
  transceivers = []
  /** The remote streams by kind, once a remote description has been applied. */
  remoteStreams = {}
  /** While true, every getStats() call reports one more frame. */
  isVideoFlowing = false
  frameCount = 0

  constructor(configuration) {
    this.configuration = configuration
    FakePeerConnection.instances.push(this)
  }

  static getLatest() {
    return FakePeerConnection.instances.at(-1)
  }

  get isClosed() {
    return this.connectionState === "closed"
  }

  createDataChannel() {
    this.channel = new FakeDataChannel()
    return this.channel
  }

  addTransceiver(kind, { direction, sendEncodings }) {
    const sender = new FakeSender(sendEncodings)
    const transceiver = { kind, direction, sender }
    this.transceivers.push(transceiver)
    return transceiver
  }

  getTransceivers = () => this.transceivers
  createOffer = async () => ({ type: "offer", sdp: "offer-sdp" })
  createAnswer = async () => ({ type: "answer", sdp: "answer-sdp" })
  addIceCandidate = async (candidate) => this.remoteCandidates.push(candidate)

  async setLocalDescription(description) {
    this.localDescription = description
  }

  async setRemoteDescription(description) {
    this.remoteDescription = description
    if (description.type === "answer") return this.emitRemoteTracks()
    if (this.transceivers.length > 0) return
    this.addTransceiver("video", { direction: "recvonly" })
    this.addTransceiver("audio", { direction: "recvonly" })
    this.emitRemoteTracks()
  }

  async getStats() {
    if (this.isVideoFlowing && !this.isClosed) this.frameCount += 1
    const count = this.frameCount
    return new Map([
      ["in", { type: "inbound-rtp", kind: "video", framesDecoded: count }],
      ["out", { type: "outbound-rtp", kind: "video", framesEncoded: count }],
    ])
  }

  close() {
    this.connectionState = "closed"
    if (this.channel) this.channel.readyState = "closed"
  }

  /** Completes ICE and DTLS, and opens the data channel. */
  connect() {
    this.setConnectionState("connected")
    this.channel.readyState = "open"
    this.channel.onopen?.()
  }

  setConnectionState(connectionState) {
    this.connectionState = connectionState
    this.onconnectionstatechange?.()
  }

  getTransceiver(kind) {
    return this.transceivers.find((transceiver) => transceiver.kind === kind)
  }

  getSentTracks() {
    return this.transceivers.map(({ sender }) => sender.track).filter(Boolean)
  }

  private emitRemoteTracks() {
    for (const transceiver of this.transceivers) {
      if (!transceiver.direction.includes("recv") || transceiver.hasTrack) {
        continue
      }
      const stream = new FakeMediaStream([transceiver.kind])
      transceiver.hasTrack = true
      this.remoteStreams[transceiver.kind] = stream
      const [track] = stream.tracks
      this.ontrack?.({ track, transceiver, streams: [stream] })
    }
  }
}
