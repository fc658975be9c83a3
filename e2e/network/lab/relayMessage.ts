import path from "node:path"
import { SERVER_ADDRESS } from "./internet"
import { ECHO_PORT } from "./measureLink"
import type { NetworkLab } from "./networkLab"
import { TURN_PORT, TURN_TLS_PORT, type TurnCredentials } from "./turnServer"

export interface RelayOptions {
  transport?: "udp" | "tcp" | "tls"
  credentials?: TurnCredentials
  peerAddress?: string
  /** The epoch time until which the client idles after allocating. */
  refreshTimeMs?: number
}

export type RelayResult =
  | { echo: string }
  | {
      failedRequest: "allocate" | "refresh" | "createPermission"
      errorCode: number
    }

/** Sends `message` from the Viewer host through coturn to the echo server. */
export function relayMessage(
  lab: NetworkLab,
  message: string,
  {
    transport = "udp",
    credentials = lab.turn.createCredentials(),
    peerAddress = SERVER_ADDRESS,
    refreshTimeMs = 0,
  }: RelayOptions = {},
): RelayResult {
  const options = {
    transport,
    host: SERVER_ADDRESS,
    port: transport === "tls" ? TURN_TLS_PORT : TURN_PORT,
    certificatePath: lab.turn.certificatePath,
    credentials,
    peerAddress,
    peerPort: ECHO_PORT,
    refreshTimeMs,
    message,
  }
  return JSON.parse(
    lab.viewer.namespace.run([
      process.execPath,
      path.join(__dirname, "scripts/turnClient.mjs"),
      JSON.stringify(options),
    ]),
  )
}
