import { spawnSync } from "node:child_process"
import fs from "node:fs"
import os from "node:os"
import path from "node:path"

export const PROJECT_ROOT = path.resolve(__dirname, "..", "..")

type CommandOptions = { cwd?: string; env?: Record<string, string> }

/** Runs a binary from node_modules and returns its stdout. Throws on a non-zero exit status. */
export function runBinary(
  name: string,
  args: string[],
  { cwd = PROJECT_ROOT, env }: CommandOptions = {},
): string {
  const result = spawnSync(
    path.join(PROJECT_ROOT, "node_modules", ".bin", name),
    args,
    {
      cwd,
      encoding: "utf8",
      maxBuffer: Infinity,
      env: {
        ...process.env,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_DOTENV: "1",
        ...env,
      },
    },
  )
  if (result.error) throw result.error
  if (result.status !== 0) {
    throw new Error(
      `${name} ${args.join(" ")} exited with status ${result.status}\n${result.stdout}\n${result.stderr}`,
    )
  }
  return result.stdout
}

/** Returns the absolute paths of the files below `directory` whose name ends in `suffix`. */
export function findFiles(directory: string, suffix: string): string[] {
  return fs
    .readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((relativePath) => relativePath.endsWith(suffix))
    .map((relativePath) => path.join(directory, relativePath))
}

export function readText(...pathSegments: string[]): string {
  return fs.readFileSync(path.join(...pathSegments), "utf8")
}

/** Creates a directory that is removed when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "sunpatch-"))
  process.on("exit", () =>
    fs.rmSync(directory, { recursive: true, force: true }),
  )
  return directory
}
