import { tokenActions } from "@/stores/tokens"
import {
  getButton,
  getHeading,
  launchApp,
  pressButton,
  pressControl,
  pressSheetButton,
  runAndSettle,
  server,
} from "@/test/app"
import { OWNER_TOKEN } from "@/test/fakes/routes"
import { createSchedule, createStation } from "@/test/fixtures"
import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker"
import { screen } from "@testing-library/react-native"
import { Platform } from "react-native"

// The clock reads Saturday 09:30 UTC.
const NIGHT_RANGE = /^(22:00|10:00\sPM) – 0?6:00/

const createPremiumStation = (overrides = {}) =>
  createStation({ premium: true, ...overrides })

const createNightStation = (overrides = {}) =>
  createPremiumStation({
    monitoring: false,
    schedules: [createSchedule()],
    ...overrides,
  })

function replaceSchedule(id, schedule) {
  for (const station of server.stations) {
    station.schedules = station.schedules.filter((other) => other.id !== id)
    if (schedule?.stationId === station.id) {
      station.schedules.push({ ...schedule, id })
    }
  }
}

async function openSchedules(...stations) {
  Object.assign(server.routes, {
    "POST /schedules": ({ body }) => replaceSchedule(body.id, body),
    "PUT /schedules/:id": ({ id, body }) => replaceSchedule(id, body),
    "DELETE /schedules/:id": ({ id }) => replaceSchedule(id, null),
  })
  server.stations = stations
  tokenActions.storeToken("owner", OWNER_TOKEN)
  await launchApp("sunpatch://schedules")
}

/** Picks a time in the platform's picker. */
async function pickTime(title, hour) {
  let pickerProps
  if (Platform.OS === "android") {
    jest
      .spyOn(DateTimePickerAndroid, "open")
      .mockImplementation((props) => void (pickerProps = props))
    await pressButton(new RegExp(`^${title}, `))
  } else {
    pickerProps = screen
      .UNSAFE_getAllByType(DateTimePicker)
      .find(({ props }) => props.accessibilityLabel === title).props
  }
  await runAndSettle(() =>
    pickerProps.onValueChange({}, new Date(2026, 2, 14, hour)),
  )
}

describe("the list", () => {
  test("offers Premium to a free account", async () => {
    await openSchedules(createStation())
    expect(getButton("Upgrade")).toBeOnTheScreen()
  })

  test("asks a Premium account without Stations to add one", async () => {
    server.account.premium = true
    await openSchedules()
    expect(getButton("Add a Station")).toBeOnTheScreen()
  })

  test("offers a retry if the Stations fail to load", async () => {
    server.refuseRoute("GET /stations", 500, "internal_error")
    await openSchedules(createNightStation())
    server.restoreRoute("GET /stations")
    await pressButton("Try again")
    expect(screen.getByText(NIGHT_RANGE)).toBeOnTheScreen()
  })

  test.each([
    [{}, /^Turns on today at (22:00|10:00\sPM)/],
    [{ monitoring: true }, /^Turns off tomorrow at 0?6:00/],
    [{ schedules: [createSchedule({ days: [2] })] }, /^Turns on Tuesday at/],
    [{ timeZone: "Pacific/Kiritimati" }, /^Turns on tomorrow at/],
    [{ schedules: [createSchedule({ enabled: false })] }, /^No change/],
    [{ status: "offline" }, /^Changes reach this Station when/],
  ])("describes the next change of %j", async (overrides, expected) => {
    await openSchedules(createNightStation(overrides))
    expect(screen.getByText(expected)).toBeOnTheScreen()
  })

  test("names a time zone that differs from the device's", async () => {
    await openSchedules(createNightStation({ timeZone: "Pacific/Pago_Pago" }))
    expect(screen.getByText(/Pacific\/Pago Pago/)).toBeOnTheScreen()
  })

  test("disables a schedule", async () => {
    await openSchedules(createNightStation())
    await pressControl("switch", NIGHT_RANGE)
    expect(screen.getByRole("switch", { name: NIGHT_RANGE })).not.toBeChecked()
    expect(server.stations[0].schedules[0].enabled).toBe(false)
  })

  test("restores the switch if the request fails", async () => {
    await openSchedules(createNightStation())
    server.refuseRoute("PUT /schedules/:id", 500, "internal_error")
    await pressControl("switch", NIGHT_RANGE)
    expect(screen.getByRole("switch", { name: NIGHT_RANGE })).toBeChecked()
    expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen()
  })

  test("keeps schedules after a downgrade, and deletes one", async () => {
    await openSchedules(createNightStation({ premium: false }))
    expect(screen.getByText(/only run with Premium/)).toBeOnTheScreen()
    await pressButton(/^Remove /)
    await pressSheetButton("Delete")
    expect(screen.queryByText(NIGHT_RANGE)).toBeNull()
  })
})

