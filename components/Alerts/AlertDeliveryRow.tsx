import { Row } from "@/components/Ui/Row"
import { useIsPushActive } from "@/stores/push"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Platform } from "react-native"

/** Says when alerts reach this device, which has the permission. */
export function AlertDeliveryRow(): ReactElement {
  const { t } = useTranslation()
  const isPushActive = useIsPushActive()
  const description =
    isPushActive ? t("alerts.delivery.always")
    : Platform.OS === "web" ? t("alerts.delivery.whileTabOpen")
    : t("alerts.delivery.whileAppOpen")
  return (
    <Row
      icon="bell-ring"
      iconTone="success"
      title={t("alerts.permission.on")}
      description={description}
    />
  )
}
