import { confirmSheet, getButton, openAccount } from "./support/flows"
import {
  listStoredPaths,
  seedClips,
  seedSnapshots,
} from "./support/libraryFiles"
import { expect, sharedServerTest as test } from "./support/test"

test("deletion returns both devices to the start screen and erases the Library", async ({
  viewerPage,
  stationPage,
  server,
}) => {
  await seedSnapshots(viewerPage, server, [Date.now()])
  await seedClips(viewerPage, server, ["Good dog"])
  expect(await listStoredPaths(viewerPage)).not.toEqual([])

  await openAccount(viewerPage)
  await getButton(viewerPage, "Delete account").click()
  await confirmSheet(viewerPage, "Delete everything")

  await expect(getButton(viewerPage, "Send me a code")).toBeVisible()
  await expect(getButton(stationPage, "Send me a code")).toBeVisible()
  await expect.poll(() => listStoredPaths(viewerPage)).toEqual([])
})
