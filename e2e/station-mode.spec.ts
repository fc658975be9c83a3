import type { Page } from "@playwright/test"
import { emulateBattery } from "./support/browserState"
import {
  confirmSheet,
  exitStationMode,
  getBadge,
  getButton,
  getField,
  getHeading,
  getOption,
  getRowButton,
  getStationCard,
  openStationDetails,
  pairStation,
  setUpStation,
  showPairingCode,
  watchStation,
} from "./support/flows"
import { waitForDecodedFrames } from "./support/peerProbe"
import { expect, sharedServerTest as test } from "./support/test"

/** Chromium's fake cameras have no facing, so this reads what the open track was asked for. */
function readRequestedFacingMode(stationPage: Page): Promise<unknown> {
  return stationPage.locator("video").evaluate((video: HTMLVideoElement) => {
    const stream = video.srcObject as MediaStream | null
    return stream?.getVideoTracks()[0]?.getConstraints().facingMode
  })
}

test("returns to Station mode after a reload", async ({
  viewerPage,
  stationPage,
}) => {
  await expect(getBadge(stationPage)).toContainText("Connected")

  await stationPage.reload()

  await expect(getBadge(stationPage)).toContainText("Connected")
  await watchStation(viewerPage)
})

test("exits on a long press and not on a short one", async ({
  viewerPage,
  stationPage,
}) => {
  await stationPage.clock.install()
  await getButton(stationPage, "Hold to exit").click({ delay: 300 })
  await stationPage.clock.runFor(3000)
  await expect(getBadge(stationPage)).toContainText("Connected")

  await exitStationMode(stationPage)

  await expect(getButton(stationPage, "Use as Station")).toBeVisible()
  await expect(getStationCard(viewerPage)).toContainText("Offline")
})

test("blocks with directions when the camera is denied", async ({
  viewerPage,
  launchDevice,
  server,
}) => {
  const stationPage = await launchDevice({ mediaPermission: "denied" })

  await setUpStation(stationPage, server, await showPairingCode(viewerPage))

  await expect(
    getHeading(stationPage, "Sunpatch needs the camera"),
  ).toBeVisible()
  await expect(stationPage.getByText("Open the site settings")).toBeVisible()
  await getButton(viewerPage, "Done").click()
  await expect(getStationCard(viewerPage)).toContainText("Camera unavailable")
})

test("shows an unknown battery in a browser without the battery API", async ({
  viewerPage,
  openDevice,
  server,
}) => {
  const stationPage = await openDevice()
  await emulateBattery(stationPage, null)

  await pairStation(viewerPage, stationPage, server)

  await expect(stationPage.getByText("Battery unknown")).toBeVisible()
  await expect(getStationCard(viewerPage)).toContainText("Battery unknown")
})

test("keeps the Monitoring switch in step on both devices", async ({
  viewerPage,
  stationPage,
}) => {
  await openStationDetails(viewerPage)

  await stationPage.getByRole("switch", { name: "Monitoring on" }).click()
  await viewerPage
    .getByRole("switch", { name: "Monitoring off", checked: false })
    .click()

  await expect(
    stationPage.getByRole("switch", { name: "Monitoring on" }),
  ).toBeChecked()
})

test("shows a new name on Home and on the Station", async ({
  viewerPage,
  stationPage,
}) => {
  await openStationDetails(viewerPage)
  await getRowButton(viewerPage, "Name").click()
  await getField(viewerPage, "Name").fill("  Mochi’s corner ")
  await confirmSheet(viewerPage, "Save")
  await getButton(viewerPage, "Back").click()

  await expect(getStationCard(viewerPage, "Mochi’s corner")).toBeVisible()
  await expect(getHeading(stationPage, "Mochi’s corner")).toBeVisible()
})

test("switches the camera and keeps streaming", async ({
  viewerPage,
  stationPage,
}) => {
  expect(await readRequestedFacingMode(stationPage)).toBe("environment")
  await watchStation(viewerPage)
  await getButton(viewerPage, "Station details").click()

  await getRowButton(viewerPage, "Camera").click()
  await getOption(viewerPage, "Front camera").click()

  await expect.poll(() => readRequestedFacingMode(stationPage)).toBe("user")
  await getButton(viewerPage, "Back").click()
  await waitForDecodedFrames(viewerPage)
  await expect(getBadge(viewerPage)).toContainText("Connected · Live")
})

test("returns a removed Station to its start screen", async ({
  viewerPage,
  stationPage,
}) => {
  await openStationDetails(viewerPage)
  await getButton(viewerPage, "Remove Station").click()
  await confirmSheet(viewerPage, "Remove Station")

  await getButton(stationPage, "Use as Station").click()
  await expect(getField(stationPage, "Pairing code")).toBeVisible()
  await getButton(viewerPage, "Go to Home").click()
  await expect(getHeading(viewerPage, "Add your first Station")).toBeVisible()
})
