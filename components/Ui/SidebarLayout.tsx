import {
  CONTENT_WIDTH,
  SPACING,
  useIsPhoneLandscape,
  useIsWideLayout,
} from "@/utils/theme"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"

export const SIDEBAR_WIDTH = 380

interface SidebarLayoutProps {
  children: ReactNode
  /** Beside `children` on a wide screen or a phone on its side, and below them otherwise. */
  sidebar: ReactNode
}

export function useHasSidebar(): boolean {
  const isWide = useIsWideLayout()
  const isPhoneLandscape = useIsPhoneLandscape()
  return isWide || isPhoneLandscape
}

export function SidebarLayout({
  children,
  sidebar,
}: SidebarLayoutProps): ReactElement {
  const hasSidebar = useHasSidebar()
  return (
    <View style={hasSidebar ? styles.row : styles.column}>
      <View style={[styles.column, hasSidebar && styles.main]}>{children}</View>
      <View style={[styles.column, hasSidebar ? styles.beside : styles.below]}>
        {sidebar}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.xl },
  column: { gap: SPACING.lg },
  main: { flex: 1 },
  beside: { width: SIDEBAR_WIDTH, maxWidth: "48%" },
  below: { width: "100%", maxWidth: CONTENT_WIDTH.narrow, alignSelf: "center" },
})
