// Usage: udpEcho.mjs PORT
// Returns every datagram to its sender.
import { createSocket } from "node:dgram"

const socket = createSocket("udp4")
socket.on("message", (message, sender) =>
  socket.send(message, sender.port, sender.address),
)
socket.bind(Number(process.argv[2]), () => console.log("Listening"))
