import { getFirstWeekday } from "@/utils/i18n/firstWeekday"
import { getCalendars, Weekday } from "expo-localization"
import { getWeek } from "../weeks"

jest.mock("expo-localization", () => ({
  ...jest.requireActual("expo-localization"),
  getCalendars: jest.fn(),
}))

const SUNDAY_NIGHT_MS = new Date(2026, 2, 29, 23, 59).getTime()

test.each([
  [Weekday.SUNDAY, "2026-03-29", "2026-04-04"],
  [Weekday.MONDAY, "2026-03-23", "2026-03-29"],
  [Weekday.SATURDAY, "2026-03-28", "2026-04-03"],
  [null, "2026-03-23", "2026-03-29"],
])("starts on the device's firstWeekday=%s", (firstWeekday, start, end) => {
  getCalendars.mockReturnValue([{ firstWeekday }])
  expect(getWeek(SUNDAY_NIGHT_MS, getFirstWeekday(), 0)).toEqual({ start, end })
})

test("steps back across a year", () => {
  expect(getWeek(SUNDAY_NIGHT_MS, 1, -12)).toEqual({
    start: "2025-12-29",
    end: "2026-01-04",
  })
})
