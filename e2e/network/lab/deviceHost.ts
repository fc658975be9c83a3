import { chromium, type Browser } from "@playwright/test"
import { writeFileSync } from "node:fs"
import path from "node:path"
import { setTimeout as delay } from "node:timers/promises"
import {
  createLaunchOptions,
  findChromium,
  type ChromiumOptions,
} from "../../support/chromium"
import { API_PORT, SERVER_ADDRESS } from "./internet"
import type { Namespace } from "./namespace"
import type { Impairment, NatMode, Router } from "./router"
import type { Sandbox } from "./sandbox"

const HANDOVER_GAP_MS = 50

export type DeviceRole = "station" | "viewer"
export type Uplink = "wifi" | "cellular"

export interface BrowserOptions extends Omit<ChromiumOptions, "networkArgs"> {
  /** The plain HTTP origin to treat as a secure context. Defaults to the API server's. */
  secureOrigin?: string
}

/** A phone: a namespace with two uplinks behind separate routers, one active at a time. */
export class DeviceHost {
  readonly namespace: Namespace
  private uplink: Uplink = "wifi"

  constructor(
    private readonly sandbox: Sandbox,
    private readonly role: DeviceRole,
    private readonly routers: Record<Uplink, Router>,
  ) {
    this.namespace = sandbox.createNamespace(role)
    for (const uplink of ["wifi", "cellular"] as const) {
      const router = routers[uplink].namespace
      this.namespace.runIp(
        `link add name ${uplink} type veth peer name lan netns ${router.name}`,
      )
      router.runIp(
        `address add ${this.getSubnet(uplink)}.1/24 dev lan`,
        "link set lan up",
      )
    }
    this.setLinkUp()
  }

  get activeUplink(): Uplink {
    return this.uplink
  }

  get privateAddress(): string {
    return `${this.getSubnet(this.uplink)}.2`
  }

  get publicAddress(): string {
    return this.routers[this.uplink].publicAddress
  }

  /** Removes the interface's address and route, as turning Wi-Fi off does. */
  setLinkDown(uplink: Uplink = this.uplink): void {
    this.namespace.runIp(
      `address flush dev ${uplink}`,
      `link set ${uplink} down`,
    )
  }

  setLinkUp(): void {
    this.namespace.runIp(
      `link set ${this.uplink} up`,
      `address replace ${this.privateAddress}/24 dev ${this.uplink}`,
      `route replace default via ${this.getSubnet(this.uplink)}.1`,
    )
  }

  /**
   * Drops the active uplink and, after `gapMs`, raises `uplink` with new private
   * and public addresses. The gap lets Chromium see the host offline; without
   * it, Chromium can fire no event.
   */
  async switchUplink(
    uplink: Uplink,
    gapMs: number = HANDOVER_GAP_MS,
  ): Promise<void> {
    this.setLinkDown()
    await delay(gapMs)
    this.uplink = uplink
    this.setLinkUp()
  }

  /** Raises `uplink` before it drops the active one, so the host is never offline. */
  switchUplinkWithoutGap(uplink: Uplink): void {
    const previousUplink = this.uplink
    this.uplink = uplink
    this.setLinkUp()
    this.setLinkDown(previousUplink)
  }

  /** Stops or continues the host's browsers, as a phone suspends an app. */
  setSuspended(isSuspended: boolean): void {
    this.namespace.signalProcesses(isSuspended ? "SIGSTOP" : "SIGCONT")
    // A stopped browser cannot close.
    if (isSuspended) this.sandbox.addCleanup(() => this.setSuspended(false))
  }

  /** Makes the routers discard every packet while the host's link stays up. */
  setSilentDrop(isDropping: boolean): void {
    for (const router of Object.values(this.routers))
      router.setSilentDrop(isDropping)
  }

  /** Call this before a page connects: it resets the existing NAT mappings. */
  setNatMode(mode: NatMode): void {
    for (const router of Object.values(this.routers)) router.setNatMode(mode)
  }

  setImpairment(impairment: Impairment | null): void {
    for (const router of Object.values(this.routers))
      router.setImpairment(impairment)
  }

  /**
   * Launches Chromium in the namespace. It closes with the lab.
   *
   * A Viewer has no media permission by default, like a real one. This changes
   * ICE: with the permission, Chromium binds to each interface and learns of a
   * new one 0.5 to 1.5 s late; without it, Chromium uses the default route at once.
   */
  async launchBrowser({
    secureOrigin = `http://${SERVER_ADDRESS}:${API_PORT}`,
    ...options
  }: BrowserOptions = {}): Promise<Browser> {
    const executablePath = path.join(
      this.sandbox.directory,
      `${this.namespace.name}.sh`,
    )
    const prefix = this.namespace.commandPrefix.join(" ")
    writeFileSync(
      executablePath,
      `#!/bin/sh\nexec ${prefix} "${findChromium()}" "$@"\n`,
      { mode: 0o755 },
    )
    const browser = await chromium.launch({
      ...createLaunchOptions({
        mediaPermission: this.role === "station" ? "granted" : "prompt",
        ...options,
        networkArgs: [
          `--unsafely-treat-insecure-origin-as-secure=${secureOrigin}`,
        ],
      }),
      executablePath,
      // The sandbox handles signals. Playwright's handler would exit before it finishes.
      handleSIGINT: false,
    })
    this.sandbox.addCleanup(() => browser.close())
    return browser
  }

  private getSubnet(uplink: Uplink): string {
    return `10.0.${this.routers[uplink].hostNumber}`
  }
}
