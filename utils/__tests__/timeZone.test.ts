import { convertToWallMs } from "@/monitoring/schedules/utcOffset"
import * as Localization from "expo-localization"
import { getTimeZone } from "../device"
import { MINUTE_MS } from "../durations"
import { formatTimeZone, resolveTimeZone } from "../timeZone"

jest.mock("expo-localization", () => ({
  ...jest.requireActual("expo-localization"),
  getCalendars: jest.fn(),
}))

afterEach(() => jest.restoreAllMocks())

test.each(["Europe/Berlin", "UTC", "GMT", "Etc/GMT-2", "EST5EDT"])(
  "resolveTimeZone keeps the IANA name %s",
  (name) => expect(resolveTimeZone(name, 120)).toBe(name),
)

test.each([
  ["GMT+02:00", 120, "Etc/GMT-2"],
  ["+02:00", 120, "Etc/GMT-2"],
  ["GMT-0500", -300, "Etc/GMT+5"],
  ["+00:00", 0, "UTC"],
  ["Etc/Unknown", 60, "Etc/GMT-1"],
  [null, 60, "Etc/GMT-1"],
  ["GMT+12:45", 765, "Etc/GMT-13"],
])("resolveTimeZone maps %s at %i min to %s", (name, offset, expected) => {
  expect(resolveTimeZone(name, offset)).toBe(expected)
})

test.each([-720, -570, 210, 270, 330, 345, 390, 525, 570, 840])(
  "the zone for an offset of %i min keeps it in January and July",
  (offsetMinutes) => {
    const timeZone = resolveTimeZone(null, offsetMinutes)
    const offsets = [Date.UTC(2026, 0), Date.UTC(2026, 6)].map(
      (epochMs) => (convertToWallMs(timeZone, epochMs) - epochMs) / MINUTE_MS,
    )
    expect(offsets).toEqual([offsetMinutes, offsetMinutes])
  },
)

test("getTimeZone names the offset that the device reports", () => {
  Localization.getCalendars.mockReturnValue([{ timeZone: "GMT+02:00" }])
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(-120)
  expect(getTimeZone()).toBe("Etc/GMT-2")
})

test.each([
  ["America/New_York", "America/New York"],
  ["Etc/GMT-2", "UTC+2"],
  ["Etc/GMT+11", "UTC-11"],
])("formatTimeZone writes %s as %s", (timeZone, expected) => {
  expect(formatTimeZone(timeZone)).toBe(expected)
})
