import { startApp } from "@/app/startApp"
import { getProductionServerUrl } from "@/services/serverUrl"
import Constants from "expo-constants"
import { Platform } from "react-native"
import { FakeBilling } from "./FakeBilling"
import { DEV_SERVER_PORT } from "./ports"
import { showStoreSheet } from "./storeSheet"

/** The API runs on the computer that serves the bundle, so a phone reaches both over the LAN. */
function getDevelopmentHostname(): string {
  if (Platform.OS === "web") return window.location.hostname
  return new URL(`http://${Constants.expoConfig?.hostUri}`).hostname
}

/** The export of this entry, which the purchase tests use, is served by the server itself. */
function getServerUrl(): string {
  if (!__DEV__) return getProductionServerUrl()
  return `http://${getDevelopmentHostname()}:${DEV_SERVER_PORT}/api`
}

startApp({
  serverUrl: getServerUrl(),
  billing: new FakeBilling(showStoreSheet),
})
