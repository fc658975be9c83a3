import { useFontScale } from "./fontScale"

const LARGE_TEXT_MIN_FONT_SCALE = 1.5

/** True when layouts should stack their parts and omit decoration, to give text the full width. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_MIN_FONT_SCALE
}
