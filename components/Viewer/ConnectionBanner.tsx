import { Banner } from "@/components/Ui/Banner"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useSocketStatus, useViewer } from "./viewerContext"

/** Explains why the screen shows cached data. Renders nothing while connected. */
export function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation()
  const { socket } = useViewer()
  const status = useSocketStatus()
  const reconnectSocket = (): void => socket.verifyConnection()

  if (status === "unreachable") {
    return (
      <Banner
        tone="warning"
        icon="wifi-off"
        title={t("status.noConnection")}
        description={t("connection.unreachable")}
        action={{ label: t("common.retry"), onPress: reconnectSocket }}
      />
    )
  }
  if (status === "replaced") {
    return (
      <Banner
        tone="info"
        icon="app-window"
        title={t("connection.replaced")}
        action={{ label: t("connection.useHere"), onPress: reconnectSocket }}
      />
    )
  }
  return null
}
