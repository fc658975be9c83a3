import { useLocale } from "@/utils/i18n/i18n"
import { isRightToLeft } from "@/utils/i18n/locales"

/** Returns the `flexDirection` that runs left to right in every locale, as playback time does. */
export function useTransportDirection(): "row" | "row-reverse" {
  return isRightToLeft(useLocale()) ? "row-reverse" : "row"
}
