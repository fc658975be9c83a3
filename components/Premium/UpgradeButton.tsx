import { Button, type ButtonProps } from "@/components/Ui/Button"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useOpenUpgrade } from "./useOpenUpgrade"

export function UpgradeButton({
  variant,
}: Pick<ButtonProps, "variant">): ReactElement {
  const { t } = useTranslation()
  const openUpgrade = useOpenUpgrade()
  return (
    <Button
      variant={variant}
      icon="sparkles"
      label={t("plan.upgrade")}
      onPress={openUpgrade}
    />
  )
}
