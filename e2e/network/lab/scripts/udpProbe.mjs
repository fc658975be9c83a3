// Usage: udpProbe.mjs ADDRESS PORT PACKET_COUNT PACKET_BYTES PACKETS_PER_SEC
// Sends timestamped datagrams to udpEcho.mjs and prints a LinkMeasurement as JSON.
import { createSocket } from "node:dgram"
import { setTimeout as delay } from "node:timers/promises"

const REPLY_TIMEOUT_MS = 1000

const [address, ...numericArgs] = process.argv.slice(2)
const [port, packetCount, packetBytes, packetsPerSec] = numericArgs.map(Number)

const socket = createSocket({ type: "udp4", recvBufferSize: 1 << 20 })
const replies = []
socket.on("message", (message) => {
  const time = performance.now()
  replies.push({ time, roundTripMs: time - message.readDoubleBE() })
})

const startTime = performance.now()
for (let index = 0; index < packetCount; index++) {
  const delayMs = startTime + (index * 1000) / packetsPerSec - performance.now()
  if (delayMs > 0) await delay(delayMs)
  const packet = Buffer.alloc(packetBytes)
  packet.writeDoubleBE(performance.now())
  socket.send(packet, port, address)
}
await delay(REPLY_TIMEOUT_MS)
socket.close()

const roundTrips = replies
  .map((reply) => reply.roundTripMs)
  .sort((a, b) => a - b)
const durationMs = replies.at(-1)?.time - replies[0]?.time
console.log(
  JSON.stringify({
    medianRoundTripMs: roundTrips[Math.floor(roundTrips.length / 2)] ?? null,
    roundTripLossPercent: 100 * (1 - replies.length / packetCount),
    rateKbps: (replies.length * packetBytes * 8) / durationMs || 0,
  }),
)
