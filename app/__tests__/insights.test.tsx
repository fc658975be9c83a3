import {
  getHeading,
  getSheet,
  launchSignedIn,
  pressButton,
  pressControl,
  pressSheetButton,
  server,
} from "@/test/app"
import { device } from "@/test/fakes/device"
import { createAccount, createStation } from "@/test/fixtures"
import { createInsights, createPet, NO_COUNTS } from "@/test/petFixtures"
import { screen } from "@testing-library/react-native"
import { composeAsync, isAvailableAsync } from "expo-mail-composer"
import { printToFileAsync } from "expo-print"
import { shareAsync } from "expo-sharing"

jest.mock("@/utils/i18n/firstWeekday", () => ({ getFirstWeekday: () => 0 }))

const REPORT_FILE_NAME = "sunpatch-report-2026-03-08.pdf"

async function openInsights({ premium = true, pets = [createPet()] } = {}) {
  server.account = createAccount({
    premium,
    plan: premium ? "premium" : "free",
  })
  server.pets = pets
  await launchSignedIn([
    createStation(),
    createStation({ id: "station-2", name: "Hallway" }),
  ])
  await pressControl("tab", "Pets")
  await pressButton("Insights")
}

async function createReport() {
  await pressButton("Export wellness report")
  await pressSheetButton("Create PDF")
}

const getLatestParams = () => server.getRequests("GET /insights").at(-1).params
const findReportUri = () =>
  [...device.files.keys()].findLast((uri) =>
    uri.endsWith(`/${REPORT_FILE_NAME}`),
  )
const readReport = () => device.files.get(findReportUri()).toString()

test("is locked on Free", async () => {
  await openInsights({ premium: false })
  expect(getHeading("See how calm their week was")).toBeOnTheScreen()
  expect(server.getRequests("GET /insights")).toEqual([])
})

test("gives the charts and counts as text", async () => {
  await openInsights()
  for (const label of [
    "Calm score, 91",
    "Barks, 30",
    "Crashes, 0",
    "Mon, Mar 9, 96",
    "Tue, Mar 10, No score",
    /^Barks by hour of the day, .*8.*: 20, .*: 10$/,
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen()
  }
  expect(
    screen.getByText(/^Barking peaked between 0?8:00.* and 0?9:00/),
  ).toBeOnTheScreen()
})

test.each([
  [85, "6 points calmer than the week before"],
  [92, "1 point less calm than the week before"],
  [91, "As calm as the week before"],
])(
  "compares with a previous score of %d",
  async (previousCalmScore, expected) => {
    server.routes["GET /insights"] = () => createInsights({ previousCalmScore })
    await openInsights()
    expect(screen.getByText(expected)).toBeOnTheScreen()
  },
)

test("requests the chosen week and Station", async () => {
  await openInsights()
  await pressButton("Previous week")
  await pressButton("Previous week")
  await pressButton("Station, All Stations")
  await pressControl("radio", "Hallway")
  expect(screen.getByText("Feb 22 – Feb 28")).toBeOnTheScreen()
  expect(getLatestParams()).toMatchObject({
    weekStart: "2026-02-22",
    stationId: "station-2",
  })
})

test("shows no counts for an unmonitored week", async () => {
  server.routes["GET /insights"] = () =>
    createInsights({ monitoredSec: 0, counts: NO_COUNTS })
  await openInsights()
  expect(getHeading("Nothing was monitored")).toBeOnTheScreen()
  expect(screen.queryByText("Barks")).toBeNull()
})

test("retries a failed load", async () => {
  server.refuseRoute("GET /insights", 500, "internal_error")
  await openInsights()
  server.restoreRoute("GET /insights")
  await pressButton("Try again")
  expect(screen.getByLabelText("Calm score, 91")).toBeOnTheScreen()
})

describe("the wellness report", () => {
  test("is attached to a mail", async () => {
    await openInsights()
    await createReport()
    expect(composeAsync).toHaveBeenCalledWith({
      subject: "Wellness report: Mochi",
      body: "Here is the Sunpatch wellness report for Mochi (Mar 8, 2026 – Mar 14, 2026).",
      attachments: [findReportUri()],
    })
  })

  test("goes to the share sheet without a mail account", async () => {
    isAvailableAsync.mockResolvedValueOnce(false)
    await openInsights()
    await createReport()
    expect(shareAsync).toHaveBeenCalledWith(
      findReportUri(),
      expect.objectContaining({ mimeType: "application/pdf" }),
    )
    expect(composeAsync).not.toHaveBeenCalled()
  })

  test("has each day's figures, and no zeros for an unmonitored day", async () => {
    await openInsights()
    await createReport()
    const text = readReport().replace(/(<[^>]+>|\s)+/g, " ")
    expect(text).toContain(
      "Mon, Mar 9 2 hr 96 10 2 0 7 Tue, Mar 10 – – – – – – Wed",
    )
    expect(text).toContain("Whole week 6 hr 91 30 6 0 21")
    expect(text).toContain("per room, not per pet")
  })

  test("keeps the chosen pet's name as text", async () => {
    const name = "<img src=x>&$t(pets.add)"
    await openInsights({
      pets: [createPet(), createPet({ id: "pet-2", name })],
    })
    await pressButton("Export wellness report")
    await pressControl("radio", name)
    await pressSheetButton("Create PDF")
    expect(readReport()).toContain(
      "<bdi>&#60;img src=x&#62;&#38;$t(pets.add)</bdi>",
    )
    expect(composeAsync.mock.calls[0][0].subject).toBe(
      `Wellness report: ${name}`,
    )
  })

  test("shows a failure to print", async () => {
    printToFileAsync.mockRejectedValueOnce(new Error("Printing failed"))
    await openInsights()
    await createReport()
    expect(
      getSheet().getByText(/^Couldn’t create the report/),
    ).toBeOnTheScreen()
  })

  test("leads to the pet form when there is no pet", async () => {
    await openInsights({ pets: [] })
    await pressButton("Export wellness report")
    await pressSheetButton("Add a pet")
    expect(getHeading("Add a pet")).toBeOnTheScreen()
  })
})
