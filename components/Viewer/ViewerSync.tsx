import { useAccount, useUpdateAccount } from "@/api/account"
import { useStations } from "@/api/stations"
import { getTimeZone } from "@/utils/device"
import { useLocale } from "@/utils/i18n/i18n"
import { useIsForeground } from "@/utils/useIsForeground"
import { useEffect } from "react"
import { Platform } from "react-native"
import { useIsDataSaverActive } from "./useIsDataSaverActive"
import { useSocketStatus, useViewer } from "./viewerContext"

/** Passes the app's state to the streaming logic, and the device's language and time zone to the server. */
export function ViewerSync(): null {
  const { client } = useViewer()
  const stations = useStations().data
  const isDataSaverActive = useIsDataSaverActive()
  const isForeground = useIsForeground()

  useEffect(() => client.setStations(stations ?? []), [client, stations])
  useEffect(
    () => client.setDataSaverActive(isDataSaverActive),
    [client, isDataSaverActive],
  )
  useEffect(() => {
    // A hidden browser tab keeps playing, so that its owner can listen while working.
    client.setSuspended(!isForeground && Platform.OS !== "web")
    if (isForeground) client.retryNow()
  }, [client, isForeground])

  const locale = useLocale()
  const isSocketOpen = useSocketStatus() === "open"
  const hasAccount = useAccount().data !== undefined
  const { mutate: updateAccount } = useUpdateAccount()
  // Sent on each new socket and not on a change of the account, so that two devices cannot contend.
  useEffect(() => {
    if (isSocketOpen && hasAccount)
      updateAccount({ locale, timeZone: getTimeZone() })
  }, [isSocketOpen, hasAccount, locale, updateAccount])

  return null
}
