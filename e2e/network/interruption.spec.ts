// Recovery from faults of the devices and the server. No test taps after the fault.
import type { Page } from "@playwright/test"
import { readPeerStats, waitForDecodedFrames } from "../support/peerProbe"
import { expect, test } from "./lab/test"
import {
  expectAudio,
  expectLiveVideo,
  startLiveSession,
} from "./support/liveSession"
import { setPageVisibility } from "./support/pageVisibility"
import {
  readRecording,
  RECONNECTING_BADGE,
  waitForBadge,
} from "./support/viewerRecorder"

/** Ends the camera's tracks and refuses to open it, as when another app takes it. */
async function interruptCamera(stationPage: Page): Promise<void> {
  await stationPage.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException("Device in use", "NotReadableError"))
    for (const track of window.capturedTracks) track.stop()
  })
}

async function restoreCamera(stationPage: Page): Promise<void> {
  await stationPage.evaluate(() =>
    Reflect.deleteProperty(navigator.mediaDevices, "getUserMedia"),
  )
}

declare global {
  interface Window {
    capturedTracks: MediaStreamTrack[]
  }
}

function recordCapturedTracks(): void {
  window.capturedTracks = []
  const { getUserMedia } = MediaDevices.prototype
  MediaDevices.prototype.getUserMedia = async function (constraints) {
    const stream = await getUserMedia.call(this, constraints)
    window.capturedTracks.push(...stream.getTracks())
    return stream
  }
}

/** Resolves when a socket that `page` opens from now on receives a message. */
function waitForSocketMessage(page: Page): Promise<void> {
  return new Promise((resolve) => {
    page.on("websocket", (socket) =>
      socket.on("framereceived", () => resolve()),
    )
  })
}

test.beforeEach(async ({ server, stationPage, viewerPage }) => {
  await stationPage.addInitScript(recordCapturedTracks)
  await startLiveSession({ server, stationPage, viewerPage })
})

test("video and audio return after the Station reloads", async ({
  stationPage,
  viewerPage,
}) => {
  await stationPage.reload()

  await expectLiveVideo(viewerPage)
  await expectAudio(viewerPage)
})

test("a camera interruption shows Reconnecting within 3 s, then recovers", async ({
  stationPage,
  viewerPage,
}) => {
  const interruptionAtMs = Date.now()
  await interruptCamera(stationPage)
  expect(
    await waitForBadge(viewerPage, RECONNECTING_BADGE, interruptionAtMs),
  ).toBeLessThan(3000)
  await expect(viewerPage.getByText("its camera has stopped")).toBeVisible()

  await restoreCamera(stationPage)

  await expectLiveVideo(viewerPage)
})

test("video returns when a frozen Viewer resumes on another network", async ({
  lab,
  stationPage,
  viewerPage,
}) => {
  await setPageVisibility(viewerPage, "hidden")
  lab.viewer.setSuspended(true)
  await lab.viewer.switchUplink("cellular")
  await expect
    .poll(async () => (await readPeerStats(stationPage)).openConnectionCount, {
      timeout: 40_000,
    })
    .toBe(0)

  lab.viewer.setSuspended(false)
  await setPageVisibility(viewerPage, "visible")

  await expectLiveVideo(viewerPage)
})

test("a server restart does not interrupt the video", async ({
  server,
  stationPage,
  viewerPage,
}) => {
  await server.kill()
  await waitForDecodedFrames(viewerPage, 60, 30_000)
  const reconnections = [viewerPage, stationPage].map(waitForSocketMessage)
  await server.restart()
  await Promise.all(reconnections)
  await waitForDecodedFrames(viewerPage, 60, 30_000)

  const { badges } = await readRecording(viewerPage)
  expect(badges.map(({ text }) => text)).toEqual(["Connected · Live"])
})
