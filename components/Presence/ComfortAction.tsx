import { useComfortClips } from "@/api/library"
import { useClipDuration } from "@/components/Library/useClipDuration"
import { LiveAction } from "@/components/Live/LiveAction"
import { Button } from "@/components/Ui/Button"
import { FieldError } from "@/components/Ui/FieldError"
import { Icon } from "@/components/Ui/Icon"
import { ButtonRow } from "@/components/Ui/Row"
import { Section } from "@/components/Ui/Section"
import { Sheet, useSheet } from "@/components/Ui/Sheet"
import { showErrorMessage } from "@/components/Ui/Toast"
import { fileStore } from "@/services/fileStore"
import type { ComfortClip } from "@/stores/comfortClips"
import { ClipSender } from "@/streaming/viewer/ClipSender"
import type { StationLink } from "@/streaming/viewer/StationLink"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { createId } from "@/utils/ids"
import { useEffect, useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

interface ComfortActionProps {
  link: StationLink
  isConnected: boolean
  onRecordClip(): void
}

/** Plays one of the account's comfort clips on the Station. */
export function ComfortAction({
  link,
  isConnected,
  onRecordClip,
}: ComfortActionProps): ReactElement {
  const { t } = useTranslation()
  const { formatPercent } = useFormatters()
  const formatClipDuration = useClipDuration()
  const { open, ...sheet } = useSheet()
  const clips = useComfortClips().data ?? []
  const [sender] = useState(() => new ClipSender(link, createId))
  const playback = useStore(sender.store)
  const isActive = playback !== null && playback.status !== "failed"
  const hasFailed = playback?.status === "failed"

  useEffect(() => sender.attach(), [sender])

  useEffect(() => {
    if (!hasFailed || sheet.isOpen) return
    showErrorMessage(t("comfort.failed"))
  }, [hasFailed, sheet.isOpen, t])

  function playClip(clip: ComfortClip): void {
    sender.play({ ...clip, readBytes: () => fileStore.readFile(clip.path) })
  }

  function getDescription({ id, durationSec }: ComfortClip): string {
    if (playback?.clipId !== id || !isActive)
      return formatClipDuration({ durationSec })
    return playback.status === "playing" ?
        t("comfort.playing")
      : t("comfort.sending", {
          percent: formatPercent(playback.sentRatio * 100),
        })
  }

  return (
    <>
      <LiveAction
        icon={isActive ? "square" : "music"}
        label={isActive ? t("comfort.stop") : t("comfort.action")}
        isActive={isActive}
        isDisabled={!isConnected && !isActive}
        onPress={isActive ? () => sender.stop() : open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={() => {
          // A failure that the sheet has shown is not repeated as a toast.
          if (hasFailed) sender.stop()
          sheet.onClose()
        }}
        title={t("clips.title")}
        description={
          clips.length > 0 ?
            t("comfort.description")
          : t("clips.emptyDescription")
        }
      >
        {hasFailed && <FieldError message={t("comfort.failed")} />}
        {clips.length === 0 ?
          <Button icon="mic" label={t("clips.record")} onPress={onRecordClip} />
        : <Section>
            {clips.map((clip) => {
              const isCurrent = isActive && playback.clipId === clip.id
              return (
                <ButtonRow
                  key={clip.id}
                  icon={isCurrent ? "volume-2" : "music"}
                  iconTone={isCurrent ? "success" : "primary"}
                  title={clip.name}
                  description={getDescription(clip)}
                  trailing={
                    <Icon name={isCurrent ? "square" : "play"} size={20} />
                  }
                  isDisabled={!isConnected && !isCurrent}
                  onPress={() => (isCurrent ? sender.stop() : playClip(clip))}
                />
              )
            })}
          </Section>
        }
      </Sheet>
    </>
  )
}
