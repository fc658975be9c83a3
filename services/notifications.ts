import mitt from "mitt"
import type {
  LocalNotification,
  NotificationDataListener,
  NotificationPermission,
} from "./notificationTypes"

/** Their Notification constructor throws, and they suspend a hidden tab. */
const MOBILE_BROWSER_PATTERN = /Android|iPhone|iPad/

const events = mitt<{ press: unknown }>()
const notificationsByTag = new Map<string, Notification>()

function isSupported(): boolean {
  return (
    "Notification" in window &&
    window.isSecureContext &&
    !MOBILE_BROWSER_PATTERN.test(navigator.userAgent)
  )
}

export async function getNotificationPermission(): Promise<NotificationPermission> {
  if (!isSupported()) return "unsupported"
  const { permission } = Notification
  return permission === "default" ? "undetermined" : permission
}

/** A browser shows its prompt only during a press. */
export async function requestNotificationPermission(): Promise<void> {
  await Notification.requestPermission()
}

/** Calls `listener` when the permission may have changed in the site settings. */
export function subscribeToPermissionChange(listener: () => void): () => void {
  const controller = new AbortController()
  const { signal } = controller
  window.addEventListener("focus", listener, { signal })
  navigator.permissions?.query({ name: "notifications" }).then(
    (status) => status.addEventListener("change", listener, { signal }),
    // Where the query is unsupported, the focus event suffices.
    () => undefined,
  )
  return () => controller.abort()
}

/** Requires the permission. */
export async function presentNotification({
  title,
  body,
  tag,
  isAudible,
  data,
}: LocalNotification): Promise<void> {
  // Without `renotify`, a notification that replaces another never rings.
  const options = { body, tag, silent: !isAudible, renotify: isAudible }
  const notification = new Notification(title, options)
  notification.onclick = () => {
    window.focus()
    notification.close()
    events.emit("press", data)
  }
  notificationsByTag.set(tag, notification)
}

export function subscribeToNotificationPress(
  listener: NotificationDataListener,
): () => void {
  events.on("press", listener)
  return () => events.off("press", listener)
}

export async function dismissNotifications(): Promise<void> {
  notificationsByTag.forEach((notification) => notification.close())
  notificationsByTag.clear()
}
