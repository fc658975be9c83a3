// Recovery from SIGKILL of the server or PostgreSQL. No test taps after the restart.
import {
  getBadge,
  getButton,
  STATION_NAME,
  watchStation,
} from "./support/flows"
import { listStoredPaths } from "./support/libraryFiles"
import { OwnerApi } from "./support/ownerApi"
import { DEV_WEB_ROOT } from "./support/paths"
import { waitForDecodedFrames } from "./support/peerProbe"
import { findFreePort } from "./support/ports"
import { PostgresProcess } from "./support/postgresProcess"
import { listSegments } from "./support/recordingFlows"
import {
  chooseStoreResult,
  openUpgrade,
  startFoundersPurchase,
} from "./support/storeFlows"
import { test as base, expect } from "./support/test"

/** Covers the longest retry delay. */
const RECOVERY_TIMEOUT_MS = 40_000
/** Above the shortest segment that a Station keeps. */
const RECORDING_DURATION_MS = 3000
const FRAME_COUNT = 45

const test = base.extend<{ postgres: PostgresProcess }>({
  postgres: async ({}, provide) => {
    const postgres = new PostgresProcess(await findFreePort())
    await postgres.start()
    await provide(postgres)
    await postgres.dispose()
  },
  serverEnvironment: ({ postgres }, provide) =>
    provide({ DATABASE_URL: postgres.url }),
})

test("Live outlasts a PostgreSQL crash, and Live that was opened during it connects afterwards", async ({
  postgres,
  viewerPage,
  stationPage: _stationPage,
}) => {
  await watchStation(viewerPage)

  await postgres.kill()

  await waitForDecodedFrames(viewerPage, FRAME_COUNT, RECOVERY_TIMEOUT_MS)
  await expect(getBadge(viewerPage)).toContainText("Live")
  await getButton(viewerPage, "Close").click()
  await getButton(viewerPage, `Watch ${STATION_NAME}`).click()
  await expect(getBadge(viewerPage)).toContainText("Connecting")

  await postgres.start()

  await expect(getBadge(viewerPage)).toContainText("Live", {
    timeout: RECOVERY_TIMEOUT_MS,
  })
})

test("a Station's upload outlasts a crash of PostgreSQL and then of the server", async ({
  postgres,
  server,
  email,
  viewerPage,
  stationPage,
}) => {
  const api = await OwnerApi.create(server, viewerPage)
  const { id } = (await api.listStations())[0]!
  const setRecording = (recording: boolean): Promise<void> =>
    api.sendRequest("PATCH", `/api/stations/${id}`, { recording })
  const uploadPattern = /\/recordings\//
  await server.setPlan(email, "premium")
  await setRecording(true)
  await expect(stationPage.getByText("Recording video and sound")).toBeVisible()
  await stationPage.waitForTimeout(RECORDING_DURATION_MS)

  await stationPage.route(
    uploadPattern,
    (route) => postgres.kill().then(() => route.continue()),
    { times: 1 },
  )
  const refusal = stationPage.waitForResponse(uploadPattern)
  await setRecording(false)
  expect((await refusal).status()).toBe(503)
  await server.kill()
  await stationPage.waitForEvent("requestfailed", (request) =>
    uploadPattern.test(request.url()),
  )
  await postgres.start()
  await server.restart()

  await expect
    .poll(() => listStoredPaths(stationPage), { timeout: RECOVERY_TIMEOUT_MS })
    .not.toContainEqual(expect.stringContaining("/segments/"))
  expect(await listSegments(api, id)).toHaveLength(1)
})

test.describe("with a store", () => {
  test.use({ webRoot: DEV_WEB_ROOT })

  test("a purchase that was paid during a server crash completes", async ({
    server,
    viewerPage,
  }) => {
    await openUpgrade(viewerPage)
    await startFoundersPurchase(viewerPage)
    await server.kill()
    await chooseStoreResult(viewerPage, "success")
    await expect(viewerPage.getByText("can’t confirm")).toBeVisible()

    await server.restart()

    await expect(viewerPage.getByText("Welcome, Founder")).toBeVisible({
      timeout: RECOVERY_TIMEOUT_MS,
    })
  })
})
