import * as Notifications from "expo-notifications"
import { Platform } from "react-native"
import { AUDIBLE_CHANNEL_ID, SILENT_CHANNEL_ID } from "./notificationChannels"
import type { PushService } from "./notificationTypes"

const HIDDEN_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: false,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false,
}

/** Uses the device's own APNs or FCM token, so no push passes through Expo's service. */
export const pushService: PushService | null = {
  platform: Platform.OS === "ios" ? "ios" : "android",

  async getToken() {
    const { data } = await Notifications.getDevicePushTokenAsync()
    return data
  },

  subscribeToToken(listener) {
    const subscription = Notifications.addPushTokenListener(({ data }) =>
      listener(data),
    )
    return () => subscription.remove()
  },

  interceptForegroundPushes(listener) {
    Notifications.setNotificationHandler({
      async handleNotification({ request }) {
        listener(request.content.data)
        return HIDDEN_BEHAVIOR
      },
    })
    return () => Notifications.setNotificationHandler(null)
  },

  async setChannelNames({ audible, silent }) {
    if (Platform.OS !== "android") return
    await Notifications.setNotificationChannelAsync(AUDIBLE_CHANNEL_ID, {
      name: audible,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    })
    await Notifications.setNotificationChannelAsync(SILENT_CHANNEL_ID, {
      name: silent,
      importance: Notifications.AndroidImportance.LOW,
    })
  },

  unregister: () => Notifications.unregisterForNotificationsAsync(),
}
