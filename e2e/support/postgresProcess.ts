import { mkdtempSync } from "node:fs"
import { rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"
import { BackgroundProcess } from "./backgroundProcess"
import { LOOPBACK_ADDRESS } from "./ports"

/** A PostgreSQL cluster that belongs to one test, which may kill it. */
export class PostgresProcess {
  readonly url: string
  private readonly directory = mkdtempSync(
    path.join(tmpdir(), "sunpatch-postgres-"),
  )
  private process?: BackgroundProcess

  constructor(private readonly port: number) {
    this.url = `postgresql://postgres@${LOOPBACK_ADDRESS}:${port}/postgres`
  }

  async start(): Promise<void> {
    const child = new BackgroundProcess([
      ...["poetry", "-C", "server", "run", "python", "-m", "dev.cluster"],
      ...[this.directory, String(this.port)],
    ])
    this.process = child
    await child.waitUntilReady(() =>
      child.output.includes("ready to accept connections"),
    )
  }

  /** Kills the main process and waits for the others to exit. The next start runs crash recovery. */
  async kill(): Promise<void> {
    await this.process?.stop("SIGKILL")
  }

  async dispose(): Promise<void> {
    await this.process?.stop("SIGQUIT")
    await rm(this.directory, { recursive: true, force: true })
  }
}
