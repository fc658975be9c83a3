import { getEventRows } from "./support/eventFlows"
import { openTab, pairStation } from "./support/flows"
import { expect, sharedServerTest as test } from "./support/test"

test("a Station without WebCodecs detects motion", async ({
  viewerPage,
  openDevice,
  server,
}) => {
  const stationPage = await openDevice()
  await stationPage.addInitScript("delete window.VideoFrame")
  await pairStation(viewerPage, stationPage, server)

  await openTab(viewerPage, "Events")

  await expect(getEventRows(viewerPage, "Motion")).toHaveCount(1)
})
