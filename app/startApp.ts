import { installServices, type Services } from "@/services/services"
import NetInfo from "@react-native-community/netinfo"
import { setAudioModeAsync } from "expo-audio"
import { preventAutoHideAsync } from "expo-splash-screen"
import { App } from "./App"
import { registerApp } from "./registerApp"

/** Called once, by an entry point. */
export function startApp(services: Services): void {
  installServices(services)
  // The socket tells whether the server is reachable. NetInfo's own check would call a third party.
  NetInfo.configure({
    reachabilityUrl: `${services.serverUrl}/health`,
    reachabilityShouldRun: () => false,
  })
  // Set once here, because changing the mode during a Session would disturb WebRTC.
  void setAudioModeAsync({ playsInSilentMode: true })
  void preventAutoHideAsync()
  registerApp(App)
}
