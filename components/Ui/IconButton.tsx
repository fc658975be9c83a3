import { MEDIA_COLORS, MIN_TOUCH_SIZE, RADIUS, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Icon, type IconName } from "./Icon"
import { Touchable } from "./Touchable"

interface IconButtonProps {
  icon: IconName
  label: string
  onPress(): void
  /** "media" is for use over video, inside a DarkTheme. */
  variant?: "neutral" | "media"
  isDisabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "neutral",
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const theme = useTheme()
  const backgroundColor =
    variant === "media" ? MEDIA_COLORS.control : theme.surfaceContainer
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        { backgroundColor },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
  },
  disabled: { opacity: 0.4 },
})
