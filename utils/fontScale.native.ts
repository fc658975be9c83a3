import {
  useWindowDimensions,
  type StyleProp,
  type TextStyle,
} from "react-native"

export function useFontScale(): number {
  return useWindowDimensions().fontScale
}

/** Returns `style` unchanged: the system scales text, up to its `maxFontSizeMultiplier`. */
export function applyFontScale(
  style: StyleProp<TextStyle>,
  _maxMultiplier: number,
): StyleProp<TextStyle> {
  return style
}
