import {
  advanceTime,
  enterText,
  getButton,
  getHeading,
  getSheet,
  launchSignedIn,
  pressButton,
  pressControl,
  pressSheetButton,
  runAndSettle,
  server,
} from "@/test/app"
import { createStation } from "@/test/fixtures"
import { createPet } from "@/test/petFixtures"
import { screen } from "@testing-library/react-native"

async function openPets(pets = []) {
  server.pets = pets
  await launchSignedIn([createStation()])
  await pressControl("tab", "Pets")
}

describe("a new pet", () => {
  beforeEach(async () => {
    await openPets()
    await pressButton("Add a pet")
    await enterText("Name", " Bruno ")
  })

  test("takes its traits from a suggested breed", async () => {
    await enterText("Breed", "FRENCH")
    await pressControl("radio", "French Bulldog")
    await pressButton("Save")
    expect(
      screen.getByText("French Bulldog · Small · Flat-faced"),
    ).toBeOnTheScreen()
    expect(server.pets).toEqual([
      createPet({
        name: "Bruno",
        breed: "French Bulldog",
        breedId: "frenchBulldog",
        brachycephalic: true,
      }),
    ])
  })

  test("keeps a breed that the list lacks", async () => {
    await enterText("Breed", "Mudi mix")
    await pressControl("radio", "Large")
    await pressButton("Save")
    expect(server.pets[0]).toMatchObject({
      breed: "Mudi mix",
      breedId: null,
      size: "large",
    })
  })

  test("keeps a size chosen after the breed", async () => {
    await enterText("Breed", "pug")
    await pressControl("radio", "Medium")
    await enterText("Breed", "pug ")
    await pressButton("Save")
    expect(server.pets[0]).toMatchObject({ breedId: "pug", size: "medium" })
  })

  test("drops a dog breed when it becomes a cat", async () => {
    await enterText("Breed", "Pug")
    await pressControl("radio", "Cat")
    expect(screen.getByLabelText("Breed")).toHaveDisplayValue("")
  })

  test("needs a name and a size", async () => {
    await enterText("Name", " ")
    await pressButton("Save")
    expect(screen.getByText("Enter a name.")).toBeOnTheScreen()
    expect(screen.getByText("Choose a size.")).toBeOnTheScreen()
    expect(server.pets).toEqual([])
  })

  test("keeps the form when saving fails", async () => {
    server.refuseRoute("POST /pets", 409, "pet_limit_reached")
    await pressControl("radio", "Small")
    await pressButton("Save")
    expect(screen.getByText(/no room for another pet/)).toBeOnTheScreen()
    expect(screen.getByLabelText("Name")).toHaveDisplayValue(" Bruno ")
  })

  test("is sent again under the same id after a failure", async () => {
    const sentIds = []
    server.routes["POST /pets"] = ({ body }) => {
      sentIds.push(body.id)
      return new Promise(() => undefined)
    }
    await pressControl("radio", "Small")
    await pressButton("Save")
    await advanceTime(10_000)
    await pressButton("Save")
    expect(sentIds).toEqual([expect.any(String), sentIds[0]])
  })

  test("is discarded only after a question", async () => {
    await pressButton("Back")
    expect(getSheet().getByText("Discard your changes?")).toBeOnTheScreen()
    await pressSheetButton("Discard")
    expect(getHeading("Who’s at home?")).toBeOnTheScreen()
  })
})

test("shows an edit in the list", async () => {
  await openPets([createPet()])
  await pressButton("Edit Mochi")
  await enterText("Name", "Miso")
  await pressButton("Station, Kitchen")
  await pressControl("radio", "No Station")
  await pressButton("Save")
  expect(getButton("Edit Miso")).toHaveTextContent(/No Station/)
})

test("keeps the traits when deleting text leaves a listed breed", async () => {
  const traits = { size: "small", brachycephalic: true }
  await openPets([createPet({ breed: "Beagle x", breedId: null, ...traits })])
  await pressButton("Edit Mochi")
  await enterText("Breed", "Beagle ")
  await enterText("Breed", "Beagle mix")
  await pressButton("Save")
  expect(server.pets[0]).toMatchObject({ breed: "Beagle mix", ...traits })
})

test("deletes a pet with unsaved edits after one question", async () => {
  await openPets([createPet()])
  await pressButton("Edit Mochi")
  await enterText("Name", "Miso")
  await pressButton("Delete pet")
  await pressSheetButton("Delete")
  expect(getHeading("Who’s at home?")).toBeOnTheScreen()
})

test("removes a pet that another device has already deleted", async () => {
  await openPets([createPet()])
  server.pets = []
  server.refuseRoute("DELETE /pets/:id", 404, "not_found")
  await pressButton("Edit Mochi")
  await pressButton("Delete pet")
  await pressSheetButton("Delete")
  expect(getHeading("Who’s at home?")).toBeOnTheScreen()
})

test("shows a known breed in the active language, not as it was saved", async () => {
  await openPets([createPet({ breed: "Mops", breedId: "pug" })])
  expect(screen.getByText("Pug · Small")).toBeOnTheScreen()
})

test("shows the saved text of a breed id that it does not know", async () => {
  await openPets([createPet({ breed: "Mudi", breedId: "mudi" })])
  expect(screen.getByText("Mudi · Small")).toBeOnTheScreen()
})

test("saves a pet whose Station has been removed", async () => {
  await openPets([createPet()])
  await pressButton("Edit Mochi")
  await runAndSettle(() => server.removeStation("station-1"))
  await pressButton("Save")
  expect(server.pets[0].stationId).toBeNull()
})

test("retries a failed load", async () => {
  server.refuseRoute("GET /pets", 500, "internal_error")
  await openPets([createPet()])
  server.restoreRoute("GET /pets")
  await pressButton("Try again")
  expect(getButton("Edit Mochi")).toBeOnTheScreen()
})
