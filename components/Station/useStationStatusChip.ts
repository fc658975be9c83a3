import type { Station } from "@/api/schema"
import type { ChipProps } from "@/components/Ui/Chip"
import { useSocketStatus } from "@/components/Viewer/viewerContext"
import type { TFunction } from "i18next"
import { useTranslation } from "react-i18next"

/** Returns the status that the server reported as a chip. */
export function getStationStatusChip(
  station: Pick<Station, "status" | "locked">,
  t: TFunction,
): ChipProps {
  if (station.locked) return { icon: "lock", label: t("status.locked") }
  switch (station.status) {
    case "online":
      return { dotColor: "success", label: t("status.online") }
    case "reconnecting":
      return {
        tone: "warning",
        icon: "refresh-cw",
        label: t("status.reconnecting"),
      }
    case "camera_unavailable":
      return {
        tone: "warning",
        icon: "video-off",
        label: t("status.cameraUnavailable"),
      }
    case "offline":
      return { tone: "error", icon: "cloud-off", label: t("status.offline") }
  }
}

/** Returns a Station's status as a chip. A cached status is never shown as current. */
export function useStationStatusChip(station: Station): ChipProps {
  const { t } = useTranslation()
  const socketStatus = useSocketStatus()

  if (socketStatus === "connecting")
    return { icon: "loader", label: t("status.connecting") }
  if (socketStatus !== "open")
    return { icon: "wifi-off", label: t("status.noConnection") }
  return getStationStatusChip(station, t)
}
