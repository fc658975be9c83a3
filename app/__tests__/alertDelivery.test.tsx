import { updatePreferences } from "@/stores/preferences"
import {
  advanceTime,
  getHeading,
  launchSignedIn,
  pressButton,
  pressControl,
  pressElement,
  pressSheetButton,
  relaunchApp,
  runAndSettle,
  server,
  testOnAndroid,
} from "@/test/app"
import { changeAppState } from "@/test/fakes/appState"
import { device } from "@/test/fakes/device"
import { createStation } from "@/test/fixtures"
import * as Notifications from "@/test/mocks/notifications"
import { screen } from "@testing-library/react-native"
import { Platform } from "react-native"

const KITCHEN = createStation({ id: "station-1", name: "Kitchen" })
const PORCH = createStation({ id: "station-2", name: "Porch" })
const ALERT = {
  id: "event-1",
  stationId: KITCHEN.id,
  type: "bark",
  title: "Kitchen",
  body: "Heard barking",
  tag: "station-1:bark",
  mode: "audible",
}

const launch = () => launchSignedIn([KITCHEN, PORCH])
const queryToast = () => screen.queryByText(ALERT.body)
const receiveAlert = (overrides = {}) =>
  runAndSettle(() =>
    server.sendMessage({ type: "alert", alert: { ...ALERT, ...overrides } }),
  )
const pressAlert = (stationId = KITCHEN.id) =>
  runAndSettle(() => Notifications.pressNotification({ ...ALERT, stationId }))
const getRegisteredTokens = () =>
  server.getRequests("PUT /device-token").map(({ body }) => body.token)

function expectLive(name) {
  expect(getHeading(name)).toBeOnTheScreen()
  expect(screen.queryByRole("tab", { name: "Home" })).toBeNull()
}

beforeEach(() => updatePreferences({ hasSeenMicrophoneNotice: true }))

describe("in the foreground", () => {
  beforeEach(launch)

  test("a press on the toast opens the Station", async () => {
    await receiveAlert()
    await pressElement(queryToast())
    expectLive("Kitchen")
    expect(queryToast()).toBeNull()
  })

  test("the toast of an offline Station opens its details", async () => {
    await receiveAlert({ type: "offline" })
    await pressButton("Station details")
    expect(getHeading("Kitchen")).toBeOnTheScreen()
    expect(
      screen.getByRole("switch", { name: /^Monitoring/ }),
    ).toBeOnTheScreen()
  })

  test("a push becomes a toast instead of a system banner", async () => {
    let behavior
    await runAndSettle(async () => {
      behavior = await Notifications.receiveForegroundPush(ALERT)
    })
    expect(behavior).toMatchObject({
      shouldShowBanner: false,
      shouldPlaySound: false,
    })
    expect(queryToast()).toBeOnTheScreen()
  })

  test("the push of an alert that the socket delivered shows nothing", async () => {
    await receiveAlert()
    await advanceTime(10_000)
    await runAndSettle(() => Notifications.receiveForegroundPush(ALERT))
    expect(queryToast()).toBeNull()
  })

  test("an update of an episode shows no toast", async () => {
    await receiveAlert({ mode: "update" })
    expect(queryToast()).toBeNull()
  })

  test("a detection of the watched Station shows no toast", async () => {
    await pressAlert()
    await receiveAlert({ id: "event-2" })
    expect(queryToast()).toBeNull()
  })

  test("a low battery of the watched Station shows a toast", async () => {
    await pressAlert()
    await receiveAlert({ id: "event-2", type: "battery_low" })
    expect(queryToast()).toBeOnTheScreen()
  })
})

describe("in the background", () => {
  async function receiveInBackground() {
    await launch()
    await runAndSettle(() => changeAppState("background"))
    await receiveAlert()
  }

  test("the socket's alert is left to the push", async () => {
    await receiveInBackground()
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled()
    expect(queryToast()).toBeNull()
  })

  test("without push, the app presents the notification", async () => {
    device.pushToken = null
    await receiveInBackground()
    expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
      [
        {
          identifier: ALERT.tag,
          content: { title: "Kitchen", sound: true, data: ALERT },
          trigger: Platform.OS === "android" ? { channelId: "alerts" } : null,
        },
      ],
    ])
  })
})

describe("a press on a notification", () => {
  test("opens the Station from a cold start, above Home", async () => {
    Notifications.pressNotification(ALERT)
    await launch()
    expectLive("Kitchen")
    await pressButton("Close")
    expect(getHeading("Home")).toBeOnTheScreen()
  })

  test("is not repeated by the next launch", async () => {
    Notifications.pressNotification(ALERT)
    await launch()
    await relaunchApp()
    expect(getHeading("Home")).toBeOnTheScreen()
  })

  test("replaces the Live of another Station", async () => {
    await launch()
    await pressAlert(KITCHEN.id)
    await pressAlert(PORCH.id)
    expectLive("Porch")
    await pressButton("Close")
    expect(getHeading("Home")).toBeOnTheScreen()
  })

  test("keeps the Session of the watched Station", async () => {
    await launch()
    await pressAlert()
    await pressAlert()
    expect(server.socket.getSentMessages("session_start")).toHaveLength(1)
  })

  test("leaves a screen above the Viewer's stack", async () => {
    await launch()
    await pressControl("tab", "Settings")
    await pressButton("Language, English")
    await pressAlert()
    expectLive("Kitchen")
  })

  test("ignores data that is not an alert", async () => {
    await launch()
    await runAndSettle(() => Notifications.pressNotification(null))
    expect(getHeading("Home")).toBeOnTheScreen()
  })
})

describe("the device token", () => {
  test("is registered once, with its platform", async () => {
    await launch()
    expect(server.getRequests("PUT /device-token")).toMatchObject([
      { body: { token: "push-token", platform: Platform.OS } },
    ])
  })

  test("is registered again when the system replaces it", async () => {
    await launch()
    await runAndSettle(() => Notifications.rotatePushToken("new-token"))
    expect(getRegisteredTokens()).toEqual(["push-token", "new-token"])
  })

  test("is registered on the next socket after a failure", async () => {
    server.refuseRoute("PUT /device-token", 500, "internal_error")
    await launch()
    await runAndSettle(() => server.socket.closeFromServer())
    await advanceTime(1000)
    await runAndSettle()
    expect(getRegisteredTokens()).toHaveLength(2)
  })

  test("is not requested before the permission", async () => {
    device.notificationPermission = "undetermined"
    await launch()
    expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled()
  })

  test("is removed when the permission is withdrawn", async () => {
    await launch()
    device.notificationPermission = "denied"
    await runAndSettle(() => changeAppState("active"))
    expect(server.getRequests("DELETE /device-token")).toHaveLength(1)
  })

  test("is revoked on the phone by a sign-out without a connection", async () => {
    await launch()
    await pressControl("tab", "Settings")
    server.isReachable = false
    await pressButton("Account")
    await pressButton("Sign out")
    await pressSheetButton("Sign out")
    expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled()
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled()
  })

  test("survives the app closing", async () => {
    await launch()
    screen.unmount()
    expect(Notifications.unregisterForNotificationsAsync).not.toHaveBeenCalled()
  })
})

testOnAndroid("creates the channels that the server names", async () => {
  await launch()
  const { HIGH, LOW } = Notifications.AndroidImportance
  expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject([
    ["alerts", { name: "Alerts", importance: HIGH }],
    ["alert-updates", { name: "Quiet updates", importance: LOW }],
  ])
})
