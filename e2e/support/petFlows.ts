import { expect, type Download, type Page } from "@playwright/test"
import type { Location, PetFields } from "../../api/schema"
import { confirmSheet, getButton, getRowButton, openTab } from "./flows"
import type { OwnerApi } from "./ownerApi"
import type { TestServer } from "./testServer"
import { translateToEnglish } from "./translator"

export const LOCATION: Location = { latitude: 52.52, longitude: 13.4 }

/** Pairs a Station that has no device behind it, and returns its id. */
export async function addStationAt(
  api: OwnerApi,
  name: string,
  location: Location | null,
): Promise<string> {
  await api.addStation(name)
  const id = (await api.listStations()).at(-1)?.id
  if (id === undefined) throw new Error(`Station ${name} is not listed`)
  if (location)
    await api.sendRequest("PUT", `/api/stations/${id}/location`, location)
  return id
}

export async function addPet(
  api: OwnerApi,
  overrides: Partial<PetFields>,
): Promise<void> {
  const fields: PetFields = {
    name: "Mochi",
    species: "dog",
    breed: "Japanese Spitz",
    breedId: "japaneseSpitz",
    size: "small",
    brachycephalic: false,
    stationId: null,
    ...overrides,
  }
  await api.sendRequest("POST", "/api/pets", fields)
}

/** Sets the hours from the current one on; the last repeats. No records make it unavailable. */
export async function setForecast(
  server: TestServer,
  records: { temp: number; solarRadiation: number }[],
): Promise<void> {
  await server.sendRequest("POST", "/api/dev/forecast", { body: records })
}

/** Goes from any tab to Outdoor Safety or Insights, by its `title`. */
export async function openFromPetsTab(
  page: Page,
  title: string,
  t = translateToEnglish,
): Promise<void> {
  await openTab(page, t("pets.title"))
  await getRowButton(page, title).click()
}

/** Exports the report from Insights. The mail draft's URL is recorded, so no mail client starts. */
export async function exportReport(
  page: Page,
  t = translateToEnglish,
): Promise<{ download: Download; draftUrl?: string }> {
  const draftUrls = await page.evaluateHandle(() => {
    const urls: string[] = []
    window.open = (url) => {
      urls.push(String(url))
      return null
    }
    return urls
  })
  await getButton(page, t("report.export")).click()
  const downloadEvent = page.waitForEvent("download")
  await confirmSheet(page, t("report.create"))
  await expect(page.getByText(t("report.saved"))).toBeVisible()
  return {
    download: await downloadEvent,
    draftUrl: (await draftUrls.jsonValue())[0],
  }
}
