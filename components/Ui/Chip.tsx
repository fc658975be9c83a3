import {
  MEDIA_COLORS,
  RADIUS,
  SPACING,
  TONES,
  useTheme,
  type ColorRole,
  type Tone,
} from "@/utils/theme"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"

export interface ChipProps {
  label: string
  icon?: IconName
  dotColor?: ColorRole
  /** "media" is for use over video, inside a DarkTheme. */
  tone?: Tone | "media"
  accessibilityLabel?: string
}

export function Chip({
  label,
  icon,
  dotColor,
  tone = "media",
  accessibilityLabel,
}: ChipProps): ReactElement {
  const theme = useTheme()
  const color = tone === "media" ? "onSurface" : TONES[tone].content
  const backgroundColor =
    tone === "media" ? MEDIA_COLORS.control : theme[TONES[tone].container]
  return (
    <View
      style={[styles.chip, { backgroundColor }]}
      accessible
      role={accessibilityLabel === undefined ? undefined : "img"}
      aria-label={accessibilityLabel}
    >
      {dotColor && (
        <View style={[styles.dot, { backgroundColor: theme[dotColor] }]} />
      )}
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant="caption"
        color={color}
        isTabular
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    minHeight: 30,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field,
  },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full },
})
