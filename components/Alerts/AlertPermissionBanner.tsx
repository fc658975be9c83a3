import { Banner } from "@/components/Ui/Banner"
import { useErrorToast } from "@/components/Ui/Toast"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Linking, Platform } from "react-native"
import { useAlertPermission } from "./useAlertPermission"

/** Explains why this device will miss alerts, and offers the fix. Renders nothing otherwise. */
export function AlertPermissionBanner(): ReactElement | null {
  const { t } = useTranslation()
  const showErrorToast = useErrorToast()
  const { status, request } = useAlertPermission()

  if (status === "undetermined") {
    return (
      <Banner
        tone="primary"
        icon="bell-ring"
        title={t("alerts.permission.off")}
        description={t("alerts.permission.reason")}
        action={{
          label: t("alerts.permission.turnOn"),
          onPress: () => void request().catch(showErrorToast),
        }}
      />
    )
  }
  if (status === "denied") {
    // A page cannot link to a browser's settings, so it gives directions.
    const remedy =
      Platform.OS === "web" ?
        { description: t("alerts.permission.browserDirections") }
      : {
          action: {
            label: t("permissions.openSettings"),
            onPress: () => void Linking.openSettings(),
          },
        }
    return (
      <Banner
        tone="warning"
        icon="bell-off"
        title={t("alerts.permission.blocked")}
        {...remedy}
      />
    )
  }
  if (status === "unsupported") {
    return (
      <Banner
        tone="neutral"
        icon="bell-off"
        title={t("alerts.permission.unsupported")}
        description={t("alerts.permission.useApp")}
      />
    )
  }
  return null
}
