import { advancePageDate } from "../support/browserState"
import {
  getButton,
  getField,
  getHeading,
  showPairingCode,
} from "../support/flows"
import { OwnerApi } from "../support/ownerApi"
import { visitEmptyHome } from "./coreScreens"
import { expect, test } from "./test"

test("pairing", async ({ tour, viewerPage, openDevice, server }) => {
  const { t, capture } = tour
  await visitEmptyHome(tour, viewerPage)

  const code = await showPairingCode(viewerPage, t)
  const stationPage = await openDevice()
  await stationPage.goto("/pair")
  await getButton(stationPage, t("scanner.start")).click()
  await expect(stationPage.locator("video")).toHaveJSProperty("paused", false)
  await capture(stationPage, "use-as-station-scanning")

  await stationPage.goto(`/pair?code=${code}`)
  await expect(
    stationPage.getByText(t("stationPair.linkWarning")),
  ).toBeVisible()
  await capture(stationPage, "use-as-station-link")

  await getButton(stationPage, t("stationPair.submit")).click()
  await expect(getField(stationPage, t("station.nameLabel"))).toBeVisible()
  await capture(stationPage, "station-setup")

  await expect(getHeading(viewerPage, t("pair.pairedTitle"))).toBeVisible()
  await capture(viewerPage, "pair-done")
  await getButton(viewerPage, t("common.done")).click()

  await (
    await OwnerApi.create(server, viewerPage)
  ).addStation(t("rooms.kitchen"))
  await getButton(viewerPage, t("pair.title")).click()
  await expect(getHeading(viewerPage, t("pair.limitTitle"))).toBeVisible()
  await capture(viewerPage, "pair-limit")
})

test("pairing failures", async ({ tour: { t, capture }, viewerPage }) => {
  await viewerPage.clock.install()
  await showPairingCode(viewerPage, t)
  await advancePageDate(viewerPage, 600)
  await expect(getHeading(viewerPage, t("pair.expiredTitle"))).toBeVisible()
  await capture(viewerPage, "pair-expired")

  await viewerPage.context().setOffline(true)
  await getButton(viewerPage, t("pair.renew")).click()
  await expect(getHeading(viewerPage, t("pair.errorTitle"))).toBeVisible()
  await capture(viewerPage, "pair-error")
})
