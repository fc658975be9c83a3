import { getServices } from "@/services/services"
import { pairingActions } from "@/stores/pairing"
import { getToken, tokenActions, type Role } from "@/stores/tokens"
import axios, { type AxiosRequestConfig } from "axios"
import { convertToApiError, hasErrorCode } from "./errors"

const REQUEST_TIMEOUT_MS = 10_000

/** Forgets a token that the server has refused, which returns the device to its start screen. */
export function handleUnauthorized(role: Role, token: string): void {
  if (role === "station") pairingActions.erasePairing(token)
  else tokenActions.discardToken(role, token)
}

/** Sends the request with the token of `role`, or with none. Rejects with ApiError. */
export async function sendRequest<Response = void>(
  role: Role | "anonymous",
  config: AxiosRequestConfig,
): Promise<Response> {
  const token = role === "anonymous" ? null : getToken(role)
  try {
    const response = await axios.request<Response>({
      baseURL: getServices().serverUrl,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true, silentJSONParsing: true },
      ...config,
      headers: {
        ...config.headers,
        ...(token !== null && { Authorization: `Bearer ${token}` }),
      },
    })
    return response.data
  } catch (cause) {
    const error = convertToApiError(cause)
    if (error.code === "unauthorized" && role !== "anonymous" && token) {
      handleUnauthorized(role, token)
    }
    throw error
  }
}

/** Deletes as the owner. It also succeeds if another device or a timed-out attempt has already deleted `url`. */
export async function deleteResource(url: string): Promise<void> {
  try {
    await sendRequest("owner", { method: "DELETE", url })
  } catch (error) {
    if (!hasErrorCode(error, "not_found")) throw error
  }
}
