import { ICON_FONT_FILES } from "@/components/Ui/Icon"
import { getPreference } from "@/stores/preferences"
import { applyDirection } from "@/utils/i18n/direction"
import { applyLocale, getDeviceLocale } from "@/utils/i18n/i18n"
import { FONT_FILES } from "@/utils/typography"
import { useFonts } from "expo-font"
import { useEffect, useState } from "react"

const LOCALE_RETRY_DELAY_MS = 2000

/** Loads the fonts and the language. Returns true once the first screen can render. */
export function useAppResources(): boolean {
  const [hasFonts, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT_FILES })
  const [hasLocale, setHasLocale] = useState(false)

  useEffect(() => {
    let retryTimer: ReturnType<typeof setTimeout> | undefined

    async function loadLocale(): Promise<void> {
      const locale = getPreference("localeOverride") ?? getDeviceLocale()
      try {
        await applyLocale(locale)
      } catch {
        // A browser downloads the strings, and nobody may be there to reload a Station.
        retryTimer = setTimeout(loadLocale, LOCALE_RETRY_DELAY_MS)
        return
      }
      await applyDirection(locale)
      setHasLocale(true)
    }

    void loadLocale()
    return () => clearTimeout(retryTimer)
  }, [])

  return hasLocale && (hasFonts || fontError !== null)
}
