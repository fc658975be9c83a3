import { StationDetails } from "@/components/Station/StationDetails"
import { StationGate } from "@/components/Station/StationGate"
import { StackHeader } from "@/components/Ui/Header"
import { Screen } from "@/components/Ui/Screen"
import { ConnectionBanner } from "@/components/Viewer/ConnectionBanner"
import type { ReactElement } from "react"
import type { ScreenProps } from "../navigation/routes"

export function StationDetailsScreen({
  navigation,
  route,
}: ScreenProps<"StationDetails">): ReactElement {
  return (
    <StationGate
      stationId={route.params.stationId}
      onLeave={navigation.popToTop}
    >
      {(station) => (
        <Screen header={<StackHeader title={station.name} />}>
          <ConnectionBanner />
          <StationDetails station={station} />
        </Screen>
      )}
    </StationGate>
  )
}
