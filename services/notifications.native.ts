import * as Notifications from "expo-notifications"
import { AppState, Platform } from "react-native"
import { AUDIBLE_CHANNEL_ID, SILENT_CHANNEL_ID } from "./notificationChannels"
import type {
  LocalNotification,
  NotificationDataListener,
  NotificationPermission,
} from "./notificationTypes"

async function isAudibleChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== "android") return false
  const channel =
    await Notifications.getNotificationChannelAsync(AUDIBLE_CHANNEL_ID)
  return channel?.importance === Notifications.AndroidImportance.NONE
}

export async function getNotificationPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } =
    await Notifications.getPermissionsAsync()
  if (status === Notifications.PermissionStatus.GRANTED) {
    return (await isAudibleChannelBlocked()) ? "denied" : "granted"
  }
  // Android 13 reports the status "denied" before the first prompt too.
  return canAskAgain && !granted ? "undetermined" : "denied"
}

export async function requestNotificationPermission(): Promise<void> {
  await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  })
}

/** Calls `listener` when the permission may have changed in the system's settings. */
export function subscribeToPermissionChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener()
  })
  return () => subscription.remove()
}

/** Requires the permission. */
export async function presentNotification({
  title,
  body,
  tag,
  isAudible,
  data,
}: LocalNotification): Promise<void> {
  const channelId = isAudible ? AUDIBLE_CHANNEL_ID : SILENT_CHANNEL_ID
  await Notifications.scheduleNotificationAsync({
    identifier: tag,
    content: {
      title,
      body,
      data,
      sound: isAudible,
      interruptionLevel: isAudible ? "active" : "passive",
    },
    trigger: Platform.OS === "android" ? { channelId } : null,
  })
}

/** Also reports, once, the press that launched the app. */
export function subscribeToNotificationPress(
  listener: NotificationDataListener,
): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse()
    listener(response.notification.request.content.data)
  }

  const launchResponse = Notifications.getLastNotificationResponse()
  if (launchResponse) handleResponse(launchResponse)
  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse)
  return () => subscription.remove()
}

export async function dismissNotifications(): Promise<void> {
  await Notifications.dismissAllNotificationsAsync()
}
