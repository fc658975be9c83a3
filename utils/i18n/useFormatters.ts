import { useSyncExternalStore } from "react"
import { AppState } from "react-native"
import { getHourCycle, getPreferredTags } from "./device"
import { createFormatters, type Formatters } from "./formatters"
import { useLocale } from "./i18n"
import { getRegionalTag, type Locale } from "./locales"

// Intl constructors are slow on Hermes, so all components share one instance a locale.
const cache = new Map<Locale, Formatters>()
const listeners = new Set<() => void>()

// The clock setting, region and time zone can change while the app is in the background.
AppState.addEventListener("change", (state) => {
  if (state !== "active") return
  cache.clear()
  listeners.forEach((listener) => listener())
})

function subscribeToCache(listener: () => void): () => void {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

export function getFormatters(locale: Locale): Formatters {
  const formatters =
    cache.get(locale) ??
    createFormatters({
      locale,
      regionalTag: getRegionalTag(locale, getPreferredTags()),
      hourCycle: getHourCycle(),
    })
  cache.set(locale, formatters)
  return formatters
}

/** Returns formatters for the active locale and the device's region and clock. */
export function useFormatters(): Formatters {
  const locale = useLocale()
  return useSyncExternalStore(subscribeToCache, () => getFormatters(locale))
}
