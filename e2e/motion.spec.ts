import type { Page } from "@playwright/test"
import { setTimeout as delay } from "node:timers/promises"
import { getEventRows } from "./support/eventFlows"
import { prepareSmallFakeVideo } from "./support/fakeMedia"
import {
  getButton,
  getOption,
  getRowButton,
  openStationDetails,
  openTab,
  pairStation,
} from "./support/flows"
import {
  prepareLightingVideo,
  prepareSmallMotionVideo,
  SCENE_DURATION_SEC,
} from "./support/monitoringMedia"
import { OwnerApi } from "./support/ownerApi"
import { expect, sharedServerTest as test } from "./support/test"

async function chooseSensitivity(
  viewerPage: Page,
  title: string,
): Promise<void> {
  await openStationDetails(viewerPage)
  await getRowButton(viewerPage, "Motion sensitivity").click()
  await getOption(viewerPage, title).click()
  await expect(
    getButton(viewerPage, `Motion sensitivity, ${title}`),
  ).toBeVisible()
  await getButton(viewerPage, "Back").click()
}

/** Only elapsed time can show that a scene causes nothing. */
const playWholeScene = (): Promise<void> =>
  delay((SCENE_DURATION_SEC + 1) * 1000)

async function countMotionEvents(ownerApi: OwnerApi): Promise<number> {
  return (await ownerApi.listEvents()).filter(({ type }) => type === "motion")
    .length
}

test("moving footage creates one motion Event with a thumbnail", async ({
  viewerPage,
  launchDevice,
  server,
}) => {
  const stationPage = await launchDevice({ videoPath: prepareSmallFakeVideo() })
  await pairStation(viewerPage, stationPage, server)
  await openTab(viewerPage, "Events")

  const rows = getEventRows(viewerPage, "Motion")
  await expect(rows.getByRole("img")).toBeVisible()
  await expect(rows).toContainText(/· \d+\ss/)
  await expect(rows).toHaveCount(1)
})

test("lights, exposure and sensor noise are not motion, even at high sensitivity", async ({
  viewerPage,
  launchDevice,
  server,
}) => {
  const stationPage = await launchDevice({ videoPath: prepareLightingVideo() })
  await pairStation(viewerPage, stationPage, server)
  await chooseSensitivity(viewerPage, "High")

  await playWholeScene()

  expect(
    await countMotionEvents(await OwnerApi.create(server, viewerPage)),
  ).toBe(0)
})

test("a small movement counts only once the owner raises the sensitivity", async ({
  viewerPage,
  launchDevice,
  server,
}) => {
  const stationPage = await launchDevice({
    videoPath: prepareSmallMotionVideo(),
  })
  await pairStation(viewerPage, stationPage, server)
  const ownerApi = await OwnerApi.create(server, viewerPage)
  await playWholeScene()
  expect(await countMotionEvents(ownerApi)).toBe(0)

  await chooseSensitivity(viewerPage, "High")

  await expect.poll(() => countMotionEvents(ownerApi)).toBe(1)
})
