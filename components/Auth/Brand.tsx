import { Icon } from "@/components/Ui/Icon"
import { Text } from "@/components/Ui/Text"
import { SPACING, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

export const APP_NAME = "Sunpatch"

export function Brand(): ReactElement {
  const theme = useTheme()
  return (
    <View style={styles.brand}>
      <View style={[styles.logo, { backgroundColor: theme.primary }]}>
        <Icon name="paw-print" color="onPrimary" />
      </View>
      <Text variant="heading" maxFontSizeMultiplier={1.2}>
        {APP_NAME}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  brand: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  logo: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 11,
  },
})
