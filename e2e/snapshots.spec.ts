import { readFile } from "node:fs/promises"
import type { Locator, Page } from "@playwright/test"
import { prepareStillFrame } from "./support/fakeMedia"
import {
  confirmSheet,
  getBadge,
  getButton,
  getField,
  getHeading,
  openAccount,
  openTab,
  signIn,
  watchStation,
} from "./support/flows"
import { seedClips, seedSnapshots } from "./support/libraryFiles"
import { computeMeanDifference, decodeLuma } from "./support/pixels"
import { getSnapshotTiles, takeSnapshot } from "./support/presenceFlows"
import { expect, sharedServerTest as test } from "./support/test"
import { translateToEnglish } from "./support/translator"

const CAMERA_SIZE = { width: 640, height: 360 }
/** Room for one or two snapshots. */
const SMALL_QUOTA_BYTES = 100_000
const HOUR_MS = 3_600_000

async function readStationFrame(stationPage: Page): Promise<Buffer> {
  const base64 = await stationPage
    .locator("video")
    .evaluate((video: HTMLVideoElement) => {
      const canvas = document.createElement("canvas")
      canvas.width = video.videoWidth
      canvas.height = video.videoHeight
      canvas.getContext("2d")?.drawImage(video, 0, 0)
      return canvas.toDataURL().replace(/.*,/, "")
    })
  return Buffer.from(base64, "base64")
}

function getFullImage(page: Page): Locator {
  return page.getByRole("img", { name: "Snapshot from" }).locator("img")
}

async function downloadSnapshot(
  page: Page,
): Promise<{ fileName: string; bytes: Buffer }> {
  await page.evaluate(() =>
    Reflect.deleteProperty(Navigator.prototype, "canShare"),
  )
  const downloading = page.waitForEvent("download")
  await getButton(page, "Share").click()
  const download = await downloading
  return {
    fileName: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  }
}

test("a snapshot shows the Station's picture at full resolution after a reload", async ({
  viewerPage,
  stationPage,
}) => {
  await watchStation(viewerPage)
  await expect(viewerPage.locator("video")).toHaveJSProperty(
    "videoHeight",
    CAMERA_SIZE.height,
    { timeout: 45_000 },
  )
  const stationLuma = decodeLuma(await readStationFrame(stationPage))

  await takeSnapshot(viewerPage)
  await expect(
    getButton(viewerPage, "Snapshot saved").locator("img"),
  ).toHaveJSProperty("naturalWidth", CAMERA_SIZE.width)
  await viewerPage.goto("/library")
  await getSnapshotTiles(viewerPage).click()

  await expect(getFullImage(viewerPage)).toHaveJSProperty(
    "naturalHeight",
    CAMERA_SIZE.height,
  )
  const savedLuma = decodeLuma((await downloadSnapshot(viewerPage)).bytes)
  const difference = computeMeanDifference(savedLuma, stationLuma)
  // The footage moves between the two captures, so the picture rotated by 180° is the reference for a mismatch.
  const mismatch = computeMeanDifference(savedLuma.toReversed(), stationLuma)
  expect(difference).toBeLessThan(mismatch / 2)
})

test("Snapshot is disabled while the picture is not live", async ({
  viewerPage,
  stationPage,
}) => {
  await watchStation(viewerPage)
  await expect(getButton(viewerPage, "Snapshot")).toBeEnabled()

  await stationPage.goto("about:blank")

  await expect(getBadge(viewerPage)).toContainText("Reconnecting")
  await expect(getButton(viewerPage, "Snapshot")).toBeDisabled()
})

test("a full disk gives an error and keeps earlier snapshots", async ({
  viewerPage,
  stationPage: _stationPage,
  context,
  server,
}) => {
  // Chromium caches the free space at a write, so the quota is set before the first one.
  const session = await context.newCDPSession(viewerPage)
  await session.send("Storage.overrideQuotaForOrigin", {
    origin: server.url,
    quotaSize: SMALL_QUOTA_BYTES,
  })
  await seedSnapshots(viewerPage, server, [Date.now()])
  await watchStation(viewerPage)

  await expect(async () => {
    await getButton(viewerPage, "Snapshot").click()
    await expect(
      viewerPage.getByText("This device is out of storage."),
    ).toBeVisible({ timeout: 500 })
  }).toPass({ timeout: 30_000 })

  await viewerPage.goto("/library")
  await getSnapshotTiles(viewerPage).last().click()
  const { bytes } = await downloadSnapshot(viewerPage)
  expect(bytes).toEqual(await readFile(prepareStillFrame()))
})

test("another account on the device sees no snapshots or clips", async ({
  viewerPage,
  server,
  email,
}) => {
  await seedSnapshots(viewerPage, server, [Date.now()])
  await seedClips(viewerPage, server, ["Good dog"])
  await openTab(viewerPage, "Library")
  await expect(getSnapshotTiles(viewerPage)).toHaveCount(1)
  await openAccount(viewerPage)
  await getButton(viewerPage, "Sign out").click()
  await confirmSheet(viewerPage, "Sign out")
  await expect(
    getField(viewerPage, translateToEnglish("signIn.emailLabel")),
  ).toBeVisible()

  await signIn(viewerPage, server, `other.${email}`)

  await openTab(viewerPage, "Library")
  await expect(getHeading(viewerPage, "No snapshots yet")).toBeVisible()
  await openTab(viewerPage, "Comfort clips")
  await expect(
    getHeading(viewerPage, "Your voice, ready to play"),
  ).toBeVisible()
})

test.describe("with one snapshot open", () => {
  test.beforeEach(async ({ viewerPage, server }) => {
    await seedSnapshots(viewerPage, server, [Date.now()])
    await openTab(viewerPage, "Library")
    await getSnapshotTiles(viewerPage).click()
  })

  test("Share downloads it in a browser without a share sheet", async ({
    viewerPage,
  }) => {
    const { fileName, bytes } = await downloadSnapshot(viewerPage)

    expect(fileName).toMatch(/^Sunpatch-.+\.jpg$/)
    expect(bytes).toEqual(await readFile(prepareStillFrame()))
  })

  test("Delete removes it", async ({ viewerPage }) => {
    await getButton(viewerPage, "Delete").click()
    await confirmSheet(viewerPage, "Delete")

    await expect(getHeading(viewerPage, "No snapshots yet")).toBeVisible()
  })
})

test("a gallery of 1,000 loads only nearby images and scrolls to the oldest", async ({
  viewerPage,
  server,
}) => {
  const timesMs = Array.from(
    { length: 999 },
    (_, index) => Date.now() - index * HOUR_MS,
  )
  await seedSnapshots(viewerPage, server, [...timesMs, Date.UTC(2020, 5, 15)])
  const tiles = getSnapshotTiles(viewerPage)

  await openTab(viewerPage, "Library")
  await expect(tiles.first().locator("img")).toBeVisible()
  expect(await tiles.count()).toBeLessThan(100)

  await tiles.first().hover()
  await expect
    .poll(
      async () => {
        await viewerPage.mouse.wheel(0, 20_000)
        return viewerPage.getByRole("heading", { name: "2020" }).count()
      },
      { intervals: [50], timeout: 60_000 },
    )
    .toBe(1)
  expect(await tiles.count()).toBeLessThan(150)
  await tiles.last().click()
  await expect(getButton(viewerPage, "Older snapshot")).toBeDisabled()
})
