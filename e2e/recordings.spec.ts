import type { Page } from "@playwright/test"
import { openAsBlob, readdirSync } from "node:fs"
import type { Clip } from "../api/schema"
import { createLaunchOptions } from "./support/chromium"
import { getEventRows } from "./support/eventFlows"
import { confirmSheet, getButton, openTab } from "./support/flows"
import { OwnerApi } from "./support/ownerApi"
import {
  dragBy,
  getSlider,
  listSegments,
  openRecordings,
  uploadSegment,
} from "./support/recordingFlows"
import {
  compareWithFootage,
  FOOTAGE_PATH,
  getFrameDistance,
  prepareNumberedVideo,
  probeVideo,
  readFrameIndices,
} from "./support/recordingMedia"
import { expect, test } from "./support/test"

const FRAME_RATE = 15
const SEGMENT_TIMEOUT_MS = 80_000
/** The length of the second, partial segment. */
const TAIL_DURATION_MS = 8000
/** A second of frames, which a loaded machine may drop. The benchmark measures the real loss. */
const MAX_FRAME_DISTANCE = FRAME_RATE

test.use({
  // A time zone in which the recording cannot cross midnight.
  timezoneId: new Date().getUTCHours() % 23 === 0 ? "Asia/Tokyo" : "UTC",
  launchOptions: ({}, provide) =>
    provide(
      createLaunchOptions({ videoPath: prepareNumberedVideo(360, FRAME_RATE) }),
    ),
})

/** Returns the visible player's segment and position. */
function readPlayer(page: Page): Promise<{ url: string; positionSec: number }> {
  return page.evaluate(() => {
    const video = [...document.querySelectorAll("video")].find(
      (each) =>
        each.checkVisibility({ opacityProperty: true }) && !each.seeking,
    )
    return { url: video?.src ?? "", positionSec: video?.currentTime ?? NaN }
  })
}

test("records footage, opens it from an Event, scrubs, and saves a clip across segments", async ({
  viewerPage,
  stationPage,
  server,
  email,
}, testInfo) => {
  test.setTimeout(180_000)
  const api = await OwnerApi.create(server, viewerPage)
  const stationId = (await api.listStations())[0]!.id
  const recordingSwitch = viewerPage.getByRole("switch", {
    name: "Cloud recording",
  })
  const recordingNotice = stationPage.getByText("Recording video and sound")
  const timeline = getSlider(viewerPage, "Timeline")
  const countSegments = async (): Promise<number> =>
    (await listSegments(api, stationId)).length

  await test.step("record one whole segment and part of a second", async () => {
    await server.setPlan(email, "premium")
    await openRecordings(viewerPage)
    await recordingSwitch.click()
    await expect(recordingNotice).toBeVisible()
    await expect(timeline).toBeVisible({ timeout: SEGMENT_TIMEOUT_MS })
    await stationPage.waitForTimeout(TAIL_DURATION_MS)
    await recordingSwitch.click()
    await expect(recordingNotice).toBeHidden()
    await expect.poll(countSegments).toBe(2)
  })
  const [first, second] = await listSegments(api, stationId)
  const boundaryMs = second!.startMs
  await stationPage.close()

  await test.step("an Event opens 5 s early and plays into the next segment", async () => {
    await server.seedHistory(stationId, {
      events: [
        { type: "meow", ageSec: (Date.now() - boundaryMs - 2000) / 1000 },
      ],
    })
    const { occurredAt } = (await api.listEvents()).find(
      ({ type }) => type === "meow",
    )!
    await openTab(viewerPage, "Events")
    await viewerPage.evaluate(() =>
      document.addEventListener(
        "play",
        ({ target }) =>
          (document.body.dataset.firstPositionSec ??= String(
            (target as HTMLVideoElement).currentTime,
          )),
        true,
      ),
    )
    await getEventRows(viewerPage, "Meowing").click()
    await expect(viewerPage.getByText(/^Recorded /)).toBeVisible()
    await expect
      .poll(async () => (await readPlayer(viewerPage)).url)
      .toContain(second!.id)
    await getButton(viewerPage, "Pause").click()

    const firstPositionSec = await viewerPage
      .locator("body")
      .getAttribute("data-first-position-sec")
    const expectedMs = Date.parse(occurredAt) - 5000 - first!.startMs
    expect(Number(firstPositionSec)).toBeCloseTo(expectedMs / 1000, 0)
  })

  await test.step("a drag scrubs back into the first segment", async () => {
    await dragBy(timeline, 30)
    await expect
      .poll(async () => (await readPlayer(viewerPage)).url)
      .toContain(first!.id)
    const time = await timeline.getAttribute("aria-valuetext")
    await expect(viewerPage.getByText(`Recorded ${time}`)).toBeVisible()
  })

  await test.step("trim and save a clip", async () => {
    await getButton(viewerPage, "Next event").click()
    await getButton(viewerPage, "Save a clip").click()
    await expect(viewerPage.getByRole("timer")).toHaveText("0:20")
    await dragBy(getSlider(viewerPage, "Start of clip"), 30)
    await expect(viewerPage.getByRole("timer")).toHaveText(/0:1\d/)
    await getSlider(viewerPage, "End of clip").press("ArrowLeft")
    await getButton(viewerPage, "Save clip").click()
  })

  await test.step("the shared file is the footage across the boundary", async () => {
    const downloadEvent = viewerPage.waitForEvent("download")
    await getButton(viewerPage, "Share").click()
    const clipPath = testInfo.outputPath("clip.mp4")
    await (await downloadEvent).saveAs(clipPath)
    const [clip] = await api.sendRequest<Clip[]>("GET", "/api/clips")
    expect(clip!.startMs).toBeLessThan(boundaryMs - 1000)
    expect(clip!.endMs).toBeGreaterThan(boundaryMs + 1000)

    const expectedDurationSec = (clip!.endMs - clip!.startMs) / 1000
    const { durationSec, codecs } = probeVideo(clipPath)
    expect(codecs).toEqual(["h264", "aac"])
    expect(durationSec).toBeCloseTo(expectedDurationSec, 0)
    expect(compareWithFootage(clipPath)).toBeLessThan(15)

    const indices = readFrameIndices(clipPath)
    const distances = indices
      .slice(1)
      .map((index, position) => getFrameDistance(indices[position]!, index))
    const cameraFrameCount = distances.reduce((sum, each) => sum + each)
    expect(Math.max(...distances.map(Math.abs))).toBeLessThan(
      MAX_FRAME_DISTANCE,
    )
    expect(cameraFrameCount / FRAME_RATE / expectedDurationSec).toBeGreaterThan(
      0.8,
    )
    expect(cameraFrameCount / FRAME_RATE / expectedDurationSec).toBeLessThan(
      1.1,
    )
  })

  await test.step("deleting the clip deletes its file", async () => {
    await getButton(viewerPage, "Delete").click()
    await confirmSheet(viewerPage, "Delete")
    await expect(getButton(viewerPage, "Save a clip")).toBeVisible()
    expect(readdirSync(`${server.storageDirectory}/${stationId}`)).toHaveLength(
      2,
    )
    expect(server.output).not.toContain("token=")
  })
})

