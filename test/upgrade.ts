import { FakeBilling } from "@/dev/FakeBilling"
import { installServices } from "@/services/services"
import {
  launchSignedIn,
  pressButton,
  pressControl,
  runAndSettle,
  server,
} from "./app"
import { installPlanRoutes } from "./fakes/planRoutes"
import { SERVER_URL } from "./fixtures"

export let showStoreSheet
export let billing

/** Installs a fake store whose purchases succeed, and the server's plan routes. */
export function installStore() {
  showStoreSheet = jest.fn(async () => "success")
  billing = new FakeBilling(showStoreSheet)
  installServices({ serverUrl: SERVER_URL, billing })
  installPlanRoutes(server)
}

export async function openSettings(stations = []) {
  await launchSignedIn(stations)
  await pressControl("tab", "Settings")
}

export async function openUpgrade(stations) {
  await openSettings(stations)
  await pressButton("Upgrade")
}

export const sendMessage = (message) =>
  runAndSettle(() => server.sendMessage(message))

export function changeAccount(fields) {
  const account = Object.assign(server.account, fields)
  return sendMessage({ type: "account", account })
}
