import { expect, type Page } from "@playwright/test"
import { TONE_DURATION_SEC } from "./support/fakeMedia"
import {
  confirmSheet,
  getButton,
  getField,
  openTab,
  watchStation,
} from "./support/flows"
import { seedClips } from "./support/libraryFiles"
import {
  listOpenInputs,
  waitForAudio,
  waitForSilence,
} from "./support/mediaProbe"
import { mediaTest as test } from "./support/mediaTest"
import { readPeerStats } from "./support/peerProbe"
import { getSheet, getSheetRow, recordClip } from "./support/presenceFlows"
import { translateToEnglish } from "./support/translator"

const CLIP_NAME = "Good dog"
/** Above the control messages of one play, and below one chunk of a clip. */
const MAX_CONTROL_BYTES = 2000
/** Connection signals, whose size depends on the host's network interfaces. */
const SIGNAL_PATTERN = /^\{"type":"(offer|answer|ice)"/

async function openClips(page: Page): Promise<void> {
  await openTab(page, "Library")
  await openTab(page, "Comfort clips")
}

async function saveNewClip(page: Page): Promise<void> {
  await openClips(page)
  await getButton(page, "Record a clip").click()
  await recordClip(page, 2)
  await getField(page, "Name").fill(CLIP_NAME)
  await getButton(page, "Save").click()
  await expect(getButton(page, `Edit ${CLIP_NAME}`)).toBeVisible()
}

async function deleteClip(page: Page): Promise<void> {
  await getButton(page, `Edit ${CLIP_NAME}`).click()
  await confirmSheet(page, "Delete")
  await expect(getSheet(page, `Delete “${CLIP_NAME}”?`)).toBeVisible()
  await confirmSheet(page, "Delete")
}

async function openComfortSheet(page: Page): Promise<void> {
  await watchStation(page)
  await getButton(page, "Comfort").click()
}

/** Plays the clip to its end, and returns the total audio that the Station has played. */
async function playClip(viewerPage: Page, stationPage: Page): Promise<number> {
  const playingText = viewerPage.getByText("Playing on the Station")
  await getSheetRow(viewerPage, CLIP_NAME).click()
  await expect(playingText).toBeVisible()
  await expect(playingText).toBeHidden()
  return waitForSilence(stationPage)
}

/** Returns a function that gives the bytes that `page` has sent in requests and socket frames since, except signals. */
async function countUploadedBytes(page: Page): Promise<() => number> {
  let byteCount = 0
  const session = await page.context().newCDPSession(page)
  session.on("Network.webSocketFrameSent", ({ response }) => {
    if (!SIGNAL_PATTERN.test(response.payloadData))
      byteCount += response.payloadData.length
  })
  await session.send("Network.enable")
  page.on("requestfinished", async (request) => {
    if (request.method() !== "GET")
      byteCount += (await request.sizes()).requestBodySize
  })
  return () => byteCount
}

test("a recorded clip keeps its name and plays back after a reload", async ({
  viewerPage,
}) => {
  await saveNewClip(viewerPage)
  expect(await listOpenInputs(viewerPage)).toEqual([])

  await viewerPage.reload()
  await getButton(viewerPage, `Play ${CLIP_NAME}`).click()

  await waitForAudio(viewerPage, 1)
})

test("an unplugged microphone is explained, and a new recording works", async ({
  viewerPage,
}) => {
  await viewerPage.evaluate(() => {
    const { start } = MediaRecorder.prototype
    MediaRecorder.prototype.start = function () {
      MediaRecorder.prototype.start = start
      this.start()
      setTimeout(() => this.stream.getTracks()[0]!.stop(), 1000)
    }
  })
  await openClips(viewerPage)
  await getButton(viewerPage, "Record a clip").click()

  await getButton(
    viewerPage,
    translateToEnglish("clips.startRecording"),
  ).click()

  await expect(viewerPage.getByText("Can’t use the microphone")).toBeVisible()
  await recordClip(viewerPage, 2)
})

test("five clips are the limit, and deleting one makes room", async ({
  viewerPage,
  server,
}) => {
  await seedClips(viewerPage, server, [CLIP_NAME, "B", "C", "D", "E"])
  await openClips(viewerPage)
  await expect(viewerPage.getByText("You can keep 5 clips.")).toBeVisible()
  await expect(getButton(viewerPage, "Record a clip")).toBeHidden()

  await deleteClip(viewerPage)

  await expect(getButton(viewerPage, "Record a clip")).toBeVisible()
  await expect(getButton(viewerPage, `Play ${CLIP_NAME}`)).toBeHidden()
})

test("a recorded clip is audible on the Station and is not uploaded to the server", async ({
  viewerPage,
  stationPage,
}) => {
  const getViewerBytes = await countUploadedBytes(viewerPage)
  const getStationBytes = await countUploadedBytes(stationPage)
  await saveNewClip(viewerPage)
  await openTab(viewerPage, "Home")
  await openComfortSheet(viewerPage)

  const audibleSec = await playClip(viewerPage, stationPage)

  const { dataChannelBytesSent } = await readPeerStats(viewerPage)
  const uploadedBytes = getViewerBytes() + getStationBytes()
  expect(audibleSec).toBeGreaterThan(1)
  // The socket's pings show that the count works.
  expect(uploadedBytes).toBeGreaterThan(0)
  expect(uploadedBytes).toBeLessThan(dataChannelBytesSent / 10)
})

test("a phone's AAC clip plays on a browser Station", async ({
  viewerPage,
  stationPage,
  server,
}) => {
  const support = await stationPage.evaluate(() =>
    new Audio().canPlayType('audio/mp4; codecs="mp4a.40.2"'),
  )
  test.skip(support === "", "This Chromium has no AAC decoder")
  await seedClips(viewerPage, server, [CLIP_NAME], "m4a")
  await openComfortSheet(viewerPage)

  const audibleSec = await playClip(viewerPage, stationPage)

  expect(audibleSec).toBeGreaterThan(TONE_DURATION_SEC - 1)
})

test.describe("with a stored clip", () => {
  test.beforeEach(async ({ viewerPage, stationPage: _stationPage, server }) => {
    await seedClips(viewerPage, server, [CLIP_NAME])
    await openComfortSheet(viewerPage)
  })

  test("a second play uses the Station's cache", async ({
    viewerPage,
    stationPage,
  }) => {
    const firstSec = await playClip(viewerPage, stationPage)
    const before = await readPeerStats(viewerPage)

    const totalSec = await playClip(viewerPage, stationPage)

    const after = await readPeerStats(viewerPage)
    expect(totalSec - firstSec).toBeGreaterThan(TONE_DURATION_SEC - 1)
    expect(
      after.dataChannelBytesSent - before.dataChannelBytesSent,
    ).toBeLessThan(MAX_CONTROL_BYTES)
  })

  test("the Viewer stops the clip", async ({ viewerPage, stationPage }) => {
    await getSheetRow(viewerPage, CLIP_NAME).click()
    await waitForAudio(stationPage, 0.1)

    await getSheetRow(viewerPage, CLIP_NAME).click()

    expect(await waitForSilence(stationPage)).toBeLessThan(
      TONE_DURATION_SEC - 0.7,
    )
    await expect(viewerPage.getByText("Playing on the Station")).toBeHidden()
  })

  test("live audio continues after the clip", async ({
    viewerPage,
    stationPage,
  }) => {
    await playClip(viewerPage, stationPage)

    await waitForAudio(viewerPage, 1)
  })
})
