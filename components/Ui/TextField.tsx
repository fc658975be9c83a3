import { applyFontScale } from "@/utils/fontScale"
import { useLocale } from "@/utils/i18n/i18n"
import { RADIUS, SPACING, useTheme } from "@/utils/theme"
import { getTextStyle, MAX_FONT_SCALE } from "@/utils/typography"
import { useState, type ReactElement } from "react"
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from "react-native"
import { FieldError } from "./FieldError"
import { Text } from "./Text"

interface TextFieldProps extends Omit<
  TextInputProps,
  "style" | "onFocus" | "onBlur"
> {
  label: string
  error?: string
}

export function TextField({
  label,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  const theme = useTheme()
  const [isFocused, setFocused] = useState(false)
  // A line height misaligns the text of a single-line input on iOS.
  const { fontFamily, fontSize, fontWeight, textAlign } = getTextStyle(
    "body",
    useLocale(),
  )
  const borderColor =
    error ? theme.error
    : isFocused ? theme.onPrimaryContainer
    : theme.outlineVariant

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={theme.onSurfaceVariant}
        keyboardAppearance={theme.isDark ? "dark" : "light"}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={applyFontScale(
          [
            styles.input,
            { fontFamily, fontSize, fontWeight, borderColor },
            // A browser would align the input by its content, and a phone aligns it by the layout.
            Platform.OS === "web" && { textAlign },
            { color: theme.onSurface, backgroundColor: theme.surface },
          ],
          MAX_FONT_SCALE,
        )}
      />
      {error !== undefined && <FieldError message={error} />}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: {
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1.5,
    borderRadius: RADIUS.field,
    // The border colour is the focus indicator.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
})
