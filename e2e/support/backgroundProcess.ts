import { spawn, type ChildProcess } from "node:child_process"
import { REPOSITORY_ROOT } from "./paths"
import { waitUntil } from "./waitUntil"

export type Command = readonly string[]

const START_TIMEOUT_MS = 60_000
const STOP_TIMEOUT_MS = 10_000

const runningProcesses = new Set<BackgroundProcess>()

process.on("exit", () => {
  for (const child of runningProcesses) child.sendSignal("SIGKILL")
})

/** A child process in its own process group, with its output captured. */
export class BackgroundProcess {
  /** Everything written to stdout and stderr so far. */
  output = ""
  private readonly child: ChildProcess
  private readonly closed: Promise<void>

  constructor(
    private readonly command: Command,
    environment: Record<string, string> = {},
  ) {
    const [executable = "", ...args] = command
    this.child = spawn(executable, args, {
      cwd: REPOSITORY_ROOT,
      env: { ...process.env, ...environment },
      detached: true,
    })
    runningProcesses.add(this)
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream?.setEncoding("utf8").on("data", (text) => (this.output += text))
    }
    this.child.on("error", (error) => (this.output += error.message))
    this.closed = new Promise((resolve) => {
      this.child.on("close", () => {
        runningProcesses.delete(this)
        resolve()
      })
    })
  }

  get pid(): number | undefined {
    return this.child.pid
  }

  get isRunning(): boolean {
    return runningProcesses.has(this)
  }

  /** Waits for `isReady`, and throws with the output if the process exits first. */
  async waitUntilReady(
    isReady: () => boolean | Promise<boolean>,
  ): Promise<void> {
    try {
      await waitUntil(
        "readiness",
        () => {
          if (!this.isRunning) throw new Error("Process exited")
          return isReady()
        },
        START_TIMEOUT_MS,
      )
    } catch (cause) {
      await this.stop("SIGKILL")
      const commandLine = this.command.join(" ")
      throw new Error(`Failed to start ${commandLine}\n${this.output}`, {
        cause,
      })
    }
  }

  /** Sends `signal`, then SIGKILL after STOP_TIMEOUT_MS, and waits for the exit. */
  async stop(signal: NodeJS.Signals = "SIGTERM"): Promise<void> {
    this.sendSignal(signal)
    const timer = setTimeout(() => this.sendSignal("SIGKILL"), STOP_TIMEOUT_MS)
    await this.closed
    clearTimeout(timer)
  }

  sendSignal(signal: NodeJS.Signals): void {
    if (this.isRunning && this.child.pid) signalProcess(-this.child.pid, signal)
  }
}

/** Signals a process, or a process group if `pid` is negative, unless it has exited. */
export function signalProcess(pid: number, signal: NodeJS.Signals): void {
  try {
    process.kill(pid, signal)
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "ESRCH") throw error
  }
}
