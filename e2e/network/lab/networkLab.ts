import { TestServer, type TestServerOptions } from "../../support/testServer"
import { DeviceHost, type DeviceRole } from "./deviceHost"
import {
  API_PORT,
  createInternet,
  readApiByteCount,
  SERVER_ADDRESS,
} from "./internet"
import type { Namespace } from "./namespace"
import { forwardPort } from "./portForward"
import { Router, type Impairment, type NatMode } from "./router"
import { Sandbox } from "./sandbox"
import { STUN_URLS, TURN_URLS, TurnServer } from "./turnServer"

export const DEGRADED_LINK: Impairment = {
  lossPercent: 2,
  rateKbps: 500,
  queueMs: 200,
}

/**
 * An isolated network with an 80 ms round trip between the Station and the
 * Viewer, and 40 ms from either to the servers. Needs Linux and root.
 *
 *   station ─┬─ Wi-Fi router ────┐              ┌──── Wi-Fi router ─┬─ viewer
 *            └─ cellular router ─┴── internet ──┴─ cellular router ─┘
 *                               (API server, coturn)
 */
export class NetworkLab {
  readonly internet: Namespace
  readonly station: DeviceHost
  readonly viewer: DeviceHost
  readonly turn: TurnServer
  private readonly routers: Router[] = []

  private constructor(private readonly sandbox: Sandbox) {
    this.internet = createInternet(sandbox)
    this.station = this.createHost("station")
    this.viewer = this.createHost("viewer")
    this.turn = new TurnServer(this.internet, sandbox.directory)
  }

  /** Builds the network with cone NATs and both hosts on Wi-Fi, and starts coturn. */
  static async start(): Promise<NetworkLab> {
    if (process.platform !== "linux" || process.getuid?.() !== 0) {
      throw new Error("The network lab needs Linux and root.")
    }
    const sandbox = new Sandbox()
    try {
      const lab = new NetworkLab(sandbox)
      await lab.connectRouters()
      lab.setNatMode("cone")
      await lab.turn.start()
      return lab
    } catch (error) {
      await sandbox.dispose()
      throw error
    }
  }

  /** Ends every process, drops the server's database and deletes the namespaces. */
  dispose(): Promise<void> {
    return this.sandbox.dispose()
  }

  setNatMode(mode: NatMode): void {
    this.station.setNatMode(mode)
    this.viewer.setNatMode(mode)
  }

  /** Starts the lab's one API server, configured for the lab's coturn. */
  async startServer(
    options: Omit<TestServerOptions, "namespace"> = {},
  ): Promise<TestServer> {
    const startup = TestServer.start({
      ...options,
      environment: {
        STUN_URLS: STUN_URLS.join(","),
        TURN_URLS: TURN_URLS.join(","),
        TURN_SECRET: this.turn.secret,
        ...options.environment,
      },
      namespace: {
        commandPrefix: this.internet.commandPrefix,
        url: `http://${SERVER_ADDRESS}:${API_PORT}`,
        localUrl: await forwardPort(this.sandbox, this.internet, API_PORT),
      },
    })
    // Registered before the await, so that a signal during start-up drops the
    // database too. A failed start cleans up after itself.
    this.sandbox.addCleanup(() =>
      startup.then(
        (server) => server.dispose(),
        () => {},
      ),
    )
    return startup
  }

  /** Returns the bytes exchanged so far between the devices and the API server. */
  readApiByteCount(): number {
    return readApiByteCount(this.internet)
  }

  private createHost(role: DeviceRole): DeviceHost {
    return new DeviceHost(this.sandbox, role, {
      wifi: this.createRouter(),
      cellular: this.createRouter(),
    })
  }

  private createRouter(): Router {
    const router = new Router(this.sandbox, 11 + this.routers.length)
    this.routers.push(router)
    return router
  }

  private async connectRouters(): Promise<void> {
    for (const router of this.routers) {
      await router.connectToInternet(this.internet)
      for (const neighbor of this.routers) {
        if (neighbor !== router)
          router.addNeighbor(neighbor.publicAddress, neighbor.macAddress)
      }
    }
  }
}
