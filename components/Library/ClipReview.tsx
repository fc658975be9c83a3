import { useLibraryMutation } from "@/api/library"
import { Button } from "@/components/Ui/Button"
import { IconButton } from "@/components/Ui/IconButton"
import { NameForm } from "@/components/Ui/NameForm"
import { Row } from "@/components/Ui/Row"
import { Section } from "@/components/Ui/Section"
import { renameClip, deleteClip, type ComfortClip } from "@/stores/comfortClips"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useClipDuration } from "./useClipDuration"
import { useClipPlayback } from "./useClipPlayback"

interface ClipReviewProps {
  clip: ComfortClip
  onDone(): void
  onDiscarded(): void
}

/** Plays back and names a clip that has just been stored under its default name. */
export function ClipReview({
  clip,
  onDone,
  onDiscarded,
}: ClipReviewProps): ReactElement {
  const { t } = useTranslation()
  const formatClipDuration = useClipDuration()
  const { playingPath, setPlayingPath } = useClipPlayback()
  const renaming = useLibraryMutation((accountId, name: string) =>
    renameClip(accountId, clip, name),
  )
  const deletion = useLibraryMutation((accountId) =>
    deleteClip(accountId, clip),
  )
  const isPlaying = playingPath !== null

  return (
    <>
      <Section>
        <Row
          icon="check"
          iconTone="success"
          title={t("clips.recorded")}
          description={formatClipDuration(clip)}
          trailing={
            <IconButton
              icon={isPlaying ? "square" : "play"}
              label={
                isPlaying ?
                  t("comfort.stop")
                : t("clips.playNamed", { name: clip.name })
              }
              onPress={() => setPlayingPath(isPlaying ? null : clip.path)}
            />
          }
        />
      </Section>
      <NameForm
        label={t("station.nameLabel")}
        initialName={clip.name}
        submitLabel={t("common.save")}
        request={renaming}
        onSubmit={(name) => renaming.mutate(name, { onSuccess: onDone })}
      />
      <Button
        variant="secondary"
        icon="rotate-ccw"
        label={t("clips.recordAgain")}
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate(undefined, { onSuccess: onDiscarded })}
      />
    </>
  )
}
