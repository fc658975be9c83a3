import path from "node:path"
import { getButton, getHeading } from "../support/flows"
import { OwnerApi } from "../support/ownerApi"
import { REPOSITORY_ROOT } from "../support/paths"
import {
  addPet,
  addStationAt,
  exportReport,
  openFromPetsTab,
} from "../support/petFlows"
import type { StationHistory } from "../support/testServer"
import { expect, test } from "./test"

const HOUR_SEC = 3600
/** Barks on each of the last 21 days, latest first. Null is an unmonitored day. */
const BARK_COUNTS = [
  9,
  14,
  6,
  null,
  21,
  12,
  17,
  11,
  25,
  19,
  null,
  38,
  30,
  44,
  52,
  47,
  61,
  40,
  58,
  49,
  55,
]
/** Mixes scripts and markup, all of which must reach the report as text. */
const PET_NAME = "Mochi もち موتشي <b>&"

/** The Station listens from 08:00 to 16:00. */
function createHistory(): StationHistory {
  const sinceMidnightSec = (Date.now() - new Date().setHours(0, 0, 0, 0)) / 1000
  const days = BARK_COUNTS.flatMap((barkCount, index) =>
    barkCount === null ?
      []
    : [
        {
          barkCount,
          startAgeSec: sinceMidnightSec + (24 * index + 16) * HOUR_SEC,
        },
      ],
  )
  return {
    intervals: days.map(({ startAgeSec }) => ({
      ageSec: startAgeSec,
      durationSec: 8 * HOUR_SEC,
    })),
    events: days.flatMap(({ barkCount, startAgeSec }) => {
      const counts = [
        ["bark", barkCount],
        ["meow", barkCount % 7],
        ["crash", barkCount === 19 ? 1 : 0],
        ["motion", 30],
      ] as const
      // Denser in the morning.
      return counts.flatMap(([type, count]) =>
        Array.from({ length: count }, (_, index) => ({
          type,
          ageSec: startAgeSec - 60 - (index / count) ** 2 * 7 * HOUR_SEC,
        })),
      )
    }),
  }
}

/** Also writes screenshots/<locale>/wellness-report.pdf. */
test("Insights and the wellness report", async ({
  tour: { t, capture },
  viewerPage: page,
  server,
  email,
  locale,
}) => {
  const api = await OwnerApi.create(server, page)
  const stationId = await addStationAt(api, t("rooms.hallway"), null)
  await addStationAt(api, t("rooms.livingRoom"), null)
  await addPet(api, { name: PET_NAME, stationId })
  await openFromPetsTab(page, t("insights.title"), t)
  await capture(page, "insights-locked")

  await server.setPlan(email, "premium")
  await expect(getHeading(page, t("insights.emptyTitle"))).toBeVisible()
  await capture(page, "insights-empty")

  await server.seedHistory(stationId, createHistory())
  await getButton(page, t("insights.previousWeek")).click()
  await expect(getButton(page, t("report.export"))).toBeVisible()
  await capture(page, "insights")
  await page.getByText(t("insights.method")).scrollIntoViewIfNeeded()
  await capture(page, "insights-end")

  await getButton(page, t("report.export")).click()
  await capture(page, "report-sheet")
  await getButton(page, t("common.close")).click()
  const { download } = await exportReport(page, t)
  await download.saveAs(
    path.join(
      REPOSITORY_ROOT,
      "screenshots",
      String(locale),
      "wellness-report.pdf",
    ),
  )
  await capture(page, "report-saved")
})
