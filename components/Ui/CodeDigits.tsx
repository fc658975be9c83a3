import { CODE_LENGTH } from "@/utils/codes"
import { useLocale } from "@/utils/i18n/i18n"
import { isRightToLeft } from "@/utils/i18n/locales"
import { RADIUS, SPACING, useTheme, type ColorRole } from "@/utils/theme"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Text } from "./Text"

const GROUP_LENGTH = CODE_LENGTH / 2
const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index)

interface CodeDigitsProps {
  code: string
  backgroundColor: ColorRole
  getBorderColor?(index: number): ColorRole
}

/** Draws a code as two groups of boxes, left to right in every language. */
export function CodeDigits({
  code,
  backgroundColor,
  getBorderColor = () => backgroundColor,
}: CodeDigitsProps): ReactElement {
  const theme = useTheme()
  const indexes =
    isRightToLeft(useLocale()) ? [...DIGIT_INDEXES].reverse() : DIGIT_INDEXES
  return (
    <View aria-hidden style={styles.digits}>
      {indexes.map((index, position) => (
        <View
          key={index}
          style={[
            styles.box,
            position === GROUP_LENGTH && styles.groupStart,
            {
              backgroundColor: theme[backgroundColor],
              borderColor: theme[getBorderColor(index)],
            },
          ]}
        >
          <Text variant="title" maxFontSizeMultiplier={1.2} isTabular>
            {code[index]}
          </Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  digits: { flexDirection: "row", justifyContent: "center", gap: 6 },
  box: {
    flex: 1,
    maxWidth: 60,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderRadius: RADIUS.field,
  },
  groupStart: { marginStart: SPACING.sm },
})
