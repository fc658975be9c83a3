import fs from "node:fs"
import path from "node:path"

import { createTemporaryDirectory, PROJECT_ROOT, runBinary } from "./project"

const PREBUILD_INPUTS = [
  "app.config.ts",
  "package.json",
  "assets",
  "locales",
  "modules",
  "plugins",
  "targets",
  "widgets",
]

export const copyRoot = createTemporaryDirectory()

/** Copies the project to `copyRoot` and runs prebuild there, once per process. */
export function prebuildCopy(): void {
  if (fs.existsSync(path.join(copyRoot, "ios"))) return
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(copyRoot, name), {
      recursive: true,
    })
  }
  fs.symlinkSync(
    path.join(PROJECT_ROOT, "node_modules"),
    path.join(copyRoot, "node_modules"),
  )
  runBinary("expo", ["prebuild", "--no-install"], { cwd: copyRoot })
}
