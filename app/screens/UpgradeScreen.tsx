import { UpgradeFlow } from "@/components/Premium/UpgradeFlow"
import { AccountGate } from "@/components/Settings/AccountGate"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { ScreenProps } from "../navigation/routes"

export function UpgradeScreen({
  navigation,
}: ScreenProps<"Upgrade">): ReactElement {
  const { t } = useTranslation()
  return (
    <AccountGate title={t("paywall.title")}>
      {(account) => (
        <UpgradeFlow account={account} onDone={navigation.goBack} />
      )}
    </AccountGate>
  )
}
