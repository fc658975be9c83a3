import { useDeleteClip, useSavedClips } from "@/api/recordings"
import { useStation } from "@/api/stations"
import { SavedClipPlayer } from "@/components/Recordings/SavedClipPlayer"
import { ConfirmSheet } from "@/components/Ui/ConfirmSheet"
import { ErrorNotice } from "@/components/Ui/ErrorNotice"
import { StackHeader } from "@/components/Ui/Header"
import { IconButton } from "@/components/Ui/IconButton"
import { Notice } from "@/components/Ui/Notice"
import { Screen } from "@/components/Ui/Screen"
import { useSheet } from "@/components/Ui/Sheet"
import { Skeleton } from "@/components/Ui/Skeleton"
import { RADIUS } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import type { ScreenProps } from "../navigation/routes"

export function SavedClipScreen({
  navigation,
  route,
}: ScreenProps<"SavedClip">): ReactElement {
  const { t } = useTranslation()
  const { data: clips, error, isFetching, refetch } = useSavedClips()
  const clip = clips?.find(({ id }) => id === route.params.clipId)
  const stationName = useStation(clip?.stationId ?? "")?.name
  const deletion = useDeleteClip()
  const { open: openDeleteSheet, ...deleteSheet } = useSheet()

  function renderContent(): ReactElement | null {
    if (clip) return <SavedClipPlayer key={clip.id} clip={clip} />
    if (!deletion.isIdle) return null
    if (isFetching) return <Skeleton style={styles.skeleton} />
    if (error) {
      return (
        <ErrorNotice
          title={t("savedClips.errorTitle")}
          error={error}
          onRetry={refetch}
        />
      )
    }
    return (
      <Notice
        icon="clapperboard"
        title={t("savedClips.missingTitle")}
        description={t("errors.notFound")}
      />
    )
  }

  const header = (
    <StackHeader title={stationName ?? t("savedClips.title")}>
      {clip && (
        <IconButton
          icon="trash-2"
          label={t("common.delete")}
          onPress={openDeleteSheet}
        />
      )}
    </StackHeader>
  )
  return (
    <Screen header={header} width="wide">
      {renderContent()}
      <ConfirmSheet
        {...deleteSheet}
        title={t("savedClips.deleteTitle")}
        description={t("savedClips.deleteDescription")}
        confirmLabel={t("common.delete")}
        isPending={deletion.isPending}
        error={deletion.error}
        onConfirm={() =>
          clip &&
          deletion.mutate(clip, { onSuccess: () => navigation.goBack() })
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  skeleton: { height: 200, borderRadius: RADIUS.card },
})
