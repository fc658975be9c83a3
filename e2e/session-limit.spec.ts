import { advancePageDate } from "./support/browserState"
import { getBadge, getButton, pairStation, watchStation } from "./support/flows"
import { waitForDecodedFrames, waitForIdleCounter } from "./support/peerProbe"
import { expect, test } from "./support/test"

const SESSION_DURATION_SEC = 4 * 3600

test("a Session ends after 4 hours and one tap starts a new one", async ({
  viewerPage,
  stationPage,
  server,
}) => {
  await watchStation(viewerPage)

  await server.advanceClock(SESSION_DURATION_SEC)
  await expect(getBadge(viewerPage)).toContainText("Ended")
  await expect(viewerPage.getByText("Not live – last frame")).toBeVisible()
  await waitForIdleCounter(stationPage, "mediaBytesSent")

  await getButton(viewerPage, "Continue watching").click()
  await expect(getBadge(viewerPage)).toContainText("Connected · Live")
  await expect(viewerPage.getByText(/Encrypted · 0:[0-2]\d/)).toBeVisible()
  await waitForDecodedFrames(viewerPage)
})

test("the Station stops sending at expiry while the server is down", async ({
  viewerPage,
  openDevice,
  server,
}) => {
  const stationPage = await openDevice()
  await stationPage.clock.install()
  await pairStation(viewerPage, stationPage, server)
  await watchStation(viewerPage)
  await server.kill()

  await advancePageDate(stationPage, SESSION_DURATION_SEC - 120)
  await waitForDecodedFrames(viewerPage, 45)
  await advancePageDate(stationPage, 120)

  await expect(stationPage.getByText("Nobody is watching")).toBeVisible()
  await waitForIdleCounter(viewerPage, "framesDecoded")
  await expect(viewerPage.getByText("Not live – last frame")).toBeVisible()
})
