import { LivePlayer } from "@/components/Live/LivePlayer"
import {
  MicrophoneNotice,
  useNeedsMicrophoneNotice,
} from "@/components/Live/MicrophoneNotice"
import { StationGate } from "@/components/Station/StationGate"
import { DarkTheme } from "@/components/Ui/DarkTheme"
import { useIsFocused } from "@react-navigation/native"
import { StatusBar } from "expo-status-bar"
import type { ReactElement } from "react"
import type { ScreenProps } from "../navigation/routes"

export function LiveScreen({
  navigation,
  route,
}: ScreenProps<"Live">): ReactElement {
  const { stationId } = route.params
  const isFocused = useIsFocused()
  const needsMicrophoneNotice = useNeedsMicrophoneNotice()
  return (
    <DarkTheme>
      {isFocused && <StatusBar style="light" />}
      <StationGate stationId={stationId} onLeave={navigation.popToTop}>
        {(station) =>
          needsMicrophoneNotice ?
            <MicrophoneNotice stationName={station.name} />
          : <LivePlayer
              station={station}
              onClose={navigation.goBack}
              onOpenDetails={() =>
                navigation.navigate("StationDetails", { stationId })
              }
            />
        }
      </StationGate>
    </DarkTheme>
  )
}
