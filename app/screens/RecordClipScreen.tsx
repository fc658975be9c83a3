import { useComfortClips, useLibraryMutation } from "@/api/library"
import { useErrorMessage } from "@/api/useErrorMessage"
import { ClipRecorderPanel } from "@/components/Library/ClipRecorderPanel"
import { ClipReview } from "@/components/Library/ClipReview"
import { Button } from "@/components/Ui/Button"
import { StackHeader } from "@/components/Ui/Header"
import { Notice } from "@/components/Ui/Notice"
import { Screen } from "@/components/Ui/Screen"
import type { EncodedClip } from "@/media/captureTypes"
import { saveClip } from "@/stores/comfortClips"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { ScreenProps } from "../navigation/routes"

export function RecordClipScreen({
  navigation,
}: ScreenProps<"RecordClip">): ReactElement {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  const clipCount = useComfortClips().data?.length ?? 0
  // Stored as soon as the recording stops, so that leaving the screen cannot lose it.
  const saving = useLibraryMutation((accountId, recording: EncodedClip) =>
    saveClip(
      accountId,
      t("clips.defaultName", { index: clipCount + 1 }),
      recording,
    ),
  )

  function renderContent(): ReactElement {
    if (saving.isSuccess) {
      return (
        <ClipReview
          clip={saving.data}
          onDone={navigation.goBack}
          onDiscarded={saving.reset}
        />
      )
    }
    if (saving.isError) {
      return (
        <Notice
          icon="circle-alert"
          tone="warning"
          title={t("clips.saveFailed")}
          description={getErrorMessage(saving.error)}
        >
          <Button
            icon="refresh-cw"
            label={t("common.retry")}
            onPress={() => saving.mutate(saving.variables)}
          />
        </Notice>
      )
    }
    return <ClipRecorderPanel onRecorded={saving.mutate} />
  }

  return (
    <Screen header={<StackHeader title={t("clips.record")} />}>
      {renderContent()}
    </Screen>
  )
}
