import { updatePreferences } from "@/stores/preferences"
import {
  advanceTime,
  enterText,
  getButton,
  getHeading,
  getSheet,
  launchApp,
  launchSignedIn,
  pressButton,
  pressControl,
  pressSheetButton,
  runAndSettle,
  server,
} from "@/test/app"
import { createStation, NOW_MS } from "@/test/fixtures"
import { createPet, createSafety } from "@/test/petFixtures"
import { screen } from "@testing-library/react-native"
import {
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location"

const ROUTE = "GET /pets/:id/outdoor-safety"
const LOCATION = { latitude: 52.52, longitude: 13.4 }
/** NOW_MS is half past the hour. */
const NEXT_HOUR_MS = NOW_MS + 30 * 60_000

function serveVerdicts(...verdicts) {
  server.routes[ROUTE] = () => createSafety(verdicts)
}

async function openOutdoorSafety({ pets = [createPet()], ...station } = {}) {
  server.pets = pets
  await launchSignedIn([createStation({ location: LOCATION, ...station })])
  await pressControl("tab", "Pets")
  await pressButton("Outdoor Safety")
}

async function jumpToTime(epochMs) {
  jest.setSystemTime(epochMs)
  await advanceTime(1000)
  await runAndSettle()
}

const queryVerdict = (name) => screen.queryByRole("heading", { name })

beforeEach(() => updatePreferences({ temperatureUnitOverride: "celsius" }))

test("shows the verdict, its reason and both temperatures", async () => {
  serveVerdicts("too_hot")
  await openOutdoorSafety()
  expect(getHeading("Too hot")).toBeOnTheScreen()
  for (const text of ["The air is too hot for a small pet.", "30°C", "42°C"]) {
    expect(screen.getByText(text)).toBeOnTheScreen()
  }
})

test("converts to Fahrenheit", async () => {
  updatePreferences({ temperatureUnitOverride: "fahrenheit" })
  serveVerdicts("too_hot")
  await openOutdoorSafety()
  expect(screen.getByLabelText("Air, 86°F")).toBeOnTheScreen()
})

test.each([
  [
    ["too_hot", "caution", "safe"],
    "Asia/Kolkata",
    /^Next safe hour: (16|4):30/,
  ],
  [
    ["too_hot", "caution", "safe"],
    "Pacific/Auckland",
    /^Next safe hour: tomorrow, (0?0|12):00/,
  ],
  [["safe", "caution"], "UTC", /^Safe until 10:00/],
  [["safe"], "UTC", "Safe for the next 24 hours"],
  [["too_hot", "caution"], "UTC", "No safe hour in the forecast"],
])("gives the outlook for %j in %s", async (verdicts, timeZone, expected) => {
  serveVerdicts(...verdicts)
  await openOutdoorSafety({ timeZone })
  expect(screen.getByText(expected)).toBeOnTheScreen()
})

test("uses the device's time for a time zone that Intl refuses", async () => {
  serveVerdicts("too_hot", "safe")
  await openOutdoorSafety({ timeZone: "Asia/Unknown" })
  expect(getHeading("Too hot")).toBeOnTheScreen()
  expect(screen.getByText(/^Next safe hour/)).toBeOnTheScreen()
})

test("expands another pet's summary", async () => {
  server.routes[ROUTE] = ({ id }) =>
    createSafety([id === "pet-1" ? "too_hot" : "safe"])
  await openOutdoorSafety({
    pets: [createPet(), createPet({ id: "pet-2", name: "Tom" })],
  })
  await pressButton("Tom, Safe")
  expect(getHeading("Safe")).toBeOnTheScreen()
  expect(getButton("Mochi, Too hot")).toBeOnTheScreen()
})

test("shows no verdict until a failed forecast is retried", async () => {
  server.refuseRoute(ROUTE, 503, "forecast_unavailable")
  await openOutdoorSafety()
  expect(screen.getByText("Forecast unavailable")).toBeOnTheScreen()
  expect(queryVerdict("Safe")).toBeNull()
  serveVerdicts("safe")
  await pressButton("Try again")
  expect(getHeading("Safe")).toBeOnTheScreen()
})

describe("a Safe verdict", () => {
  beforeEach(() => openOutdoorSafety())

  test("is replaced when its hour ends", async () => {
    serveVerdicts("caution")
    await jumpToTime(NEXT_HOUR_MS)
    expect(getHeading("Caution")).toBeOnTheScreen()
  })

  test("is hidden while the next hour loads", async () => {
    server.stallRoute(ROUTE)
    await jumpToTime(NEXT_HOUR_MS)
    expect(queryVerdict("Safe")).toBeNull()
  })

  test.each([
    ["its hour ends", NEXT_HOUR_MS],
    ["the clock is set back", NOW_MS - 3_600_000],
  ])("becomes unavailable offline when %s", async (_, epochMs) => {
    server.isReachable = false
    await jumpToTime(epochMs)
    expect(screen.getByText("Forecast unavailable")).toBeOnTheScreen()
  })

  test("does not survive a restart", async () => {
    await advanceTime(2000)
    screen.unmount()
    server.isReachable = false
    await launchApp("sunpatch://outdoor-safety")
    expect(screen.getByText("Forecast unavailable")).toBeOnTheScreen()
  })

  test("is hidden when the Station moves", async () => {
    server.stallRoute(ROUTE)
    await runAndSettle(() =>
      server.publishStation(
        createStation({ location: { latitude: 25, longitude: 55 } }),
      ),
    )
    expect(queryVerdict("Safe")).toBeNull()
  })
})

test("prompts for a pet's Station", async () => {
  await openOutdoorSafety({ pets: [createPet({ stationId: null })] })
  await pressButton("Choose a Station")
  await pressControl("radio", "Kitchen")
  expect(getHeading("Safe")).toBeOnTheScreen()
})

describe("the location prompt", () => {
  beforeEach(async () => {
    await openOutdoorSafety({ location: null })
    await pressButton("Set location")
  })

  test("sends the device's position rounded", async () => {
    await pressSheetButton("Use this device’s location")
    expect(server.stations[0].location).toEqual({
      latitude: 51.51,
      longitude: -0.13,
    })
    expect(getHeading("Safe")).toBeOnTheScreen()
  })

  test("offers Settings after a denial", async () => {
    requestForegroundPermissionsAsync.mockResolvedValueOnce({
      status: "denied",
    })
    await pressSheetButton("Use this device’s location")
    expect(
      getSheet().getByText(/^Location access is blocked/),
    ).toBeOnTheScreen()
    expect(getButton("Open Settings")).toBeOnTheScreen()
  })

  test("times out without a position", async () => {
    getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => undefined))
    await pressSheetButton("Use this device’s location")
    await advanceTime(20_000)
    expect(
      getSheet().getByText(/^Can’t find this device’s location/),
    ).toBeOnTheScreen()
  })

  test("refuses a single coordinate", async () => {
    await enterText("Or paste coordinates from a map", "52,52")
    await pressSheetButton("Save")
    expect(getSheet().getByText(/^Enter the latitude/)).toBeOnTheScreen()
    expect(server.stations[0].location).toBeNull()
  })
})

test("removes a location in Station details", async () => {
  await launchSignedIn([createStation({ location: LOCATION })])
  await pressButton("Details for Kitchen")
  await pressButton("Location, 52.52°N, 13.40°E")
  await pressSheetButton("Remove location")
  expect(getButton("Location, Not set")).toBeOnTheScreen()
})
