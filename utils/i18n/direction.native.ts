import { reloadAppAsync } from "expo"
import { I18nManager } from "react-native"
import { createMMKV } from "react-native-mmkv"
import { isRightToLeft, type Locale } from "./locales"

// Holds the direction that the last reload requested, until it takes effect. If
// native code overrides the I18nManager flags, this prevents a reload loop.
const REQUESTED_RTL_KEY = "requestedRightToLeft"
const storage = createMMKV({ id: "direction" })

/** Whether `applyDirection(locale)` will reload the app. */
export function requiresReload(locale: Locale): boolean {
  const isRtl = isRightToLeft(locale)
  return (
    isRtl !== I18nManager.isRTL &&
    isRtl !== storage.getBoolean(REQUESTED_RTL_KEY)
  )
}

/**
 * Sets the layout direction, and reloads the app if it changes.
 *
 * The expo-localization plugin must have neither `supportsRTL` nor `forcesRTL`:
 * with either option, its native module can overwrite these flags at start-up.
 */
export async function applyDirection(locale: Locale): Promise<void> {
  const isRtl = isRightToLeft(locale)
  // allowRTL(false) keeps a left-to-right locale unmirrored on a right-to-left device.
  I18nManager.allowRTL(isRtl)
  I18nManager.forceRTL(isRtl)

  if (isRtl === I18nManager.isRTL) {
    storage.remove(REQUESTED_RTL_KEY)
  } else if (requiresReload(locale)) {
    storage.set(REQUESTED_RTL_KEY, isRtl)
    await reloadAppAsync("Layout direction changed")
  }
}
