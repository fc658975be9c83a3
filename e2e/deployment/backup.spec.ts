import { expect, type Page } from "@playwright/test"
import { getButton, getStationCard, signIn } from "../support/flows"
import { getSlider, openRecordings } from "../support/recordingFlows"
import { pairStation, test } from "./test"

const EMAIL = "backup@example.com"
const RECORDING_DURATION_MS = 3000

// A time zone in which the recording cannot cross midnight.
test.use({
  timezoneId: new Date().getUTCHours() % 23 === 0 ? "Asia/Tokyo" : "UTC",
})

/** Records one short segment, and returns once the server has stored it. */
async function recordSegment(
  viewerPage: Page,
  stationPage: Page,
): Promise<void> {
  const recordingSwitch = viewerPage.getByRole("switch", {
    name: "Cloud recording",
  })
  await openRecordings(viewerPage)
  await recordingSwitch.click()
  await expect(stationPage.getByText("Recording video and sound")).toBeVisible()
  await stationPage.waitForTimeout(RECORDING_DURATION_MS)
  await recordingSwitch.click()
  await expect(getSlider(viewerPage, "Timeline")).toBeVisible()
}

function readPlayedSec(page: Page): Promise<number> {
  return page
    .locator("video")
    .evaluateAll((videos: HTMLVideoElement[]) =>
      Math.max(
        ...videos.map(({ played }) =>
          played.length > 0 ? played.end(0) - played.start(0) : 0,
        ),
      ),
    )
}

test("a restored backup keeps the devices' tokens and plays a recording", async ({
  page,
  stationPage,
  deployment,
}) => {
  await signIn(page, deployment, EMAIL)
  deployment.runModule("sunpatch.plans.cli", "grant", EMAIL, "premium")
  await pairStation(page, stationPage, deployment)
  await recordSegment(page, stationPage)

  await deployment.createBackup()
  await deployment.deleteData()
  await deployment.restoreBackup()

  await stationPage.reload()
  await page.goto(deployment.url)
  await expect(getStationCard(page)).toContainText("Online")
  await openRecordings(page)
  await getButton(page, "Play").click()
  await expect.poll(() => readPlayedSec(page)).toBeGreaterThan(1)
})
