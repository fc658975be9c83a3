import { createInstance, type ParseKeys } from "i18next"
import { readFileSync } from "node:fs"
import path from "node:path"
import { isRightToLeft, type Locale } from "../../utils/i18n/locales"
import { REPOSITORY_ROOT } from "./paths"

export type Translate = (
  key: ParseKeys,
  values?: Record<string, string | number>,
) => string

export function readCatalog(locale: Locale): Record<string, object> {
  const catalogPath = path.join(
    REPOSITORY_ROOT,
    "locales",
    locale,
    "common.json",
  )
  return JSON.parse(readFileSync(catalogPath, "utf8"))
}

/** Returns a function that gives the text the app shows for a key in `locale`. */
export function createTranslator(locale: Locale): Translate {
  const i18n = createInstance()
  void i18n.init({
    lng: locale,
    resources: { [locale]: { common: readCatalog(locale) } },
    defaultNS: "common",
    fallbackLng: false,
    initAsync: false,
    interpolation: { escapeValue: false },
  })
  i18n.services.formatter?.add("isolate", (value: string) =>
    isRightToLeft(locale) ? `\u2068${value}\u2069` : value,
  )
  return (key, values = {}) => String(i18n.t(key, values))
}

export const translateToEnglish = createTranslator("en")
