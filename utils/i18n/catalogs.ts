import type { Locale } from "./locales"

// Metro emits one chunk for each import() with a literal path.
const IMPORTERS: Record<Locale, () => Promise<{ default: object }>> = {
  ar: () => import("@/locales/ar/common.json"),
  ca: () => import("@/locales/ca/common.json"),
  cs: () => import("@/locales/cs/common.json"),
  da: () => import("@/locales/da/common.json"),
  de: () => import("@/locales/de/common.json"),
  el: () => import("@/locales/el/common.json"),
  en: () => import("@/locales/en/common.json"),
  es: () => import("@/locales/es/common.json"),
  fi: () => import("@/locales/fi/common.json"),
  fr: () => import("@/locales/fr/common.json"),
  he: () => import("@/locales/he/common.json"),
  hi: () => import("@/locales/hi/common.json"),
  hr: () => import("@/locales/hr/common.json"),
  hu: () => import("@/locales/hu/common.json"),
  id: () => import("@/locales/id/common.json"),
  it: () => import("@/locales/it/common.json"),
  ja: () => import("@/locales/ja/common.json"),
  ko: () => import("@/locales/ko/common.json"),
  ms: () => import("@/locales/ms/common.json"),
  nb: () => import("@/locales/nb/common.json"),
  nl: () => import("@/locales/nl/common.json"),
  pl: () => import("@/locales/pl/common.json"),
  "pt-BR": () => import("@/locales/pt-BR/common.json"),
  "pt-PT": () => import("@/locales/pt-PT/common.json"),
  ro: () => import("@/locales/ro/common.json"),
  ru: () => import("@/locales/ru/common.json"),
  sk: () => import("@/locales/sk/common.json"),
  sv: () => import("@/locales/sv/common.json"),
  th: () => import("@/locales/th/common.json"),
  tr: () => import("@/locales/tr/common.json"),
  uk: () => import("@/locales/uk/common.json"),
  vi: () => import("@/locales/vi/common.json"),
  "zh-Hans": () => import("@/locales/zh-Hans/common.json"),
  "zh-Hant": () => import("@/locales/zh-Hant/common.json"),
}

/** Downloads the strings of `locale`. */
export async function loadCatalog(locale: Locale): Promise<object> {
  return (await IMPORTERS[locale]()).default
}
