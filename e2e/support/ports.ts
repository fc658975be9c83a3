import { once } from "node:events"
import { createServer, type AddressInfo, type Server } from "node:net"

export const LOOPBACK_ADDRESS = "127.0.0.1"

/** Binds `server` to a free loopback port and returns the port. */
export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, LOOPBACK_ADDRESS), "listening")
  return (server.address() as AddressInfo).port
}

export async function findFreePort(): Promise<number> {
  const server = createServer()
  const port = await listenOnLoopback(server)
  await once(server.close(), "close")
  return port
}
