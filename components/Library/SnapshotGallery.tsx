import { useSnapshots } from "@/api/library"
import { DarkTheme } from "@/components/Ui/DarkTheme"
import { DayHeading } from "@/components/Ui/DayHeading"
import { ErrorNotice } from "@/components/Ui/ErrorNotice"
import { Notice } from "@/components/Ui/Notice"
import { useScreenContentStyle } from "@/components/Ui/Screen"
import { Skeleton } from "@/components/Ui/Skeleton"
import { Text } from "@/components/Ui/Text"
import { Touchable } from "@/components/Ui/Touchable"
import { useRefreshControl } from "@/components/Ui/useRefreshControl"
import type { Snapshot } from "@/stores/snapshots"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { MEDIA_COLORS, RADIUS, SPACING, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native"
import { groupSnapshotRows, type SnapshotRow } from "./snapshotRows"
import { StoredImage } from "./StoredImage"

const TARGET_TILE_WIDTH = 240
const COLUMN_COUNT_RANGE = { min: 2, max: 5 }

interface SnapshotGalleryProps {
  onOpenSnapshot(snapshotId: string): void
}

function SnapshotTile({
  snapshot,
  onPress,
}: {
  snapshot: Snapshot
  onPress(): void
}): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  const time = useFormatters().formatTime(snapshot.takenAtMs)
  return (
    <Touchable
      label={t("snapshots.takenAt", { time })}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: theme.surfaceContainer }]}
    >
      <StoredImage path={snapshot.path} fit="cover" />
      <DarkTheme>
        <View style={styles.time}>
          <Text variant="tab" maxFontSizeMultiplier={1.3} isTabular>
            {time}
          </Text>
        </View>
      </DarkTheme>
    </Touchable>
  )
}

/** The account's snapshots by day. Only the rows near the viewport load their images. */
export function SnapshotGallery({
  onOpenSnapshot,
}: SnapshotGalleryProps): ReactElement {
  const { t } = useTranslation()
  const contentStyle = useScreenContentStyle("wide")
  const { data: snapshots, error, refetch } = useSnapshots()
  const refreshControl = useRefreshControl(refetch)
  const fittingCount = Math.floor(
    useWindowDimensions().width / TARGET_TILE_WIDTH,
  )
  const columnCount = Math.min(
    COLUMN_COUNT_RANGE.max,
    Math.max(COLUMN_COUNT_RANGE.min, fittingCount),
  )

  function renderRow({ item: row }: { item: SnapshotRow }): ReactElement {
    if (row.type === "day") {
      return (
        <View style={styles.day}>
          <DayHeading dayMs={row.dayMs} />
        </View>
      )
    }
    return (
      <View style={styles.row}>
        {row.snapshots.map((snapshot) => (
          <View
            key={snapshot.id}
            style={[styles.cell, { width: `${100 / columnCount}%` }]}
          >
            <SnapshotTile
              snapshot={snapshot}
              onPress={() => onOpenSnapshot(snapshot.id)}
            />
          </View>
        ))}
      </View>
    )
  }

  return (
    <FlatList
      data={groupSnapshotRows(snapshots ?? [], columnCount)}
      renderItem={renderRow}
      windowSize={5}
      refreshControl={refreshControl}
      // A virtualized list measures its rows, and a container gap would offset the measurements.
      contentContainerStyle={[contentStyle, styles.content]}
      ListEmptyComponent={
        error ?
          <ErrorNotice
            title={t("library.errorTitle")}
            error={error}
            onRetry={refetch}
          />
        : snapshots ?
          <Notice
            icon="camera"
            title={t("snapshots.emptyTitle")}
            description={t("snapshots.emptyDescription")}
          />
        : <Skeleton style={styles.skeleton} />
      }
    />
  )
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  day: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  row: { flexDirection: "row", marginHorizontal: -SPACING.xs },
  cell: { padding: SPACING.xs },
  tile: {
    aspectRatio: 4 / 3,
    alignItems: "flex-start",
    justifyContent: "flex-end",
    borderRadius: RADIUS.field,
    overflow: "hidden",
  },
  time: {
    margin: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.full,
    backgroundColor: MEDIA_COLORS.control,
  },
  skeleton: { height: 130 },
})
