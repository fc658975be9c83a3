import { RADIUS, useIsShortWindow } from "@/utils/theme"
import { useIsLargeText } from "@/utils/useIsLargeText"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { RoomScene } from "./RoomScene"

/** The opening illustration of a screen. It takes the height that the content leaves free. */
export function Hero(): ReactElement | null {
  const isShortWindow = useIsShortWindow()
  const isLargeText = useIsLargeText()
  // The illustration would push the screen's main button out of view.
  if (isShortWindow || isLargeText) return null
  return (
    <View style={styles.hero}>
      <RoomScene />
    </View>
  )
}

const styles = StyleSheet.create({
  hero: {
    // Reaches maxHeight before a Spacer on the same screen grows.
    flexGrow: 100,
    minHeight: 160,
    maxHeight: 300,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
})
