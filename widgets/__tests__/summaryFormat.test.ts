import { readFileSync } from "node:fs"
import path from "node:path"
import fixture from "../summary.fixture.json"
import { createSummary } from "./support"

const ROOT_DIRECTORY = path.resolve(__dirname, "../..")
const SWIFT_DIRECTORY = "targets/watch"
const KOTLIN_DIRECTORY = "targets/wear/src/main/java/app/sunpatch/wear"

const [entry] = fixture.entries
const FIXTURE_OBJECTS = {
  GlanceSummary: fixture,
  GlanceEntry: entry,
  GlanceStation: entry.station,
  GlanceItem: entry.station.status,
  ItemColors: entry.station.status.darkColors,
}

const LANGUAGES = [
  {
    language: "TypeScript",
    filePath: "widgets/summary.ts",
    typeKeyword: "interface",
    fieldPattern: /^ {2}(\w+)\??:/gm,
    unusedFields: [],
  },
  {
    language: "Swift",
    filePath: `${SWIFT_DIRECTORY}/GlanceSummary.swift`,
    typeKeyword: "struct",
    fieldPattern: /^ {2}let (\w+):/gm,
    unusedFields: ["url", "glyph", "lightColors"],
  },
  {
    language: "Kotlin",
    filePath: `${KOTLIN_DIRECTORY}/GlanceSummary.kt`,
    typeKeyword: "class",
    fieldPattern: /json\.\w+\("(\w+)"\)/g,
    unusedFields: ["url", "symbol", "lightColors"],
  },
]

function readSource(filePath) {
  return readFileSync(path.join(ROOT_DIRECTORY, filePath), "utf8")
}

/** Replaces each value with its type, and each array with its first element. */
function getShape(value) {
  if (Array.isArray(value)) return [getShape(value[0])]
  if (typeof value !== "object") return typeof value
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, getShape(child)]),
  )
}

test("buildSummary returns the fixture's fields and types", async () => {
  expect(getShape(await createSummary())).toEqual(getShape(fixture))
})

describe.each(LANGUAGES)(
  "$language",
  ({ filePath, typeKeyword, fieldPattern, unusedFields }) => {
    test.each(Object.keys(FIXTURE_OBJECTS))(
      "%s has the fixture's field names",
      (typeName) => {
        const [declaration] = readSource(filePath).match(
          new RegExp(`${typeKeyword} ${typeName}\\b[^]*?\\n}`),
        )
        const fields = [...declaration.matchAll(fieldPattern)].map(
          ([, name]) => name,
        )
        const expectedFields = Object.keys(FIXTURE_OBJECTS[typeName]).filter(
          (name) => !unusedFields.includes(name),
        )
        expect(fields.sort()).toEqual(expectedFields.sort())
      },
    )
  },
)

test("the phone and Wear OS use the same Data Layer path", () => {
  const [phonePath, watchPath] = [
    "modules/glance/android/src/main/java/app/sunpatch/glance/GlanceModule.kt",
    `${KOTLIN_DIRECTORY}/GlanceActivity.kt`,
  ].map((filePath) => readSource(filePath).match(/SUMMARY_PATH = "(.+)"/)[1])
  expect(watchPath).toBe(phonePath)
})
