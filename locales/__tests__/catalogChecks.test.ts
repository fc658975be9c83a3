import {
  findChangedMarkup,
  findEmptyStrings,
  findExtraKeys,
  findForbiddenPhrases,
  findMissingKeys,
  findMissingNames,
  findUnusedKeys,
  flattenCatalog,
  getUntranslatedRatio,
} from "./catalogChecks"

const PLURAL = { days_one: "One day", days_other: "{{count, number}} days" }

test("flattens nested keys", () => {
  expect(flattenCatalog({ home: { title: "Home" } })).toEqual({
    "home.title": "Home",
  })
})

test("reports a missing key", () => {
  expect(findMissingKeys({}, { title: "Home" }, "de")).toEqual(["title"])
})

test("reports missing plural forms", () => {
  expect(findMissingKeys(PLURAL, PLURAL, "ru").sort()).toEqual([
    "days_few",
    "days_many",
  ])
})

test("reports a plural form that the locale lacks", () => {
  expect(findExtraKeys(PLURAL, PLURAL, "ja")).toEqual(["days_one"])
})

test("reports a blank string", () => {
  expect(findEmptyStrings({ title: " " })).toEqual(["title"])
})

test.each([
  ["a renamed placeholder", "<strong>{{nom, isolate}}</strong>"],
  ["a dropped format", "<strong>{{name}}</strong>"],
  ["an unclosed tag", "<strong>{{name, isolate}}"],
  ["swapped tags", "</strong>{{name, isolate}}<strong>"],
])("reports %s", (_, title) => {
  expect(
    findChangedMarkup(
      { title },
      { title: "<strong>{{name, isolate}}</strong>" },
      "fr",
    ),
  ).toHaveLength(1)
})

test("accepts reordered placeholders", () => {
  expect(
    findChangedMarkup({ title: "{{b}} {{a}}" }, { title: "{{a}} {{b}}" }, "ja"),
  ).toEqual([])
})

test.each([
  ["ar", "days_two"],
  ["de", "days_one"],
])("accepts %s %s without the count", (locale, key) => {
  expect(findChangedMarkup({ [key]: "text" }, PLURAL, locale)).toEqual([])
})

test.each([
  ["ru", "days_one"],
  ["fr", "days_one"],
  ["fr", "days_many"],
])("reports %s %s without the count", (locale, key) => {
  expect(findChangedMarkup({ [key]: "text" }, PLURAL, locale)).toHaveLength(1)
})

test("counts only long strings as untranslated", () => {
  const english = {
    short: "OK",
    first: "Add your first Station",
    second: "Continue watching your pet",
  }
  expect(
    getUntranslatedRatio({ ...english, second: "Weiter ansehen" }, english),
  ).toBe(0.5)
})

test("reports a translated product name", () => {
  expect(
    findMissingNames({ title: "Sonnenfleck" }, { title: "Sunpatch" }, [
      "Sunpatch",
    ]),
  ).toEqual(["title"])
})

test("reports a forbidden phrase inside a compound", () => {
  expect(
    findForbiddenPhrases({ title: "Nachtsichtmodus" }, ["nachtsicht"]),
  ).toEqual(["title"])
})

test("reports a key that is only the prefix of a used key", () => {
  expect(findUnusedKeys({ day: "Day", ...PLURAL }, 't("days")')).toEqual([
    "day",
  ])
})
