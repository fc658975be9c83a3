import type { Station, Timeline } from "@/api/schema"
import { Notice } from "@/components/Ui/Notice"
import { Section } from "@/components/Ui/Section"
import { isRecordingEnabled } from "@/monitoring/recording/CloudRecorder"
import { useNow } from "@/utils/useNow"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { getMissingReason } from "./eventRecording"
import { MISSING_REASONS, type Message } from "./missingReasons"
import { RecordingSwitchRow } from "./RecordingSwitchRow"

const EMPTY_MESSAGE: Message = {
  icon: "film",
  titleKey: "recordings.empty.title",
  descriptionKey: "recordings.empty.description",
}

interface NoRecordingsNoticeProps {
  station: Station
  timeline: Timeline
  eventTimeMs: number | undefined
}

/** The empty state of a Station that has no recording on any day. */
export function NoRecordingsNotice({
  station,
  timeline,
  eventTimeMs,
}: NoRecordingsNoticeProps): ReactElement {
  const { t } = useTranslation()
  const nowMs = useNow(60_000)
  // Switching recording on here does not bring an earlier Event's recording.
  const [wasRecording] = useState(station.recording)

  function getMessage(): Message {
    if (eventTimeMs !== undefined && wasRecording === station.recording)
      return MISSING_REASONS[
        getMissingReason(station, timeline, eventTimeMs, nowMs)
      ]
    return isRecordingEnabled(station) ?
        MISSING_REASONS.uploading
      : EMPTY_MESSAGE
  }

  const { icon, titleKey, descriptionKey } = getMessage()
  return (
    <Notice icon={icon} title={t(titleKey)} description={t(descriptionKey)}>
      <Section>
        <RecordingSwitchRow station={station} />
      </Section>
    </Notice>
  )
}
