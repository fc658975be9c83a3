import { useStations } from "@/api/stations"
import { isFleetAvailable } from "@/components/Fleet/isFleetAvailable"
import { AlertPermissionBanner } from "@/components/Alerts/AlertPermissionBanner"
import { EmptyHome } from "@/components/Home/EmptyHome"
import { HomeStatusBanners } from "@/components/Home/HomeStatusBanners"
import { StationCard } from "@/components/Home/StationCard"
import { StationCardSkeleton } from "@/components/Home/StationCardSkeleton"
import { StationGrid } from "@/components/Home/StationGrid"
import { useNeedsMicrophoneNotice } from "@/components/Live/MicrophoneNotice"
import { ErrorNotice } from "@/components/Ui/ErrorNotice"
import { TabHeader } from "@/components/Ui/Header"
import { IconButton } from "@/components/Ui/IconButton"
import { Screen } from "@/components/Ui/Screen"
import { ConnectionBanner } from "@/components/Viewer/ConnectionBanner"
import { useViewer } from "@/components/Viewer/viewerContext"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { ScreenProps } from "../navigation/routes"

export function HomeScreen({ navigation }: ScreenProps<"Home">): ReactElement {
  const { t } = useTranslation()
  const { client, socket } = useViewer()
  const { data: stations, isPending, error, refetch } = useStations()
  const needsMicrophoneNotice = useNeedsMicrophoneNotice()

  async function watchStation(stationId: string): Promise<void> {
    // Rendering Live blocks the thread, so the Station is asked first and answers meanwhile.
    if (!needsMicrophoneNotice) client.openSession(stationId)
    await client.waitForOffer(stationId)
    navigation.navigate("Live", { stationId })
  }

  function openFleet(): void {
    // Opened before Home loses the focus, which releases its standby connections.
    stations?.forEach(({ id }) => client.openSession(id, "tile"))
    navigation.navigate("Fleet")
  }

  async function refreshStations(): Promise<void> {
    socket.verifyConnection()
    client.requestPictures()
    await refetch()
  }

  const addStation = (): void => navigation.navigate("Pair")
  const header = (
    <TabHeader title={t("home.title")}>
      {stations && isFleetAvailable(stations) && (
        <IconButton
          icon="layout-grid"
          label={t("fleet.title")}
          onPress={openFleet}
        />
      )}
      {!!stations?.length && (
        <IconButton icon="plus" label={t("pair.title")} onPress={addStation} />
      )}
    </TabHeader>
  )

  return (
    <Screen header={header} width="wide" onRefresh={refreshStations}>
      {isPending && (
        <StationGrid>
          <StationCardSkeleton />
        </StationGrid>
      )}
      {!isPending && !stations && (
        <ErrorNotice
          title={t("home.errorTitle")}
          error={error}
          onRetry={refreshStations}
        />
      )}
      {stations && <ConnectionBanner />}
      {stations && <HomeStatusBanners />}
      {stations?.length === 0 && <EmptyHome onAddStation={addStation} />}
      {!!stations?.length && (
        <StationGrid>
          {stations.map((station) => (
            <StationCard
              key={station.id}
              station={station}
              onWatch={() => void watchStation(station.id)}
              onOpenDetails={() =>
                navigation.navigate("StationDetails", {
                  stationId: station.id,
                })
              }
            />
          ))}
        </StationGrid>
      )}
      {!!stations?.length && <AlertPermissionBanner />}
    </Screen>
  )
}
