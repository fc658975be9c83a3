import { Button } from "@/components/Ui/Button"
import { Notice } from "@/components/Ui/Notice"
import { PermissionNotice } from "@/components/Ui/PermissionNotice"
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
        <PermissionNotice
          icon="camera-off"
          title={t("stationMode.deniedTitle")}
          description={t("stationMode.deniedDescription")}
          onRetry={onRetry}
        >
          {exitButton}
        </PermissionNotice>
      )}
      {reason === "insecure_context" && (
        <Notice
          icon="shield-alert"
          tone="warning"
          title={t("stationMode.insecureTitle")}
          description={t("stationMode.insecureDescription")}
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
