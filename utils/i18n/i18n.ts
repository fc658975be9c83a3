// Installs Intl.PluralRules on phones before i18next reads it.
import "./intl"

import { createInstance } from "i18next"
import { useSyncExternalStore } from "react"
import { initReactI18next } from "react-i18next"
import type englishCatalog from "@/locales/en/common.json"
import { loadCatalog } from "./catalogs"
import { getPreferredTags } from "./device"
import {
  getRegionalTag,
  isLocale,
  isRightToLeft,
  matchLocale,
  type Locale,
} from "./locales"

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: typeof NAMESPACE
    resources: { [NAMESPACE]: typeof englishCatalog }
  }
}

const NAMESPACE = "common"
const FIRST_STRONG_ISOLATE = "\u2068"
const POP_DIRECTIONAL_ISOLATE = "\u2069"
const ISOLATE_CONTROLS = /[\u2066-\u2069]/g

/** Has no strings until the first `applyLocale` call resolves. */
export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  resources: {},
  ns: NAMESPACE,
  defaultNS: NAMESPACE,
  // Every catalog is complete, so English is never loaded as a fallback.
  fallbackLng: false,
  load: "currentOnly",
  initAsync: false,
  // React renders strings as text, and <Trans> escapes values itself.
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
})

i18n.services.formatter?.add("isolate", (value: string) => {
  if (!isRightToLeft(getActiveLocale())) return value
  // An unbalanced control in `value` would end the isolate early or extend it.
  const text = String(value).replace(ISOLATE_CONTROLS, "")
  return FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE
})

// Replaces the built-in format, which ignores the device's region.
i18n.services.formatter?.add("number", (value: number) =>
  value.toLocaleString(getRegionalTag(getActiveLocale(), getPreferredTags())),
)

export function getDeviceLocale(): Locale {
  return matchLocale(getPreferredTags())
}

/** Returns the applied locale, or the device's before one is applied. */
export function getActiveLocale(): Locale {
  return isLocale(i18n.language) ? i18n.language : getDeviceLocale()
}

/** Loads the strings of `locale` without switching to them. */
export async function loadLocale(locale: Locale): Promise<void> {
  if (!i18n.hasResourceBundle(locale, NAMESPACE)) {
    i18n.addResourceBundle(locale, NAMESPACE, await loadCatalog(locale))
  }
}

let latestRequestId = 0

/**
 * Loads the strings of `locale` and switches to them. If loading fails, rejects
 * and keeps the active locale. A call superseded by a later one changes nothing.
 */
export async function applyLocale(locale: Locale): Promise<void> {
  const requestId = ++latestRequestId
  await loadLocale(locale)
  if (requestId === latestRequestId) await i18n.changeLanguage(locale)
}

function subscribeToLocale(listener: () => void): () => void {
  i18n.on("languageChanged", listener)
  return () => i18n.off("languageChanged", listener)
}

export function useLocale(): Locale {
  return useSyncExternalStore(subscribeToLocale, getActiveLocale)
}
