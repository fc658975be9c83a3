import { RADIUS } from "@/utils/theme"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { RoomScene } from "./RoomScene"

/** The opening illustration of a screen. It takes the height that the content leaves free. */
export function Hero(): ReactElement {
  return (
    <View style={styles.hero}>
      <RoomScene />
    </View>
  )
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    minHeight: 180,
    maxHeight: 300,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
})
