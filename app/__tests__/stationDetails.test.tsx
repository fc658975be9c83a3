import {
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
import { presentedSheets } from "@/test/mocks/trueSheet"
import { screen } from "@testing-library/react-native"

async function renameStation(name) {
  await pressButton("Name, Kitchen")
  await enterText("Name", name)
  await pressSheetButton("Save")
}

beforeEach(async () => {
  await launchSignedIn([createStation()])
  await pressButton("Details for Kitchen")
})

test("shows a new name on Home", async () => {
  await renameStation(" Dog  bed ")
  await pressButton("Back")
  expect(getButton("Watch Dog bed")).toBeOnTheScreen()
})

test("keeps the typed name when saving fails", async () => {
  server.isReachable = false
  await renameStation("Dog bed")
  expect(getSheet().getByText(/^Can’t reach Sunpatch/)).toBeOnTheScreen()
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Dog bed")
})

test("switches the camera", async () => {
  await pressButton("Camera, Back camera")
  await pressControl("radio", "Front camera")
  expect(getButton("Camera, Front camera")).toBeOnTheScreen()
  expect(server.stations[0].cameraFacing).toBe("front")
})

test("restores the Monitoring switch when saving fails", async () => {
  server.isReachable = false
  await pressControl("switch", "Monitoring on")
  expect(screen.getByRole("switch", { name: "Monitoring on" })).toBeChecked()
  expect(screen.getByText(/^Can’t reach Sunpatch/)).toBeOnTheScreen()
})

test("shows when an offline Station was last seen", async () => {
  const lastHeartbeat = "2026-03-14T06:30:00Z"
  await runAndSettle(() =>
    server.publishStation(createStation({ status: "offline", lastHeartbeat })),
  )
  expect(screen.getByText(/^3 (hours|hr\.?) ago$/)).toBeOnTheScreen()
})

describe("removing the Station", () => {
  beforeEach(() => pressButton("Remove Station"))

  test("can be cancelled", async () => {
    await pressSheetButton("Cancel")
    expect(getHeading("Kitchen")).toBeOnTheScreen()
    expect(server.stations).toHaveLength(1)
  })

  test("removes its card from Home", async () => {
    await pressSheetButton("Remove Station")
    await pressButton("Go to Home")
    expect(getHeading("Add your first Station")).toBeOnTheScreen()
  })

  test("dismisses the native sheet", async () => {
    await pressSheetButton("Remove Station")
    expect(presentedSheets.size).toBe(0)
  })

  test("shows a failure in the sheet", async () => {
    server.refuseRoute("DELETE /stations/:id", 500, "internal_error")
    await pressSheetButton("Remove Station")
    expect(getSheet().getByText(/^Something went wrong/)).toBeOnTheScreen()
  })
})
