import { useStations } from "@/api/stations"
import { isFleetAvailable } from "@/components/Fleet/isFleetAvailable"
import { AlertPermissionBanner } from "@/components/Alerts/AlertPermissionBanner"
import { EmptyHome } from "@/components/Home/EmptyHome"
import { HomeStatusBanners } from "@/components/Home/HomeStatusBanners"
import { StationCard } from "@/components/Home/StationCard"
import { StationCardSkeleton } from "@/components/Home/StationCardSkeleton"
import { useNeedsMicrophoneNotice } from "@/components/Live/MicrophoneNotice"
import { ErrorNotice } from "@/components/Ui/ErrorNotice"
import { TabHeader } from "@/components/Ui/Header"
import { IconButton } from "@/components/Ui/IconButton"
import { Screen } from "@/components/Ui/Screen"
import { ConnectionBanner } from "@/components/Viewer/ConnectionBanner"
import { useViewer } from "@/components/Viewer/viewerContext"
import { SPACING, useIsWideLayout } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import type { ScreenProps } from "../navigation/routes"

export function HomeScreen({ navigation }: ScreenProps<"Home">): ReactElement {
  const { t } = useTranslation()
  const { client, socket } = useViewer()
  const { data: stations, isPending, error, refetch } = useStations()
  const isWide = useIsWideLayout()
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
      {isPending && <StationCardSkeleton />}
      {!isPending && !stations && (
        <ErrorNotice
          title={t("home.errorTitle")}
          error={error}
          onRetry={refreshStations}
        />
      )}
      {stations && <ConnectionBanner />}
      {stations && <HomeStatusBanners />}
      {!!stations?.length && <AlertPermissionBanner />}
      {stations?.length === 0 && <EmptyHome onAddStation={addStation} />}
      {!!stations?.length && (
        <View style={styles.grid}>
          {stations.map((station) => (
            <View
              key={station.id}
              style={[styles.cell, isWide && styles.wideCell]}
            >
              <StationCard
                station={station}
                onWatch={() => void watchStation(station.id)}
                onOpenDetails={() =>
                  navigation.navigate("StationDetails", {
                    stationId: station.id,
                  })
                }
              />
            </View>
          ))}
        </View>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.sm },
  cell: { width: "100%", padding: SPACING.sm },
  wideCell: { width: "50%" },
})
