import {
  confirmSheet,
  getButton,
  getHeading,
  getPairingCodeDigits,
  getStationCard,
} from "./support/flows"
import { OwnerApi } from "./support/ownerApi"
import { expect, sharedServerTest as test } from "./support/test"

test.beforeEach(async ({ viewerPage, server }) => {
  const ownerApi = await OwnerApi.create(server, viewerPage)
  await ownerApi.addStation("Hallway")
  await ownerApi.addStation("Kitchen")
  await expect(getStationCard(viewerPage, "Kitchen")).toBeVisible()
})

test("a free owner with two Stations gets the upgrade prompt", async ({
  viewerPage,
}) => {
  await getButton(viewerPage, "Add a Station").click()

  await expect(
    getHeading(viewerPage, "You’ve reached your Station limit"),
  ).toBeVisible()
  await expect(viewerPage.getByText("Premium includes three")).toBeVisible()
  await expect(getPairingCodeDigits(viewerPage)).toBeHidden()
})

test("shows a code after a Station is removed from the prompt", async ({
  viewerPage,
}) => {
  await getButton(viewerPage, "Add a Station").click()
  await getButton(viewerPage, "Remove Kitchen").click()
  await confirmSheet(viewerPage, "Remove Station")

  await expect(getPairingCodeDigits(viewerPage)).toBeVisible()
})

test("shows a Premium owner a code for a third Station", async ({
  viewerPage,
  server,
  email,
}) => {
  await server.setPlan(email, "premium")
  await getButton(viewerPage, "Add a Station").click()

  await expect(getPairingCodeDigits(viewerPage)).toBeVisible()
})
