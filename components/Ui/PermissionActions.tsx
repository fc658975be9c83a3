import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Linking, Platform } from "react-native"
import { Banner } from "./Banner"
import { Button } from "./Button"

/** The way out of a denied permission. A page cannot link to a browser's settings, so it gives directions. */
export function PermissionActions({
  onRetry,
}: {
  onRetry(): void
}): ReactElement {
  const { t } = useTranslation()
  const isWeb = Platform.OS === "web"
  return (
    <>
      {isWeb ?
        <Banner
          tone="neutral"
          icon="settings-2"
          title={t("permissions.browserDirections")}
        />
      : <Button
          icon="settings"
          label={t("permissions.openSettings")}
          onPress={() => void Linking.openSettings()}
        />
      }
      <Button
        variant={isWeb ? "primary" : "secondary"}
        icon="refresh-cw"
        label={t("common.retry")}
        onPress={onRetry}
      />
    </>
  )
}
