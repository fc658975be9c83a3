import { useAccount } from "@/api/account"
import { PlanCard } from "@/components/Settings/PlanCard"
import { StackHeader } from "@/components/Ui/Header"
import { Screen } from "@/components/Ui/Screen"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function UpgradeScreen(): ReactElement {
  const { t } = useTranslation()
  const account = useAccount().data
  return (
    <Screen header={<StackHeader title={t("plan.upgrade")} />}>
      {account && <PlanCard account={account} />}
    </Screen>
  )
}
