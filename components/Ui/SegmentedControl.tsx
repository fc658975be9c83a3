import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from "@/utils/theme"
import { useIsLargeText } from "@/utils/useIsLargeText"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface SegmentedControlProps<Value> {
  segments: { value: Value; label: string }[]
  value: Value
  onChange(value: Value): void
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const theme = useTheme()
  const isLargeText = useIsLargeText()
  const selectedStyle = {
    backgroundColor: theme.isDark ? theme.outlineVariant : theme.surface,
  }
  return (
    <View
      role="tablist"
      style={[
        styles.track,
        isLargeText && styles.wrapping,
        { backgroundColor: theme.surfaceContainer },
      ]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            label={segment.label}
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              segment.label.includes(" ") && styles.wrappable,
              isSelected && selectedStyle,
            ]}
          >
            <Text
              variant="caption"
              color={isSelected ? "onSurface" : "onSurfaceVariant"}
              isCentered
            >
              {segment.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", padding: 3, borderRadius: RADIUS.button },
  wrapping: { flexWrap: "wrap" },
  // Sized from its label, so that a long word takes room from a short one before it breaks.
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  // A label of several words can wrap, so it gives up its width first.
  wrappable: { flexShrink: 1000 },
})
