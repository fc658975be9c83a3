import { existsSync } from "node:fs"
import { connect, createServer } from "node:net"
import path from "node:path"
import { pipeline } from "node:stream"
import { listenOnLoopback, LOOPBACK_ADDRESS } from "../../support/ports"
import { SERVER_ADDRESS } from "./internet"
import type { Namespace } from "./namespace"
import type { Sandbox } from "./sandbox"

/**
 * Forwards a loopback port of the test process to `port` on SERVER_ADDRESS, and
 * returns its origin. A Unix socket carries it across the namespace boundary.
 */
export async function forwardPort(
  sandbox: Sandbox,
  internet: Namespace,
  port: number,
): Promise<string> {
  const socketPath = path.join(sandbox.directory, `forward-${port}.sock`)
  const relay = internet.startProcess([
    process.execPath,
    path.join(__dirname, "scripts/socketRelay.mjs"),
    ...[socketPath, SERVER_ADDRESS, String(port)],
  ])
  await relay.waitUntilReady(() => existsSync(socketPath))

  // An error closes both sockets, which is how the client learns of it.
  const server = createServer((client) =>
    pipeline(client, connect(socketPath), client, () => {}),
  )
  sandbox.addCleanup(() => server.close())
  return `http://${LOOPBACK_ADDRESS}:${await listenOnLoopback(server)}`
}
