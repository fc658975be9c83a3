import { Icon, type IconName } from "@/components/Ui/Icon"
import { Text } from "@/components/Ui/Text"
import { Touchable } from "@/components/Ui/Touchable"
import { RADIUS, SPACING, useIsWideLayout, useTheme } from "@/utils/theme"
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import type { ParseKeys } from "i18next"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import type { TabParamList } from "./routes"

const RAIL_WIDTH = 104

const TABS = {
  Home: { icon: "house", labelKey: "home.title" },
  Events: { icon: "activity", labelKey: "events.title" },
  Library: { icon: "images", labelKey: "library.title" },
  Pets: { icon: "paw-print", labelKey: "pets.title" },
  Settings: { icon: "settings", labelKey: "settings.title" },
} as const satisfies Record<
  keyof TabParamList,
  { icon: IconName; labelKey: ParseKeys }
>

/** A bottom bar on phones, and a side rail in the wide layout. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  const isRail = useIsWideLayout()
  const sideInset = Math.max(insets.left, insets.right)
  const layoutStyle =
    isRail ?
      [
        styles.rail,
        {
          paddingTop: insets.top + SPACING.lg,
          paddingStart: sideInset,
          width: RAIL_WIDTH + sideInset,
        },
      ]
    : [
        styles.bar,
        {
          paddingBottom: Math.max(insets.bottom, SPACING.xs),
          paddingHorizontal: Math.max(sideInset, SPACING.xs),
        },
      ]

  return (
    <View
      role="tablist"
      style={[
        layoutStyle,
        { backgroundColor: theme.surface, borderColor: theme.outlineVariant },
      ]}
    >
      {state.routes.map(({ key, name }, index) => {
        const { icon, labelKey } = TABS[name as keyof TabParamList]
        const isSelected = index === state.index
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            label={t(labelKey)}
            // The label barely grows, so iOS enlarges it during a long press.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(labelKey)}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, !isRail && styles.barTab]}
          >
            <View
              style={[
                styles.indicator,
                isSelected && { backgroundColor: theme.primaryContainer },
              ]}
            >
              <Icon
                name={icon}
                color={isSelected ? "onPrimaryContainer" : "onSurfaceVariant"}
              />
            </View>
            <Text
              variant="tab"
              color={isSelected ? "onSurface" : "onSurfaceVariant"}
              maxFontSizeMultiplier={1.2}
              isCentered
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  rail: { gap: SPACING.sm, borderEndWidth: 1 },
  tab: { alignItems: "center", gap: SPACING.xs, paddingVertical: SPACING.sm },
  // A long label takes width from the short ones.
  barTab: { flexGrow: 1, flexShrink: 1 },
  indicator: {
    width: 48,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
  },
})
