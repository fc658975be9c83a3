import { existsSync } from "node:fs"
import path from "node:path"
import {
  BRIDGE,
  getMacAddress,
  getPublicAddress,
  SERVER_ADDRESS,
  SERVER_MAC_ADDRESS,
} from "./internet"
import type { Namespace } from "./namespace"
import type { Sandbox } from "./sandbox"

export type NatMode = "cone" | "symmetric" | "udp-blocked"

/** Applies to each direction separately. */
export interface Impairment {
  lossPercent: number
  rateKbps: number
  /** The longest that a packet queues at the bottleneck before it is dropped. */
  queueMs: number
}

/** A round trip between peers crosses two access links twice: 80 ms. */
const ACCESS_LINK_DELAY_MS = 20
const BURST_BYTES = 3000

/** A NAT router with a `wan` interface on the internet bridge, behind a delayed link. */
export class Router {
  readonly namespace: Namespace
  readonly publicAddress: string
  readonly macAddress: string

  constructor(
    private readonly sandbox: Sandbox,
    readonly hostNumber: number,
  ) {
    this.namespace = sandbox.createNamespace(`router${hostNumber}`)
    this.publicAddress = getPublicAddress(hostNumber)
    this.macAddress = getMacAddress(hostNumber)
    this.namespace.run(["sysctl", "--write", "net.ipv4.ip_forward=1"])
    // Without the input rule an early inbound packet takes the port in
    // conntrack, the outbound mapping changes, and hole punching fails.
    this.namespace.runNft(`
      table ip lab {
        chain translation { type nat hook postrouting priority 100; }
        chain input { type filter hook input priority 0; iifname wan ct state new drop; }
        chain firewall { type filter hook forward priority 0; }
        chain outage { type filter hook forward priority 1; }
        chain loss { type filter hook forward priority 2; }
      }`)
  }

  /** Delays the link in user space, because not every kernel has netem. */
  async connectToInternet(internet: Namespace): Promise<void> {
    const routerTap = `router${this.hostNumber}`
    const bridgeTap = `port${this.hostNumber}`
    const hubPath = path.join(this.sandbox.directory, routerTap)
    internet.runIp(
      `tuntap add ${routerTap} mode tap`,
      `tuntap add ${bridgeTap} mode tap`,
    )

    const hub = internet.startProcess([
      "vde_switch",
      "--hub",
      "--tap",
      routerTap,
      "--sock",
      hubPath,
    ])
    await hub.waitUntilReady(
      () =>
        existsSync(path.join(hubPath, "ctl")) &&
        isTapAttached(internet, routerTap),
    )
    const filter = internet.startProcess([
      "wirefilter",
      ...["-v", `${hubPath}:tap://${bridgeTap}`],
      ...["-d", String(ACCESS_LINK_DELAY_MS)],
    ])
    await filter.waitUntilReady(() => isTapAttached(internet, bridgeTap))

    internet.runIp(
      `link set ${routerTap} netns ${this.namespace.name}`,
      `link set ${bridgeTap} master ${BRIDGE} up`,
      `neighbor replace ${this.publicAddress} lladdr ${this.macAddress} dev ${BRIDGE}`,
    )
    this.namespace.runIp(
      `link set ${routerTap} name wan address ${this.macAddress}`,
      `address add ${this.publicAddress}/24 dev wan`,
      "link set wan up",
    )
    this.addNeighbor(SERVER_ADDRESS, SERVER_MAC_ADDRESS)
  }

  /** Adds a static ARP entry, so that a first packet pays no extra round trip. */
  addNeighbor(address: string, macAddress: string): void {
    this.namespace.runIp(
      `neighbor replace ${address} lladdr ${macAddress} dev wan`,
    )
  }

  /** Sets the NAT behaviour and forgets the existing mappings. */
  setNatMode(mode: NatMode): void {
    const flags = mode === "symmetric" ? "fully-random" : ""
    this.replaceRule("translation", `oifname wan masquerade ${flags}`)
    this.replaceRule(
      "firewall",
      mode === "udp-blocked" ? "meta l4proto udp drop" : null,
    )
    this.namespace.run(["conntrack", "--flush"])
  }

  setSilentDrop(isDropping: boolean): void {
    this.replaceRule("outage", isDropping ? "drop" : null)
  }

  setImpairment(impairment: Impairment | null): void {
    this.replaceRule(
      "loss",
      impairment &&
        `numgen random mod 10000 < ${Math.round(impairment.lossPercent * 100)} drop`,
    )
    const queueDiscipline =
      impairment ?
        `tbf rate ${impairment.rateKbps}kbit burst ${BURST_BYTES} latency ${impairment.queueMs}ms`
      : "pfifo limit 1000"
    this.namespace.run(
      ["tc", "-batch", "-"],
      ["wan", "lan"]
        .map(
          (device) => `qdisc replace dev ${device} root ${queueDiscipline}\n`,
        )
        .join(""),
    )
  }

  private replaceRule(chain: string, rule: string | null): void {
    const addition = rule ? `add rule ip lab ${chain} ${rule}` : ""
    this.namespace.runNft(`flush chain ip lab ${chain}\n${addition}`)
  }
}

/** A tap has a carrier only while a process holds it open. */
function isTapAttached(namespace: Namespace, tap: string): boolean {
  namespace.runIp(`link set ${tap} up`)
  return namespace.run(["ip", "link", "show", tap]).includes("LOWER_UP")
}
