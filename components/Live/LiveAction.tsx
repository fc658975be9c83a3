import { Icon, type IconName } from "@/components/Ui/Icon"
import { Text } from "@/components/Ui/Text"
import { Touchable } from "@/components/Ui/Touchable"
import { useFontScale } from "@/utils/fontScale"
import { RADIUS, SPACING, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

/** Wraps a long label before it reaches its neighbour or the edge of the screen. */
const MAX_LABEL_WIDTH = 88

interface LiveActionProps {
  icon: IconName
  label: string
  onPress(): void
  isDisabled: boolean
  isActive?: boolean
  /** Announces the control as a switch whose state is `isActive`. */
  isSwitch?: boolean
}

/** A round control with its label, in the row under the video. */
export function LiveAction({
  icon,
  label,
  onPress,
  isDisabled,
  isActive = false,
  isSwitch = false,
}: LiveActionProps): ReactElement {
  const theme = useTheme()
  const fontScale = useFontScale()
  return (
    <Touchable
      role={isSwitch ? "switch" : "button"}
      aria-checked={isSwitch ? isActive : undefined}
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.action, isDisabled && styles.disabled]}
    >
      <View
        style={[
          styles.circle,
          {
            backgroundColor:
              isActive ? theme.onSurface : theme.surfaceContainer,
          },
        ]}
      >
        <Icon
          name={icon}
          size={24}
          color={isActive ? "background" : "onSurface"}
        />
      </View>
      <Text
        variant="caption"
        color={isActive ? "onSurface" : "onSurfaceVariant"}
        maxFontSizeMultiplier={1.2}
        isCentered
        style={{ maxWidth: MAX_LABEL_WIDTH * fontScale }}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: "center", gap: SPACING.sm },
  circle: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
  },
  disabled: { opacity: 0.4 },
})
