import { randomBytes } from "node:crypto"
import { mkdtempSync, rmSync } from "node:fs"
import { constants, tmpdir } from "node:os"
import path from "node:path"
import { Namespace } from "./namespace"

const liveSandboxes = new Set<Sandbox>()

process.on("exit", () => {
  for (const sandbox of liveSandboxes) sandbox.destroyNamespaces()
})

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"] as const) {
  process.on(signal, async () => {
    await Promise.allSettled(
      [...liveSandboxes].map((sandbox) => sandbox.dispose()),
    )
    process.exit(128 + constants.signals[signal])
  })
}

/** Owns one lab's namespaces, files and cleanups, and releases them also on a signal. */
export class Sandbox {
  readonly prefix = `sunpatch-${randomBytes(4).toString("hex")}`
  readonly directory = mkdtempSync(path.join(tmpdir(), `${this.prefix}-`))
  private readonly namespaces: Namespace[] = []
  private readonly cleanups: (() => unknown)[] = []
  private disposal?: Promise<void>

  constructor() {
    liveSandboxes.add(this)
  }

  /** Creates a namespace with loopback up and IPv6 off on every other interface. */
  createNamespace(name: string): Namespace {
    const namespace = new Namespace(`${this.prefix}-${name}`)
    this.namespaces.push(namespace)
    namespace.runIp("link set lo up")
    namespace.run(["sysctl", "--write", "net.ipv6.conf.default.disable_ipv6=1"])
    return namespace
  }

  /** Registers `cleanup`. Cleanups run in reverse order, before the namespaces go. */
  addCleanup(cleanup: () => unknown): void {
    this.cleanups.unshift(cleanup)
  }

  dispose(): Promise<void> {
    return (this.disposal ??= this.runCleanups())
  }

  destroyNamespaces(): void {
    liveSandboxes.delete(this)
    for (const namespace of this.namespaces.splice(0)) namespace.destroy()
    rmSync(this.directory, { recursive: true, force: true, maxRetries: 3 })
  }

  private async runCleanups(): Promise<void> {
    const errors: unknown[] = []
    for (const cleanup of this.cleanups) {
      try {
        await cleanup()
      } catch (error) {
        errors.push(error)
      }
    }
    this.destroyNamespaces()
    if (errors.length > 0) {
      throw new AggregateError(
        errors,
        `Cleanup of ${this.prefix} failed: ${errors}`,
      )
    }
  }
}
