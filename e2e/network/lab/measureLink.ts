import path from "node:path"
import type { DeviceHost } from "./deviceHost"
import { SERVER_ADDRESS } from "./internet"
import type { NetworkLab } from "./networkLab"

export const ECHO_PORT = 7000

export interface LinkMeasurement {
  medianRoundTripMs: number | null
  roundTripLossPercent: number
  /** The rate of the payload that came back. */
  rateKbps: number
}

/** Starts a UDP echo server on SERVER_ADDRESS and ECHO_PORT. */
export async function startEchoServer(lab: NetworkLab): Promise<void> {
  const echo = lab.internet.startProcess([
    process.execPath,
    path.join(__dirname, "scripts/udpEcho.mjs"),
    String(ECHO_PORT),
  ])
  await echo.waitUntilReady(() => echo.output.includes("Listening"))
}

/** Measures the access link of `host` against the server from `startEchoServer`. */
export function measureLink(
  host: DeviceHost,
  { packetCount = 50, packetBytes = 16, packetsPerSec = 100 } = {},
): LinkMeasurement {
  return JSON.parse(
    host.namespace.run([
      process.execPath,
      path.join(__dirname, "scripts/udpProbe.mjs"),
      SERVER_ADDRESS,
      ...[ECHO_PORT, packetCount, packetBytes, packetsPerSec].map(String),
    ]),
  )
}
