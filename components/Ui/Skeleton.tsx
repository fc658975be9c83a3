import { RADIUS, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import type { ViewStyle } from "react-native"
import { Pulse } from "./Pulse"

/** A pulsing placeholder; `style` gives its size. */
export function Skeleton({ style }: { style: ViewStyle }): ReactElement {
  const backgroundColor = useTheme().surfaceContainer
  return (
    <Pulse style={[{ backgroundColor, borderRadius: RADIUS.tile }, style]} />
  )
}
