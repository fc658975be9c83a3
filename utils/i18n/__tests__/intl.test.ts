import { LOCALES } from "../locales"

const { Locale, PluralRules, RelativeTimeFormat } = Intl
const { formatToParts } = Intl.NumberFormat.prototype
const COUNTS = [
  ...Array.from({ length: 1200 }, (_, count) => count),
  1.5,
  1_000_000,
]

let createFormatters: typeof import("../formatters").createFormatters

// Removes what Hermes lacks, then loads the polyfills.
beforeAll(() => {
  Object.assign(Intl, {
    Locale: undefined,
    PluralRules: undefined,
    RelativeTimeFormat: undefined,
  })
  Object.assign(Intl.NumberFormat.prototype, { formatToParts: undefined })
  createFormatters = jest.requireActual("../formatters").createFormatters
})

afterAll(() => {
  Object.assign(Intl, { Locale, PluralRules, RelativeTimeFormat })
  Object.assign(Intl.NumberFormat.prototype, { formatToParts })
})

describe.each(LOCALES)("polyfilled %s", (locale) => {
  test("selects the same plural forms as ICU", () => {
    const selectForms = (rules: Intl.PluralRules) =>
      COUNTS.map((count) => rules.select(count))
    expect(selectForms(new Intl.PluralRules(locale))).toEqual(
      selectForms(new PluralRules(locale)),
    )
  })

  test("formats the same relative times as ICU", () => {
    const { formatRelativeTime } = createFormatters({
      locale,
      regionalTag: locale,
      hourCycle: "h23",
    })
    const minuteCounts = [1, 2, 5, 11, 21]
    expect(
      minuteCounts.map((count) => formatRelativeTime(0, count * 60_000)),
    ).toEqual(
      minuteCounts.map((count) =>
        new RelativeTimeFormat(locale).format(-count, "minute"),
      ),
    )
  })
})

test("a polyfilled relative time has the region's digits", () => {
  const { formatRelativeTime } = createFormatters({
    locale: "ar",
    regionalTag: "ar-EG",
    hourCycle: "h12",
  })
  expect(formatRelativeTime(0, 5 * 60_000)).toBe("قبل ٥ دقائق")
})
