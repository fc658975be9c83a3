import { Chip, type ChipProps } from "@/components/Ui/Chip"
import type { ConnectionStatus } from "@/streaming/viewer/ConnectionStatusMachine"
import { useAnnouncement } from "@/utils/useAnnouncement"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

export function LiveBadge({
  status,
  stationName,
}: {
  status: ConnectionStatus
  /** Announced with the status, on a screen that has several badges. */
  stationName?: string
}): ReactElement {
  const { t } = useTranslation()
  const chips: Record<ConnectionStatus, ChipProps> = {
    connecting: { icon: "loader", label: t("status.connecting") },
    connected: { dotColor: "success", label: t("status.connectedLive") },
    reconnecting: {
      tone: "warning",
      icon: "refresh-cw",
      label: t("status.reconnecting"),
    },
    offline: { tone: "error", icon: "cloud-off", label: t("status.offline") },
    ended: { tone: "neutral", icon: "circle-stop", label: t("status.ended") },
  }
  const { label } = chips[status]
  useAnnouncement(stationName ? `${stationName}, ${label}` : label)
  return (
    <View role="status" style={styles.badge}>
      <Chip {...chips[status]} />
    </View>
  )
}

const styles = StyleSheet.create({ badge: { flexShrink: 1 } })
