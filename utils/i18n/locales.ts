import { normalizeSearchText } from "../searchText"

/** Each locale's name in its own language, in the language picker's order. */
export const LOCALE_NAMES = {
  id: "Bahasa Indonesia",
  ms: "Bahasa Melayu",
  ca: "Català",
  cs: "Čeština",
  da: "Dansk",
  de: "Deutsch",
  en: "English",
  es: "Español",
  fr: "Français",
  hr: "Hrvatski",
  it: "Italiano",
  hu: "Magyar",
  nl: "Nederlands",
  nb: "Norsk bokmål",
  pl: "Polski",
  "pt-BR": "Português (Brasil)",
  "pt-PT": "Português (Portugal)",
  ro: "Română",
  sk: "Slovenčina",
  fi: "Suomi",
  sv: "Svenska",
  vi: "Tiếng Việt",
  tr: "Türkçe",
  el: "Ελληνικά",
  ru: "Русский",
  uk: "Українська",
  he: "עברית",
  ar: "العربية",
  hi: "हिन्दी",
  th: "ไทย",
  ko: "한국어",
  ja: "日本語",
  "zh-Hans": "简体中文",
  "zh-Hant": "繁體中文",
}

export type Locale = keyof typeof LOCALE_NAMES

export const LOCALES = Object.keys(LOCALE_NAMES) as readonly Locale[]

const ENGLISH_NAMES: Record<Locale, string> = {
  ar: "Arabic",
  ca: "Catalan",
  cs: "Czech",
  da: "Danish",
  de: "German",
  el: "Greek",
  en: "English",
  es: "Spanish",
  fi: "Finnish",
  fr: "French",
  he: "Hebrew",
  hi: "Hindi",
  hr: "Croatian",
  hu: "Hungarian",
  id: "Indonesian",
  it: "Italian",
  ja: "Japanese",
  ko: "Korean",
  ms: "Malay",
  nb: "Norwegian",
  nl: "Dutch",
  pl: "Polish",
  "pt-BR": "Portuguese (Brazil)",
  "pt-PT": "Portuguese (Portugal)",
  ro: "Romanian",
  ru: "Russian",
  sk: "Slovak",
  sv: "Swedish",
  th: "Thai",
  tr: "Turkish",
  uk: "Ukrainian",
  vi: "Vietnamese",
  "zh-Hans": "Chinese (Simplified)",
  "zh-Hant": "Chinese (Traditional)",
}

const DEFAULT_LOCALE: Locale = "en"
const LANGUAGE_ALIASES = new Map([
  ["in", "id"],
  ["iw", "he"],
  ["nn", "nb"],
  ["no", "nb"],
])
const TRADITIONAL_CHINESE_REGIONS = ["HK", "MO", "TW"]
const EUROPEAN_PORTUGUESE_REGIONS = [
  "AO",
  "CH",
  "CV",
  "FR",
  "GQ",
  "GW",
  "LU",
  "MO",
  "MZ",
  "PT",
  "ST",
  "TL",
]

// language[-script][-region], followed by any variants and extensions.
const TAG_PATTERN = /^([a-z]{2,3})(?:-([a-z]{4}))?(?:-([a-z]{2}|\d{3}))?(?:-|$)/

type Subtags = { language: string; script: string; region: string }

/** Splits a BCP 47 tag. An absent subtag is an empty string. */
function parseTag(tag: string): Subtags {
  const [, language = "", script = "", region = ""] =
    TAG_PATTERN.exec(tag.toLowerCase().replace(/_/g, "-")) ?? []
  return {
    language: LANGUAGE_ALIASES.get(language) ?? language,
    script,
    region: region.toUpperCase(),
  }
}

function findLocale(tag: string): Locale | undefined {
  const { language, script, region } = parseTag(tag)
  if (language === "zh") {
    const isTraditional =
      script ? script === "hant" : TRADITIONAL_CHINESE_REGIONS.includes(region)
    return isTraditional ? "zh-Hant" : "zh-Hans"
  }
  if (language === "pt") {
    return EUROPEAN_PORTUGUESE_REGIONS.includes(region) ? "pt-PT" : "pt-BR"
  }
  return isLocale(language) ? language : undefined
}

export function isLocale(value: unknown): value is Locale {
  return LOCALES.some((locale) => locale === value)
}

export function isRightToLeft(locale: Locale): boolean {
  return locale === "ar" || locale === "he"
}

/** Returns the locale of the first supported tag, or English if there is none. */
export function matchLocale(preferredTags: string[]): Locale {
  return preferredTags.map(findLocale).find(isLocale) ?? DEFAULT_LOCALE
}

/**
 * Returns `locale` with the region and numbering system of the first preferred
 * tag in the same language: "en-GB" for "en", "ar-EG" for "ar".
 */
export function getRegionalTag(
  locale: Locale,
  preferredTags: string[],
): string {
  const tag = preferredTags.find(
    (candidate) => findLocale(candidate) === locale,
  )
  if (!tag) return locale
  const { region } = parseTag(tag)
  const baseTag =
    region ? `${locale.replace(/-[A-Z]{2}$/, "")}-${region}` : locale
  const numberingSystem = /-u(?:-\w+)*?-nu-([a-z]{3,8})\b/.exec(tag)?.[1]
  return numberingSystem ? `${baseTag}-u-nu-${numberingSystem}` : baseTag
}

/** Matches `query` against native names, English names and tags, ignoring case and accents. */
export function searchLocales(query: string): Locale[] {
  const searchText = normalizeSearchText(query)
  return LOCALES.filter((locale) =>
    [LOCALE_NAMES[locale], ENGLISH_NAMES[locale], locale].some((name) =>
      normalizeSearchText(name).includes(searchText),
    ),
  )
}
