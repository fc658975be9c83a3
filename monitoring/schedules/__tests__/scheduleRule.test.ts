import { createSchedule, createStation } from "@/test/fixtures"
import {
  evaluateSchedules,
  findNextChange,
  getMonitoringAfterEdit,
} from "../scheduleRule"

function createScheduledStation(windows, overrides = {}) {
  const schedules = windows.map((window) => createSchedule(window))
  return createStation({ premium: true, schedules, ...overrides })
}

/** Returns the next boundaries as ["on 2026-03-14T22:00", ...], in UTC. */
function listBoundaries(station, time, count = 2) {
  return evaluateSchedules(station, Date.parse(time))
    .upcomingBoundaries.slice(0, count)
    .map(({ atMs, monitoring }) => {
      const minute = new Date(atMs).toISOString().slice(0, 16)
      return `${monitoring ? "on" : "off"} ${minute}`
    })
}

test.each([
  ["2026-03-14T21:59:59Z", false],
  ["2026-03-14T22:00:00Z", true],
  ["2026-03-15T05:59:59Z", true],
  ["2026-03-15T06:00:00Z", false],
  ["2026-03-15T22:00:00Z", false],
])("a Saturday window from 22:00 to 06:00 at %s is %s", (time, expected) => {
  const station = createScheduledStation([{ days: [6] }])
  expect(evaluateSchedules(station, Date.parse(time)).monitoring).toBe(expected)
})

test("windows that cover the whole week have no boundary", () => {
  const station = createScheduledStation([{}, { start: "06:00", end: "22:00" }])
  expect(evaluateSchedules(station, Date.parse("2026-03-15T00:00Z"))).toEqual({
    monitoring: true,
    latestBoundary: null,
    upcomingBoundaries: [],
  })
})

test.each([
  ["a disabled schedule", createScheduledStation([{ enabled: false }])],
  ["a free account", createScheduledStation([{}], { premium: false })],
])("%s runs no schedule", (_, station) => {
  expect(evaluateSchedules(station, Date.now()).monitoring).toBeNull()
})

describe("in Europe/Berlin", () => {
  const createBerlinStation = (window) =>
    createScheduledStation([window], { timeZone: "Europe/Berlin" })

  test("the night of the spring change is an hour shorter", () => {
    expect(
      listBoundaries(createBerlinStation({}), "2026-03-28T12:00Z"),
    ).toEqual(["on 2026-03-28T21:00", "off 2026-03-29T04:00"])
  })

  test("a start in the skipped hour occurs at the jump", () => {
    const station = createBerlinStation({ start: "02:30" })
    expect(listBoundaries(station, "2026-03-28T12:00Z", 1)).toEqual([
      "on 2026-03-29T01:00",
    ])
  })

  test("a window inside the skipped hour does not occur", () => {
    const station = createBerlinStation({
      days: [0],
      start: "02:10",
      end: "02:50",
    })
    expect(listBoundaries(station, "2026-03-22T02:00Z", 1)).toEqual([
      "on 2026-04-05T00:10",
    ])
  })

  test("a window inside the repeated hour occurs once", () => {
    const station = createBerlinStation({ start: "02:10", end: "02:50" })
    expect(listBoundaries(station, "2026-10-24T12:00Z", 3)).toEqual([
      "on 2026-10-25T00:10",
      "off 2026-10-25T00:50",
      "on 2026-10-26T01:10",
    ])
  })
})

test("the next change skips a boundary that a toggle has anticipated", () => {
  const station = createScheduledStation([{}], { monitoring: true })
  expect(findNextChange(station, Date.parse("2026-03-14T12:00Z"))).toEqual({
    atMs: Date.parse("2026-03-15T06:00Z"),
    monitoring: false,
  })
})

describe("an edit at noon", () => {
  const day = { start: "09:00", end: "17:00" }
  const night = { start: "22:00", end: "06:00" }

  test.each([
    ["adds a first window around now", [], [day], true],
    ["adds a first window elsewhere", [], [night], false],
    ["adds a second window elsewhere", [day], [day, night], null],
    ["extends the current window", [day], [{ ...day, end: "18:00" }], null],
    ["removes the current window of two", [day, night], [night], false],
    ["disables the only window, inside it", [day], [], null],
    ["disables the only window, outside it", [night], [], true],
  ])("that %s", (_, before, after, expected) => {
    expect(
      getMonitoringAfterEdit(
        createScheduledStation(before),
        createScheduledStation(after),
        Date.parse("2026-03-14T12:00Z"),
      ),
    ).toBe(expected)
  })
})
