import { PDFDocument } from "@cantoo/pdf-lib"
import type { Page } from "@playwright/test"
import { readFile } from "node:fs/promises"
import { getButton, getHeading, getOption, getRowButton } from "./support/flows"
import { OwnerApi } from "./support/ownerApi"
import {
  addPet,
  addStationAt,
  exportReport,
  openFromPetsTab,
} from "./support/petFlows"
import { expect, sharedServerTest as test } from "./support/test"
import type { TestServer } from "./support/testServer"

// A half-hour offset without clock changes. Weeks in en-US start on Sunday.
test.use({ locale: "en-US", timezoneId: "Asia/Kolkata" })
const UTC_OFFSET_MIN = 330
const DAY_MIN = 1440
const COUNT_LABELS = {
  bark: "Barks",
  meow: "Meows",
  crash: "Crashes",
  motion: "Motion",
}
type CountType = keyof typeof COUNT_LABELS

/** Times are minutes from the local start of last week. */
interface History {
  intervals: { start: number; length: number }[]
  events: { type: CountType; minute: number }[]
}

const range = (length: number, start = 0): number[] =>
  Array.from({ length }, (_, index) => start + index)
const toMinute = (day: number, hour: number): number =>
  day * DAY_MIN + hour * 60
const createEvents = (
  type: CountType,
  start: number,
  count: number,
): History["events"] => range(count, start).map((minute) => ({ type, minute }))

// Seeding shifts each Station by some milliseconds, so no score may lie exactly on a half.
const HALLWAY: History = {
  intervals: [
    { start: toMinute(-3, 9), length: 100 },
    { start: toMinute(0, 8), length: 180 },
    // Crosses midnight.
    { start: toMinute(1, 23), length: 130 },
    // Too short for a score.
    { start: toMinute(4, 12), length: 20 },
  ],
  events: [
    ...createEvents("bark", toMinute(-3, 9), 40),
    ...createEvents("bark", toMinute(0, 8) + 5, 23),
    ...createEvents("meow", toMinute(0, 8) + 20, 11),
    ...createEvents("motion", toMinute(0, 10), 17),
    ...createEvents("bark", toMinute(2, 0) - 4, 13),
    ...createEvents("bark", toMinute(4, 12) + 1, 6),
    // Outside monitored time.
    ...createEvents("crash", toMinute(5, 15), 2),
  ],
}
const KITCHEN: History = {
  intervals: [
    { start: toMinute(0, 7), length: 150 },
    { start: toMinute(6, 18), length: 90 },
  ],
  events: [
    ...createEvents("bark", toMinute(0, 8) + 2, 9),
    ...createEvents("meow", toMinute(6, 18) + 30, 14),
  ],
}

/** Counts minute by minute, unlike the server's range arithmetic. */
function calculateScore(histories: History[], days: number[]): number | null {
  const isMonitored = ({ intervals }: History, minute: number): boolean =>
    intervals.some(
      ({ start, length }) => minute >= start && minute < start + length,
    )
  const isNoisy = (history: History, minute: number): boolean =>
    isMonitored(history, minute) &&
    history.events.some(
      (event) => event.minute === minute && event.type !== "motion",
    )
  const minutes = days
    .map((day) =>
      range(DAY_MIN, day * DAY_MIN).filter((minute) =>
        histories.some((history) => isMonitored(history, minute)),
      ),
    )
    .filter((dayMinutes) => dayMinutes.length >= 30)
    .flat()
  const noisyMinutes = minutes.filter((minute) =>
    histories.some((history) => isNoisy(history, minute)),
  )
  return minutes.length === 0 ?
      null
    : Math.round(100 * (1 - noisyMinutes.length / minutes.length))
}

