import { LANDSCAPE_VIEWPORT } from "../support/chromium"
import { getEventRows, setMonitoring } from "../support/eventFlows"
import {
  getButton,
  getHeading,
  getOption,
  getRowButton,
  openStationDetails,
  openTab,
  STATION_NAME,
  watchStation,
} from "../support/flows"
import { OwnerApi } from "../support/ownerApi"
import { closeSheet } from "../support/presenceFlows"
import { expect, test } from "./test"

const MINUTE_SEC = 60
const DAY_SEC = 24 * 60 * MINUTE_SEC

test("events", async ({
  tour: { t, capture },
  viewerPage,
  stationPage: _stationPage,
  server,
}) => {
  test.slow()
  await watchStation(viewerPage, STATION_NAME, t)
  await expect(
    viewerPage.getByText(t("events.justNow", { event: t("eventType.bark") })),
  ).toBeVisible({ timeout: 30_000 })
  await capture(viewerPage, "live-event")
  await getButton(viewerPage, t("common.close")).click()
  await capture(viewerPage, "home-recent-sound")

  await openStationDetails(viewerPage, STATION_NAME, t)
  await getRowButton(viewerPage, t("sensitivity.title")).click()
  await capture(viewerPage, "motion-sensitivity")
  await closeSheet(viewerPage, t)
  await getButton(viewerPage, t("common.back")).click()
  await setMonitoring(viewerPage, false, t)

  const ownerApi = await OwnerApi.create(server, viewerPage)
  await ownerApi.addStation(t("rooms.livingRoom"))
  await capture(viewerPage, "home-attention")

  const [hallway, livingRoom] = await ownerApi.listStations()
  await server.seedHistory(hallway!.id, {
    events: [112, 111, 110, 109, 107, 40].map((ageMin) => ({
      type: "bark",
      ageSec: ageMin * MINUTE_SEC,
      durationSec: 40,
    })),
    intervals: [{ ageSec: 112 * MINUTE_SEC, durationSec: 108 * MINUTE_SEC }],
  })
  await server.seedHistory(livingRoom!.id, {
    events: [
      { type: "crash", ageSec: 20 * MINUTE_SEC },
      { type: "sound", ageSec: 25 * MINUTE_SEC },
      { type: "battery_low", ageSec: 30 * MINUTE_SEC },
      { type: "offline", ageSec: DAY_SEC },
    ],
  })
  await openTab(viewerPage, t("events.title"))
  await expect(
    getEventRows(viewerPage, t("eventType.motion")).first().getByRole("img"),
  ).toBeVisible()
  await capture(viewerPage, "events")
  await viewerPage.setViewportSize(LANDSCAPE_VIEWPORT)
  await capture(viewerPage, "events")

  await getRowButton(viewerPage, t("events.station")).click()
  await capture(viewerPage, "events-station-sheet")
  await closeSheet(viewerPage, t)

  await getOption(viewerPage, t("eventType.meow")).click()
  await expect(getHeading(viewerPage, t("events.noMatchTitle"))).toBeVisible()
  await capture(viewerPage, "events-no-match")
})

test("events without data", async ({ tour: { t, capture }, viewerPage }) => {
  await viewerPage.route("**/api/events*", (route) => route.abort())
  await openTab(viewerPage, t("events.title"))
  await expect(getHeading(viewerPage, t("events.errorTitle"))).toBeVisible()
  await capture(viewerPage, "events-error")

  await viewerPage.unrouteAll()
  await getButton(viewerPage, t("common.retry")).click()
  await expect(getHeading(viewerPage, t("home.noEvents"))).toBeVisible()
  await capture(viewerPage, "events-empty")
})
