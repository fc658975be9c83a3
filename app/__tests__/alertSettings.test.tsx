import { tokenActions } from "@/stores/tokens"
import {
  getButton,
  getHeading,
  launchApp,
  launchSignedIn,
  pressButton,
  pressControl,
  runAndSettle,
  server,
} from "@/test/app"
import { changeAppState } from "@/test/fakes/appState"
import { device } from "@/test/fakes/device"
import { OWNER_TOKEN } from "@/test/fakes/routes"
import * as Notifications from "@/test/mocks/notifications"
import { screen } from "@testing-library/react-native"
import { Linking } from "react-native"

const getSwitch = (name) => screen.getByRole("switch", { name })

async function openAlerts() {
  tokenActions.storeToken("owner", OWNER_TOKEN)
  await launchApp("sunpatch://settings/alerts")
}

async function openSettings() {
  await launchSignedIn()
  await pressControl("tab", "Settings")
}

describe("the section in Settings", () => {
  test("counts the alerts that are on", async () => {
    await openSettings()
    await pressControl("switch", "Motion")
    expect(getButton("All alerts, 6 on")).toBeOnTheScreen()
  })

  test("opens the Alerts screen", async () => {
    await openSettings()
    await pressButton("All alerts, 5 on")
    expect(getSwitch("Battery low")).toBeChecked()
  })

  test("keeps only the link when loading fails, without a retry loop", async () => {
    server.refuseRoute("GET /alert-settings", 500, "internal_error")
    await openSettings()
    expect(screen.queryByRole("switch", { name: "Barking" })).toBeNull()
    expect(getButton("All alerts")).toBeOnTheScreen()
    expect(server.getRequests("GET /alert-settings")).toHaveLength(1)
  })
})

describe("the toggles", () => {
  test("show all seven types", async () => {
    await openAlerts()
    expect(screen.getAllByRole("switch", { checked: true })).toHaveLength(5)
    expect(screen.getAllByRole("switch", { checked: false })).toHaveLength(2)
  })

  test("save a change", async () => {
    await openAlerts()
    await pressControl("switch", "Crash")
    expect(server.getRequests("PATCH /alert-settings")).toMatchObject([
      { body: { eventType: "crash", enabled: false } },
    ])
    expect(getSwitch("Crash")).not.toBeChecked()
  })

  test("show a change before the server answers", async () => {
    await openAlerts()
    server.stallRoute("PATCH /alert-settings")
    await pressControl("switch", "Motion")
    expect(getSwitch("Motion")).toBeChecked()
  })

  test("revert a change that fails", async () => {
    await openAlerts()
    server.refuseRoute("PATCH /alert-settings", 500, "internal_error")
    await pressControl("switch", "Motion")
    expect(getSwitch("Motion")).not.toBeChecked()
    expect(screen.getByText(/went wrong/)).toBeOnTheScreen()
  })

  test("follow a change on another device", async () => {
    await openAlerts()
    const settings = { enabledTypes: ["motion"] }
    await runAndSettle(() =>
      server.sendMessage({ type: "alert_settings", settings }),
    )
    expect(screen.getByRole("switch", { checked: true })).toBe(
      getSwitch("Motion"),
    )
  })

  test("load again after an error", async () => {
    server.refuseRoute("GET /alert-settings", 500, "internal_error")
    await openAlerts()
    expect(getHeading("Can’t load your alerts")).toBeOnTheScreen()
    server.restoreRoute("GET /alert-settings")
    await pressButton("Try again")
    expect(getSwitch("Barking")).toBeChecked()
  })
})

describe("the permission", () => {
  test("is explained, and requested only on a press", async () => {
    device.notificationPermission = "undetermined"
    await openAlerts()
    expect(screen.getByText(/when your pet needs you/)).toBeOnTheScreen()
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled()
    await pressButton("Turn on")
    expect(screen.getByText(/even when Sunpatch is closed/)).toBeOnTheScreen()
  })

  test("links to the system's settings when blocked", async () => {
    device.notificationPermission = "denied"
    await openAlerts()
    await pressButton("Open Settings")
    expect(Linking.openSettings).toHaveBeenCalled()
  })

  test("is read again on a return to the app", async () => {
    device.notificationPermission = "denied"
    await openAlerts()
    device.notificationPermission = "granted"
    await runAndSettle(() => changeAppState("active"))
    expect(screen.getByText("Alerts are on for this device")).toBeOnTheScreen()
  })
})

test.each([
  ["the phone has no token", () => (device.pushToken = null)],
  [
    "the server has no gateway",
    () => (server.routes["PUT /device-token"] = () => ({ pushEnabled: false })),
  ],
])("says that alerts need the open app when %s", async (_, arrange) => {
  arrange()
  await openAlerts()
  expect(
    screen.getByText(/only arrive while Sunpatch is open/),
  ).toBeOnTheScreen()
})
