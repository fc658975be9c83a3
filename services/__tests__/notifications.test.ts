import { testOnAndroid } from "@/test/app"
import * as Notifications from "@/test/mocks/notifications"
import { Platform } from "react-native"
import {
  getNotificationPermission,
  presentNotification,
} from "../notifications"

testOnAndroid("a blocked alert channel counts as denied", async () => {
  Notifications.getNotificationChannelAsync.mockResolvedValueOnce({
    importance: Notifications.AndroidImportance.NONE,
  })
  expect(await getNotificationPermission()).toBe("denied")
})

testOnAndroid("can be requested while Android 13 reports denied", async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({
    status: "denied",
    granted: false,
    canAskAgain: true,
  })
  expect(await getNotificationPermission()).toBe("undetermined")
})

test("a silent notification has no sound and uses the silent channel", async () => {
  const content = { title: "Kitchen", body: "Barking for 2 minutes", data: {} }
  await presentNotification({ ...content, tag: "tag", isAudible: false })
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "tag",
    content: { ...content, sound: false, interruptionLevel: "passive" },
    trigger: Platform.OS === "android" ? { channelId: "alert-updates" } : null,
  })
})
