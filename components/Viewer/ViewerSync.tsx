import { useAccount, useUpdateAccount } from "@/api/account"
import { useStations } from "@/api/stations"
import { useLocale } from "@/utils/i18n/i18n"
import { useIsForeground } from "@/utils/useIsForeground"
import { useEffect } from "react"
import { Platform } from "react-native"
import { useIsDataSaverActive } from "./useIsDataSaverActive"
import { useSocketStatus, useViewer } from "./viewerContext"

/** Passes the app's state to the streaming logic, and the app's language to the server. */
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
  const storedLocale = useAccount().data?.locale
  const { mutate: updateAccount } = useUpdateAccount()
  useEffect(() => {
    if (isSocketOpen && storedLocale && storedLocale !== locale)
      updateAccount({ locale })
  }, [isSocketOpen, storedLocale, locale, updateAccount])

  return null
}
