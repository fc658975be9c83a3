import { LicenseList } from "@/components/Settings/LicenseList"
import { StackHeader } from "@/components/Ui/Header"
import { ScreenFrame } from "@/components/Ui/Screen"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <ScreenFrame header={<StackHeader title={t("licenses.title")} />}>
      <LicenseList />
    </ScreenFrame>
  )
}
