import { execFileSync } from "node:child_process"
import { randomBytes } from "node:crypto"
import { mkdtempSync, readdirSync, readFileSync, writeFileSync } from "node:fs"
import { cp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"
import { BackgroundProcess } from "../support/backgroundProcess"
import { REPOSITORY_ROOT, WEB_ROOT } from "../support/paths"
import { findFreePort, LOOPBACK_ADDRESS } from "../support/ports"
import { TestDatabase } from "../support/testDatabase"
import { waitUntil } from "../support/waitUntil"

const BUILD_DIRECTORY = path.join(REPOSITORY_ROOT, "build/server")
/** Keeps Caddy on loopback and its own port, and out of the system's trust store. */
const CADDY_TEST_OPTIONS = `
	admin off
	auto_https disable_redirects
	default_bind ${LOOPBACK_ADDRESS}
	local_certs
	skip_install_trust`

/** docs/deployment.md in a temporary directory: the wheel, SMTP, and Caddy with TLS. */
export class Deployment {
  url = ""
  server!: BackgroundProcess
  proxy!: BackgroundProcess
  private smtp!: BackgroundProcess
  private environment: Record<string, string> = {}
  private readonly processes: BackgroundProcess[] = []
  private readonly directory = mkdtempSync(path.join(tmpdir(), "sunpatch-"))
  private readonly python = path.join(this.directory, "venv/bin/python")
  private readonly storageDirectory = path.join(this.directory, "storage")
  private readonly storageBackup = path.join(this.directory, "storage-backup")
  private readonly dumpPath = path.join(this.directory, "sunpatch.dump")
  private readonly database = new TestDatabase()

  async start(): Promise<void> {
    await this.database.create()
    this.environment = {
      DATABASE_URL: this.database.getUrl(),
      TOKEN_SECRET: randomBytes(32).toString("hex"),
      STORAGE_DIRECTORY: this.storageDirectory,
      SMTP_HOST: LOOPBACK_ADDRESS,
      SMTP_PORT: `${await findFreePort()}`,
      SMTP_SECURITY: "none",
      MAIL_FROM: "Sunpatch <hello@example.com>",
      PORT: `${await findFreePort()}`,
    }
    this.installWheel()
    this.runModule("sunpatch.migrate")
    await Promise.all([this.startSmtp(), this.startServer(), this.startProxy()])
  }

  /** The output of the server and the proxy. */
  get logs(): string {
    return this.processes
      .filter((child) => child !== this.smtp)
      .map(({ output }) => output)
      .join("")
  }

  /** Runs a module of the installed package. `-I` keeps the checkout off the import path. */
  runModule(...parameters: string[]): void {
    execFileSync(this.python, ["-I", "-m", ...parameters], {
      env: { ...process.env, ...this.environment },
    })
  }

  async startServer(): Promise<void> {
    this.server = this.startProcess(
      [this.python, "-I", "-m", "sunpatch.main"],
      this.environment,
    )
    await this.server.waitUntilReady(() =>
      this.server.output.includes("Uvicorn running"),
    )
  }

  /** Dumps the database, then copies the videos, while the server runs. */
  async createBackup(): Promise<void> {
    execFileSync("pg_dump", [
      ...["--format", "custom", "--file", this.dumpPath],
      ...["--dbname", this.database.getUrl()],
    ])
    await cp(this.storageDirectory, this.storageBackup, { recursive: true })
  }

  /** Stops the server, and deletes its database and its videos. */
  async deleteData(): Promise<void> {
    await this.server.stop()
    await this.database.drop()
    await rm(this.storageDirectory, { recursive: true })
  }

  /** Restores the backup into a new database, and starts the server. */
  async restoreBackup(): Promise<void> {
    await this.database.create()
    execFileSync("pg_restore", [
      ...["--single-transaction", "--dbname", this.database.getUrl()],
      this.dumpPath,
    ])
    await cp(this.storageBackup, this.storageDirectory, { recursive: true })
    this.runModule("sunpatch.migrate")
    await this.startServer()
  }

  /** Returns the code of the newest mail to `email`. */
  readSignInCode(email: string): Promise<string> {
    return waitUntil(`a mail to ${email}`, () => {
      const mail = this.smtp.output
        .split("MESSAGE FOLLOWS")
        .findLast((text) => text.includes(`To: ${email}`))
      return mail?.match(/Subject: (\d{6})/)?.[1]
    })
  }

  async dispose(): Promise<void> {
    await Promise.all(this.processes.map((child) => child.stop("SIGKILL")))
    await this.database.drop()
    await rm(this.directory, { recursive: true, force: true })
  }

  private installWheel(): void {
    const wheelName = readdirSync(BUILD_DIRECTORY).find((name) =>
      name.endsWith(".whl"),
    )
    execFileSync("python3", ["-m", "venv", path.join(this.directory, "venv")])
    this.runModule(
      ...[
        "pip",
        "install",
        "--quiet",
        "--no-compile",
        `${BUILD_DIRECTORY}/${wheelName}`,
      ],
      ...["--constraint", `${BUILD_DIRECTORY}/constraints.txt`],
    )
  }

  private async startSmtp(): Promise<void> {
    const address = `${LOOPBACK_ADDRESS}:${this.environment.SMTP_PORT}`
    this.smtp = this.startProcess([
      ...["poetry", "-C", "server", "run", "python", "-u", "-m", "aiosmtpd"],
      ...["--nosetuid", "--debug", "--listen", address],
    ])
    await this.smtp.waitUntilReady(() => this.smtp.output.includes("listening"))
  }

  private async startProxy(): Promise<void> {
    this.url = `https://localhost:${await findFreePort()}`
    const configPath = path.join(this.directory, "Caddyfile")
    const config = readFileSync(
      path.join(REPOSITORY_ROOT, "deploy/Caddyfile"),
      "utf8",
    )
    writeFileSync(configPath, config.replace(/^\{$/m, `{${CADDY_TEST_OPTIONS}`))
    this.proxy = this.startProcess(["caddy", "run", "--config", configPath], {
      SUNPATCH_ADDRESS: this.url,
      SUNPATCH_UPSTREAMS: `${LOOPBACK_ADDRESS}:${this.environment.PORT}`,
      SUNPATCH_WEB_ROOT: WEB_ROOT,
      XDG_CONFIG_HOME: this.directory,
      XDG_DATA_HOME: this.directory,
    })
    await this.proxy.waitUntilReady(() =>
      this.proxy.output.includes("certificate obtained"),
    )
  }

  private startProcess(
    command: string[],
    environment?: Record<string, string>,
  ): BackgroundProcess {
    const child = new BackgroundProcess(command, environment)
    this.processes.push(child)
    return child
  }
}
