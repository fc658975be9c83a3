import { RADIUS, SPACING, useTheme, type ColorRole } from "@/utils/theme"
import { useIsLargeText } from "@/utils/useIsLargeText"
import type { ReactElement } from "react"
import { ActivityIndicator, StyleSheet } from "react-native"
import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

const VARIANTS = {
  primary: { container: "primary", content: "onPrimary" },
  secondary: { container: "surfaceContainer", content: "onSurface" },
  tonal: { container: "primaryContainer", content: "onSurface" },
  inverse: { container: "onSurface", content: "surface" },
  destructive: { container: "errorContainer", content: "error" },
  text: { container: null, content: "onPrimaryContainer" },
} as const satisfies Record<string, Record<string, ColorRole | null>>

export interface ButtonProps {
  label: string
  onPress(): void
  variant?: keyof typeof VARIANTS
  /** Omitted with large text, which needs its width. */
  icon?: IconName
  isDisabled?: boolean
  isLoading?: boolean
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled = false,
  isLoading = false,
}: ButtonProps): ReactElement {
  const theme = useTheme()
  const isLargeText = useIsLargeText()
  const { container, content } = VARIANTS[variant]
  const contentColor = isDisabled ? "onSurfaceVariant" : content
  const containerColor =
    isDisabled && container ? "surfaceContainer" : container
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        containerColor && { backgroundColor: theme[containerColor] },
      ]}
    >
      {isLoading ?
        <ActivityIndicator aria-hidden color={theme[contentColor]} />
      : icon &&
        !isLargeText && <Icon name={icon} size={20} color={contentColor} />
      }
      <Text variant="label" color={contentColor} isCentered isTabular>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
})
