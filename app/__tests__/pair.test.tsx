import {
  advanceTime,
  getHeading,
  launchSignedIn,
  pressButton,
  pressSheetButton,
  runAndSettle,
  server,
} from "@/test/app"
import { createStation } from "@/test/fixtures"
import { screen } from "@testing-library/react-native"

const getCode = () =>
  screen.getByRole("img", { name: "Pairing code: 7 3 5 1 0 4" })

async function openPair(stations = []) {
  await launchSignedIn(stations)
  await pressButton("Add a Station")
}

async function joinStation() {
  const createdAt = new Date().toISOString()
  const station = createStation({
    id: "station-9",
    name: "Hallway",
    deviceName: "Galaxy S9",
    createdAt,
  })
  await runAndSettle(() => server.publishStation(station))
}

test("shows the code as digits and as a QR code", async () => {
  await openPair([createStation()])
  expect(getCode()).toBeOnTheScreen()
  expect(
    screen.getByRole("img", { name: "QR code for pairing" }),
  ).toBeOnTheScreen()
})

test("counts down the code's validity", async () => {
  await openPair()
  await advanceTime(65_000)
  expect(screen.getByText(/^Valid for 0?8:5[45]$/)).toBeOnTheScreen()
})

test("offers a new code after expiry", async () => {
  await openPair()
  await advanceTime(601_000)
  expect(getHeading("This code has expired")).toBeOnTheScreen()
  await pressButton("Get a new code")
  expect(getCode()).toBeOnTheScreen()
})

test("cancels the code on leaving", async () => {
  await openPair()
  await pressButton("Back")
  expect(server.getRequests("DELETE /pairing-codes/:id")).toMatchObject([
    { id: "code-1" },
  ])
})

test("offers a retry when no code can be issued", async () => {
  server.refuseRoute("POST /pairing-codes", 500, "internal_error")
  await openPair()
  server.restoreRoute("POST /pairing-codes")
  await pressButton("Try again")
  expect(getCode()).toBeOnTheScreen()
})

describe("when a device joins", () => {
  beforeEach(async () => {
    await openPair()
    await joinStation()
  })

  test("names it", () => {
    expect(getHeading("Your Station is paired")).toBeOnTheScreen()
    expect(screen.getByText("Galaxy S9")).toBeOnTheScreen()
  })

  test("lists it on Home", async () => {
    await pressButton("Done")
    expect(getHeading("Hallway")).toBeOnTheScreen()
  })

  test("issues a new code after removing it", async () => {
    await pressButton("Remove Hallway")
    await pressSheetButton("Remove Station")
    expect(server.stations).toEqual([])
    expect(server.getRequests("POST /pairing-codes")).toHaveLength(2)
  })
})

describe("at the Station limit", () => {
  beforeEach(() =>
    openPair([
      createStation(),
      createStation({ id: "station-2", name: "Bedroom" }),
    ]),
  )

  test("explains the limit", () => {
    expect(getHeading("You’ve reached your Station limit")).toBeOnTheScreen()
    expect(screen.getByText(/^Free includes two Stations/)).toBeOnTheScreen()
  })

  test("shows a code once a Station is removed", async () => {
    await pressButton("Remove Bedroom")
    await pressSheetButton("Remove Station")
    expect(getCode()).toBeOnTheScreen()
  })
})

test("keeps showing the paired Station when the plan's limit rises", async () => {
  await openPair()
  await joinStation()
  await advanceTime(1000)
  const account = { ...server.account, stationLimit: 3 }
  await runAndSettle(() => server.sendMessage({ type: "account", account }))
  expect(screen.getByRole("button", { name: "Done" })).toBeOnTheScreen()
})
