import {
  confirmSheet,
  getButton,
  getRowButton,
  getField,
  getHeading,
  getOption,
  openTab,
} from "../support/flows"
import { OwnerApi } from "../support/ownerApi"
import {
  addPet,
  addStationAt,
  openFromPetsTab,
  setForecast,
} from "../support/petFlows"
import { expect, test } from "./test"

test("pets and Outdoor Safety", async ({
  tour: { t, capture },
  viewerPage: page,
  server,
}) => {
  const api = await OwnerApi.create(server, page)
  const stationId = await addStationAt(api, t("rooms.hallway"), null)
  await openTab(page, t("pets.title"))
  await expect(getHeading(page, t("pets.emptyTitle"))).toBeVisible()
  await capture(page, "pets-empty")

  await getButton(page, t("pets.add")).click()
  await getButton(page, t("common.save")).click()
  await capture(page, "pet-form-errors")
  await getField(page, t("pets.name")).fill("Mochi")
  await getField(page, t("pets.breed")).fill("sp")
  await capture(page, "pet-form-breeds")
  await getField(page, t("pets.breed")).fill("japanese sp")
  await getOption(page, t("breeds.japaneseSpitz")).click()
  await getButton(page, t("common.save")).click()
  await expect(
    getRowButton(page, t("pets.editNamed", { name: "Mochi" })),
  ).toBeVisible()

  await addPet(api, {
    name: "Marmalade",
    species: "cat",
    breed: "Maine Coon",
    breedId: "maineCoon",
    size: "large",
    stationId,
  })
  await addPet(api, {
    name: "Sir Reginald Fluffington III",
    breed: "Pug mix",
    breedId: null,
    brachycephalic: true,
  })
  await page.reload()
  await expect(page.getByText("Marmalade")).toBeVisible()
  await capture(page, "pets")

  await getRowButton(page, t("pets.editNamed", { name: "Marmalade" })).click()
  await expect(getButton(page, t("pets.delete"))).toBeVisible()
  await capture(page, "pet-form-edit")
  await getButton(page, t("pets.delete")).click()
  await capture(page, "pet-delete-sheet")
  await confirmSheet(page, t("common.close"))
  await getButton(page, t("common.back")).click()

  await openFromPetsTab(page, t("outdoor.title"), t)
  await capture(page, "outdoor-prompts")
  await getButton(page, t("location.set")).first().click()
  await confirmSheet(page, t("common.save"))
  await capture(page, "outdoor-location-sheet")
  await getField(page, t("location.coordinates")).fill("52.52, 13.40")
  await confirmSheet(page, t("common.save"))
  await expect(getHeading(page, t("outdoor.tooHot"))).toBeVisible()
  await capture(page, "outdoor-too-hot")
  await getRowButton(page, `Marmalade, ${t("outdoor.safe")}`).click()
  await capture(page, "outdoor-safe")

  await setForecast(server, [{ temp: 28, solarRadiation: 800 }])
  await page.reload()
  await expect(getHeading(page, t("outdoor.caution"))).toBeVisible()
  await capture(page, "outdoor-caution")

  await setForecast(server, [])
  await page.reload()
  await expect(page.getByText(t("outdoor.unavailable"))).toHaveCount(2)
  await capture(page, "outdoor-unavailable")
})
