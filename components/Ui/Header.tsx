import { MIN_TOUCH_SIZE, SPACING } from "@/utils/theme"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { IconButton } from "./IconButton"
import { Text } from "./Text"

interface HeaderProps {
  title: string
  /** The trailing buttons. */
  children?: ReactNode
}

/** The large title of a tab. */
export function TabHeader({ title, children }: HeaderProps): ReactElement {
  return (
    <View style={[styles.header, styles.wrapping]}>
      <View style={styles.tabTitle}>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  )
}

/** The title of a pushed screen, with its back button. */
export function StackHeader({
  title,
  children,
  onBack,
}: HeaderProps & { onBack?(): void }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        label={t("common.back")}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.stackTitle}>
        <Text role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  // The buttons stay on the first line of a long title, above any toast.
  header: {
    flexDirection: "row",
    alignItems: "flex-start",
    columnGap: SPACING.md,
  },
  wrapping: { flexWrap: "wrap" },
  tabTitle: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
  },
  stackTitle: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  buttons: { flexDirection: "row", gap: SPACING.md },
})
