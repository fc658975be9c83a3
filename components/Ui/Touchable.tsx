import { playPressHaptic } from "@/utils/haptics"
import type { ReactElement } from "react"
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native"

interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  label: string
  onPress(): void
  style?: StyleProp<ViewStyle>
  pressedStyle?: StyleProp<ViewStyle>
}

/** The base of every control: a role, a label, a pressed look and a haptic. */
export function Touchable({
  label,
  onPress,
  style,
  pressedStyle = styles.pressed,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      onPress={() => {
        onPress()
        playPressHaptic()
      }}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
})
