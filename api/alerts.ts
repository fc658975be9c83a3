import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query"
import { sendRequest } from "./client"
import type {
  AlertSettings,
  AlertToggle,
  DeviceToken,
  PushRegistration,
} from "./schema"

const ALERT_SETTINGS_KEY = ["alertSettings"]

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
  // A response that is in flight may predate this change and would overwrite it.
  void queryClient.cancelQueries(
    { queryKey: ALERT_SETTINGS_KEY },
    { revert: false },
  )
  queryClient.setQueryData(ALERT_SETTINGS_KEY, settings)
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
