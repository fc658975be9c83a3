import { openAsBlob } from "node:fs"
import { LANDSCAPE_VIEWPORT } from "../support/chromium"
import {
  confirmSheet,
  getButton,
  getHeading,
  getRowButton,
} from "../support/flows"
import { OwnerApi } from "../support/ownerApi"
import {
  getSlider,
  openRecordings,
  seedSegments,
  uploadSegment,
} from "../support/recordingFlows"
import { prepareSegmentFile } from "../support/recordingMedia"
import { expect, test } from "./test"

const MINUTE_MS = 60_000
const EVENT_AGES_MIN = { motion: 72, crash: 44, bark: 38, meow: 17 } as const

// The seeded two hours then lie within one day.
test.use({ timezoneId: new Date().getUTCHours() < 3 ? "Asia/Tokyo" : "UTC" })

// Encoding blocks the process for longer than the server keeps a connection open.
test.beforeAll(() => void prepareSegmentFile())

test("empty recordings", async ({
  tour: { t, capture },
  viewerPage,
  stationPage,
  server,
  email,
}) => {
  await openRecordings(viewerPage, t)
  await expect(getButton(viewerPage, t("plan.upgrade"))).toBeVisible()
  await capture(viewerPage, "recordings-locked")

  await server.setPlan(email, "premium")
  await expect(
    getHeading(viewerPage, t("recordings.empty.title")),
  ).toBeVisible()
  await capture(viewerPage, "recordings-empty")

  await viewerPage.getByRole("switch", { name: t("recordings.switch") }).click()
  await expect(stationPage.getByText(t("recordings.active"))).toBeVisible()
  await capture(stationPage, "station-recording")
})

test("recordings and clips", async ({
  tour: { t, capture },
  viewerPage: page,
  server,
  email,
}) => {
  test.slow()
  await server.setPlan(email, "premium")
  const api = await OwnerApi.create(server, page)
  const pairing = await api.addStation("Living room")
  const stationId = pairing.station.id
  await api.sendRequest("PATCH", `/api/stations/${stationId}`, {
    recording: true,
  })
  const content = await openAsBlob(prepareSegmentFile())
  const nowMs = Date.now()
  await uploadSegment(server, pairing, content, nowMs - 2 * MINUTE_MS)
  await seedSegments(server, stationId, nowMs - 120 * MINUTE_MS, 55)
  await seedSegments(server, stationId, nowMs - 57 * MINUTE_MS, 55)
  await server.seedHistory(stationId, {
    events: Object.entries(EVENT_AGES_MIN).map(([type, ageMin]) => ({
      type: type as keyof typeof EVENT_AGES_MIN,
      ageSec: ageMin * 60,
    })),
  })

  await openRecordings(page, t)
  await getButton(page, t("recordings.previousEvent")).click()
  await getButton(page, t("recordings.previousEvent")).click()
  await expect(
    page.getByText(t("eventType.bark"), { exact: true }),
  ).toBeVisible()
  await capture(page, "recordings")
  await page.setViewportSize(LANDSCAPE_VIEWPORT)
  await capture(page, "recordings")

  await getButton(page, t("savedClips.create")).click()
  await expect(getSlider(page, t("savedClips.start"))).toBeVisible()
  await capture(page, "recordings-trim")
  await page.setViewportSize(LANDSCAPE_VIEWPORT)
  await capture(page, "recordings-trim")
  await getButton(page, t("savedClips.save")).click()
  await expect(getButton(page, t("common.share"))).toBeVisible()
  await expect(page.getByText(t("savedClips.saved"))).toBeInViewport()
  await page.getByText(t("savedClips.saved")).click()
  await expect(page.getByText(t("savedClips.saved"))).not.toBeInViewport()
  await capture(page, "saved-clip")
  await page.setViewportSize(LANDSCAPE_VIEWPORT)
  await capture(page, "saved-clip")
  await getButton(page, t("common.back")).click()
  await getRowButton(page, t("savedClips.title")).click()
  await capture(page, "saved-clips")

  await page.getByRole("button", { name: "Living room" }).click()
  await getButton(page, t("common.delete")).click()
  await capture(page, "saved-clip-delete-sheet")
  await confirmSheet(page, t("common.delete"))
  await expect(getHeading(page, t("savedClips.emptyTitle"))).toBeVisible()
  await capture(page, "saved-clips-empty")

  await page.route("**/video.mp4*", (route) => route.abort())
  await page.goto("/library?section=recordings")
  await expect(page.getByText(t("recordings.playFailed"))).toBeVisible()
  await capture(page, "recordings-play-failed")

  await page.route("**/timeline*", (route) => route.abort())
  await getButton(page, t("recordings.previousDay")).click()
  await expect(getHeading(page, t("recordings.errorTitle"))).toBeVisible()
  await capture(page, "recordings-error")
  await page.unrouteAll()

  await uploadSegment(server, pairing, new Blob(["damaged"]), nowMs)
  await page.goto(
    `/library?section=recordings&stationId=${stationId}&eventTimeMs=${nowMs}`,
  )
  await expect(page.getByText(t("recordings.uploading.title"))).toBeVisible()
  await capture(page, "recordings-uploading")
  await getButton(page, t("recordings.previousDay")).click()
  await expect(page.getByText(t("recordings.emptyDay"))).toBeVisible()
  await capture(page, "recordings-empty-day")
})
