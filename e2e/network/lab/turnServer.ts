import { createHmac, randomBytes } from "node:crypto"
import path from "node:path"
import type { BackgroundProcess } from "../../support/backgroundProcess"
import { REPOSITORY_ROOT } from "../../support/paths"
import { SERVER_ADDRESS } from "./internet"
import { runCommand, type Namespace } from "./namespace"

export const TURN_PORT = 3478
export const TURN_TLS_PORT = 5349
export const STUN_URLS = [`stun:${SERVER_ADDRESS}:${TURN_PORT}`]
// Pages get no turns: URL, because the certificate is self-signed.
export const TURN_URLS = ["udp", "tcp"].map(
  (transport) => `turn:${SERVER_ADDRESS}:${TURN_PORT}?transport=${transport}`,
)

export interface TurnCredentials {
  username: string
  credential: string
}

/** coturn with the production configuration and a self-signed certificate. */
export class TurnServer {
  readonly secret = randomBytes(32).toString("hex")
  readonly certificatePath: string
  private readonly keyPath: string
  private process?: BackgroundProcess

  constructor(
    private readonly internet: Namespace,
    directory: string,
  ) {
    this.certificatePath = path.join(directory, "turn-certificate.pem")
    this.keyPath = path.join(directory, "turn-key.pem")
    runCommand([
      ...["openssl", "req", "-x509", "-nodes", "-days", "1"],
      ...["-newkey", "ec", "-pkeyopt", "ec_paramgen_curve:prime256v1"],
      ...["-subj", "/CN=sunpatch.test"],
      ...["-addext", `subjectAltName=IP:${SERVER_ADDRESS}`],
      ...["-out", this.certificatePath, "-keyout", this.keyPath],
    ])
  }

  /** Stops coturn if it runs, and starts it with no allocations. */
  async start(): Promise<void> {
    await this.stop()
    this.process = this.internet.startProcess([
      ...[
        "turnserver",
        "-c",
        path.join(REPOSITORY_ROOT, "deploy/turnserver.conf"),
      ],
      `--static-auth-secret=${this.secret}`,
      "--realm=sunpatch.test",
      `--listening-ip=${SERVER_ADDRESS}`,
      `--relay-ip=${SERVER_ADDRESS}`,
      `--cert=${this.certificatePath}`,
      `--pkey=${this.keyPath}`,
    ])
    await this.process.waitUntilReady(() => this.isListening())
  }

  async stop(): Promise<void> {
    await this.process?.stop("SIGKILL")
  }

  /** Signs credentials as the API server does. A negative `ttlSec` makes them expired. */
  createCredentials(ttlSec: number = 3600): TurnCredentials {
    const expiry = Math.floor(Date.now() / 1000) + ttlSec
    const username = `${expiry}:${randomBytes(4).toString("hex")}`
    const credential = createHmac("sha1", this.secret)
      .update(username)
      .digest("base64")
    return { username, credential }
  }

  createIceServers(): RTCIceServer[] {
    return [
      { urls: STUN_URLS },
      { urls: TURN_URLS, ...this.createCredentials() },
    ]
  }

  private isListening(): boolean {
    const listSockets = (protocolFlag: string): string =>
      this.internet.run(["ss", "--listening", "--numeric", protocolFlag])
    return (
      listSockets("--udp").includes(`:${TURN_PORT} `) &&
      [TURN_PORT, TURN_TLS_PORT].every((port) =>
        listSockets("--tcp").includes(`:${port} `),
      )
    )
  }
}
