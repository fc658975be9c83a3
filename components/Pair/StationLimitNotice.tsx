import { useAccount } from "@/api/account"
import { useStations } from "@/api/stations"
import { UpgradeButton } from "@/components/Premium/UpgradeButton"
import { RemovableStationRow } from "@/components/Station/RemovableStationRow"
import { Notice } from "@/components/Ui/Notice"
import { Section } from "@/components/Ui/Section"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function StationLimitNotice(): ReactElement {
  const { t } = useTranslation()
  const isFreePlan = !useAccount().data?.premium
  const stations = useStations().data ?? []
  // After a downgrade, a locked Station already fills the slot that Premium adds.
  const canUpgradeAddSlot = isFreePlan && !stations.some(({ locked }) => locked)
  return (
    <Notice
      icon="sparkles"
      title={t("pair.limitTitle")}
      description={isFreePlan ? t("pair.limitFree") : t("pair.limitPremium")}
    >
      {canUpgradeAddSlot && <UpgradeButton />}
      <Section>
        {stations.map((station) => (
          <RemovableStationRow key={station.id} station={station} />
        ))}
      </Section>
    </Notice>
  )
}
