import { useAccount } from "@/api/account"
import { useStations } from "@/api/stations"
import { PremiumNotice } from "@/components/Premium/PremiumNotice"
import { StationsFallback } from "@/components/Station/StationsFallback"
import { Button } from "@/components/Ui/Button"
import { Notice } from "@/components/Ui/Notice"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

interface FleetNoticeProps {
  onAddStation(): void
}

/** Explains why Fleet View has no tiles. */
export function FleetNotice({ onAddStation }: FleetNoticeProps): ReactElement {
  const { t } = useTranslation()
  const stations = useStations().data
  const account = useAccount().data

  if (!stations) return <StationsFallback />
  const isPremium = stations[0]?.premium ?? account?.premium
  const notice = { icon: "layout-grid", title: t("fleet.intro") } as const
  return isPremium ?
      <Notice {...notice} description={t("fleet.needsStations")}>
        <Button icon="plus" label={t("pair.title")} onPress={onAddStation} />
      </Notice>
    : <PremiumNotice {...notice} description={t("fleet.needsPremium")} />
}
