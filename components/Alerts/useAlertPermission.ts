import {
  getNotificationPermission,
  requestNotificationPermission,
  subscribeToPermissionChange,
} from "@/services/notifications"
import type { NotificationPermission } from "@/services/notificationTypes"
import { useQuery } from "@tanstack/react-query"
import { useEffect } from "react"

export interface AlertPermission {
  status: NotificationPermission | "loading"
  /** Shows the system's prompt. Call it from a press, beside the reason for it. */
  request(): Promise<void>
}

/** Whether this device may show an alert while the app is out of sight. */
export function useAlertPermission(): AlertPermission {
  const { data, isError, refetch } = useQuery({
    queryKey: ["alertPermission"],
    queryFn: getNotificationPermission,
    meta: { isTransient: true },
  })

  useEffect(() => subscribeToPermissionChange(() => void refetch()), [refetch])

  return {
    status: data ?? (isError ? "unsupported" : "loading"),
    async request() {
      await requestNotificationPermission()
      await refetch()
    },
  }
}
