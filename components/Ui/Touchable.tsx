import { playPressHaptic } from "@/utils/haptics"
import type { KeyboardEvent, ReactElement } from "react"
import {
  Platform,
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
  const browserProps = {
    // A browser has no hints, so the label carries the text of one.
    "aria-label": [label, props.accessibilityHint].filter(Boolean).join(", "),
    // react-native-web answers the space bar only on buttons, not on switches, options or tabs.
    onKeyDown(event: KeyboardEvent): void {
      const isButton = (props.role ?? "button") === "button"
      if (event.key !== " " || isButton || props.disabled) return
      event.preventDefault()
      if (!event.repeat) onPress()
    },
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...(Platform.OS === "web" && browserProps)}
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
