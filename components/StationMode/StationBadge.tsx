import type { SocketStatus } from "@/api/SocketClient"
import { Chip, type ChipProps } from "@/components/Ui/Chip"
import type { CameraStatus } from "@/monitoring/CameraSupervisor"
import { useAnnouncement } from "@/utils/useAnnouncement"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

interface StationBadgeProps {
  socketStatus: SocketStatus
  cameraStatus: CameraStatus
  isLocked: boolean
}

export function StationBadge({
  socketStatus,
  cameraStatus,
  isLocked,
}: StationBadgeProps): ReactElement {
  const { t } = useTranslation()

  function getChip(): ChipProps {
    if (cameraStatus === "unavailable") {
      return {
        tone: "warning",
        icon: "video-off",
        label: t("status.cameraUnavailable"),
      }
    }
    if (socketStatus === "unreachable") {
      return {
        tone: "warning",
        icon: "refresh-cw",
        label: t("status.reconnecting"),
      }
    }
    if (socketStatus !== "open" || cameraStatus !== "running") {
      return { icon: "loader", label: t("status.connecting") }
    }
    if (isLocked) return { icon: "lock", label: t("status.locked") }
    return { dotColor: "success", label: t("status.connected") }
  }

  const chip = getChip()
  useAnnouncement(chip.label)
  return (
    <View role="status" style={styles.badge}>
      <Chip {...chip} />
    </View>
  )
}

const styles = StyleSheet.create({ badge: { flexShrink: 1 } })
