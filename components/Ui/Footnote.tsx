import { SPACING } from "@/utils/theme"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"

interface FootnoteProps {
  icon: IconName
  text: string
  isCentered?: boolean
  maxFontSizeMultiplier?: number
}

/** A small icon with a line of secondary text. */
export function Footnote({
  icon,
  text,
  isCentered,
  maxFontSizeMultiplier,
}: FootnoteProps): ReactElement {
  return (
    <View style={[styles.footnote, isCentered && styles.centered]}>
      <Icon name={icon} size={15} color="onSurfaceVariant" />
      <Text
        variant="caption"
        color="onSurfaceVariant"
        isTabular
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  footnote: { flexDirection: "row", alignItems: "center", gap: SPACING.xs + 2 },
  centered: { justifyContent: "center" },
})
