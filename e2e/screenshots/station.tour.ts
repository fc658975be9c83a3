import { emulateBattery } from "../support/browserState"
import { LANDSCAPE_VIEWPORT } from "../support/chromium"
import {
  confirmSheet,
  exitStationMode,
  getBadge,
  getButton,
  getField,
  getHeading,
  getRowButton,
  openStationDetails,
  setUpStation,
  showPairingCode,
  STATION_NAME,
} from "../support/flows"
import { expect, test } from "./test"

test("Station mode", async ({ tour: { t, capture }, stationPage }) => {
  await capture(stationPage, "station-mode")

  await emulateBattery(stationPage, { level: 0.12, charging: false })
  await stationPage.reload()
  await expect(getBadge(stationPage)).toContainText(t("status.connected"))
  await stationPage.context().setOffline(true)
  await expect(getBadge(stationPage)).toContainText(t("status.reconnecting"))
  await capture(stationPage, "station-mode-unplugged")
  await stationPage.setViewportSize(LANDSCAPE_VIEWPORT)
  await capture(stationPage, "station-mode-unplugged")

  await stationPage.context().setOffline(false)
  await expect(getBadge(stationPage)).toContainText(t("status.connected"))
  const secondTab = await stationPage.context().newPage()
  await secondTab.goto("/")
  await expect(getButton(stationPage, t("connection.useHere"))).toBeVisible()
  await secondTab.close()
  await capture(stationPage, "station-mode-other-tab")

  await getButton(stationPage, t("connection.useHere")).click()
  await exitStationMode(stationPage, t)
  await getButton(stationPage, t("stationPair.title")).click()
  await expect(getButton(stationPage, t("stationPair.resume"))).toBeVisible()
  await capture(stationPage, "use-as-station-paired")
})

test("camera denied", async ({
  tour: { t, capture },
  viewerPage,
  launchDevice,
  server,
}) => {
  const stationPage = await launchDevice({ mediaPermission: "denied" })
  await stationPage.goto("/pair")
  await getButton(stationPage, t("scanner.start")).click()
  await expect(stationPage.getByText(t("scanner.failed"))).toBeVisible()
  await capture(stationPage, "use-as-station-camera-denied")

  await getField(stationPage, t("stationPair.codeLabel")).fill("482913")
  await expect(
    stationPage.getByText(t("errors.invalidPairingCode")),
  ).toBeVisible()
  await capture(stationPage, "use-as-station-code-refused", () =>
    stationPage.getByRole("alert").scrollIntoViewIfNeeded(),
  )

  const code = await showPairingCode(viewerPage, t)
  await setUpStation(stationPage, server, code, STATION_NAME, t)
  await expect(
    getHeading(stationPage, t("stationMode.deniedTitle")),
  ).toBeVisible()
  await capture(stationPage, "station-mode-camera-denied")
})

test("insecure page", async ({ tour: { t, capture }, stationPage }) => {
  // A loopback address is always a secure context.
  await stationPage.addInitScript(() =>
    Object.defineProperty(window, "isSecureContext", { value: false }),
  )
  await stationPage.reload()
  await expect(
    getHeading(stationPage, t("stationMode.insecureTitle")),
  ).toBeVisible()
  await capture(stationPage, "station-mode-insecure-page")
})

test("Station details", async ({
  tour: { t, capture },
  viewerPage,
  stationPage,
}) => {
  await exitStationMode(stationPage, t)
  await openStationDetails(viewerPage, STATION_NAME, t)
  await expect(viewerPage.getByText(t("station.lastSeen"))).toBeVisible()
  await capture(viewerPage, "station-details-offline")

  await getRowButton(viewerPage, t("station.nameLabel")).click()
  await capture(viewerPage, "station-rename-sheet")
  await confirmSheet(viewerPage, t("common.close"))

  await getRowButton(viewerPage, t("station.camera")).click()
  await capture(viewerPage, "station-camera-sheet")
  await confirmSheet(viewerPage, t("common.close"))

  await getButton(viewerPage, t("station.remove")).click()
  await capture(viewerPage, "station-remove-sheet")
  await confirmSheet(viewerPage, t("station.remove"))
  await expect(getHeading(viewerPage, t("station.removedTitle"))).toBeVisible()
  await capture(viewerPage, "station-removed")
})
