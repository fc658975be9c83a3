import { useAccount } from "@/api/account"
import { useSignedInDevices } from "@/api/devices"
import { DeleteAccountRow } from "@/components/Settings/DeleteAccountRow"
import { DeviceSection } from "@/components/Settings/DeviceSection"
import { SignOutRow } from "@/components/Settings/SignOutRow"
import { StackHeader } from "@/components/Ui/Header"
import { Row } from "@/components/Ui/Row"
import { Screen } from "@/components/Ui/Screen"
import { Section } from "@/components/Ui/Section"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function AccountScreen(): ReactElement {
  const { t } = useTranslation()
  const { data: account, refetch: refetchAccount } = useAccount()
  const devices = useSignedInDevices()
  return (
    <Screen
      header={<StackHeader title={t("settings.account")} />}
      onRefresh={() => Promise.all([refetchAccount(), devices.refetch()])}
    >
      <Section>
        {account && <Row icon="mail" title={account.email} />}
        <SignOutRow />
      </Section>
      <DeviceSection query={devices} />
      {account && (
        <Section>
          <DeleteAccountRow account={account} />
        </Section>
      )}
    </Screen>
  )
}
