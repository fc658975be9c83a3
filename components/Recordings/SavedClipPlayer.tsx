import { fetchClipUrl } from "@/api/recordings"
import type { Clip } from "@/api/schema"
import { Button } from "@/components/Ui/Button"
import { Card } from "@/components/Ui/Card"
import { Footnote } from "@/components/Ui/Footnote"
import { SidebarLayout } from "@/components/Ui/SidebarLayout"
import { useErrorToast } from "@/components/Ui/Toast"
import { shareDownload } from "@/services/shareDownload"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { SPACING } from "@/utils/theme"
import { useNow } from "@/utils/useNow"
import { useMutation, useQueryClient } from "@tanstack/react-query"
import dayjs from "dayjs"
import { useEffect, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import { useTranslation } from "react-i18next"
import { ClipProgress } from "./ClipProgress"
import { PlaybackStage } from "./PlaybackStage"
import { PlayButton } from "./PlayButton"
import { usePlayback } from "./usePlayback"
import { useTransportDirection } from "./useTransportDirection"

/** Plays and shares one saved clip. Key it by the clip's id. */
export function SavedClipPlayer({ clip }: { clip: Clip }): ReactElement {
  const { t } = useTranslation()
  const { formatDay } = useFormatters()
  const nowMs = useNow(60_000)
  const queryClient = useQueryClient()
  const showErrorToast = useErrorToast()
  const flexDirection = useTransportDirection()
  const { id, startMs, endMs } = clip
  const { playback, views } = usePlayback((_, isRenewed) =>
    fetchClipUrl(queryClient, clip, isRenewed),
  )
  const sharing = useMutation({
    mutationFn: async () =>
      shareDownload(
        await fetchClipUrl(queryClient, clip),
        `Sunpatch-${dayjs(startMs).format("YYYY-MM-DD-HH-mm-ss")}.mp4`,
      ),
    onError: showErrorToast,
  })

  useEffect(() => {
    playback.setSegments([{ id, startMs, endMs }])
    playback.seek(startMs)
    playback.play()
  }, [playback, id, startMs, endMs])

  const sidebar = (
    <>
      <Card style={[styles.controls, { flexDirection }]}>
        <PlayButton playback={playback} />
        <ClipProgress playback={playback} bounds={{ startMs, endMs }} />
      </Card>
      <Footnote icon="calendar" text={formatDay(startMs, nowMs)} isCentered />
      <Button
        icon="share"
        label={t("common.share")}
        isLoading={sharing.isPending}
        onPress={() => {
          playback.pause()
          sharing.mutate()
        }}
      />
    </>
  )
  return (
    <SidebarLayout sidebar={sidebar}>
      <PlaybackStage playback={playback} views={views} />
    </SidebarLayout>
  )
}

const styles = StyleSheet.create({
  controls: {
    alignItems: "center",
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
})
