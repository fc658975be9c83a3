import { LANDSCAPE_VIEWPORT } from "../support/chromium"
import {
  exitStationMode,
  getBadge,
  getButton,
  signIn,
  STATION_NAME,
  watchStation,
} from "../support/flows"
import { RESEND_DELAY_SEC } from "../support/ownerApi"
import { expect, test } from "./test"

test("live after losing the Station", async ({
  tour: { t, capture },
  viewerPage,
  stationPage,
}) => {
  await watchStation(viewerPage, STATION_NAME, t)
  await stationPage.goto("about:blank")
  await expect(getBadge(viewerPage)).toContainText(t("status.reconnecting"))
  await capture(viewerPage, "live-reconnecting")

  await stationPage.goto("/")
  await exitStationMode(stationPage, t)
  await expect(getBadge(viewerPage)).toContainText(t("status.offline"))
  await capture(viewerPage, "live-offline")
  await viewerPage.setViewportSize(LANDSCAPE_VIEWPORT)
  await capture(viewerPage, "live-offline")
})

test("live until the Session ends", async ({
  tour: { t, capture },
  viewerPage,
  stationPage: _stationPage,
  server,
}) => {
  await watchStation(viewerPage, STATION_NAME, t)
  await server.advanceClock(4 * 3600)
  await expect(getButton(viewerPage, t("live.continue"))).toBeVisible()
  await capture(viewerPage, "live-ended")
})

test("live in landscape", async ({
  tour: { t, capture },
  viewerPage,
  stationPage: _stationPage,
}) => {
  await watchStation(viewerPage, STATION_NAME, t)
  await viewerPage.setViewportSize(LANDSCAPE_VIEWPORT)
  await capture(viewerPage, "live-landscape")
})

test("live before the first frame", async ({
  tour: { t, capture },
  viewerPage,
  stationPage,
}) => {
  await stationPage.goto("about:blank")
  await getButton(viewerPage, t("home.watch", { name: STATION_NAME })).click()
  await expect(getBadge(viewerPage)).toContainText(t("status.connecting"))
  await capture(viewerPage, "live-connecting")
})

test("live with autoplay blocked", async ({
  tour: { t, capture },
  viewerPage,
  stationPage: _stationPage,
}) => {
  await viewerPage.evaluate(() => {
    HTMLAudioElement.prototype.play = () =>
      Promise.reject(new DOMException("No user gesture", "NotAllowedError"))
  })
  await watchStation(viewerPage, STATION_NAME, t)
  await expect(viewerPage.getByText(t("live.unmute"))).toBeVisible()
  await capture(viewerPage, "live-autoplay-blocked")
})

test("live for a fourth Viewer", async ({
  tour: { t, capture },
  viewerPage,
  stationPage,
  openDevice,
  server,
  email,
}) => {
  const otherPages = []
  for (let index = 0; index < 3; index++) {
    await server.advanceClock(RESEND_DELAY_SEC)
    // The reload sends a heartbeat, which keeps the Station online after the clock's jump.
    await stationPage.reload()
    const page = await openDevice()
    await signIn(page, server, email, t)
    otherPages.push(page)
  }
  for (const page of otherPages) {
    await getButton(page, t("home.watch", { name: STATION_NAME })).click()
  }
  await expect(
    stationPage.getByText(t("stationMode.watching", { count: 3 })),
  ).toBeVisible()

  await getButton(viewerPage, t("home.watch", { name: STATION_NAME })).click()
  await expect(viewerPage.getByText(t("live.fullTitle"))).toBeVisible()
  await capture(viewerPage, "live-fourth-viewer")
})
