import type { Locator, Page } from "@playwright/test"
import { getButton, pairStation } from "./support/flows"
import { OwnerApi } from "./support/ownerApi"
import { fillDailySchedule } from "./support/scheduleFlows"
import { expect, test } from "./support/test"

/** The Station's clock is years behind the server's, and its zone differs from the Viewer's. */
const getTokyoTime = (time: string): Date => new Date(`2020-06-${time}+09:00`)

/** Home, which stays mounted behind Schedules, names the next change too. */
const getVisibleText = (page: Page, text: RegExp): Locator =>
  page.getByText(text).filter({ visible: true })

async function expectMonitoring(page: Page, checked: boolean): Promise<void> {
  await expect(page.getByRole("switch", { name: /^Monitoring/ })).toBeChecked({
    checked,
  })
}

test("a 22:00 to 06:00 schedule turns monitoring on and off", async ({
  viewerPage,
  openDevice,
  server,
  email,
}) => {
  test.slow()
  await server.setPlan(email, "premium")
  const stationPage = await openDevice({ timezoneId: "Asia/Tokyo" })
  await stationPage.clock.install({ time: getTokyoTime("01T12:00") })
  await pairStation(viewerPage, stationPage, server)
  const setStationClock = (time: string): Promise<void> =>
    stationPage.clock.setSystemTime(getTokyoTime(time))

  await test.step("saving outside the window turns monitoring off", async () => {
    await viewerPage.goto("/schedules")
    await fillDailySchedule(viewerPage, "22:00", "06:00")
    await getButton(viewerPage, "Save").click()
    await expectMonitoring(stationPage, false)
    await expect(
      getVisibleText(viewerPage, /^Turns on .* 10:00\sPM/),
    ).toBeVisible()
    await expect(viewerPage.getByText("Asia/Tokyo")).toBeVisible()
  })

  await test.step("22:00 turns it on", async () => {
    await setStationClock("01T21:59:58")
    await expectMonitoring(stationPage, true)
    await expect(
      getVisibleText(viewerPage, /^Turns off .* 6:00\sAM/),
    ).toBeVisible()
  })

  await test.step("06:00 turns it off", async () => {
    await setStationClock("02T05:59:58")
    await expectMonitoring(stationPage, false)
    await expect(getVisibleText(viewerPage, /^Turns on /)).toBeVisible()
  })

  await test.step("a boundary applies while the server is down, and reaches it later", async () => {
    const ownerApi = await OwnerApi.create(server, viewerPage)
    await server.kill()
    await setStationClock("02T22:30")
    await expectMonitoring(stationPage, true)
    await server.restart()
    await stationPage.reload()
    await expect
      .poll(() => ownerApi.listStations())
      .toMatchObject([{ monitoring: true }])
    await expectMonitoring(stationPage, true)
  })
})
