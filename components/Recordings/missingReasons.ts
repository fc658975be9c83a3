import type { IconName } from "@/components/Ui/Icon"
import type { ParseKeys } from "i18next"
import type { MissingReason } from "./eventRecording"

export interface Message {
  icon: IconName
  titleKey: ParseKeys
  descriptionKey: ParseKeys
}

/** How each reason for an Event without a recording is shown. */
export const MISSING_REASONS: Record<MissingReason, Message> = {
  expired: {
    icon: "calendar-x",
    titleKey: "recordings.expired.title",
    descriptionKey: "recordings.expired.description",
  },
  off: {
    icon: "video-off",
    titleKey: "recordings.off.title",
    descriptionKey: "recordings.off.description",
  },
  uploading: {
    icon: "cloud-upload",
    titleKey: "recordings.uploading.title",
    descriptionKey: "recordings.uploading.description",
  },
  gap: {
    icon: "video-off",
    titleKey: "recordings.gap.title",
    descriptionKey: "recordings.gap.description",
  },
}
