import { createLaunchOptions, LANDSCAPE_VIEWPORT } from "../support/chromium"
import { prepareSmallFakeVideo } from "../support/fakeMedia"
import { getTileBadge, openFleet, pairRooms } from "../support/fleetFlows"
import { getButton } from "../support/flows"
import { OwnerApi } from "../support/ownerApi"
import { expect, test } from "./test"

// Three cameras with full-size footage would saturate the machine.
test.use({
  launchOptions: ({}, provide) =>
    provide(createLaunchOptions({ videoPath: prepareSmallFakeVideo() })),
})

test("fleet without Stations", async ({
  tour: { t, capture },
  viewerPage,
  server,
  email,
}) => {
  await server.setPlan(email, "premium")
  await viewerPage.goto("/fleet")
  await expect(viewerPage.getByText(t("fleet.needsStations"))).toBeVisible()
  await capture(viewerPage, "fleet-empty")
})

test("fleet", async ({
  tour: { t, capture },
  viewerPage,
  openDevice,
  server,
  email,
}) => {
  await server.setPlan(email, "premium")
  const stationPages = await pairRooms(viewerPage, openDevice, server, t)
  await capture(viewerPage, "home-fleet")
  await openFleet(viewerPage, t)
  await capture(viewerPage, "fleet")

  await stationPages[1]?.goto("about:blank")
  await expect(getTileBadge(viewerPage, "Living room")).toContainText(
    t("status.reconnecting"),
  )
  await capture(viewerPage, "fleet-reconnecting")
  await viewerPage.setViewportSize(LANDSCAPE_VIEWPORT)
  await capture(viewerPage, "fleet-landscape")

  // Advancing the clock makes the Stations silent, and the toast would cover the header.
  const ownerApi = await OwnerApi.create(server, viewerPage)
  await ownerApi.disableAlerts(["offline"])
  await server.advanceClock(4 * 3600)
  await expect(getButton(viewerPage, t("live.continue"))).toHaveCount(3)
  await capture(viewerPage, "fleet-ended")

  await server.setPlan(email, "free")
  await expect(getButton(viewerPage, t("plan.upgrade"))).toBeVisible()
  await capture(viewerPage, "fleet-locked")
})
