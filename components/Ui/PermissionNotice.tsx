import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Linking, Platform } from "react-native"
import { Banner } from "./Banner"
import { Button } from "./Button"
import type { IconName } from "./Icon"
import { Notice } from "./Notice"

interface PermissionNoticeProps {
  icon: IconName
  title: string
  description: string
  onRetry(): void
  /** Further actions. */
  children?: ReactNode
}

/** A denied permission. A page cannot link to a browser's settings, so it gives directions. */
export function PermissionNotice({
  onRetry,
  children,
  ...noticeProps
}: PermissionNoticeProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Notice tone="warning" {...noticeProps}>
      {Platform.OS === "web" ?
        <>
          <Banner
            tone="neutral"
            icon="settings-2"
            title={t("permissions.browserDirections")}
          />
          <Button
            icon="refresh-cw"
            label={t("common.retry")}
            onPress={onRetry}
          />
        </>
      : <Button
          icon="settings"
          label={t("permissions.openSettings")}
          onPress={() => void Linking.openSettings()}
        />
      }
      {children}
    </Notice>
  )
}
