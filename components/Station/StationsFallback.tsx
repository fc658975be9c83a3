import { useStations } from "@/api/stations"
import { ErrorNotice } from "@/components/Ui/ErrorNotice"
import { Skeleton } from "@/components/Ui/Skeleton"
import { RADIUS } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

/** The loading or error state of a screen that has no Stations to show yet. */
export function StationsFallback(): ReactElement {
  const { t } = useTranslation()
  const { isPending, error, refetch } = useStations()
  if (isPending) return <Skeleton style={styles.skeleton} />
  return (
    <ErrorNotice title={t("home.errorTitle")} error={error} onRetry={refetch} />
  )
}

const styles = StyleSheet.create({
  skeleton: { aspectRatio: 16 / 9, borderRadius: RADIUS.card },
})
