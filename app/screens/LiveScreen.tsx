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

  // Leaves Live first: on a phone, the recorder and WebRTC cannot share the audio session.
  function recordClip(): void {
    navigation.popTo("Tabs", {
      screen: "Library",
      params: { section: "clips" },
    })
    navigation.navigate("RecordClip")
  }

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
              onOpenSnapshot={(snapshotId) =>
                navigation.navigate("Snapshot", { snapshotId })
              }
              onRecordClip={recordClip}
              onOpenDetails={() =>
                navigation.navigate("StationDetails", { stationId })
              }
            />
        }
      </StationGate>
    </DarkTheme>
  )
}
