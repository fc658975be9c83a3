import { expect, type Locator, type Page } from "@playwright/test"
import { LANDSCAPE_VIEWPORT } from "./support/chromium"
import { getButton, pairStation, signIn, watchStation } from "./support/flows"
import { listInputUses, listOpenInputs } from "./support/mediaProbe"
import { mediaTest as test } from "./support/mediaTest"
import { waitForDecodedFrames } from "./support/peerProbe"
import { getSheet, startFaceCam } from "./support/presenceFlows"

/** At the fake camera's 15 frames a second, this takes longer than a Glimpse. */
const SIX_SECOND_FRAME_COUNT = 90

function getFaceCam(stationPage: Page): Locator {
  return stationPage.getByRole("img", { name: "Face Cam" })
}

function getSelfView(viewerPage: Page): Locator {
  return viewerPage.getByRole("img", { name: "Your picture" })
}

test("a Glimpse fills the Station's screen, ends at 5 s and releases the camera", async ({
  viewerPage,
  stationPage,
}) => {
  await watchStation(viewerPage)

  await startFaceCam(viewerPage, "glimpse")

  await expect(getSelfView(viewerPage)).toBeVisible()
  expect(await getFaceCam(stationPage).boundingBox()).toMatchObject({
    ...stationPage.viewportSize(),
  })
  await waitForDecodedFrames(stationPage)
  await expect(getFaceCam(stationPage)).toBeHidden()
  await expect(getSelfView(viewerPage)).toBeHidden()
  expect(await listOpenInputs(viewerPage)).toEqual([])
  const cameraUse = (await listInputUses(viewerPage)).at(-1)
  expect(cameraUse?.durationMs).toBeGreaterThan(4900)
  expect(cameraUse?.durationMs).toBeLessThan(5500)
})

test("Live stays on, without the microphone, until it is stopped", async ({
  viewerPage,
  stationPage,
}) => {
  await watchStation(viewerPage)
  await startFaceCam(viewerPage, "live")
  await waitForDecodedFrames(stationPage, SIX_SECOND_FRAME_COUNT, 30_000)
  await expect(getFaceCam(stationPage).locator("video")).toHaveJSProperty(
    "paused",
    false,
  )
  expect(await listOpenInputs(viewerPage)).toEqual(["video"])

  await getButton(viewerPage, "Stop Face Cam").click()

  await expect(getFaceCam(stationPage)).toBeHidden()
  expect(await listOpenInputs(viewerPage)).toEqual([])
})

test("Face Cam can be stopped in landscape", async ({
  viewerPage,
  stationPage,
}) => {
  await watchStation(viewerPage)
  await startFaceCam(viewerPage, "live")
  await expect(getFaceCam(stationPage)).toBeVisible()
  await viewerPage.setViewportSize(LANDSCAPE_VIEWPORT)
  await expect(getButton(viewerPage, "Comfort")).toBeHidden()

  await getButton(viewerPage, "Stop Face Cam").click()

  await expect(getFaceCam(stationPage)).toBeHidden()
})

test("closing Live releases the camera", async ({
  viewerPage,
  stationPage,
}) => {
  await watchStation(viewerPage)
  await startFaceCam(viewerPage, "live")
  await expect(getFaceCam(stationPage)).toBeVisible()
  await expect(viewerPage.getByRole("dialog")).toBeHidden()

  await getButton(viewerPage, "Close").click()

  await expect(getFaceCam(stationPage)).toBeHidden()
  await expect.poll(() => listOpenInputs(viewerPage)).toEqual([])
})

test("a denied camera is explained", async ({
  launchDevice,
  page: stationPage,
  server,
  email,
}) => {
  const viewerPage = await launchDevice({ mediaPermission: "denied" })
  await signIn(viewerPage, server, email)
  await pairStation(viewerPage, stationPage, server)
  await watchStation(viewerPage)

  await startFaceCam(viewerPage, "glimpse")

  await expect(getSheet(viewerPage, "The camera is blocked")).toBeVisible()
  await expect(getButton(viewerPage, "Try again")).toBeVisible()
  await expect(getFaceCam(stationPage)).toBeHidden()
})
