import { LANDSCAPE_VIEWPORT } from "../support/chromium"
import {
  exitStationMode,
  getBadge,
  getButton,
  STATION_NAME,
  watchStation,
} from "../support/flows"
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
