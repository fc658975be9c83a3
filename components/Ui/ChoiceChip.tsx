import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from "@/utils/theme"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface ChoiceChipProps {
  label: string
  isSelected: boolean
  onPress(): void
}

export function ChoiceChip({
  label,
  isSelected,
  onPress,
}: ChoiceChipProps): ReactElement {
  const theme = useTheme()
  const backgroundColor = isSelected ? theme.onSurface : theme.surfaceContainer
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      style={[styles.chip, { backgroundColor }]}
    >
      <Text variant="caption" color={isSelected ? "background" : "onSurface"}>
        {label}
      </Text>
    </Touchable>
  )
}

export function ChoiceChips({
  children,
}: {
  children: ReactNode
}): ReactElement {
  return <View style={styles.chips}>{children}</View>
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  chip: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
  },
})
