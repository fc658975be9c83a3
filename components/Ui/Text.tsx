import { applyFontScale } from "@/utils/fontScale"
import { useLocale } from "@/utils/i18n/i18n"
import { useTheme, type ColorRole } from "@/utils/theme"
import {
  getMaxFontScale,
  getTextStyle,
  type TextVariant,
} from "@/utils/typography"
import type { ReactElement } from "react"
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from "react-native"

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorRole
  isCentered?: boolean
  /** Gives digits equal widths, so that a timer does not jitter. */
  isTabular?: boolean
  maxFontSizeMultiplier?: number
}

export function Text({
  variant = "body",
  color = "onSurface",
  isCentered,
  isTabular,
  maxFontSizeMultiplier = getMaxFontScale(variant),
  style,
  ...props
}: TextProps): ReactElement {
  const theme = useTheme()
  const locale = useLocale()
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...props}
      style={applyFontScale(
        [
          styles.text,
          getTextStyle(variant, locale),
          { color: theme[color] },
          isCentered && styles.centered,
          isTabular && styles.tabular,
          style,
        ],
        maxFontSizeMultiplier,
      )}
    />
  )
}

const styles = StyleSheet.create({
  // Without minWidth, a browser lets a long word, such as an email address, overflow its row.
  text: { flexShrink: 1, minWidth: 0 },
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
})
