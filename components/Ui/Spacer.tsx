import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

/** Takes the free space of its row or column. */
export function Spacer(): ReactElement {
  return <View style={styles.spacer} />
}

const styles = StyleSheet.create({ spacer: { flexGrow: 1 } })
