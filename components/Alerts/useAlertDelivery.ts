import type { Alert, ServerMessage } from "@/api/schema"
import { EVENT_TYPES } from "@/components/Events/eventTypes"
import { showToast } from "@/components/Ui/Toast"
import { useViewer } from "@/components/Viewer/viewerContext"
import {
  presentNotification,
  subscribeToNotificationPress,
} from "@/services/notifications"
import { pushService } from "@/services/push"
import { useIsPushActive } from "@/stores/push"
import { useEffect, useEffectEvent, useRef } from "react"
import { useTranslation } from "react-i18next"
import { AppState } from "react-native"
import { useAlertPermission } from "./useAlertPermission"

const TOAST_DURATION_MS = 8000

interface AlertDeliveryOptions {
  /** The Station whose Live is on screen. */
  watchedStationId: string | undefined
  onOpenStation(stationId: string): void
  onOpenStationDetails(stationId: string): void
}

/** A notification's data can also come from a newer server, with a type that this app lacks. */
function isAlert(data: unknown): data is Alert {
  const { stationId, type } = (data ?? {}) as Partial<Alert>
  return (
    typeof stationId === "string" && type !== undefined && type in EVENT_TYPES
  )
}

/** Shows each alert once, whether the socket, a push or both deliver it, and opens a pressed one. */
export function useAlertDelivery({
  watchedStationId,
  onOpenStation,
  onOpenStationDetails,
}: AlertDeliveryOptions): void {
  const { t } = useTranslation()
  const { socket } = useViewer()
  const { status } = useAlertPermission()
  const isPushActive = useIsPushActive()
  const shownIdsRef = useRef(new Set<string>())

  function showAsToast(alert: Alert): void {
    const isWatched = alert.stationId === watchedStationId
    // Live shows a detection and a lost connection itself.
    if (isWatched && alert.type !== "battery_low") return
    if (alert.mode === "update") return
    const { icon, tone } = EVENT_TYPES[alert.type]
    const action =
      alert.type === "offline" ?
        {
          label: t("station.details"),
          onPress: () => onOpenStationDetails(alert.stationId),
        }
      : {
          label: t("alerts.watch"),
          onPress: () => onOpenStation(alert.stationId),
        }
    showToast(
      {
        tone,
        icon,
        title: alert.title,
        description: alert.body,
        action: isWatched ? undefined : action,
      },
      TOAST_DURATION_MS,
    )
  }

  const showAlert = useEffectEvent((alert: unknown) => {
    if (!isAlert(alert) || shownIdsRef.current.has(alert.id)) return
    const isHidden = AppState.currentState === "background"
    // The system shows the push.
    if (isHidden && isPushActive) return

    shownIdsRef.current.add(alert.id)
    if (!isHidden) showAsToast(alert)
    else if (status === "granted") {
      const { title, body, tag, mode } = alert
      const isAudible = mode === "audible"
      void presentNotification({ title, body, tag, isAudible, data: alert })
    }
  })

  const openAlert = useEffectEvent((alert: unknown) => {
    if (!isAlert(alert)) return
    shownIdsRef.current.add(alert.id)
    onOpenStation(alert.stationId)
  })

  useEffect(() => {
    function handleMessage(message: ServerMessage): void {
      if (message.type === "alert") showAlert(message.alert)
    }
    socket.events.on("message", handleMessage)
    return () => socket.events.off("message", handleMessage)
  }, [socket])
  useEffect(
    () => pushService?.interceptForegroundPushes((data) => showAlert(data)),
    [],
  )
  useEffect(() => subscribeToNotificationPress((data) => openAlert(data)), [])
}
