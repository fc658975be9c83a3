import { convertToWallMs } from "../utcOffset"

const EPOCH_MS = Date.parse("2026-03-14T23:30:20Z")
const { DateTimeFormat } = Intl

const readClock = (timeZone) =>
  new Date(convertToWallMs(timeZone, EPOCH_MS)).toISOString().slice(0, 19)

afterEach(() => void (Intl.DateTimeFormat = DateTimeFormat))

test.each([
  ["UTC", "2026-03-14T23:30:20"],
  ["Asia/Kathmandu", "2026-03-15T05:15:20"],
  ["Pacific/Honolulu", "2026-03-14T13:30:20"],
])("reads the clock of %s", (timeZone, expected) => {
  expect(readClock(timeZone)).toBe(expected)
})

test.each([
  ["h12", "Europe/Paris", "2026-03-15T00:30:20"],
  ["h12", "America/Chicago", "2026-03-14T18:30:20"],
  ["h24", "Europe/Rome", "2026-03-15T00:30:20"],
])("tolerates an engine that forces %s", (hourCycle, timeZone, expected) => {
  Intl.DateTimeFormat = function (locale, options) {
    return new DateTimeFormat(locale, { ...options, hourCycle })
  }
  expect(readClock(timeZone)).toBe(expected)
})

test("uses the device's time zone for a name that the engine refuses", () => {
  const deviceOffsetMs = -new Date(EPOCH_MS).getTimezoneOffset() * 60_000
  expect(convertToWallMs("Unknown/Zone", EPOCH_MS)).toBe(
    EPOCH_MS + deviceOffsetMs,
  )
})
