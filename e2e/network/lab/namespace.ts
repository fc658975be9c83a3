import { execFileSync } from "node:child_process"
import {
  BackgroundProcess,
  signalProcess,
  type Command,
} from "../../support/backgroundProcess"

/** A Linux network namespace. */
export class Namespace {
  readonly commandPrefix: Command

  constructor(readonly name: string) {
    this.commandPrefix = ["ip", "netns", "exec", name]
    runCommand(["ip", "netns", "add", name])
  }

  /** Runs `command` to completion and returns its stdout. */
  run(command: Command, input?: string): string {
    return runCommand([...this.commandPrefix, ...command], input)
  }

  /** Runs `ip` commands in one process, so that they apply without a gap. */
  runIp(...commands: string[]): void {
    runCommand(["ip", "-netns", this.name, "-batch", "-"], commands.join("\n"))
  }

  runNft(script: string): void {
    this.run(["nft", "--file", "-"], `${script}\n`)
  }

  startProcess(
    command: Command,
    environment?: Record<string, string>,
  ): BackgroundProcess {
    return new BackgroundProcess(
      [...this.commandPrefix, ...command],
      environment,
    )
  }

  /** Signals the processes in the namespace, all of which the lab started. */
  signalProcesses(signal: NodeJS.Signals): void {
    const pids = runCommand(["ip", "netns", "pids", this.name]).match(/\d+/g)
    for (const pid of pids ?? []) signalProcess(Number(pid), signal)
  }

  destroy(): void {
    this.signalProcesses("SIGKILL")
    runCommand(["ip", "netns", "delete", this.name])
  }
}

export function runCommand(
  [executable = "", ...args]: Command,
  input?: string,
): string {
  return execFileSync(executable, args, {
    input,
    encoding: "utf8",
    stdio: "pipe",
  })
}
