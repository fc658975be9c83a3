import { useStationPicture } from "@/api/pictures"
import type { Station } from "@/api/schema"
import { RoomScene } from "@/components/Illustrations/RoomScene"
import { Chip } from "@/components/Ui/Chip"
import { DarkTheme } from "@/components/Ui/DarkTheme"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { SPACING } from "@/utils/theme"
import { useNow } from "@/utils/useNow"
import { Image } from "expo-image"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { BatteryChip } from "./BatteryChip"
import { useStationStatusChip } from "./useStationStatusChip"

/** A Station's latest picture, with its time, under the status and the battery. */
export function StationPreview({
  station,
}: {
  station: Station
}): ReactElement {
  const { t } = useTranslation()
  const { formatDateTime } = useFormatters()
  const nowMs = useNow(60_000)
  const picture = useStationPicture(station.id)
  const statusChip = useStationStatusChip(station)

  return (
    <View style={styles.preview}>
      {picture ?
        <Image
          source={{ uri: picture.uri }}
          accessibilityLabel=""
          cachePolicy="none"
          transition={200}
          style={StyleSheet.absoluteFill}
        />
      : <RoomScene />}
      <DarkTheme>
        <View style={styles.chips}>
          <Chip {...statusChip} />
          {station.lastHeartbeat !== null && <BatteryChip battery={station} />}
        </View>
        {picture && (
          <View style={styles.chips}>
            <Chip
              label={t("home.pictureFrom", {
                time: formatDateTime(picture.takenAtMs, nowMs),
              })}
            />
          </View>
        )}
      </DarkTheme>
    </View>
  )
}

const styles = StyleSheet.create({
  preview: {
    aspectRatio: 16 / 9,
    justifyContent: "space-between",
    padding: SPACING.md,
  },
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
})
