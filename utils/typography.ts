import { Manrope_500Medium } from "@expo-google-fonts/manrope/500Medium"
import { Manrope_600SemiBold } from "@expo-google-fonts/manrope/600SemiBold"
import { Manrope_700Bold } from "@expo-google-fonts/manrope/700Bold"
import { Manrope_800ExtraBold } from "@expo-google-fonts/manrope/800ExtraBold"
import { Platform, type TextStyle } from "react-native"
import { isRightToLeft, type Locale } from "./i18n/locales"

export const FONT_FILES = {
  Manrope500: Manrope_500Medium,
  Manrope600: Manrope_600SemiBold,
  Manrope700: Manrope_700Bold,
  Manrope800: Manrope_800ExtraBold,
}

export const MAX_FONT_SCALE = 2

const TEXT_VARIANTS = {
  display: { fontSize: 72, lineHeight: 84, weight: "500" },
  title: { fontSize: 30, lineHeight: 36, weight: "800" },
  heading: { fontSize: 20, lineHeight: 26, weight: "700" },
  label: { fontSize: 16, lineHeight: 22, weight: "700" },
  body: { fontSize: 16, lineHeight: 22, weight: "500" },
  caption: { fontSize: 13, lineHeight: 18, weight: "600" },
  tab: { fontSize: 11, lineHeight: 15, weight: "700" },
} as const

export type TextVariant = keyof typeof TEXT_VARIANTS

/** Text that is already large grows less, as in the text styles of iOS and Android. */
const VARIANT_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1,
  title: 1.4,
  heading: 1.7,
}

export function getMaxFontScale(variant: TextVariant): number {
  return VARIANT_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE
}

/** Locales whose script Manrope lacks. They use the system font, whose glyphs are taller. */
const SYSTEM_FONT_LOCALES: Locale[] = [
  "ar",
  "he",
  "hi",
  "ja",
  "ko",
  "th",
  "zh-Hans",
  "zh-Hant",
]
const SYSTEM_FONT_LINE_HEIGHT_SCALE = 1.12

export function getTextStyle(variant: TextVariant, locale: Locale): TextStyle {
  const { fontSize, lineHeight, weight } = TEXT_VARIANTS[variant]
  const isWeb = Platform.OS === "web"
  // Phones swap "left" and "right" in a mirrored layout; browsers do not.
  const textAlign = isWeb && isRightToLeft(locale) ? "right" : "left"

  if (SYSTEM_FONT_LOCALES.includes(locale)) {
    return {
      fontSize,
      lineHeight: Math.round(lineHeight * SYSTEM_FONT_LINE_HEIGHT_SCALE),
      fontWeight: weight,
      textAlign,
      // As on phones, an isolated Latin name at the start must not set the sentence's direction.
      ...(isWeb && { unicodeBidi: "plaintext" }),
    }
  }
  const fontFamily = `Manrope${weight}`
  return {
    fontSize,
    lineHeight,
    fontFamily: isWeb ? `${fontFamily}, system-ui, sans-serif` : fontFamily,
    textAlign,
  }
}
