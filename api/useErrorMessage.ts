import { StorageFullError } from "@/services/fileStoreTypes"
import { ClipLimitError, MAX_CLIP_COUNT } from "@/stores/comfortClips"
import { useTranslation } from "react-i18next"
import { convertToApiError, type ApiErrorCode } from "./errors"

const MESSAGE_KEYS = {
  timeout: "errors.timeout",
  unreachable: "errors.unreachable",
  invalid_email: "errors.invalidEmail",
  invalid_code: "errors.invalidCode",
  invalid_pairing_code: "errors.invalidPairingCode",
  station_limit_reached: "errors.stationLimitReached",
  mail_unavailable: "errors.mailUnavailable",
  premium_required: "errors.premiumRequired",
  schedule_limit_reached: "schedules.errors.limit",
  pet_limit_reached: "errors.petLimitReached",
  clip_limit_reached: "errors.clipLimitReached",
  quota_exceeded: "recordings.fault.quotaExceeded",
  server_storage_full: "recordings.fault.serverStorageFull",
  recording_unavailable: "savedClips.unavailable",
  not_found: "errors.notFound",
} as const satisfies Partial<Record<ApiErrorCode, string>>

/** Returns a function that translates a failed request or file operation into the owner's words. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation()
  return (error) => {
    if (error instanceof StorageFullError) return t("errors.storageFull")
    if (error instanceof ClipLimitError)
      return t("clips.limit", { count: MAX_CLIP_COUNT })
    const { code, retryAfterSec } = convertToApiError(error)
    if (code === "rate_limited") {
      const count = Math.max(1, Math.ceil((retryAfterSec ?? 0) / 60))
      return t("errors.rateLimited", { count })
    }
    return code in MESSAGE_KEYS ?
        t(MESSAGE_KEYS[code as keyof typeof MESSAGE_KEYS])
      : t("errors.unknown")
  }
}
