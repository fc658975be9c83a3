import type { Page } from "@playwright/test"
import { LANDSCAPE_VIEWPORT } from "./support/chromium"
import {
  getBadge,
  getButton,
  getHeading,
  getOption,
  getRowButton,
  getStationCard,
  openTab,
  signIn,
  watchStation,
} from "./support/flows"
import { RESEND_DELAY_SEC } from "./support/ownerApi"
import {
  readPeerStats,
  waitForDecodedFrames,
  waitForIdleCounter,
} from "./support/peerProbe"
import {
  expect,
  test as isolatedTest,
  sharedServerTest as test,
} from "./support/test"

/** Half the height of the fake camera's frames. */
const HALF_FRAME_HEIGHT = 180

async function readVideoBox(page: Page): Promise<DOMRect> {
  return page
    .locator("video")
    .evaluate((video) => video.getBoundingClientRect().toJSON())
}

async function readFrameHeight(page: Page): Promise<number> {
  return page
    .locator("video")
    .evaluate((video: HTMLVideoElement) => video.videoHeight)
}

async function selectDataSaver(page: Page, option: string): Promise<void> {
  await openTab(page, "Settings")
  await getRowButton(page, "Data saver").click()
  await getOption(page, option).click()
  await openTab(page, "Home")
}

test.describe("while watching", () => {
  test.beforeEach(({ viewerPage, stationPage: _stationPage }) =>
    watchStation(viewerPage),
  )

  test("decodes frames and receives audio", async ({ viewerPage }) => {
    await waitForDecodedFrames(viewerPage, 30)

    await expect
      .poll(async () => (await readPeerStats(viewerPage)).audioEnergy)
      .toBeGreaterThan(0)
    await expect(viewerPage.locator("video")).toHaveJSProperty("paused", false)
  })

  test("the Station shows its Viewer and stops sending when Live closes", async ({
    viewerPage,
    stationPage,
  }) => {
    await expect(stationPage.getByText("1 person watching")).toBeVisible()

    await getButton(viewerPage, "Close").click()

    await expect(stationPage.getByText("Nobody is watching")).toBeVisible()
    await waitForIdleCounter(stationPage, "mediaBytesSent")
  })

  test("mutes and unmutes", async ({ viewerPage }) => {
    const audio = viewerPage.locator("audio")

    await getButton(viewerPage, "Mute").click()
    await expect(audio).toHaveJSProperty("muted", true)

    await getButton(viewerPage, "Turn on sound").click()
    await expect(audio).toHaveJSProperty("muted", false)
  })

  test("zooms with a pinch and resets with a double tap", async ({
    viewerPage,
    context,
  }) => {
    const { x, y, width, height } = await readVideoBox(viewerPage)
    const center = { x: x + width / 2, y: y + height / 2 }
    const readScale = async (): Promise<number> =>
      (await readVideoBox(viewerPage)).width / width
    const session = await context.newCDPSession(viewerPage)
    for (let distancePx = 20; distancePx <= 120; distancePx += 20) {
      await session.send("Input.dispatchTouchEvent", {
        type: distancePx === 20 ? "touchStart" : "touchMove",
        touchPoints: [
          { id: 0, x: center.x - distancePx, y: center.y },
          { id: 1, x: center.x + distancePx, y: center.y },
        ],
      })
    }
    await session.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [],
    })
    await expect.poll(readScale).toBeGreaterThan(1.4)

    await viewerPage.mouse.dblclick(center.x, center.y)
    await expect.poll(readScale).toBeCloseTo(1)
  })

  test("enters and leaves full screen", async ({ viewerPage }) => {
    await getButton(viewerPage, "Full screen").click()
    await expect(viewerPage.locator(":fullscreen")).toHaveCount(1)
    await expect(getHeading(viewerPage, "Hallway")).toBeHidden()

    await getButton(viewerPage, "Exit full screen").click()
    await expect(viewerPage.locator(":fullscreen")).toHaveCount(0)
    await expect(getHeading(viewerPage, "Hallway")).toBeVisible()
  })

  test("fills the screen of a phone in landscape", async ({ viewerPage }) => {
    await viewerPage.setViewportSize(LANDSCAPE_VIEWPORT)

    await expect
      .poll(() => readVideoBox(viewerPage))
      .toMatchObject(LANDSCAPE_VIEWPORT)
    await waitForDecodedFrames(viewerPage)
  })

  test("plays muted with an unmute button when autoplay is blocked", async ({
    viewerPage,
    stationPage,
    context,
  }) => {
    const liveUrl = viewerPage.url()
    await getButton(viewerPage, "Close").click()
    await expect(stationPage.getByText("Nobody is watching")).toBeVisible()
    await viewerPage.close()

    // Every Playwright query counts as a user gesture, so only the Station is queried until playback.
    const page = await context.newPage()
    await page.goto(liveUrl)
    await expect(stationPage.getByText("1 person watching")).toBeVisible()
    await expect(getBadge(page)).toContainText("Connected · Live")
    await getButton(page, "Turn on sound").click()

    await expect(page.locator("audio")).toHaveJSProperty("paused", false)
    await expect(page.locator("audio")).toHaveJSProperty("muted", false)
  })
})

test("Home gets a timed picture peer to peer, over a connection without media", async ({
  viewerPage,
  stationPage,
}) => {
  await expect(getStationCard(viewerPage)).toContainText(
    /Picture from \d+:\d\d/,
  )
  await expect(
    getStationCard(viewerPage).locator("img").first(),
  ).toHaveAttribute("src", /^data:image\/jpeg/)

  expect(await readPeerStats(viewerPage)).toMatchObject({
    openConnectionCount: 1,
    mediaBytesReceived: 0,
  })
  expect((await readPeerStats(stationPage)).mediaBytesSent).toBe(0)
})

test("data saver lowers the received resolution", async ({
  viewerPage,
  stationPage: _stationPage,
}) => {
  await watchStation(viewerPage)
  await expect
    .poll(() => readFrameHeight(viewerPage), { timeout: 45_000 })
    .toBeGreaterThan(HALF_FRAME_HEIGHT)
  await getButton(viewerPage, "Close").click()

  await selectDataSaver(viewerPage, "Always")
  await watchStation(viewerPage)
  await waitForDecodedFrames(viewerPage, 30)

  expect(await readFrameHeight(viewerPage)).toBeLessThanOrEqual(
    HALF_FRAME_HEIGHT,
  )
})

isolatedTest(
  "three Viewers watch at once and a fourth is told why it cannot",
  async ({ viewerPage, stationPage, openDevice, server, email }) => {
    isolatedTest.slow()
    async function openViewer(): Promise<Page> {
      await server.advanceClock(RESEND_DELAY_SEC)
      // The reload sends a heartbeat, which keeps the Station online after the clock's jump.
      await stationPage.reload()
      const page = await openDevice()
      await signIn(page, server, email)
      return page
    }
    const watchingPages = [viewerPage, await openViewer(), await openViewer()]
    const fourthPage = await openViewer()
    for (const page of watchingPages) {
      // Three full-quality encoders would saturate a two-core machine.
      await selectDataSaver(page, "Always")
      await watchStation(page)
    }

    await getButton(fourthPage, "Watch Hallway").click()

    await expect(
      fourthPage.getByText("Three devices are watching"),
    ).toBeVisible()
    await expect(stationPage.getByText("3 people watching")).toBeVisible()
    await Promise.all(watchingPages.map((page) => waitForDecodedFrames(page)))
    expect((await readPeerStats(fourthPage)).framesDecoded).toBe(0)
  },
)
