import { existsSync, readdirSync, readFileSync } from "node:fs"
import path from "node:path"
import { LOCALES } from "@/utils/i18n/locales"
import glossary from "../glossary.json"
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
  type Catalog,
} from "./catalogChecks"

const ROOT_DIRECTORY = path.resolve(__dirname, "../..")
const SOURCE_DIRECTORIES = [
  "api",
  "app",
  "components",
  "media",
  "monitoring",
  "plugins",
  "services",
  "stores",
  "streaming",
  "utils",
  "widgets",
]
const MAX_UNTRANSLATED_RATIO = 0.1

function readCatalog(filePath: string): Catalog {
  return flattenCatalog(
    JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, filePath), "utf8")),
  )
}

function readSource(): string {
  return SOURCE_DIRECTORIES.map((name) => path.join(ROOT_DIRECTORY, name))
    .filter((directory) => existsSync(directory))
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true, encoding: "utf8" })
        .filter((file) => /\.tsx?$/.test(file) && !file.includes("__tests__"))
        .map((file) => readFileSync(path.join(directory, file), "utf8")),
    )
    .join("\n")
}

test("the source uses every English key", () => {
  expect(
    findUnusedKeys(readCatalog("locales/en/common.json"), readSource()),
  ).toEqual([])
})

describe.each(LOCALES)("locale %s", (locale) => {
  const { terms, forbiddenPhrases } = glossary.locales[locale]
  const allForbiddenPhrases = [
    ...forbiddenPhrases,
    ...glossary.locales.en.forbiddenPhrases,
  ]

  describe.each(["common.json", "native.json"])("%s", (fileName) => {
    let catalog: Catalog
    let english: Catalog

    beforeAll(() => {
      catalog = readCatalog(`locales/${locale}/${fileName}`)
      english = readCatalog(`locales/en/${fileName}`)
    })

    test("has every key and plural form", () => {
      expect(findMissingKeys(catalog, english, locale)).toEqual([])
    })

    test("has no extra key or plural form", () => {
      expect(findExtraKeys(catalog, english, locale)).toEqual([])
    })

    test("has no empty string", () => {
      expect(findEmptyStrings(catalog)).toEqual([])
    })

    test("keeps every placeholder and tag", () => {
      expect(findChangedMarkup(catalog, english, locale)).toEqual([])
    })

    test("keeps the product name", () => {
      expect(findMissingNames(catalog, english, glossary.untranslated)).toEqual(
        [],
      )
    })

    test("has no forbidden phrase", () => {
      expect(findForbiddenPhrases(catalog, allForbiddenPhrases)).toEqual([])
    })

    if (locale !== "en") {
      test("has under 10% of its long strings in English", () => {
        expect(getUntranslatedRatio(catalog, english)).toBeLessThan(
          MAX_UNTRANSLATED_RATIO,
        )
      })
    }
  })

  test("server catalog exists and has no forbidden phrase", () => {
    const catalog = readCatalog(`server/sunpatch/locales/${locale}.json`)
    expect(findForbiddenPhrases(catalog, allForbiddenPhrases)).toEqual([])
  })

  test("glossary has every term", () => {
    expect(Object.keys(terms)).toEqual(Object.keys(glossary.definitions))
  })

  test("glossary has no forbidden phrase in a term", () => {
    expect(findForbiddenPhrases(terms, allForbiddenPhrases)).toEqual([])
  })
})
