import type { Station } from "@/api/schema"
import { Button } from "@/components/Ui/Button"
import { Icon, type IconName } from "@/components/Ui/Icon"
import { Text } from "@/components/Ui/Text"
import { useSocketStatus, useViewer } from "@/components/Viewer/viewerContext"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { MEDIA_COLORS, SPACING, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, ScrollView, StyleSheet } from "react-native"
import type { Live } from "./useLiveSession"

interface Explanation {
  /** Undefined shows a spinner. */
  icon?: IconName
  /** Replaced by the time of the last frame, once there is one. */
  title: string
  description?: string
  action?: { label: string; onPress(): void }
}

function useExplanation(station: Station, live: Live): Explanation {
  const { t } = useTranslation()
  const { socket } = useViewer()
  const socketStatus = useSocketStatus()
  const { name } = station
  const restart = (): void => live.session.start()
  const unreachableTitle = t("live.unreachable", { name })

  if (live.refusalCode === "viewer_limit_reached") {
    const action = { label: t("common.retry"), onPress: restart }
    return {
      icon: "users",
      title: t("live.fullTitle"),
      description: t("live.full"),
      action,
    }
  }
  if (live.refusalCode === "station_locked") {
    return {
      icon: "lock",
      title: t("status.locked"),
      description: t("station.lockedDescription"),
    }
  }
  if (live.refusalCode !== null) {
    const action = { label: t("common.retry"), onPress: restart }
    return {
      icon: "circle-alert",
      title: unreachableTitle,
      description: t("errors.unknown"),
      action,
    }
  }
  if (live.status === "ended") {
    const action = { label: t("live.continue"), onPress: restart }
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

/** Dims the last frame and says why the picture is not live. */
export function NotLiveOverlay({
  station,
  live,
}: {
  station: Station
  live: Live
}): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  const { formatTime } = useFormatters()
  const { icon, title, description, action } = useExplanation(station, live)
  const { staleFrameAtMs } = live

  return (
    <ScrollView style={styles.overlay} contentContainerStyle={styles.content}>
      {icon ?
        <Icon name={icon} size={34} />
      : <ActivityIndicator aria-hidden size="large" color={theme.primary} />}
      <Text variant="heading" isCentered>
        {staleFrameAtMs === null ?
          title
        : t("live.notLive", { time: formatTime(staleFrameAtMs) })}
      </Text>
      {description !== undefined && (
        <Text isCentered style={styles.description}>
          {description}
        </Text>
      )}
      {action && <Button {...action} />}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, backgroundColor: MEDIA_COLORS.scrim },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingTop: 52,
    paddingBottom: SPACING.xl,
  },
  description: { maxWidth: 420, marginBottom: SPACING.xs, opacity: 0.85 },
})