async function seedStation(
  server: TestServer,
  api: OwnerApi,
  name: string,
  { intervals, events }: History,
): Promise<void> {
  const stationId = await addStationAt(api, name, null)
  const localNowMin = Date.now() / 60_000 + UTC_OFFSET_MIN
  const weekday = new Date(localNowMin * 60_000).getUTCDay()
  const elapsedMin = (localNowMin % DAY_MIN) + (weekday + 7) * DAY_MIN
  const getAgeSec = (minute: number): number => (elapsedMin - minute) * 60
  await server.seedHistory(stationId, {
    intervals: intervals.map(({ start, length }) => ({
      ageSec: getAgeSec(start),
      durationSec: length * 60,
    })),
    events: events.map(({ type, minute }) => ({
      type,
      ageSec: getAgeSec(minute),
    })),
  })
}

async function expectFigures(page: Page, histories: History[]): Promise<void> {
  await expect(
    page.getByLabel(`Calm score, ${calculateScore(histories, range(7))}`, {
      exact: true,
    }),
  ).toBeVisible()
  for (const [day, weekday] of [
    "Sun",
    "Mon",
    "Tue",
    "Wed",
    "Thu",
    "Fri",
    "Sat",
  ].entries()) {
    const score = calculateScore(histories, [day]) ?? "No score"
    await expect(
      page.getByLabel(new RegExp(`^${weekday}, \\w+ \\d+, ${score}$`)),
    ).toBeVisible()
  }
  const events = histories
    .flatMap((history) => history.events)
    .filter(({ minute }) => minute >= 0)
  for (const [type, label] of Object.entries(COUNT_LABELS)) {
    const count = events.filter((event) => event.type === type).length
    await expect(
      page.getByLabel(`${label}, ${count}`, { exact: true }),
    ).toBeVisible()
  }
}

test("counts and scores equal independently computed values", async ({
  viewerPage: page,
  server,
  email,
}) => {
  const api = await OwnerApi.create(server, page)
  await seedStation(server, api, "Hallway", HALLWAY)
  await seedStation(server, api, "Kitchen", KITCHEN)
  await openFromPetsTab(page, "Insights")
  await expect(getHeading(page, "See how calm their week was")).toBeVisible()
  await server.setPlan(email, "premium")
  await getButton(page, "Previous week").click()

  const histories = [HALLWAY, KITCHEN]
  await expectFigures(page, histories)
  const change =
    Number(calculateScore(histories, range(7))) -
    Number(calculateScore(histories, range(7, -7)))
  await expect(
    page.getByText(`${change} points calmer than the week before`),
  ).toBeVisible()
  await expect(
    page.getByText(/^Barking peaked between 8:00\sAM and 9:00\sAM\.$/),
  ).toBeVisible()

  await getRowButton(page, "Station").click()
  await getOption(page, "Hallway").click()
  await expectFigures(page, [HALLWAY])
})

test("saves the report as a PDF and opens a mail draft", async ({
  viewerPage: page,
  server,
  email,
}) => {
  const api = await OwnerApi.create(server, page)
  const name = "<b>Mo & Chi?cc=x"
  await server.setPlan(email, "premium")
  await seedStation(server, api, "Hallway", HALLWAY)
  await addPet(api, { name })
  await openFromPetsTab(page, "Insights")
  await getButton(page, "Previous week").click()

  const scriptUrls: string[] = []
  page.on("request", (request) => {
    if (request.resourceType() === "script") scriptUrls.push(request.url())
  })
  const { download, draftUrl } = await exportReport(page)

  expect(scriptUrls).toEqual([expect.stringContaining("createPdf")])
  expect(download.suggestedFilename()).toMatch(
    /^sunpatch-report-[\d-]{10}\.pdf$/,
  )
  const pdf = await PDFDocument.load(await readFile(await download.path()))
  expect([pdf.getPageCount(), pdf.getTitle()]).toEqual([
    1,
    `Wellness report: ${name}`,
  ])
  expect(draftUrl).toMatch(
    /^mailto:\?subject=Wellness%20report%3A%20%3Cb%3EMo%20%26%20Chi%3Fcc%3Dx&body=Here%20is[^&]+$/,
  )
})
