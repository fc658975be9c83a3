import { RADIUS } from "@/utils/theme"
import type { ReactElement } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { RoomScene } from "./RoomScene"

/** In a shorter window, the illustration would push the screen's main button out of view. */
const MIN_WINDOW_HEIGHT = 640

/** The opening illustration of a screen. It takes the height that the content leaves free. */
export function Hero(): ReactElement | null {
  if (useWindowDimensions().height < MIN_WINDOW_HEIGHT) return null
  return (
    <View style={styles.hero}>
      <RoomScene />
    </View>
  )
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    minHeight: 160,
    maxHeight: 300,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
})
