import { useSavedClips } from "@/api/recordings"
import { SavedClipRow } from "@/components/Recordings/SavedClipRow"
import { ErrorNotice } from "@/components/Ui/ErrorNotice"
import { StackHeader } from "@/components/Ui/Header"
import { Notice } from "@/components/Ui/Notice"
import { ScreenFrame, useScreenContentStyle } from "@/components/Ui/Screen"
import { Skeleton } from "@/components/Ui/Skeleton"
import { useRefreshControl } from "@/components/Ui/useRefreshControl"
import { RADIUS, SPACING } from "@/utils/theme"
import { useNow } from "@/utils/useNow"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, StyleSheet } from "react-native"
import type { ScreenProps } from "../navigation/routes"

export function SavedClipsScreen({
  navigation,
}: ScreenProps<"SavedClips">): ReactElement {
  const { t } = useTranslation()
  const nowMs = useNow(60_000)
  const contentStyle = useScreenContentStyle()
  const { data: clips, error, refetch } = useSavedClips()
  const refreshControl = useRefreshControl(refetch)

  function renderEmptyState(): ReactElement {
    if (clips) {
      return (
        <Notice
          icon="clapperboard"
          title={t("savedClips.emptyTitle")}
          description={t("savedClips.emptyDescription")}
        />
      )
    }
    if (!error) return <Skeleton style={styles.skeleton} />
    return (
      <ErrorNotice
        title={t("savedClips.errorTitle")}
        error={error}
        onRetry={refetch}
      />
    )
  }

  return (
    <ScreenFrame header={<StackHeader title={t("savedClips.title")} />}>
      <FlatList
        data={clips}
        renderItem={({ item: clip }) => (
          <SavedClipRow
            clip={clip}
            nowMs={nowMs}
            onPress={() =>
              navigation.navigate("SavedClip", { clipId: clip.id })
            }
          />
        )}
        ListEmptyComponent={renderEmptyState()}
        contentContainerStyle={[contentStyle, styles.list]}
        refreshControl={refreshControl}
      />
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  skeleton: { height: 88, borderRadius: RADIUS.card },
})
