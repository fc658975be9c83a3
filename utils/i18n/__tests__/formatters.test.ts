import { createFormatters, type FormatSettings } from "../formatters"
import { matchLocale } from "../locales"

const NOW_MS = new Date(2026, 5, 15, 14, 5).getTime()

function getFormatters(
  regionalTag: string,
  hourCycle: FormatSettings["hourCycle"] = "h23",
) {
  return createFormatters({
    locale: matchLocale([regionalTag]),
    regionalTag,
    hourCycle,
  })
}

test("formatTime follows a 12 hour clock", () => {
  expect(getFormatters("en-US", "h12").formatTime(NOW_MS)).toMatch(/^2:05\sPM$/)
})

test("formatTime writes midnight as 00 on a 24 hour clock", () => {
  expect(
    getFormatters("en-US").formatTime(new Date(2026, 5, 15, 0, 5).getTime()),
  ).toBe("00:05")
})

test.each([
  ["today", new Date(2026, 5, 15, 10, 30), "10:30"],
  ["yesterday", new Date(2026, 5, 14, 23, 30), "14 Jun, 23:30"],
  ["last year", new Date(2025, 5, 15, 10, 30), "15 Jun 2025, 10:30"],
])("formatDateTime formats %s", (_, date, expected) => {
  expect(getFormatters("en-GB").formatDateTime(date.getTime(), NOW_MS)).toBe(
    expected,
  )
})

test.each([
  [-120_000, "now"],
  [59_999, "now"],
  [60_000, "1 minute ago"],
  [3_599_999, "59 minutes ago"],
  [7_200_000, "2 hours ago"],
  [86_400_000, "1 day ago"],
])("formatRelativeTime formats %d ms as %s", (elapsedMs, expected) => {
  expect(
    getFormatters("en-GB").formatRelativeTime(NOW_MS - elapsedMs, NOW_MS),
  ).toBe(expected)
})

test.each([
  ["en", -1, "0:00"],
  ["en", 65_999, "1:05"],
  ["en", 3_605_000, "1:00:05"],
  ["fi", 65_000, "1.05"],
  ["fr-CA", 65_000, "1:05"],
  ["ar-EG", 65_000, "١:٠٥"],
])("formatTimer in %s formats %d ms as %s", (tag, durationMs, expected) => {
  expect(getFormatters(tag).formatTimer(durationMs)).toBe(expected)
})

test("formatPercent follows the locale's symbol position", () => {
  expect(getFormatters("tr").formatPercent(82)).toBe("%82")
})

test("formatNumber follows the region's separators", () => {
  expect(getFormatters("es-MX").formatNumber(12345.5)).toBe("12,345.5")
})

test.each([
  ["this year", new Date(2026, 0, 1), "Thursday, January 1"],
  ["last year", new Date(2025, 11, 31), "Wednesday, December 31, 2025"],
])("formatDay writes a day of %s", (_, date, expected) => {
  expect(getFormatters("en-US").formatDay(date.getTime(), NOW_MS)).toBe(
    expected,
  )
})
