import { useComfortClips } from "@/api/library"
import { Banner } from "@/components/Ui/Banner"
import { Button } from "@/components/Ui/Button"
import { ErrorNotice } from "@/components/Ui/ErrorNotice"
import { Notice } from "@/components/Ui/Notice"
import { useScreenContentStyle } from "@/components/Ui/Screen"
import { Section } from "@/components/Ui/Section"
import { SidebarLayout } from "@/components/Ui/SidebarLayout"
import { Skeleton } from "@/components/Ui/Skeleton"
import { MAX_CLIP_COUNT } from "@/stores/comfortClips"
import { RADIUS } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet } from "react-native"
import { ClipRow } from "./ClipRow"
import { useClipPlayback } from "./useClipPlayback"

export function ClipList({
  onRecordClip,
}: {
  onRecordClip(): void
}): ReactElement {
  const { t } = useTranslation()
  const contentStyle = useScreenContentStyle("wide")
  const playback = useClipPlayback()
  const { data: clips, error, refetch } = useComfortClips()
  const recordButton = (
    <Button icon="mic" label={t("clips.record")} onPress={onRecordClip} />
  )

  function renderContent(): ReactElement {
    if (error)
      return (
        <ErrorNotice
          title={t("library.errorTitle")}
          error={error}
          onRetry={refetch}
        />
      )
    if (!clips) return <Skeleton style={styles.skeleton} />
    if (clips.length === 0) {
      return (
        <Notice
          icon="music"
          title={t("clips.emptyTitle")}
          description={t("clips.emptyDescription")}
        >
          {recordButton}
        </Notice>
      )
    }
    return (
      <SidebarLayout
        sidebar={
          clips.length < MAX_CLIP_COUNT ?
            recordButton
          : <Banner
              tone="neutral"
              icon="info"
              title={t("clips.limit", { count: MAX_CLIP_COUNT })}
            />
        }
      >
        <Section footer={t("clips.footer")}>
          {clips.map((clip) => (
            <ClipRow key={clip.id} clip={clip} playback={playback} />
          ))}
        </Section>
      </SidebarLayout>
    )
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    >
      {renderContent()}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  skeleton: { height: 130, borderRadius: RADIUS.card },
})