describe("a new schedule", () => {
  beforeEach(async () => {
    await openSchedules(
      createPremiumStation(),
      createPremiumStation({ id: "station-2", name: "Hallway" }),
    )
    await pressButton("Add a schedule")
  })

  test("is saved with its Station, days and times, and listed", async () => {
    await pressButton("Station, Kitchen")
    await pressControl("radio", "Hallway")
    await pickTime("Starts", 22)
    await pickTime("Ends", 6)
    await pressControl("checkbox", "Monday")
    await pressControl("checkbox", "Sunday")
    expect(screen.getByText("The next day")).toBeOnTheScreen()
    await pressButton("Save")

    expect(server.getRequests("POST /schedules")[0].body).toEqual({
      id: expect.any(String),
      stationId: "station-2",
      days: [2, 3, 4, 5, 0],
      start: "22:00",
      end: "06:00",
      enabled: true,
    })
    expect(screen.getByText(NIGHT_RANGE)).toBeOnTheScreen()
  })

  test("warns while saving would turn monitoring off", async () => {
    expect(screen.getByText(/^Saving turns monitoring off/)).toBeOnTheScreen()
    await pressControl("checkbox", "Saturday")
    expect(screen.queryByText(/^Saving turns/)).toBeNull()
  })

  test("is refused with equal times", async () => {
    await pickTime("Starts", 17)
    await pressButton("Save")
    expect(screen.getByText(/^Choose an end time/)).toBeOnTheScreen()
    expect(server.getRequests("POST /schedules")).toEqual([])
  })

  test("is refused without a day", async () => {
    for (const { props } of screen.getAllByRole("checkbox", {
      checked: true,
    })) {
      await pressControl("checkbox", props.accessibilityLabel)
    }
    await pressButton("Save")
    expect(screen.getByText("Choose at least one day.")).toBeOnTheScreen()
    expect(server.getRequests("POST /schedules")).toEqual([])
  })

  test("sends the same id on a retry", async () => {
    server.refuseRoute("POST /schedules", 500, "internal_error")
    await pressButton("Save")
    await pressButton("Save")
    const [request, retry] = server.getRequests("POST /schedules")
    expect(retry.body.id).toBe(request.body.id)
  })

  test("keeps its values when the Station is at its limit", async () => {
    server.refuseRoute("POST /schedules", 409, "schedule_limit_reached")
    await pressControl("checkbox", "Sunday")
    await pressButton("Save")
    expect(screen.getByText(/no room for another schedule/)).toBeOnTheScreen()
    expect(screen.getByRole("checkbox", { name: "Sunday" })).toBeChecked()
  })
})

describe("an existing schedule", () => {
  beforeEach(async () => {
    await openSchedules(createNightStation())
    await pressButton(/^Edit /)
  })

  test("is replaced on saving", async () => {
    await pickTime("Ends", 7)
    await pressButton("Save")
    expect(server.stations[0].schedules).toEqual([
      createSchedule({ end: "07:00" }),
    ])
  })

  test("asks before discarding a change", async () => {
    await pressControl("checkbox", "Monday")
    await pressButton("Back")
    await pressSheetButton(/^Discard/)
    expect(getHeading("Schedules")).toBeOnTheScreen()
  })

  test("is deleted after a confirmation", async () => {
    await pressButton("Delete")
    await pressSheetButton("Delete")
    expect(getHeading("Monitor only when you need to")).toBeOnTheScreen()
  })
})
