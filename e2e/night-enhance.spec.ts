import type { Page } from "@playwright/test"
import { createLaunchOptions } from "./support/chromium"
import { prepareDimFakeVideo } from "./support/fakeMedia"
import { watchStation } from "./support/flows"
import { computeMean, decodeLuma } from "./support/pixels"
import { expect, sharedServerTest } from "./support/test"

const test = sharedServerTest.extend({
  launchOptions: ({}, provide) =>
    provide(createLaunchOptions({ videoPath: prepareDimFakeVideo() })),
})

/** Returns the mean luma on screen of the picture's middle and of the letterbox above it. */
async function measureLuma(
  page: Page,
): Promise<{ picture: number; letterbox: number }> {
  const box = await page.locator("video").boundingBox()
  if (!box) throw new Error("The video is not visible")
  const measureBand = async (y: number, height: number): Promise<number> =>
    computeMean(
      decodeLuma(await page.screenshot({ clip: { ...box, y, height } })),
    )
  return {
    picture: await measureBand(box.y + box.height / 2 - 80, 160),
    letterbox: await measureBand(box.y + 2, 6),
  }
}

test("Night Enhance brightens a dim scene and leaves the letterbox black", async ({
  viewerPage,
  stationPage: _stationPage,
}) => {
  await watchStation(viewerPage)
  const plain = await measureLuma(viewerPage)

  await viewerPage.getByRole("switch", { name: "Night Enhance" }).click()

  await expect(viewerPage.getByText("Enhanced", { exact: true })).toBeVisible()
  const enhanced = await measureLuma(viewerPage)
  expect(plain.picture).toBeGreaterThan(5)
  expect(enhanced.picture).toBeGreaterThan(plain.picture * 2)
  expect(enhanced.letterbox).toBeLessThan(1)
})
