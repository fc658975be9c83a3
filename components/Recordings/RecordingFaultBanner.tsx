import type { RecordingFault, Station } from "@/api/schema"
import { Banner } from "@/components/Ui/Banner"
import type { ParseKeys } from "i18next"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

const FAULT_KEYS = {
  invalid_video: "recordings.fault.invalidVideo",
  too_large: "recordings.fault.tooLarge",
  too_long: "recordings.fault.tooLong",
  quota_exceeded: "recordings.fault.quotaExceeded",
  server_storage_full: "recordings.fault.serverStorageFull",
} as const satisfies Record<RecordingFault, ParseKeys>

/** Says why the server refused the Station's latest segment. Renders nothing otherwise. */
export function RecordingFaultBanner({
  station: { premium, recording, recordingFault },
}: {
  station: Station
}): ReactElement | null {
  const { t } = useTranslation()
  if (!premium || !recording || !recordingFault) return null
  return (
    <Banner
      tone="warning"
      icon="cloud-alert"
      title={t("recordings.fault.title")}
      description={t(FAULT_KEYS[recordingFault])}
    />
  )
}