test.describe("the timeline in Berlin", () => {
  test.use({ timezoneId: "Europe/Berlin", locale: "en-GB", hasTouch: true })

  test("follows 23 and 25 hour days, and zooms by pinch and wheel", async ({
    viewerPage: page,
    server,
    email,
  }) => {
    await server.setPlan(email, "premium")
    const api = await OwnerApi.create(server, page)
    const pairing = await api.addStation("Kitchen")
    await uploadSegment(
      server,
      pairing,
      await openAsBlob(FOOTAGE_PATH),
      Date.now() - 10_000,
    )
    const timeline = getSlider(page, "Timeline")
    const openTime = (time: string): Promise<unknown> =>
      page.goto(
        `/library?section=recordings&stationId=${pairing.station.id}&eventTimeMs=${Date.parse(time)}`,
      )

    await openTime("2025-03-30T01:00:00Z")
    await expect(timeline).toHaveAttribute("aria-valuemax", String(23 * 3600))
    await expect(timeline).toContainText(/1:580?3:00/)
    await openTime("2025-10-26T01:00:00Z")
    await expect(timeline).toHaveAttribute("aria-valuemax", String(25 * 3600))
    await expect(timeline).toContainText(/2:580?2:00/)

    const { x, y, width, height } = (await timeline.boundingBox())!
    const session = await page.context().newCDPSession(page)
    for (let distance = 20; distance <= 120; distance += 10) {
      await session.send("Input.dispatchTouchEvent", {
        type: distance === 20 ? "touchStart" : "touchMove",
        touchPoints: [-1, 1].map((side, id) => ({
          id,
          x: x + width / 2 + side * distance,
          y: y + height / 2,
        })),
      })
    }
    await session.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [],
    })
    await expect(timeline).toContainText(/2:59/)

    await timeline.hover()
    await page.mouse.wheel(0, 5000)
    await expect(timeline).toContainText("12:00")
    await timeline.press("Home")
    await expect(timeline).toHaveAttribute("aria-valuetext", /^0?0:00:00$/)
  })
})
