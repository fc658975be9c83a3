import { registerDeviceToken, removeDeviceToken } from "@/api/alerts"
import { useSocketStatus } from "@/components/Viewer/viewerContext"
import { dismissNotifications } from "@/services/notifications"
import { pushService } from "@/services/push"
import { clearPushState, setPushActive } from "@/stores/push"
import { getToken } from "@/stores/tokens"
import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { useAlertPermission } from "./useAlertPermission"

/** Every step is repeated on the next socket, and the Alerts screen shows the result. */
const ignoreFailure = (): void => undefined

/** A sign-out without a connection leaves the token on the server, so it is also revoked here. */
function stopAlertsIfSignedOut(): void {
  if (getToken("owner") !== null) return
  clearPushState()
  dismissNotifications().catch(ignoreFailure)
  pushService?.unregister().catch(ignoreFailure)
}

/** Keeps the server's DeviceToken in step with this phone's token and permission. */
export function usePushRegistration(): void {
  const { t } = useTranslation()
  const { status } = useAlertPermission()
  const isSocketOpen = useSocketStatus() === "open"
  const [token, setToken] = useState<string | null>(null)
  const isGranted = status === "granted"

  const audible = t("alerts.title")
  const silent = t("alerts.silentChannel")
  useEffect(() => {
    pushService?.setChannelNames({ audible, silent }).catch(ignoreFailure)
  }, [audible, silent])

  useEffect(() => pushService?.subscribeToToken(setToken), [])
  useEffect(() => {
    if (isGranted && isSocketOpen)
      pushService?.getToken().then(setToken, ignoreFailure)
  }, [isGranted, isSocketOpen])

  useEffect(() => {
    if (!pushService || !isSocketOpen) return
    if (status === "granted" && token !== null) {
      registerDeviceToken({ token, platform: pushService.platform }).then(
        ({ pushEnabled }) => setPushActive(pushEnabled),
        ignoreFailure,
      )
    } else if (status === "denied") {
      setPushActive(false)
      removeDeviceToken().catch(ignoreFailure)
    }
  }, [status, token, isSocketOpen])

  useEffect(() => stopAlertsIfSignedOut, [])
}
