import { Button } from "@/components/Ui/Button"
import { Notice } from "@/components/Ui/Notice"
import { PermissionActions } from "@/components/Ui/PermissionActions"
import { Screen } from "@/components/Ui/Screen"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export type BlockReason = "denied" | "insecure_context" | "replaced"

interface StationBlockedScreenProps {
  reason: BlockReason
  onRetry(): void
  onExit(): void
}

export function StationBlockedScreen({
  reason,
  onRetry,
  onExit,
}: StationBlockedScreenProps): ReactElement {
  const { t } = useTranslation()
  const exitButton = (
    <Button
      variant="secondary"
      label={t("stationMode.exit")}
      onPress={onExit}
    />
  )
  return (
    <Screen>
      {reason === "denied" && (
        <Notice
          icon="camera-off"
          tone="warning"
          title={t("stationMode.deniedTitle")}
          description={t("stationMode.deniedDescription")}
        >
          <PermissionActions onRetry={onRetry} />
          {exitButton}
        </Notice>
      )}
      {reason === "insecure_context" && (
        <Notice
          icon="shield-alert"
          tone="warning"
          title={t("stationMode.insecureTitle")}
          description={t("permissions.insecure")}
        >
          {exitButton}
        </Notice>
      )}
      {reason === "replaced" && (
        <Notice
          icon="app-window"
          tone="info"
          title={t("connection.replaced")}
          description={t("stationMode.replacedDescription")}
        >
          <Button label={t("connection.useHere")} onPress={onRetry} />
        </Notice>
      )}
    </Screen>
  )
}
