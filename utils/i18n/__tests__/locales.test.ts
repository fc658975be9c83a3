import {
  getRegionalTag,
  isRightToLeft,
  LOCALES,
  matchLocale,
  searchLocales,
} from "../locales"

test("has 34 locales", () => {
  expect(LOCALES).toHaveLength(34)
})

test("only Hebrew and Arabic are right-to-left", () => {
  expect(LOCALES.filter(isRightToLeft)).toEqual(["he", "ar"])
})

describe("matchLocale", () => {
  test("matches each locale to itself", () => {
    expect(LOCALES.map((locale) => matchLocale([locale]))).toEqual(LOCALES)
  })

  test.each([
    ["zh-TW", "zh-Hant"],
    ["zh-HK", "zh-Hant"],
    ["zh-MO", "zh-Hant"],
    ["zh-Hant-CN", "zh-Hant"],
    ["zh-Hans-HK", "zh-Hans"],
    ["zh-CN", "zh-Hans"],
    ["zh-SG", "zh-Hans"],
    ["zh", "zh-Hans"],
    ["no", "nb"],
    ["nn-NO", "nb"],
    ["pt", "pt-BR"],
    ["pt-AO", "pt-PT"],
    ["es-MX", "es"],
    ["es-419", "es"],
    ["iw-IL", "he"],
    ["in", "id"],
    ["ZH_tw", "zh-Hant"],
    ["de-u-co-phonebk", "de"],
    ["fil-PH", "en"],
    ["", "en"],
  ])("matches %j to %s", (tag, expected) => {
    expect(matchLocale([tag])).toBe(expected)
  })

  test("skips an unsupported first choice", () => {
    expect(matchLocale(["eu-ES", "fr-FR", "es-ES"])).toBe("fr")
  })
})

test.each([
  ["en", ["de-DE", "en-GB"], "en-GB"],
  ["de", ["en-GB"], "de"],
  ["nb", ["nn-NO"], "nb-NO"],
  ["pt-PT", ["pt-AO"], "pt-AO"],
  ["pt-PT", ["pt-BR"], "pt-PT"],
  ["zh-Hant", ["zh-HK"], "zh-Hant-HK"],
  ["ar", ["ar-EG-u-mu-celsius-nu-latn"], "ar-EG-u-nu-latn"],
] as const)(
  "the regional tag of %s with %j is %s",
  (locale, tags, expected) => {
    expect(getRegionalTag(locale, [...tags])).toBe(expected)
  },
)

test.each([
  [" ", LOCALES],
  ["CESTINA", ["cs"]],
  ["german", ["de"]],
  ["pt-", ["pt-BR", "pt-PT"]],
  ["日本", ["ja"]],
  ["ελληνικα", ["el"]],
  ["klingon", []],
])("searchLocales finds the matches of %j", (query, expected) => {
  expect(searchLocales(query)).toEqual(expected)
})
