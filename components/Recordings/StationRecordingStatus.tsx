import type { Station } from "@/api/schema"
import { Banner } from "@/components/Ui/Banner"
import type { CloudRecorderState } from "@/monitoring/recording/CloudRecorder"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { RecordingFaultBanner } from "./RecordingFaultBanner"

interface StationRecordingStatusProps extends CloudRecorderState {
  station: Station
}

/** Tells anyone in the room that the Station is recording, and the owner why it is failing. */
export function StationRecordingStatus({
  station,
  isRecording,
  failure,
}: StationRecordingStatusProps): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      {isRecording && (
        <Banner tone="error" icon="circle-dot" title={t("recordings.active")} />
      )}
      {failure ?
        <Banner
          tone="warning"
          icon="cloud-alert"
          title={t("recordings.fault.title")}
          description={
            failure === "storage_full" ?
              t("errors.storageFull")
            : t("recordings.fault.recorder")
          }
        />
      : <RecordingFaultBanner station={station} />}
    </>
  )
}
