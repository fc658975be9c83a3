import type { Station } from "@/api/schema"
import { Footnote } from "@/components/Ui/Footnote"
import { useWakeLock } from "@/media/useWakeLock"
import { SPACING } from "@/utils/theme"
import { useIsLargeText } from "@/utils/useIsLargeText"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native"
import { FleetTile } from "./FleetTile"
import { computeTileSize, TILE_GAP, type Size } from "./tileSize"

const MARGIN = SPACING.lg

interface FleetGridProps {
  stations: Station[]
  onWatch(stationId: string): void
}

/** Watches every one of `stations` for as long as it is mounted. */
export function FleetGrid({ stations, onWatch }: FleetGridProps): ReactElement {
  const { t } = useTranslation()
  const isLargeText = useIsLargeText()
  const window = useWindowDimensions()
  const [viewport, setViewport] = useState<Size>(window)
  const tileSize = computeTileSize(stations.length, {
    width: viewport.width - 2 * MARGIN,
    height: viewport.height - MARGIN,
  })
  useWakeLock()

  return (
    <ScrollView
      contentContainerStyle={styles.grid}
      onLayout={({ nativeEvent: { layout } }) => {
        // A browser reports a size of 0 while Live covers this screen.
        if (layout.width > 0) setViewport(layout)
      }}
    >
      {stations.map((station) => (
        <FleetTile
          key={station.id}
          station={station}
          size={tileSize}
          onWatch={() => onWatch(station.id)}
        />
      ))}
      {isLargeText && (
        <View style={styles.hint}>
          <Footnote icon="volume-x" text={t("fleet.hint")} isCentered />
        </View>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    alignContent: "center",
    gap: TILE_GAP,
    paddingBottom: MARGIN,
  },
  hint: { width: "100%", paddingHorizontal: MARGIN },
})
