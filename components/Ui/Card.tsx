import { RADIUS, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { StyleSheet, View, type ViewProps } from "react-native"

export function Card({ style, ...props }: ViewProps): ReactElement {
  const theme = useTheme()
  return (
    <View
      {...props}
      style={[styles.card, { backgroundColor: theme.surface }, style]}
    />
  )
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    overflow: "hidden",
    boxShadow: "0 4px 16px rgba(74, 52, 20, 0.07)",
  },
})
