import { isAxiosError } from "axios"
import type { ErrorCode, ErrorResponse } from "./schema"

export type ApiErrorCode = ErrorCode | "timeout" | "unreachable"

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly retryAfterSec: number | null = null,
    cause?: unknown,
  ) {
    super(`The request failed: code=${code}`, { cause })
  }
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error
  if (!isAxiosError<Partial<ErrorResponse> | undefined>(error)) {
    return new ApiError("internal_error", null, error)
  }
  // A response without a code comes from a proxy or a captive portal, not from the server.
  const body = error.response?.data
  const transportCode = error.code === "ETIMEDOUT" ? "timeout" : "unreachable"
  return new ApiError(body?.code ?? transportCode, body?.retryAfterSec, error)
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code
}
