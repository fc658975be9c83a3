import concurrently from "concurrently"
import { spawnSync } from "node:child_process"
import { DEV_APP_PORT, DEV_SERVER_PORT } from "./ports"

function exitWithMessage(message: string): never {
  console.error(message)
  process.exit(1)
}

function checkServerPackages(): void {
  const { error, status } = spawnSync(
    "poetry",
    ["-C", "server", "run", "python", "-c", "import fastapi, sunpatch"],
    { stdio: "ignore" },
  )
  if (error) {
    exitWithMessage(
      "Poetry was not found. Install it, then run: poetry -C server install",
    )
  }
  if (status !== 0) {
    exitWithMessage(
      "The server's packages are not installed. Run: poetry -C server install",
    )
  }
}

checkServerPackages()

console.log(`
  Viewer    http://localhost:${DEV_APP_PORT}
  Station   http://localhost:${DEV_APP_PORT}/pair
  API       http://localhost:${DEV_SERVER_PORT}/api

  Sign in with any email address. The code appears in this terminal.
`)

const { result } = concurrently(
  [
    `poetry -C server run python -m dev --host 0.0.0.0 --port ${DEV_SERVER_PORT}`,
    `expo start dev --dev-client --scheme sunpatch --port ${DEV_APP_PORT}`,
  ],
  // Raw output keeps the terminal attached, which Expo needs to print its QR code.
  { raw: true, killOthersOn: ["failure", "success"] },
)
result.catch(() => process.exit(1))
