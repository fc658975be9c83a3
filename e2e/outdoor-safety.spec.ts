import {
  confirmSheet,
  getButton,
  getRowButton,
  getField,
  getHeading,
  getOption,
  openTab,
} from "./support/flows"
import { OwnerApi } from "./support/ownerApi"
import {
  addPet,
  addStationAt,
  LOCATION,
  openFromPetsTab,
  setForecast,
} from "./support/petFlows"
import { expect, sharedServerTest as test } from "./support/test"

test.use({ locale: "en-GB" })

test("acceptance 11: a small dog at 30 °C and 800 W/m² is Too hot", async ({
  viewerPage: page,
  server,
}) => {
  await addStationAt(await OwnerApi.create(server, page), "Hallway", null)
  await setForecast(server, [{ temp: 30, solarRadiation: 800 }])

  await openTab(page, "Pets")
  await getButton(page, "Add a pet").click()
  await getField(page, "Name").fill("Mochi")
  await getField(page, "Breed").fill("spitz")
  await getOption(page, "Japanese Spitz").click()
  await expect(getOption(page, "Small")).toBeChecked()
  await getButton(page, "Save").click()

  await getRowButton(page, "Outdoor Safety").click()
  await getButton(page, "Set location").click()
  await getField(page, "Or paste coordinates from a map").fill(
    "52,5200 13,4049",
  )
  await confirmSheet(page, "Save")

  await expect(getHeading(page, "Too hot")).toBeVisible()
  await expect(
    page.getByText("The air is too hot for a small pet."),
  ).toBeVisible()
  await expect(page.getByLabel("Air, 30°C")).toBeVisible()
  await expect(page.getByLabel("Pavement, estimated, 42°C")).toBeVisible()
  await expect(page.getByText("No safe hour in the forecast")).toBeVisible()
})

test("a missing forecast gives no verdict", async ({
  viewerPage: page,
  server,
}) => {
  const api = await OwnerApi.create(server, page)
  await addPet(api, { stationId: await addStationAt(api, "Hallway", LOCATION) })
  await setForecast(server, [])
  await openFromPetsTab(page, "Outdoor Safety")
  await expect(page.getByText("Forecast unavailable")).toBeVisible()
  await expect(page.getByRole("group", { name: "Mochi" })).not.toContainText(
    /Safe|Caution|Too hot/,
  )
})

test.describe("in the United States", () => {
  test.use({
    locale: "en-US",
    permissions: ["geolocation"],
    geolocation: { latitude: 40.712776, longitude: -74.005974 },
  })

  test("uses the browser's position and Fahrenheit", async ({
    viewerPage: page,
    server,
  }) => {
    const api = await OwnerApi.create(server, page)
    await addPet(api, { stationId: await addStationAt(api, "Hallway", null) })
    await setForecast(server, [{ temp: 20, solarRadiation: 0 }])
    await openFromPetsTab(page, "Outdoor Safety")
    await getButton(page, "Set location").click()
    await confirmSheet(page, "Use this device’s location")

    await expect(page.getByLabel("Air, 68°F")).toBeVisible()
    const [station] = await api.listStations()
    expect(station?.location).toEqual({ latitude: 40.71, longitude: -74.01 })
  })
})
