import type { Page, Route } from "@playwright/test"
import { readLocalStorage } from "./support/browserState"
import { getEventRows, setMonitoring } from "./support/eventFlows"
import {
  getStationCard,
  openTab,
  pairStation,
  watchStation,
} from "./support/flows"
import {
  prepareAmbiguousSound,
  prepareLightingVideo,
  prepareRoomSound,
  SOUND_PERIOD_SEC,
} from "./support/monitoringMedia"
import { OwnerApi } from "./support/ownerApi"
import { expect, test as base } from "./support/test"

/** Signalling and reports are smaller than this; 1 s of even Opus audio is not. */
const MAX_REPORT_BYTES = 300
const TRANSIT_TOLERANCE_MS = 1000

const test = base.extend<{
  /** Pairs a Station whose microphone plays `audioPath`. `prepare` runs before it loads the app. */
  pairListeningStation(
    audioPath: string,
    prepare?: (page: Page) => void,
  ): Promise<Page>
}>({
  pairListeningStation: ({ launchDevice, viewerPage, server }, provide) =>
    provide(async (audioPath, prepare) => {
      const page = await launchDevice({
        audioPath,
        videoPath: prepareLightingVideo(),
      })
      prepare?.(page)
      await pairStation(viewerPage, page, server)
      return page
    }),
})

interface Upload {
  /** An HTTP method and path, or a socket message's type. */
  name: string
  body: string
}

function recordUploads(page: Page, uploads: Upload[]): void {
  page.on("request", (request) => {
    const name = `${request.method()} ${new URL(request.url()).pathname}`
    const body = request.postData()
    if (body !== null) uploads.push({ name, body })
  })
  page.on("websocket", (socket) =>
    socket.on("framesent", ({ payload }) => {
      const body = payload.toString()
      uploads.push({ name: JSON.parse(body).type, body })
    }),
  )
}

test("a bark appears in Events within 5 s, and no audio is uploaded", async ({
  viewerPage,
  pairListeningStation,
}) => {
  const uploads: Upload[] = []
  await pairListeningStation(prepareRoomSound("bark.wav"), (page) =>
    recordUploads(page, uploads),
  )
  await openTab(viewerPage, "Events")

  const findReport = (): Upload | undefined =>
    uploads.find(({ name }) => name === "event")
  await expect.poll(findReport, { timeout: 30_000 }).toBeDefined()
  const row = getEventRows(viewerPage, "Barking")
  await expect(row).toBeVisible({ timeout: 3000 })
  await expect(row.getByRole("img")).toBeVisible()

  expect(Object.keys(JSON.parse(findReport()!.body)).sort()).toEqual([
    "ageSec",
    "confidence",
    "durationSec",
    "eventType",
    "id",
    "type",
  ])
  const largeUploads = uploads.filter(
    ({ name, body }) =>
      body.length > MAX_REPORT_BYTES && !["answer", "ice"].includes(name),
  )
  expect(largeUploads).toEqual([])
})

test("repeated barks are one Event, which Live and Home also show", async ({
  viewerPage,
  pairListeningStation,
}) => {
  await pairListeningStation(prepareRoomSound("bark.wav"))
  await watchStation(viewerPage)
  await expect(viewerPage.getByText("Barking · just now")).toBeVisible({
    timeout: 30_000,
  })

  await viewerPage.goBack()
  await expect(getStationCard(viewerPage)).toContainText("Barking")
  await openTab(viewerPage, "Events")
  const rows = getEventRows(viewerPage, "Barking")
  await expect(rows).toContainText(/· \d+\ss/, {
    timeout: 5 * SOUND_PERIOD_SEC * 1000,
  })
  await expect(rows).toHaveCount(1)
  await expect(getEventRows(viewerPage, "Sound detected")).toHaveCount(0)
})

test("a meow is labelled as one", async ({
  viewerPage,
  pairListeningStation,
}) => {
  await pairListeningStation(prepareRoomSound("meow.wav"))
  await openTab(viewerPage, "Events")
  await expect(getEventRows(viewerPage, "Meowing")).toBeVisible({
    timeout: 30_000,
  })
})

test("ambiguous noise reads Sound detected", async ({
  viewerPage,
  server,
  pairListeningStation,
}) => {
  await pairListeningStation(prepareAmbiguousSound())
  await openTab(viewerPage, "Events")
  await expect(getEventRows(viewerPage, "Sound detected")).toBeVisible({
    timeout: 30_000,
  })

  const events = await (await OwnerApi.create(server, viewerPage)).listEvents()
  expect(events.map(({ type }) => type)).toEqual(["sound"])
})

test("a bark during an outage arrives afterwards with its real time", async ({
  viewerPage,
  server,
  pairListeningStation,
}) => {
  const modelRoutes: Route[] = []
  const stationPage = await pairListeningStation(
    prepareRoomSound("bark.wav"),
    (page) =>
      void page.route("**/*.tflite", (route) => void modelRoutes.push(route)),
  )
  // The Station receives its model, and so starts to listen, only once the server is down.
  await expect.poll(() => modelRoutes).toHaveLength(1)
  const response = await modelRoutes[0]!.fetch()
  await server.stop()
  await modelRoutes[0]!.fulfill({ response })
  await expect
    .poll(() => readLocalStorage(stationPage), { timeout: 30_000 })
    .toContain("bark")
  const queuedAtMs = Date.now()

  await server.restart()

  const ownerApi = await OwnerApi.create(server, viewerPage)
  await expect
    .poll(() => ownerApi.listEvents(), { timeout: 30_000 })
    .toHaveLength(1)
  const [event] = await ownerApi.listEvents()
  expect(Date.parse(event!.occurredAt)).toBeLessThan(
    queuedAtMs + TRANSIT_TOLERANCE_MS,
  )
})

test("switching monitoring off ends the listening", async ({
  viewerPage,
  server,
  pairListeningStation,
}) => {
  await pairListeningStation(prepareAmbiguousSound())
  const ownerApi = await OwnerApi.create(server, viewerPage)
  const readQuietSince = async (): Promise<string | null | undefined> =>
    (await ownerApi.listStations())[0]?.quietSince
  await expect.poll(readQuietSince, { timeout: 30_000 }).not.toBeNull()

  await setMonitoring(viewerPage, false)

  await expect(viewerPage.getByText(/isn’t monitoring/)).toBeVisible()
  await expect.poll(readQuietSince).toBeNull()
})
