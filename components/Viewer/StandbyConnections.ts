import { useIsDataSaverActive } from "./useIsDataSaverActive"
import { useViewer } from "./viewerContext"
import { useIsForeground } from "@/utils/useIsForeground"
import { useIsFocused } from "@react-navigation/native"
import { useEffect } from "react"

const PICTURE_REFRESH_INTERVAL_MS = 30_000

/** Holds a connection without media to each Station while it is mounted in a visible screen. */
export function StandbyConnections(): null {
  const { client } = useViewer()
  const isFocused = useIsFocused()
  const isVisible = useIsForeground() && isFocused
  const isDataSaverActive = useIsDataSaverActive()

  useEffect(() => {
    if (isVisible) return client.holdStandby()
  }, [client, isVisible])

  useEffect(() => {
    if (!isVisible || isDataSaverActive) return
    const timer = setInterval(
      () => client.requestPictures(),
      PICTURE_REFRESH_INTERVAL_MS,
    )
    return () => clearInterval(timer)
  }, [client, isVisible, isDataSaverActive])

  return null
}
