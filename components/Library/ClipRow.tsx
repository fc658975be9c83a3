import { useLibraryMutation } from "@/api/library"
import { Button } from "@/components/Ui/Button"
import { ConfirmSheet } from "@/components/Ui/ConfirmSheet"
import { IconButton } from "@/components/Ui/IconButton"
import { IconTile } from "@/components/Ui/IconTile"
import { NameForm } from "@/components/Ui/NameForm"
import { Sheet, useSheet } from "@/components/Ui/Sheet"
import { Text } from "@/components/Ui/Text"
import { Touchable } from "@/components/Ui/Touchable"
import { deleteClip, renameClip, type ComfortClip } from "@/stores/comfortClips"
import { MIN_TOUCH_SIZE, SPACING } from "@/utils/theme"
import { useRef, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { useClipDuration } from "./useClipDuration"
import type { ClipPlayback } from "./useClipPlayback"

export function ClipRow({
  clip,
  playback,
}: {
  clip: ComfortClip
  playback: ClipPlayback
}): ReactElement {
  const { t } = useTranslation()
  const formatClipDuration = useClipDuration()
  const { open: openEditSheet, ...editSheet } = useSheet()
  const { open: openDeleteSheet, ...deleteSheet } = useSheet()
  const isDeleteRequestedRef = useRef(false)
  const renaming = useLibraryMutation((accountId, newName: string) =>
    renameClip(accountId, clip, newName),
  )
  const deletion = useLibraryMutation((accountId) =>
    deleteClip(accountId, clip),
  )
  const isPlaying = playback.playingPath === clip.path
  const { name } = clip

  function requestDeletion(): void {
    playback.setPlayingPath(null)
    isDeleteRequestedRef.current = true
    editSheet.onClose()
  }

  function confirmRequestedDeletion(): void {
    if (isDeleteRequestedRef.current) openDeleteSheet()
    isDeleteRequestedRef.current = false
  }

  return (
    <>
      <View style={styles.row}>
        <Touchable
          label={isPlaying ? t("comfort.stop") : t("clips.playNamed", { name })}
          onPress={() => playback.setPlayingPath(isPlaying ? null : clip.path)}
          style={styles.playButton}
        >
          <IconTile
            icon={isPlaying ? "square" : "play"}
            tone={isPlaying ? "success" : "primary"}
          />
        </Touchable>
        <View style={styles.labels}>
          <Text variant="label">{name}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {formatClipDuration(clip)}
          </Text>
        </View>
        <IconButton
          icon="ellipsis"
          label={t("clips.editNamed", { name })}
          onPress={openEditSheet}
        />
      </View>
      <Sheet
        {...editSheet}
        onDismissed={confirmRequestedDeletion}
        title={t("clips.editTitle")}
      >
        <NameForm
          label={t("station.nameLabel")}
          initialName={name}
          submitLabel={t("common.save")}
          request={renaming}
          onSubmit={(newName) =>
            renaming.mutate(newName, { onSuccess: editSheet.onClose })
          }
        />
        <Button
          variant="destructive"
          icon="trash-2"
          label={t("common.delete")}
          onPress={requestDeletion}
        />
      </Sheet>
      <ConfirmSheet
        {...deleteSheet}
        title={t("clips.deleteTitle", { name })}
        description={t("library.deleteDescription")}
        confirmLabel={t("common.delete")}
        isPending={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate()}
      />
    </>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  playButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  labels: { flex: 1 },
})
