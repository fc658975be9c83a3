import { CODE_LENGTH, normalizeCode } from "@/utils/codes"
import { SPACING, type ColorRole } from "@/utils/theme"
import { useState, type ReactElement } from "react"
import { StyleSheet, TextInput, View } from "react-native"
import { CodeDigits } from "./CodeDigits"
import { FieldError } from "./FieldError"
import { Text } from "./Text"

interface CodeFieldProps {
  label: string
  code: string
  error?: string
  autoFocus?: boolean
  onChange(code: string): void
  /** Called when the last digit is entered, and on the return key. */
  onSubmit(code: string): void
}

/** One transparent input over the boxes, so that paste, autofill and screen readers see one field. */
export function CodeField({
  label,
  code,
  error,
  autoFocus,
  onChange,
  onSubmit,
}: CodeFieldProps): ReactElement {
  const [isFocused, setFocused] = useState(false)

  function handleChangeText(text: string): void {
    // Input after a complete code, such as a pasted second attempt, replaces that code.
    const appendedCode =
      code.length === CODE_LENGTH && text.startsWith(code) ?
        normalizeCode(text.slice(CODE_LENGTH))
      : ""
    const nextCode = appendedCode || normalizeCode(text)
    onChange(nextCode)
    if (nextCode.length === CODE_LENGTH && nextCode !== code) onSubmit(nextCode)
  }

  function getBorderColor(index: number): ColorRole {
    if (error !== undefined) return "error"
    const isCurrent =
      isFocused && index === Math.min(code.length, CODE_LENGTH - 1)
    return isCurrent ? "onPrimaryContainer" : "outlineVariant"
  }

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      <View>
        <CodeDigits
          code={code}
          backgroundColor="surface"
          getBorderColor={getBorderColor}
        />
        <TextInput
          aria-label={label}
          value={code}
          onChangeText={handleChangeText}
          onSubmitEditing={() => onSubmit(code)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus={autoFocus}
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          style={styles.input}
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: {
    ...StyleSheet.absoluteFill,
    // iOS sends no touches to a view whose opacity is below 0.01.
    opacity: 0.02,
    color: "transparent",
    fontSize: 16,
  },
})
