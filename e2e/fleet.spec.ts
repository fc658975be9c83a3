import type { Page } from "@playwright/test"
import {
  expectLiveTiles,
  getTileBadge,
  openFleet,
  pairRooms,
} from "./support/fleetFlows"
import { getBadge, getButton, getStationCard } from "./support/flows"
import { waitForAudio } from "./support/mediaProbe"
import { mediaTest as test } from "./support/mediaTest"
import { readPeerStats } from "./support/peerProbe"
import { expect } from "./support/test"

/** Half of the fake camera's 360 lines. */
const TILE_FRAME_HEIGHT = 180

async function listFrameCounts(page: Page): Promise<number[]> {
  const { connections } = await readPeerStats(page)
  return connections.map(({ framesDecoded }) => framesDecoded)
}

async function readMaxFrameHeight(page: Page): Promise<number> {
  const { connections } = await readPeerStats(page)
  return Math.max(...connections.map(({ frameHeight = 0 }) => frameHeight))
}

/** Waits until exactly `expectedCount` connections have each decoded ten more frames. */
async function expectDecoding(
  page: Page,
  expectedCount: number,
): Promise<void> {
  const initialCounts = await listFrameCounts(page)
  await expect
    .poll(async () =>
      (await listFrameCounts(page)).filter(
        (count, index) => count >= (initialCounts[index] ?? 0) + 10,
      ),
    )
    .toHaveLength(expectedCount)
}

test("Fleet View shows three Stations, and each opens Live", async ({
  viewerPage,
  openDevice,
  server,
  email,
}) => {
  test.slow()
  await server.setPlan(email, "premium")
  const stationPages = await pairRooms(viewerPage, openDevice, server)

  await test.step("three tiles decode small frames and play no sound", async () => {
    await openFleet(viewerPage)
    await expectDecoding(viewerPage, 3)
    expect(await readMaxFrameHeight(viewerPage)).toBeLessThanOrEqual(
      TILE_FRAME_HEIGHT,
    )
    await expect(viewerPage.locator("audio")).toHaveCount(0)
  })

  await test.step("Live has sound and a larger picture", async () => {
    await getButton(viewerPage, "Watch Hallway").click()
    await expect(getBadge(viewerPage)).toContainText("Connected · Live")
    await waitForAudio(viewerPage)
    await expect
      .poll(() => readMaxFrameHeight(viewerPage))
      .toBeGreaterThan(TILE_FRAME_HEIGHT)
  })

  await test.step("going back keeps every connection", async () => {
    const countsInLive = await listFrameCounts(viewerPage)
    await getButton(viewerPage, "Close").click()
    await expectLiveTiles(viewerPage)
    // A new connection would count its frames from 0.
    for (const [index, count] of (
      await listFrameCounts(viewerPage)
    ).entries()) {
      expect(count).toBeGreaterThanOrEqual(countsInLive[index] ?? Infinity)
    }
    await expect
      .poll(() => readMaxFrameHeight(viewerPage))
      .toBeLessThanOrEqual(TILE_FRAME_HEIGHT)
  })

  await test.step("a second visit to Live has sound again", async () => {
    await getButton(viewerPage, "Watch Hallway").click()
    await waitForAudio(viewerPage)
    await getButton(viewerPage, "Close").click()
  })

  await test.step("a lost Station leaves the others live", async () => {
    await stationPages[2]?.goto("about:blank")
    await expect(getTileBadge(viewerPage, "Kitchen")).toContainText(
      "Reconnecting",
    )
    await expect(getStationCard(viewerPage, "Kitchen")).toContainText(
      "Not live – last frame",
    )
    await expectDecoding(viewerPage, 2)
    await expectLiveTiles(viewerPage, ["Hallway", "Living room"])
  })
})
