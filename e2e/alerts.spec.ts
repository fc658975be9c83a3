import { setPageVisibility } from "./network/support/pageVisibility"
import {
  listNotifications,
  listPushes,
  recordNotifications,
  ScriptedStation,
} from "./support/alerts"
import { getButton, getRowButton, openTab, STATION_NAME } from "./support/flows"
import { test as base, expect } from "./support/test"

const LIVE_URL_PATTERN = /\/stations\/[^/]+\/live$/

const test = base.extend<{ station: ScriptedStation }>({
  page: async ({ page }, provide) => {
    await recordNotifications(page)
    await provide(page)
  },
  station: async ({ server, viewerPage, openDevice }, provide) =>
    provide(
      await ScriptedStation.start(server, viewerPage, await openDevice()),
    ),
})

test.use({ permissions: ["notifications"] })

test("a visible tab shows a toast, which opens the Station", async ({
  viewerPage,
  station,
}) => {
  await station.reportEvent("bark")

  await expect(viewerPage.getByText("Heard barking")).toBeVisible()
  expect(await listNotifications(viewerPage)).toEqual([])
  await getButton(viewerPage, "Watch").click()
  await expect(viewerPage).toHaveURL(LIVE_URL_PATTERN)
})

test("a hidden tab shows one notification for continued barking, which opens the Station", async ({
  server,
  viewerPage,
  station,
}) => {
  await setPageVisibility(viewerPage, "hidden")
  await station.reportEvent("bark")
  await server.advanceClock(60)
  await station.reportEvent("bark")

  await expect
    .poll(() => listNotifications(viewerPage))
    .toMatchObject([
      { title: STATION_NAME, body: "Heard barking", silent: false },
      { title: STATION_NAME, body: "Barking for 1 minute", silent: true },
    ])
  const [first, second] = await listNotifications(viewerPage)
  expect(second?.tag).toBe(first?.tag)
  await expect(viewerPage.getByText("Heard barking")).toHaveCount(0)

  await viewerPage.evaluate(() =>
    window.shownNotifications.at(-1)?.dispatchEvent(new Event("click")),
  )
  await expect(viewerPage).toHaveURL(LIVE_URL_PATTERN)
})

test("the toggles in Settings select the alerts", async ({
  server,
  email,
  viewerPage,
  station,
}) => {
  await openTab(viewerPage, "Settings")
  await viewerPage.getByRole("switch", { name: "Barking" }).click()
  await expect(getButton(viewerPage, "All alerts, 4 on")).toBeVisible()
  await viewerPage.getByRole("switch", { name: "Motion" }).click()
  await expect(getButton(viewerPage, "All alerts, 5 on")).toBeVisible()

  await station.reportEvent("bark")
  await station.reportEvent("motion")

  await expect(viewerPage.getByText("Saw something move")).toBeVisible()
  expect(await listPushes(server, email)).toMatchObject([{ type: "motion" }])
})

test("the Alerts screen follows the browser's permission", async ({
  viewerPage,
}) => {
  await openTab(viewerPage, "Settings")
  await getRowButton(viewerPage, "All alerts").click()
  const deliveryText = viewerPage.getByText("while a Sunpatch tab is open")
  await expect(deliveryText).toBeVisible()

  await viewerPage.context().clearPermissions()

  await expect(deliveryText).toBeHidden()
  await expect(
    viewerPage
      .getByText(/Alerts are (off|blocked) on this device/)
      .filter({ visible: true }),
  ).toBeVisible()
})
