import type { Page } from "@playwright/test"
import { getBadge, watchStation } from "./support/flows"
import { OwnerApi } from "./support/ownerApi"
import { waitForDecodedFrames, waitForIdleCounter } from "./support/peerProbe"
import { SocketProxy } from "./support/socketProxy"
import { expect, sharedServerTest as test } from "./support/test"

/** Starts Live and hides the server from the Viewer, so that only the Station can stop the frames. */
async function watchIgnoringServer(viewerPage: Page): Promise<void> {
  const socketProxy = await SocketProxy.install(viewerPage)
  await viewerPage.reload()
  await watchStation(viewerPage)
  socketProxy.hideServer()
  await waitForDecodedFrames(viewerPage)
}

async function expectFramesToStop(viewerPage: Page): Promise<void> {
  await waitForIdleCounter(viewerPage, "framesDecoded")
  await expect(getBadge(viewerPage)).toContainText("Reconnecting")
}

test("frames stop for a signed-out Viewer that ignores the server", async ({
  viewerPage,
  stationPage,
  server,
}) => {
  await watchIgnoringServer(viewerPage)

  await (await OwnerApi.create(server, viewerPage)).signOut()

  await expectFramesToStop(viewerPage)
  await expect(stationPage.getByText("Nobody is watching")).toBeVisible()
})

test("frames stop when the Station is removed and the Viewer ignores the server", async ({
  viewerPage,
  stationPage: _stationPage,
  server,
}) => {
  await watchIgnoringServer(viewerPage)

  await (await OwnerApi.create(server, viewerPage)).deleteStations()

  await expectFramesToStop(viewerPage)
})

test("a Station that missed a sign-out applies it on reconnecting", async ({
  viewerPage,
  stationPage,
  server,
}) => {
  const stationProxy = await SocketProxy.install(stationPage)
  await stationPage.reload()
  await watchIgnoringServer(viewerPage)
  stationProxy.hideServer()
  await (await OwnerApi.create(server, viewerPage)).signOut()
  await waitForDecodedFrames(viewerPage)

  await stationProxy.disconnect()

  await expectFramesToStop(viewerPage)
})
