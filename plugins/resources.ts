import { AndroidConfig, XML } from "expo/config-plugins"
import fs from "node:fs"
import path from "node:path"

import type englishCatalog from "../locales/en/common.json"

const DEFAULT_LOCALE = "en"
const LOCALES_DIRECTORY = path.join(__dirname, "..", "locales")
/** Android before 15 looks these languages up by their former codes. */
const FORMER_LANGUAGE_CODES: Record<string, string> = { he: "iw", id: "in" }

export const TEXT_FONT_PATHS = [
  "@expo-google-fonts/manrope/600SemiBold/Manrope_600SemiBold.ttf",
  "@expo-google-fonts/manrope/800ExtraBold/Manrope_800ExtraBold.ttf",
].map((name) => require.resolve(name))

export const ICON_FONT_PATH = require.resolve("../assets/icons/lucide.ttf")

type WidgetStrings = typeof englishCatalog.widget

/** One string, by locale. */
export type Translations = { en: string } & Record<string, string>

/** Reads a string that the system shows before the app has published a summary. */
export function readTranslations(
  key: `widget.${keyof WidgetStrings}`,
): Translations {
  const name = key.replace("widget.", "")
  const entries = fs.readdirSync(LOCALES_DIRECTORY).flatMap((locale) => {
    const filePath = path.join(LOCALES_DIRECTORY, locale, "common.json")
    if (!fs.existsSync(filePath)) return []
    const text = JSON.parse(fs.readFileSync(filePath, "utf8")).widget?.[name]
    return text === undefined ? [] : [[locale, text]]
  })
  return Object.fromEntries(entries)
}

export function copyFiles(filePaths: string[], directory: string): void {
  for (const filePath of filePaths) {
    fs.cpSync(filePath, path.join(directory, path.basename(filePath)))
  }
}

/** Writes Xcode's Localizable.xcstrings with the one string `key`. */
export function writeStringCatalog(
  directory: string,
  key: string,
  translations: Translations,
): void {
  const localizations = Object.fromEntries(
    Object.entries(translations).map(([locale, value]) => [
      locale,
      { stringUnit: { state: "translated", value } },
    ]),
  )
  const catalog = {
    sourceLanguage: DEFAULT_LOCALE,
    strings: { [key]: { extractionState: "manual", localizations } },
    version: "1.0",
  }
  fs.writeFileSync(
    path.join(directory, "Localizable.xcstrings"),
    JSON.stringify(catalog, null, 2),
  )
}

function getValuesDirectoryNames(locale: string): string[] {
  if (locale === DEFAULT_LOCALE) return ["values"]
  const name = `values-b+${locale.replace("-", "+")}`
  const formerCode = FORMER_LANGUAGE_CODES[locale]
  return formerCode ? [name, `values-${formerCode}`] : [name]
}

/** Writes the Android string resource `name` below `resourceDirectory`, in every locale. */
export async function writeStringResource(
  resourceDirectory: string,
  name: string,
  translations: Translations,
): Promise<void> {
  for (const [locale, value] of Object.entries(translations)) {
    for (const directoryName of getValuesDirectoryNames(locale)) {
      // writeXMLAsync escapes an item in place, so each file needs its own.
      const item = AndroidConfig.Resources.buildResourceItem({ name, value })
      await XML.writeXMLAsync({
        path: path.join(resourceDirectory, directoryName, `${name}.xml`),
        xml: { resources: { string: [item] } },
      })
    }
  }
}
