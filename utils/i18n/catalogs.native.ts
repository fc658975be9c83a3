/* eslint-disable @typescript-eslint/no-require-imports -- require() defers evaluation until a locale is selected. */
import type { Locale } from "./locales"

const IMPORTERS: Record<Locale, () => object> = {
  ar: () => require("@/locales/ar/common.json"),
  ca: () => require("@/locales/ca/common.json"),
  cs: () => require("@/locales/cs/common.json"),
  da: () => require("@/locales/da/common.json"),
  de: () => require("@/locales/de/common.json"),
  el: () => require("@/locales/el/common.json"),
  en: () => require("@/locales/en/common.json"),
  es: () => require("@/locales/es/common.json"),
  fi: () => require("@/locales/fi/common.json"),
  fr: () => require("@/locales/fr/common.json"),
  he: () => require("@/locales/he/common.json"),
  hi: () => require("@/locales/hi/common.json"),
  hr: () => require("@/locales/hr/common.json"),
  hu: () => require("@/locales/hu/common.json"),
  id: () => require("@/locales/id/common.json"),
  it: () => require("@/locales/it/common.json"),
  ja: () => require("@/locales/ja/common.json"),
  ko: () => require("@/locales/ko/common.json"),
  ms: () => require("@/locales/ms/common.json"),
  nb: () => require("@/locales/nb/common.json"),
  nl: () => require("@/locales/nl/common.json"),
  pl: () => require("@/locales/pl/common.json"),
  "pt-BR": () => require("@/locales/pt-BR/common.json"),
  "pt-PT": () => require("@/locales/pt-PT/common.json"),
  ro: () => require("@/locales/ro/common.json"),
  ru: () => require("@/locales/ru/common.json"),
  sk: () => require("@/locales/sk/common.json"),
  sv: () => require("@/locales/sv/common.json"),
  th: () => require("@/locales/th/common.json"),
  tr: () => require("@/locales/tr/common.json"),
  uk: () => require("@/locales/uk/common.json"),
  vi: () => require("@/locales/vi/common.json"),
  "zh-Hans": () => require("@/locales/zh-Hans/common.json"),
  "zh-Hant": () => require("@/locales/zh-Hant/common.json"),
}

/** Reads the strings of `locale` from the app bundle. */
export async function loadCatalog(locale: Locale): Promise<object> {
  return IMPORTERS[locale]()
}
