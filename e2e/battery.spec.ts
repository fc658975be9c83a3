import type { Page } from "@playwright/test"
import { listPushes } from "./support/alerts"
import { emulateBattery, type Battery } from "./support/browserState"
import { getStationCard, pairStation, STATION_NAME } from "./support/flows"
import { expect, sharedServerTest as test } from "./support/test"

async function setBatteryLevel(page: Page, level: number): Promise<void> {
  await page.evaluate(async (value) => {
    const emulated = navigator as unknown as { getBattery(): Promise<Battery> }
    Object.assign(await emulated.getBattery(), { level: value })
  }, level)
}

test("an unplugged Station sends one battery-low push at 15%, and none at 14%", async ({
  server,
  email,
  viewerPage,
  openDevice,
}) => {
  const stationPage = await openDevice()
  await emulateBattery(stationPage, { level: 0.16, charging: false })
  await pairStation(viewerPage, stationPage, server)
  const card = getStationCard(viewerPage)
  await expect(card).toContainText("16%")
  expect(await listPushes(server, email)).toEqual([])

  await setBatteryLevel(stationPage, 0.15)
  const body = "Battery is down to 15%. Plug it in soon."
  await expect(viewerPage.getByText(body)).toBeVisible()

  await setBatteryLevel(stationPage, 0.14)
  await expect(card).toContainText("14%")
  expect(await listPushes(server, email)).toMatchObject([
    { type: "battery_low", title: STATION_NAME, body, mode: "audible" },
  ])
})
