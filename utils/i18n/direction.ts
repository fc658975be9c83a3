import { isRightToLeft, type Locale } from "./locales"

/** A browser changes direction without a reload. */
export function requiresReload(_locale: Locale): boolean {
  return false
}

/** Sets the document's language and layout direction. */
export async function applyDirection(locale: Locale): Promise<void> {
  document.documentElement.lang = locale
  document.documentElement.dir = isRightToLeft(locale) ? "rtl" : "ltr"
}
