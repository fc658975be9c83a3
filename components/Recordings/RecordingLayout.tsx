import { SPACING, useIsWideLayout } from "@/utils/theme"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"

interface RecordingLayoutProps {
  children: ReactNode
  /** Beside `children` on a wide screen, and below them otherwise. */
  sidebar: ReactNode
}

export function RecordingLayout({
  children,
  sidebar,
}: RecordingLayoutProps): ReactElement {
  const isWide = useIsWideLayout()
  return (
    <View style={isWide ? styles.row : styles.column}>
      <View style={[styles.column, isWide && styles.main]}>{children}</View>
      <View style={[styles.column, isWide && styles.sidebar]}>{sidebar}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.xl },
  column: { gap: SPACING.lg },
  main: { flex: 1 },
  sidebar: { width: 380, maxWidth: "42%" },
})
