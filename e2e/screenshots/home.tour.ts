import type { Route } from "@playwright/test"
import { LANDSCAPE_VIEWPORT } from "../support/chromium"
import {
  getButton,
  getHeading,
  getStationCard,
  openStationDetails,
  signIn,
} from "../support/flows"
import { OwnerApi } from "../support/ownerApi"
import { visitStationScreens } from "./coreScreens"
import { expect, test } from "./test"

const LONG_STATION_NAME = "Upstairs bedroom by the window"

test("home", async ({ tour, viewerPage, stationPage }) => {
  await visitStationScreens(tour, viewerPage, stationPage)
})

test("home with three Stations", async ({
  tour: { t, capture },
  viewerPage,
  stationPage: _stationPage,
  server,
  email,
}) => {
  const ownerApi = await OwnerApi.create(server, viewerPage)
  await server.setPlan(email, "premium")
  await ownerApi.addStation(LONG_STATION_NAME)
  await ownerApi.addStation(t("rooms.kitchen"))
  await server.setPlan(email, "free")
  const lockedCard = getStationCard(viewerPage, t("rooms.kitchen"))
  await expect(lockedCard).toContainText(t("home.locked"))
  await capture(viewerPage, "home-three-stations")
  await viewerPage.setViewportSize(LANDSCAPE_VIEWPORT)
  await capture(viewerPage, "home-three-stations")

  await openStationDetails(viewerPage, t("rooms.kitchen"), t)
  await expect(
    viewerPage.getByText(t("station.lockedDescription")),
  ).toBeVisible()
  await capture(viewerPage, "station-details-locked")
  await getButton(viewerPage, t("common.back")).click()

  await viewerPage.context().setOffline(true)
  await expect(getButton(viewerPage, t("common.retry"))).toBeVisible()
  await capture(viewerPage, "home-no-connection")

  await viewerPage.context().setOffline(false)
  await expect(getStationCard(viewerPage)).toContainText(t("status.online"))
  await (await viewerPage.context().newPage()).goto("/")
  await expect(getButton(viewerPage, t("connection.useHere"))).toBeVisible()
  await capture(viewerPage, "home-other-tab")
})

test("home without data", async ({
  tour: { t, capture },
  page,
  server,
  email,
}) => {
  const heldRoutes: Route[] = []
  await page.route("**/api/stations", (route) => void heldRoutes.push(route))
  await signIn(page, server, email, t)
  await capture(page, "home-loading")

  await Promise.all(heldRoutes.map((route) => route.abort()))
  await expect(getHeading(page, t("home.errorTitle"))).toBeVisible()
  await capture(page, "home-error")
})
