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
    <View style={styles.header}>
      <Text
        role="heading"
        variant="title"
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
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
      <Text
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
  },
  title: { flex: 1 },
})
