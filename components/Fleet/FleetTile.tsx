import type { Station } from "@/api/schema"
import { LiveBadge } from "@/components/Live/LiveBadge"
import { useOpenSession } from "@/components/Live/useLiveSession"
import { BatteryChip } from "@/components/Station/BatteryChip"
import { Chip } from "@/components/Ui/Chip"
import { Touchable } from "@/components/Ui/Touchable"
import { AudioOutput } from "@/media/AudioOutput"
import { VideoView } from "@/media/VideoView"
import type { LiveSession } from "@/streaming/viewer/LiveSession"
import { MEDIA_COLORS, RADIUS, SPACING, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { useStore } from "zustand"
import { TileExplanation } from "./TileExplanation"
import type { Size } from "./tileSize"

interface FleetTileProps {
  station: Station
  size: Size
  onWatch(): void
}

/** One Station's muted picture. It grows beyond `size.height` if its text needs the room. */
export function FleetTile({ size, ...props }: FleetTileProps): ReactElement {
  const theme = useTheme()
  const session = useOpenSession(props.station.id, "tile")
  return (
    <View
      role="group"
      aria-label={props.station.name}
      style={[
        styles.tile,
        { width: size.width, minHeight: size.height },
        { borderColor: theme.outlineVariant },
      ]}
    >
      {session && <TileContent {...props} session={session} />}
    </View>
  )
}

function TileContent({
  station,
  session,
  onWatch,
}: Omit<FleetTileProps, "size"> & { session: LiveSession }): ReactElement {
  const { t } = useTranslation()
  const state = useStore(session.store)
  const { status, videoStream, audioStream, isVideoOnly } = state
  const isConnected = status === "connected"

  return (
    <>
      {videoStream && <VideoView stream={videoStream} fit="contain" />}
      {/* A phone would play the audio that Live negotiated until the Station stops it. */}
      {audioStream && isVideoOnly && (
        <AudioOutput stream={audioStream} isMuted />
      )}
      {!isConnected && <View style={styles.scrim} />}
      <Touchable
        label={t("home.watch", { name: station.name })}
        onPress={onWatch}
        style={StyleSheet.absoluteFill}
        pressedStyle={styles.pressed}
      />
      <View style={styles.chips}>
        <LiveBadge status={status} stationName={station.name} />
      </View>
      {!isConnected && (
        <TileExplanation station={station} live={{ ...state, session }} />
      )}
      <View style={styles.chips}>
        <Chip label={station.name} />
        {station.lastHeartbeat !== null && <BatteryChip battery={station} />}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  tile: {
    justifyContent: "space-between",
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADIUS.card,
    backgroundColor: MEDIA_COLORS.backdrop,
  },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: MEDIA_COLORS.scrim },
  pressed: { backgroundColor: "rgba(255, 255, 255, 0.16)" },
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: SPACING.xs,
    padding: SPACING.sm,
    pointerEvents: "none",
  },
})
