import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Icon } from "./Icon"
import { PickerSheet, type PickerProps } from "./Picker"
import { useSheet } from "./Sheet"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

/** A chip that shows the current choice and opens the options in a sheet. */
export function PickerChip<Value extends string | null>(
  pickerProps: PickerProps<Value>,
): ReactElement {
  const theme = useTheme()
  const { open, ...sheet } = useSheet()
  const { title, options, value } = pickerProps
  const label = options.find((option) => option.value === value)?.title
  return (
    <>
      <Touchable
        label={`${title}, ${label}`}
        onPress={open}
        style={[styles.chip, { backgroundColor: theme.surfaceContainer }]}
      >
        <Text variant="caption" numberOfLines={1}>
          {label}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <PickerSheet {...pickerProps} {...sheet} />
    </>
  )
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.full,
  },
})
