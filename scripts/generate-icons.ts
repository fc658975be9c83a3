// Writes the subset of the Lucide font that assets/icons/names.json lists, and its code points.
import fs from "node:fs"
import path from "node:path"
import allCodePoints from "lucide-static/font/codepoints.json"
import subsetFont from "subset-font"
import iconNames from "../assets/icons/names.json"

const OUTPUT_DIRECTORY = path.join(__dirname, "..", "assets", "icons")
/** HarfBuzz rejects the font's GSUB table, whose ligatures the app does not use. */
const SUBSET_OPTIONS = { targetFormat: "sfnt", dropTables: ["GSUB"] } as const

function getCodePoint(name: string): number {
  const codePoint = (allCodePoints as Record<string, number>)[name]
  if (codePoint === undefined)
    throw new Error(`Lucide has no icon with name=${name}`)
  return codePoint
}

async function generateIcons(): Promise<void> {
  const codePoints = Object.fromEntries(
    iconNames.map((name) => [name, getCodePoint(name)]),
  )
  const font = await subsetFont(
    fs.readFileSync(require.resolve("lucide-static/font/lucide.ttf")),
    String.fromCodePoint(...Object.values(codePoints)),
    SUBSET_OPTIONS,
  )
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, "lucide.ttf"), font)
  fs.writeFileSync(
    path.join(OUTPUT_DIRECTORY, "codepoints.json"),
    `${JSON.stringify(codePoints, null, 2)}\n`,
  )
}

void generateIcons()
