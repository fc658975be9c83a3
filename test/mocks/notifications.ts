import mitt from "mitt"
import { device } from "../fakes/device"

export const { AndroidImportance } = jest.requireActual(
  "expo-notifications/build/NotificationChannelManager.types",
)
export const { PermissionStatus } = jest.requireActual("expo-modules-core")

const events = mitt()
let handler = null

function addListener(type, listener) {
  events.on(type, listener)
  return { remove: () => events.off(type, listener) }
}

const createNotification = (data) => ({ request: { content: { data } } })

export const getPermissionsAsync = jest.fn(async () => ({
  status: device.notificationPermission,
  granted: device.notificationPermission === "granted",
  canAskAgain: device.notificationPermission !== "denied",
}))
export const requestPermissionsAsync = jest.fn(async () => {
  device.notificationPermission = "granted"
})

export const getDevicePushTokenAsync = jest.fn(async () => {
  if (device.pushToken === null) throw new Error("No push credentials")
  // Like the native modules, it also reports the token to the listeners.
  events.emit("token", { data: device.pushToken })
  return { data: device.pushToken }
})
export const addPushTokenListener = (listener) => addListener("token", listener)
export const unregisterForNotificationsAsync = jest.fn(async () => undefined)

export const getNotificationChannelAsync = jest.fn(async () => null)
export const setNotificationChannelAsync = jest.fn(async () => null)
export const scheduleNotificationAsync = jest.fn(async () => "identifier")
export const dismissAllNotificationsAsync = jest.fn(async () => undefined)
export const registerTaskAsync = jest.fn(async () => null)
export const unregisterTaskAsync = jest.fn(async () => null)

export function setNotificationHandler(newHandler) {
  handler = newHandler
}

export const getLastNotificationResponse = () => device.lastNotificationResponse
export function clearLastNotificationResponse() {
  device.lastNotificationResponse = null
}
export const addNotificationResponseReceivedListener = (listener) =>
  addListener("response", listener)

/** Returns how the app asks the system to present the push. */
export function receiveForegroundPush(data) {
  return handler.handleNotification(createNotification(data))
}

export function pressNotification(data) {
  device.lastNotificationResponse = { notification: createNotification(data) }
  events.emit("response", device.lastNotificationResponse)
}

export function rotatePushToken(token) {
  device.pushToken = token
  events.emit("token", { data: token })
}
