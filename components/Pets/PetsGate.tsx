import { usePets } from "@/api/pets"
import type { Pet, Station } from "@/api/schema"
import { useStations } from "@/api/stations"
import { ErrorNotice } from "@/components/Ui/ErrorNotice"
import { Skeleton } from "@/components/Ui/Skeleton"
import { RADIUS } from "@/utils/theme"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

/** Renders `children` once the pets and their Stations have loaded. */
export function PetsGate({
  children,
}: {
  children(pets: Pet[], stations: Station[]): ReactNode
}): ReactElement {
  const { t } = useTranslation()
  const pets = usePets()
  const stations = useStations()
  if (pets.data && stations.data)
    return <>{children(pets.data, stations.data)}</>

  const failedQueries = [pets, stations].filter((query) => query.isLoadingError)
  if (!failedQueries[0]) return <Skeleton style={styles.skeleton} />
  return (
    <ErrorNotice
      title={t("pets.errorTitle")}
      error={failedQueries[0].error}
      onRetry={() => failedQueries.forEach((query) => void query.refetch())}
    />
  )
}

const styles = StyleSheet.create({
  skeleton: { height: 98, borderRadius: RADIUS.card },
})
