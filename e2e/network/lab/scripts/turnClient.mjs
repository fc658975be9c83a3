// Usage: turnClient.mjs OPTIONS_JSON
// Allocates, refreshes, permits a peer and sends it one message, then prints a
// RelayResult as JSON.
import { createHash } from "node:crypto"
import { createSocket } from "node:dgram"
import { EventEmitter, once } from "node:events"
import { readFileSync } from "node:fs"
import net from "node:net"
import { setTimeout as delay } from "node:timers/promises"
import tls from "node:tls"
import {
  Attribute,
  decodeAttributes,
  encodeMessage,
  encodeXorAddress,
  HEADER_BYTES,
  MessageType,
} from "./stunMessage.mjs"

const RESPONSE_TIMEOUT_MS = 5000
const UDP_TRANSPORT = [Attribute.requestedTransport, [17, 0, 0, 0]]

const options = JSON.parse(process.argv[2])
const responses = new EventEmitter()
const writeMessage = openTransport(options)

console.log(JSON.stringify(await relayMessage(options)))
process.exit()

async function relayMessage({
  credentials,
  peerAddress,
  peerPort,
  refreshTimeMs,
  message,
}) {
  const challenge = await exchangeMessage(MessageType.allocate, [UDP_TRANSPORT])
  const realm = challenge.get(Attribute.realm)
  const key = createHash("md5")
    .update(`${credentials.username}:${realm}:${credentials.credential}`)
    .digest()
  const identity = [
    [Attribute.username, credentials.username],
    [Attribute.realm, realm],
    [Attribute.nonce, challenge.get(Attribute.nonce)],
  ]
  const peer = [
    Attribute.xorPeerAddress,
    encodeXorAddress(peerAddress, peerPort),
  ]

  const requests = {
    allocate: [UDP_TRANSPORT],
    refresh: [],
    createPermission: [peer],
  }
  for (const [request, attributes] of Object.entries(requests)) {
    if (request === "refresh")
      await delay(Math.max(0, refreshTimeMs - Date.now()))
    const response = await exchangeMessage(
      MessageType[request],
      [...attributes, ...identity],
      key,
    )
    const error = response.get(Attribute.errorCode)
    if (error)
      return { failedRequest: request, errorCode: error[2] * 100 + error[3] }
  }
  const echo = await exchangeMessage(MessageType.send, [
    peer,
    [Attribute.data, message],
  ])
  return { echo: String(echo.get(Attribute.data)) }
}

async function exchangeMessage(type, attributes, key) {
  writeMessage(encodeMessage(type, attributes, key))
  const [response] = await once(responses, "message", {
    signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
  })
  return decodeAttributes(response)
}

function openTransport({ transport, host, port, certificatePath }) {
  if (transport === "udp") {
    const socket = createSocket("udp4", (message) =>
      responses.emit("message", message),
    )
    return (message) => socket.send(message, port, host)
  }
  const socket =
    transport === "tls" ?
      tls.connect({ host, port, ca: readFileSync(certificatePath) })
    : net.connect(port, host)
  let buffer = Buffer.alloc(0)
  socket.on("data", (chunk) => {
    buffer = Buffer.concat([buffer, chunk])
    if (buffer.length < HEADER_BYTES) return
    const length = HEADER_BYTES + buffer.readUInt16BE(2)
    if (buffer.length < length) return
    responses.emit("message", buffer.subarray(0, length))
    buffer = buffer.subarray(length)
  })
  return (message) => socket.write(message)
}
