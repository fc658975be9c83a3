import type { UploadSegment } from "@/monitoring/recording/SegmentUploader"
import { getServices } from "@/services/services"
import { uploadFile } from "@/services/uploadFile"
import { handleUnauthorized } from "./client"
import { ApiError, type ApiErrorCode } from "./errors"
import type { ErrorResponse } from "./schema"

/** A retry would be refused too. The server tells the owner through `recordingFault`. */
const FINAL_ERROR_CODES: ApiErrorCode[] = [
  "invalid_request",
  "invalid_video",
  "video_too_long",
  "payload_too_large",
  "quota_exceeded",
  "premium_required",
]

/** A body without a code comes from a proxy or a captive portal. */
function parseErrorCode(body: string): ApiErrorCode {
  try {
    return (JSON.parse(body) as Partial<ErrorResponse>).code ?? "unreachable"
  } catch {
    return "unreachable"
  }
}

export function createSegmentUpload(
  stationId: string,
  token: string,
): UploadSegment {
  return async ({ id, path, startedAtMs }, signal) => {
    const query = `startedAtMs=${startedAtMs}&sentAtMs=${Date.now()}`
    const { status, body } = await uploadFile(path, {
      url: `${getServices().serverUrl}/stations/${stationId}/recordings/${id}?${query}`,
      headers: { Authorization: `Bearer ${token}` },
      signal,
    })
    if (status === 204) return
    const code = parseErrorCode(body)
    if (code === "unauthorized") handleUnauthorized("station", token)
    if (!FINAL_ERROR_CODES.includes(code)) throw new ApiError(code)
  }
}
