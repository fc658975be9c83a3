// Usage: socketRelay.mjs SOCKET_PATH ADDRESS PORT
// Relays each connection on a Unix socket to a TCP address.
import { connect, createServer } from "node:net"
import { pipeline } from "node:stream"

const [socketPath, address, port] = process.argv.slice(2)

// An error closes both sockets, which is how the client learns of it.
createServer((client) =>
  pipeline(client, connect(Number(port), address), client, () => {}),
).listen(socketPath)
