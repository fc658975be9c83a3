import { chromium, type Browser } from "@playwright/test"
import { writeFileSync } from "node:fs"
import path from "node:path"
import { createLaunchOptions, findChromium } from "../../support/chromium"
import { API_PORT, SERVER_ADDRESS } from "./internet"
import type { Namespace } from "./namespace"
import type { Impairment, NatMode, Router } from "./router"
import type { Sandbox } from "./sandbox"

export type Uplink = "wifi" | "cellular"

/** A phone: a namespace with two uplinks behind separate routers, one active at a time. */
export class DeviceHost {
  readonly namespace: Namespace
  private uplink: Uplink = "wifi"

  constructor(
    private readonly sandbox: Sandbox,
    name: string,
    private readonly routers: Record<Uplink, Router>,
  ) {
    this.namespace = sandbox.createNamespace(name)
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

  get privateAddress(): string {
    return `${this.getSubnet(this.uplink)}.2`
  }

  get publicAddress(): string {
    return this.routers[this.uplink].publicAddress
  }

  /** Removes the interface's address and route, as turning Wi-Fi off does. */
  setLinkDown(): void {
    this.namespace.runIp(...this.listLinkDownCommands())
  }

  setLinkUp(): void {
    this.namespace.runIp(...this.listLinkUpCommands())
  }

  /** Drops the active uplink and raises `uplink`, with new private and public addresses. */
  switchUplink(uplink: Uplink): void {
    const linkDownCommands = this.listLinkDownCommands()
    this.uplink = uplink
    this.namespace.runIp(...linkDownCommands, ...this.listLinkUpCommands())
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

  /** Launches Chromium in the namespace, treating `secureOrigin` as a secure context. */
  async launchBrowser(
    secureOrigin: string = `http://${SERVER_ADDRESS}:${API_PORT}`,
  ): Promise<Browser> {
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
        extraArgs: [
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

  private listLinkDownCommands(): string[] {
    return [`address flush dev ${this.uplink}`, `link set ${this.uplink} down`]
  }

  private listLinkUpCommands(): string[] {
    return [
      `link set ${this.uplink} up`,
      `address replace ${this.privateAddress}/24 dev ${this.uplink}`,
      `route replace default via ${this.getSubnet(this.uplink)}.1`,
    ]
  }
}
