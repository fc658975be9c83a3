import { useLibraryMutation } from "@/api/library"
import { useStation } from "@/api/stations"
import { Button } from "@/components/Ui/Button"
import { ConfirmSheet } from "@/components/Ui/ConfirmSheet"
import { IconButton } from "@/components/Ui/IconButton"
import { useSheet } from "@/components/Ui/Sheet"
import { Text } from "@/components/Ui/Text"
import { useErrorToast } from "@/components/Ui/Toast"
import { ZoomView } from "@/components/Ui/ZoomView"
import { shareFile } from "@/services/shareFile"
import { deleteSnapshot, type Snapshot } from "@/stores/snapshots"
import { useLocale } from "@/utils/i18n/i18n"
import { isRightToLeft } from "@/utils/i18n/locales"
import { useFormatters } from "@/utils/i18n/useFormatters"
import {
  CONTENT_WIDTH,
  MEDIA_COLORS,
  SPACING,
  useIsPhoneLandscape,
} from "@/utils/theme"
import { useNow } from "@/utils/useNow"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { SafeAreaView } from "react-native-safe-area-context"
import { StoredImage } from "./StoredImage"

interface SnapshotViewerProps {
  snapshot: Snapshot
  newerSnapshot: Snapshot | undefined
  olderSnapshot: Snapshot | undefined
  onShow(snapshot: Snapshot): void
  onClose(): void
}

function getSharedName({ takenAtMs }: Snapshot): string {
  return `Sunpatch-${new Date(takenAtMs).toISOString().replace(/[:.]/g, "-")}.jpg`
}

export function SnapshotViewer({
  snapshot,
  newerSnapshot,
  olderSnapshot,
  onShow,
  onClose,
}: SnapshotViewerProps): ReactElement {
  const { t } = useTranslation()
  const { formatDateTime } = useFormatters()
  const time = formatDateTime(snapshot.takenAtMs, useNow(60_000))
  const stationName = useStation(snapshot.stationId)?.name
  const olderDirection = isRightToLeft(useLocale()) ? "right" : "left"
  const isPhoneLandscape = useIsPhoneLandscape()
  const showErrorToast = useErrorToast()
  const { open: openDeleteSheet, ...deleteSheet } = useSheet()
  const deletion = useLibraryMutation(() => deleteSnapshot(snapshot))

  function showSnapshot(other: Snapshot | undefined): void {
    if (other) onShow(other)
  }

  function handleDeleted(): void {
    deleteSheet.onClose()
    const nextSnapshot = olderSnapshot ?? newerSnapshot
    if (nextSnapshot) onShow(nextSnapshot)
    else onClose()
  }

  const controls = (
    <>
      <IconButton
        icon="chevron-left"
        label={t("snapshots.newer")}
        isDisabled={!newerSnapshot}
        onPress={() => showSnapshot(newerSnapshot)}
      />
      <View style={!isPhoneLandscape && styles.fill}>
        <Button
          icon="share"
          label={t("common.share")}
          onPress={() =>
            void shareFile(snapshot.path, getSharedName(snapshot)).catch(
              showErrorToast,
            )
          }
        />
      </View>
      <IconButton
        icon="chevron-right"
        label={t("snapshots.older")}
        isDisabled={!olderSnapshot}
        onPress={() => showSnapshot(olderSnapshot)}
      />
    </>
  )

  return (
    <SafeAreaView style={styles.viewer}>
      <View style={[styles.bar, isPhoneLandscape && styles.compactBar]}>
        <IconButton icon="x" label={t("common.close")} onPress={onClose} />
        <View style={styles.fill}>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
            {stationName ?? t("snapshots.take")}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {time}
          </Text>
        </View>
        {isPhoneLandscape && controls}
        <IconButton
          icon="trash-2"
          label={t("common.delete")}
          onPress={openDeleteSheet}
        />
      </View>
      <View
        accessible
        role="img"
        aria-label={t("snapshots.takenAt", { time })}
        style={styles.fill}
      >
        <ZoomView
          key={snapshot.id}
          onSwipe={(direction) =>
            showSnapshot(
              direction === olderDirection ? olderSnapshot : newerSnapshot,
            )
          }
        >
          <StoredImage path={snapshot.path} fit="contain" />
        </ZoomView>
      </View>
      {!isPhoneLandscape && (
        <View style={[styles.bar, styles.footer]}>{controls}</View>
      )}
      <ConfirmSheet
        {...deleteSheet}
        title={t("snapshots.deleteTitle")}
        description={t("library.deleteDescription")}
        confirmLabel={t("common.delete")}
        isPending={deletion.isPending}
        error={deletion.error}
        onConfirm={() =>
          deletion.mutate(undefined, { onSuccess: handleDeleted })
        }
      />
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: MEDIA_COLORS.backdrop },
  fill: { flex: 1 },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  compactBar: { paddingVertical: SPACING.sm },
  footer: {
    width: "100%",
    maxWidth: CONTENT_WIDTH.narrow,
    alignSelf: "center",
  },
})
