import { useAccount } from "@/api/account"
import { hasErrorCode } from "@/api/errors"
import { useStations } from "@/api/stations"
import { PairedNotice } from "@/components/Pair/PairedNotice"
import { PairingCodeCard } from "@/components/Pair/PairingCodeCard"
import { StationLimitNotice } from "@/components/Pair/StationLimitNotice"
import { usePairingCode } from "@/components/Pair/usePairingCode"
import { ErrorNotice } from "@/components/Ui/ErrorNotice"
import { StackHeader } from "@/components/Ui/Header"
import { Screen } from "@/components/Ui/Screen"
import { ConnectionBanner } from "@/components/Viewer/ConnectionBanner"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { ScreenProps } from "../navigation/routes"

export function PairScreen({ navigation }: ScreenProps<"Pair">): ReactElement {
  const { t } = useTranslation()
  const stations = useStations().data ?? []
  const stationLimit = useAccount().data?.stationLimit
  const {
    data: pairingCode,
    error,
    mutate: issueCode,
  } = usePairingCode(stations.length, stationLimit)
  // A user has one live code, so a Station created after it is the one that redeemed it.
  const pairedStation = stations.find(
    ({ createdAt }) =>
      pairingCode && Date.parse(createdAt) >= Date.parse(pairingCode.createdAt),
  )

  function renderContent(): ReactElement {
    if (pairedStation)
      return <PairedNotice station={pairedStation} onDone={navigation.goBack} />
    if (hasErrorCode(error, "station_limit_reached"))
      return <StationLimitNotice />
    if (error) {
      return (
        <ErrorNotice
          title={t("pair.errorTitle")}
          error={error}
          onRetry={() => issueCode()}
        />
      )
    }
    return (
      <>
        <ConnectionBanner />
        <PairingCodeCard
          pairingCode={pairingCode}
          onRenew={() => issueCode()}
        />
      </>
    )
  }

  return (
    <Screen header={<StackHeader title={t("pair.title")} />}>
      {renderContent()}
    </Screen>
  )
}
