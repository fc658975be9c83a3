import type { Station } from "@/api/schema"
import { useOpenUpgrade } from "@/components/Premium/useOpenUpgrade"
import type { IconName } from "@/components/Ui/Icon"
import { useSocketStatus, useViewer } from "@/components/Viewer/viewerContext"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { useTranslation } from "react-i18next"
import type { Live } from "./useLiveSession"

interface Explanation {
  /** Undefined shows a spinner. */
  icon?: IconName
  title: string
  description?: string
  action?: { label: string; onPress(): void }
}

function useCauseExplanation(station: Station, live: Live): Explanation {
  const { t } = useTranslation()
  const { socket } = useViewer()
  const socketStatus = useSocketStatus()
  const openUpgrade = useOpenUpgrade()
  const { name } = station
  const restartSession = (): void => live.session.start()
  const unreachableTitle = t("live.unreachable", { name })

  if (live.refusalCode === "viewer_limit_reached") {
    const action = { label: t("common.retry"), onPress: restartSession }
    return {
      icon: "users",
      title: t("live.fullTitle"),
      description: t("live.full"),
      action,
    }
  }
  if (live.refusalCode === "station_locked" && station.premium) {
    const action = { label: t("live.continue"), onPress: restartSession }
    return { icon: "lock-open", title: t("plan.premium"), action }
  }
  if (live.refusalCode === "station_locked") {
    return {
      icon: "lock",
      title: t("status.locked"),
      description: t("station.lockedDescription"),
      action: { label: t("plan.upgrade"), onPress: openUpgrade },
    }
  }
  if (live.refusalCode !== null) {
    const action = { label: t("common.retry"), onPress: restartSession }
    return {
      icon: "circle-alert",
      title: unreachableTitle,
      description: t("errors.unknown"),
      action,
    }
  }
  if (live.status === "ended") {
    const action = { label: t("live.continue"), onPress: restartSession }
    return {
      icon: "timer",
      title: t("status.ended"),
      description: t("live.ended"),
      action,
    }
  }
  if (socketStatus === "replaced") {
    const action = {
      label: t("connection.useHere"),
      onPress: () => socket.verifyConnection(),
    }
    return {
      icon: "app-window",
      title: unreachableTitle,
      description: t("connection.replaced"),
      action,
    }
  }
  if (socketStatus === "unreachable") {
    return {
      icon: "wifi-off",
      title: t("status.noConnection"),
      description: t("live.noConnection"),
    }
  }
  if (station.status === "camera_unavailable") {
    return {
      icon: "video-off",
      title: t("status.cameraUnavailable"),
      description: t("live.cameraUnavailable"),
    }
  }
  if (live.status === "offline") {
    return {
      icon: "cloud-off",
      title: unreachableTitle,
      description: t("live.offline", { name }),
    }
  }
  if (live.status === "reconnecting") {
    return {
      icon: "wifi-off",
      title: unreachableTitle,
      description: t("live.reconnecting"),
    }
  }
  return { title: t("live.connecting", { name }) }
}

/** Says why the picture is not live. The title gives the time of the last frame, if there is one. */
export function useNotLiveExplanation(
  station: Station,
  live: Live,
): Explanation {
  const { t } = useTranslation()
  const { formatTime } = useFormatters()
  const explanation = useCauseExplanation(station, live)
  if (live.staleFrameAtMs === null) return explanation
  const time = formatTime(live.staleFrameAtMs)
  return { ...explanation, title: t("live.notLive", { time }) }
}
