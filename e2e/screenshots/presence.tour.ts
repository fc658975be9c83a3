import { LANDSCAPE_VIEWPORT } from "../support/chromium"
import {
  confirmSheet,
  getButton,
  getHeading,
  pairStation,
  signIn,
  STATION_NAME,
  watchStation,
} from "../support/flows"
import { seedClips } from "../support/libraryFiles"
import {
  approveMicrophone,
  closeSheet,
  getSheet,
  getSheetRow,
  startFaceCam,
  takeSnapshot,
} from "../support/presenceFlows"
import { expect, test } from "./test"
import { waitForStableLayout } from "./tour"

test("talk", async ({
  tour: { t, capture },
  viewerPage,
  stationPage,
  server,
  email,
}) => {
  await watchStation(viewerPage, STATION_NAME, t)
  await approveMicrophone(viewerPage, t)
  // Unlike a held pointer, a held key survives the viewport changes.
  await viewerPage.keyboard.down("Space")
  await expect(viewerPage.getByText(t("talk.talking"))).toBeVisible()
  await capture(viewerPage, "live-talking")
  await capture(stationPage, "station-mode-talking")
  await viewerPage.keyboard.up("Space")

  await server.setRemainingTalkSec(email, 0)
  await expect(viewerPage.getByText(t("talk.exhausted"))).toBeVisible()
  await capture(viewerPage, "live-talk-exhausted")

  await viewerPage.setViewportSize(LANDSCAPE_VIEWPORT)
  await capture(viewerPage, "live-talk-exhausted")
})

test("Face Cam and Night Enhance", async ({
  tour: { t, capture },
  viewerPage,
  stationPage,
}) => {
  await watchStation(viewerPage, STATION_NAME, t)
  await viewerPage
    .getByRole("switch", { name: t("nightEnhance.title") })
    .click()
  await startFaceCam(viewerPage, "live", t)
  await expect(
    stationPage.getByRole("img", { name: t("faceCam.title") }),
  ).toBeVisible()
  await capture(viewerPage, "live-face-cam-enhanced")
  await capture(stationPage, "station-mode-face-cam")

  await viewerPage.setViewportSize(LANDSCAPE_VIEWPORT)
  await capture(viewerPage, "live-face-cam-enhanced")
})

test("snapshot and comfort clips", async ({
  tour: { t, capture },
  viewerPage,
  stationPage: _stationPage,
  server,
}) => {
  await seedClips(viewerPage, server, ["Good boy, Miso", "Back soon"])
  await watchStation(viewerPage, STATION_NAME, t)
  await capture(viewerPage, "live-snapshot-saved", () =>
    takeSnapshot(viewerPage, t),
  )

  await getButton(viewerPage, t("comfort.action")).click()
  await expect(getSheet(viewerPage, t("clips.title"))).toBeVisible()
  await waitForStableLayout(viewerPage)
  await getSheetRow(viewerPage, "Back soon").click()
  await expect(viewerPage.getByText(t("comfort.playing"))).toBeVisible()
  await capture(viewerPage, "live-comfort-sheet")
})

test("denied inputs", async ({
  tour: { t, capture },
  launchDevice,
  page: stationPage,
  server,
  email,
}) => {
  const page = await launchDevice({ mediaPermission: "denied" })
  await signIn(page, server, email, t)
  await pairStation(page, stationPage, server, STATION_NAME, t)
  await watchStation(page, STATION_NAME, t)

  await getButton(page, t("talk.hold")).click()
  await expect(page.getByRole("dialog")).toBeVisible()
  // A click during the opening animation scrolls the sheet's container.
  await waitForStableLayout(page)
  await confirmSheet(page, t("common.continue"))
  await expect(getSheet(page, t("permissions.microphone.denied"))).toBeVisible()
  await capture(page, "live-microphone-denied")
  await closeSheet(page, t)

  await getButton(page, t("faceCam.title")).click()
  await getSheetRow(page, t("faceCam.glimpse")).click()
  await expect(getSheet(page, t("permissions.camera.allow"))).toBeVisible()
  await waitForStableLayout(page)
  await confirmSheet(page, t("common.continue"))
  await expect(getSheet(page, t("permissions.camera.denied"))).toBeVisible()
  await capture(page, "live-camera-denied")

  await page.goto("/library/record")
  await getButton(page, t("clips.startRecording")).click()
  await expect(
    getHeading(page, t("permissions.microphone.denied")),
  ).toBeVisible()
  await capture(page, "clip-recorder-denied")
})
