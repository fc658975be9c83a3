import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query"
import { replaceQueryData } from "./cacheUpdates"
import { sendRequest } from "./client"
import type {
  AlertSettings,
  AlertToggle,
  DeviceToken,
  PushRegistration,
} from "./schema"

export const ALERT_SETTINGS_KEY = ["alertSettings"]

export function useAlertSettings(): UseQueryResult<AlertSettings> {
  return useQuery({
    queryKey: ALERT_SETTINGS_KEY,
    queryFn: () =>
      sendRequest<AlertSettings>("owner", { url: "/alert-settings" }),
  })
}

export function cacheAlertSettings(
  queryClient: QueryClient,
  settings: AlertSettings,
): void {
  replaceQueryData(queryClient, ALERT_SETTINGS_KEY, settings)
}

export function useSetAlertToggle(): UseMutationResult<
  AlertSettings,
  Error,
  AlertToggle
> {
  const queryClient = useQueryClient()
  return useMutation({
    // Sends quick presses one after another, so that the last one wins.
    scope: { id: "alertToggle" },
    mutationFn: (data) =>
      sendRequest<AlertSettings>("owner", {
        method: "PATCH",
        url: "/alert-settings",
        data,
      }),
    onSuccess: (settings) => cacheAlertSettings(queryClient, settings),
  })
}

export function registerDeviceToken(
  data: DeviceToken,
): Promise<PushRegistration> {
  return sendRequest("owner", { method: "PUT", url: "/device-token", data })
}

export function removeDeviceToken(): Promise<void> {
  return sendRequest("owner", { method: "DELETE", url: "/device-token" })
}
