import { CONTENT_WIDTH, SPACING, useTheme } from "@/utils/theme"
import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { useContext, type ReactElement, type ReactNode } from "react"
import { StyleSheet, View, type ViewStyle } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { FormScrollView } from "./FormScrollView"
import { useRefreshControl } from "./useRefreshControl"

type ContentWidth = keyof typeof CONTENT_WIDTH

interface ScreenProps {
  header?: ReactNode
  width?: ContentWidth
  children: ReactNode
}

/** Returns the content container style of a screen's scroll view or list. */
export function useScreenContentStyle(
  width: ContentWidth = "narrow",
): ViewStyle {
  const insets = useSafeAreaInsets()
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined
  return {
    ...styles.column,
    flexGrow: 1,
    maxWidth: CONTENT_WIDTH[width],
    gap: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.screen + (isInsideTabs ? 0 : insets.bottom),
  }
}

/** A screen's background, safe areas and fixed header, around a list that scrolls by itself. */
export function ScreenFrame({
  header,
  width = "narrow",
  children,
}: ScreenProps): ReactElement {
  const theme = useTheme()
  const insets = useSafeAreaInsets()
  const frameStyle = {
    backgroundColor: theme.background,
    paddingTop: insets.top,
    paddingHorizontal: Math.max(insets.left, insets.right),
  }
  return (
    <View style={[styles.frame, frameStyle]}>
      <View
        style={[
          styles.column,
          styles.header,
          { maxWidth: CONTENT_WIDTH[width] },
        ]}
      >
        {header}
      </View>
      {children}
    </View>
  )
}

/** A scrolling screen that keeps the focused field above the keyboard. */
export function Screen({
  onRefresh,
  children,
  ...frameProps
}: ScreenProps & { onRefresh?(): Promise<unknown> }): ReactElement {
  const contentStyle = useScreenContentStyle(frameProps.width)
  const refreshControl = useRefreshControl(onRefresh)
  return (
    <ScreenFrame {...frameProps}>
      <FormScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
      >
        {children}
      </FormScrollView>
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  column: {
    width: "100%",
    alignSelf: "center",
    paddingHorizontal: SPACING.screen,
  },
  header: { paddingTop: SPACING.lg, paddingBottom: SPACING.md },
})
