import { startApp } from "@/app/startApp"
import Constants from "expo-constants"
import { Platform } from "react-native"
import { DEV_SERVER_PORT } from "./ports"

/** The API runs on the computer that serves the bundle, so a phone reaches both over the LAN. */
function getDevelopmentHostname(): string {
  if (Platform.OS === "web") return window.location.hostname
  return new URL(`http://${Constants.expoConfig?.hostUri}`).hostname
}

startApp({
  serverUrl: `http://${getDevelopmentHostname()}:${DEV_SERVER_PORT}/api`,
})
