import { useAccount } from "@/api/account"
import type { Station } from "@/api/schema"
import { useStations } from "@/api/stations"
import { PremiumNotice } from "@/components/Premium/PremiumNotice"
import { StationsFallback } from "@/components/Station/StationsFallback"
import { Button } from "@/components/Ui/Button"
import { Notice } from "@/components/Ui/Notice"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

interface SchedulesGateProps {
  onAddStation(): void
  /** Receives at least one Station, on an account that has Premium or kept schedules. */
  children(stations: Station[]): ReactElement
}

/** Renders a schedule screen's content, or the state that explains why it cannot. */
export function SchedulesGate({
  onAddStation,
  children,
}: SchedulesGateProps): ReactElement {
  const { t } = useTranslation()
  const stations = useStations().data
  const account = useAccount().data

  if (!stations) return <StationsFallback />
  if (stations.some(({ premium, schedules }) => premium || schedules.length)) {
    return children(stations)
  }
  if (account?.premium && stations.length === 0) {
    return (
      <Notice
        icon="calendar-clock"
        title={t("home.empty.title")}
        description={t("schedules.description")}
      >
        <Button icon="plus" label={t("pair.title")} onPress={onAddStation} />
      </Notice>
    )
  }
  return (
    <PremiumNotice
      icon="calendar-clock"
      title={t("schedules.intro")}
      description={t("schedules.description")}
    />
  )
}
