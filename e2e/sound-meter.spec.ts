import type { Page } from "@playwright/test"
import { getBadge, getButton, watchStation } from "./support/flows"
import { expect, sharedServerTest as test } from "./support/test"

function readBarHeights(page: Page): Promise<number[]> {
  return page
    .getByRole("img", { name: "Sound level" })
    .evaluate((meter) => [...meter.children].map((bar) => bar.clientHeight))
}

async function countDistinctHeights(page: Page): Promise<number> {
  return new Set(await readBarHeights(page)).size
}

test("the sound meter moves, also while muted", async ({
  viewerPage,
  stationPage: _stationPage,
}) => {
  await watchStation(viewerPage)
  await expect.poll(() => countDistinctHeights(viewerPage)).toBeGreaterThan(2)
  await getButton(viewerPage, "Mute").click()

  // Reopening Live clears the meter and keeps the sound muted.
  await getButton(viewerPage, "Close").click()
  await watchStation(viewerPage)

  await expect(getButton(viewerPage, "Turn on sound")).toBeVisible()
  await expect.poll(() => countDistinctHeights(viewerPage)).toBeGreaterThan(2)
})

test("the sound meter is flat while the picture is not live", async ({
  viewerPage,
  stationPage,
}) => {
  await watchStation(viewerPage)
  await expect.poll(() => countDistinctHeights(viewerPage)).toBeGreaterThan(2)

  await stationPage.goto("about:blank")

  await expect(getBadge(viewerPage)).toContainText("Reconnecting")
  await expect.poll(() => countDistinctHeights(viewerPage)).toBe(1)
})
