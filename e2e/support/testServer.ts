import { mkdtempSync } from "node:fs"
import { rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"
import type { EventType } from "../../api/schema"
import { BackgroundProcess, type Command } from "./backgroundProcess"
import { WEB_ROOT } from "./paths"
import { findFreePort, LOOPBACK_ADDRESS } from "./ports"
import { TestDatabase } from "./testDatabase"
import { waitUntil } from "./waitUntil"

const REQUEST_TIMEOUT_MS = 10_000
/** Keeps each request of `seedHistory` below the server's body limit. */
const SEED_BATCH_SIZE = 200
const SIGN_IN_CODE_PATTERN = /Sign-in code for (\S+): (\d{6})/g

/** Places the server in a network namespace. */
export interface ServerNamespace {
  commandPrefix: Command
  /** The origin to bind inside the namespace. */
  url: string
  /** A loopback origin that forwards to `url`. */
  localUrl: string
}

export interface TestServerOptions {
  /** Server settings, such as TURN_CREDENTIAL_TTL_SEC. */
  environment?: Record<string, string>
  webRoot?: string
  namespace?: ServerNamespace
}

/** Each entry began `ageSec` ago. An interval without `durationSec` is still open. */
export interface StationHistory {
  events?: { type: EventType; ageSec: number; durationSec?: number }[]
  intervals?: { ageSec: number; durationSec?: number }[]
}

/** The server's dev entry with its own port and temporary database. */
export class TestServer {
  /** The origin that the test process calls. Equals `url` outside a namespace. */
  readonly localUrl: string
  readonly storageDirectory = mkdtempSync(path.join(tmpdir(), "sunpatch-"))
  private readonly database = new TestDatabase()
  private readonly processes: BackgroundProcess[] = []
  private readonly readCodeCounts = new Map<string, number>()

  private constructor(
    /** The origin that browsers open. */
    readonly url: string,
    private readonly options: TestServerOptions,
  ) {
    this.localUrl = options.namespace?.localUrl ?? url
  }

  static async start(options: TestServerOptions = {}): Promise<TestServer> {
    const url =
      options.namespace?.url ??
      `http://${LOOPBACK_ADDRESS}:${await findFreePort()}`
    const server = new TestServer(url, options)
    try {
      await server.restart()
    } catch (error) {
      await server.dispose()
      throw error
    }
    return server
  }

  /** The output of every run of the server. */
  get output(): string {
    return this.processes.map((child) => child.output).join("")
  }

  get pid(): number | undefined {
    return this.processes.at(-1)?.pid
  }

  /** Shuts the server down gracefully and keeps its database. */
  async stop(): Promise<void> {
    await this.processes.at(-1)?.stop("SIGTERM")
  }

  /** Ends the server as a crash would and keeps its database. */
  async kill(): Promise<void> {
    await this.processes.at(-1)?.stop("SIGKILL")
  }

  /** Stops the server if it runs, and starts it on the same port and database. */
  async restart(): Promise<void> {
    await this.stop()
    const { environment, namespace, webRoot = WEB_ROOT } = this.options
    const { hostname, port } = new URL(this.url)
    const child = new BackgroundProcess(
      [
        ...(namespace?.commandPrefix ?? []),
        ...["poetry", "-C", "server", "run", "python", "-m", "dev"],
        ...["--host", hostname, "--port", port],
        ...["--web-root", webRoot, "--test-controls"],
      ],
      {
        DATABASE_URL:
          namespace ? this.database.getUnixSocketUrl() : this.database.getUrl(),
        STORAGE_DIRECTORY: this.storageDirectory,
        PYTHONUNBUFFERED: "1",
        ...environment,
      },
    )
    this.processes.push(child)
    await child.waitUntilReady(() => this.checkHealth())
  }

  /** Ends the server and deletes its database and files. */
  async dispose(): Promise<void> {
    await this.kill()
    await this.database.drop()
    await rm(this.storageDirectory, { recursive: true, force: true })
  }

  /** Waits for a code newer than the last one read for `email`, and returns the newest. */
  async readSignInCode(email: string): Promise<string> {
    const address = email.trim().toLowerCase()
    return waitUntil(`a sign-in code for ${address}`, () => {
      const matches = [...this.output.matchAll(SIGN_IN_CODE_PATTERN)].filter(
        (match) => match[1] === address,
      )
      if (matches.length <= (this.readCodeCounts.get(address) ?? 0)) return
      this.readCodeCounts.set(address, matches.length)
      return matches.at(-1)?.[2]
    })
  }

  async advanceClock(advanceSec: number): Promise<void> {
    await this.sendRequest("POST", "/api/dev/clock", { body: { advanceSec } })
  }

  async setPlan(email: string, plan: string): Promise<void> {
    await this.sendRequest("POST", "/api/dev/plan", { body: { email, plan } })
  }

  async setRemainingTalkSec(
    email: string,
    remainingSec: number,
  ): Promise<void> {
    await this.sendRequest("POST", "/api/dev/talkback", {
      body: { email, remainingSec },
    })
  }

  /** Stores Events and monitoring intervals with no debounce and no alert. */
  async seedHistory(
    stationId: string,
    { events = [], intervals = [] }: StationHistory,
  ): Promise<void> {
    const entryCount = Math.max(events.length, intervals.length)
    for (let start = 0; start < entryCount; start += SEED_BATCH_SIZE) {
      const end = start + SEED_BATCH_SIZE
      await this.sendRequest("POST", "/api/dev/history", {
        body: {
          stationId,
          events: events.slice(start, end),
          intervals: intervals.slice(start, end),
        },
      })
    }
  }

  /** Calls a JSON route and returns its body. Throws unless the status is 2xx. */
  async sendRequest<Body = unknown>(
    method: string,
    route: string,
    { body, token }: { body?: unknown; token?: string } = {},
  ): Promise<Body> {
    const response = await fetch(this.localUrl + route, {
      method,
      headers: {
        "Content-Type": "application/json",
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    })
    const text = await response.text()
    if (!response.ok) {
      throw new Error(`${method} ${route} returned ${response.status}: ${text}`)
    }
    return text ? JSON.parse(text) : (undefined as Body)
  }

  private checkHealth(): Promise<boolean> {
    return this.sendRequest("GET", "/api/health").then(
      () => true,
      () => false,
    )
  }
}
