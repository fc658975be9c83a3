import { StationDashboard } from "@/components/StationMode/StationDashboard"
import { DarkTheme } from "@/components/Ui/DarkTheme"
import { pairingActions, usePairedStation } from "@/stores/pairing"
import { useToken } from "@/stores/tokens"
import { StatusBar } from "expo-status-bar"
import { useEffect, type ReactElement } from "react"
import { BackHandler, Platform } from "react-native"
import { RedirectToStart } from "../navigation/RedirectToStart"
import { useRootNavigation } from "../navigation/useRootNavigation"

export function StationModeScreen(): ReactElement {
  const { resetToStart } = useRootNavigation()
  const token = useToken("station")
  const station = usePairedStation()

  // Android's back button would close the app without the long press.
  useEffect(() => {
    if (Platform.OS !== "android") return
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => true,
    )
    return () => subscription.remove()
  }, [])

  // Not done on unmount: Android also unmounts the app when it destroys the activity.
  function exitStationMode(): void {
    pairingActions.setStationModeActive(false)
    resetToStart()
  }

  if (token === null || station === null) return <RedirectToStart />
  return (
    <DarkTheme>
      <StatusBar style="light" />
      <StationDashboard
        key={token}
        token={token}
        station={station}
        onExit={exitStationMode}
      />
    </DarkTheme>
  )
}
