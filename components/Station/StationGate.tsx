import type { Station } from "@/api/schema"
import { useStation, useStations } from "@/api/stations"
import { Button } from "@/components/Ui/Button"
import { ErrorNotice } from "@/components/Ui/ErrorNotice"
import { Notice } from "@/components/Ui/Notice"
import { Screen } from "@/components/Ui/Screen"
import { Skeleton } from "@/components/Ui/Skeleton"
import { RADIUS } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

interface StationGateProps {
  stationId: string
  onLeave(): void
  children(station: Station): ReactElement
}

/** Renders a screen about one Station, or the state that explains why it cannot. */
export function StationGate({
  stationId,
  onLeave,
  children,
}: StationGateProps): ReactElement {
  const { t } = useTranslation()
  const station = useStation(stationId)
  const { isPending, isLoadingError, error, refetch } = useStations()
  if (station) return children(station)

  return (
    <Screen>
      {isPending ?
        <Skeleton style={styles.skeleton} />
      : isLoadingError ?
        <ErrorNotice
          title={t("home.errorTitle")}
          error={error}
          onRetry={refetch}
        />
      : <Notice
          icon="video-off"
          title={t("station.removedTitle")}
          description={t("station.removedDescription")}
        >
          <Button label={t("common.goHome")} onPress={onLeave} />
        </Notice>
      }
    </Screen>
  )
}

const styles = StyleSheet.create({
  skeleton: { aspectRatio: 16 / 9, borderRadius: RADIUS.card },
})
