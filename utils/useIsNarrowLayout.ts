import { useWindowDimensions } from "react-native"
import { useFontScale } from "./fontScale"

const MIN_REGULAR_WIDTH = 360

/** True when a line holds less text than on a 360 px phone at the default font size. */
export function useIsNarrowLayout(): boolean {
  const { width } = useWindowDimensions()
  const fontScale = useFontScale()
  return width / fontScale < MIN_REGULAR_WIDTH
}
