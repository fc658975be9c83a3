import {
  StyleSheet,
  useWindowDimensions,
  type StyleProp,
  type TextStyle,
} from "react-native"

const DEFAULT_ROOT_FONT_SIZE_PX = 16

/** Returns the browser's font size setting as a multiple of its default. */
export function useFontScale(): number {
  // Browsers have no event for this setting, so it is read again on each resize.
  useWindowDimensions()
  const { fontSize } = getComputedStyle(document.documentElement)
  return parseFloat(fontSize) / DEFAULT_ROOT_FONT_SIZE_PX
}

/** Makes `style` follow the browser's font size setting, up to `maxMultiplier`, as text does on phones. */
export function applyFontScale(
  style: StyleProp<TextStyle>,
  maxMultiplier: number,
): StyleProp<TextStyle> {
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {}
  const toCssLength = (sizePx?: number): string | undefined =>
    sizePx === undefined ? undefined : (
      `min(${sizePx / DEFAULT_ROOT_FONT_SIZE_PX}rem, ${sizePx * maxMultiplier}px)`
    )
  // react-native-web accepts CSS lengths where React Native's types allow only numbers.
  const scaledStyle = {
    fontSize: toCssLength(fontSize),
    lineHeight: toCssLength(lineHeight),
  } as TextStyle
  return [style, scaledStyle]
}
