import { SPACING } from "@/utils/theme"
import { useAnnouncement } from "@/utils/useAnnouncement"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Icon } from "./Icon"
import { Text } from "./Text"

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message)
  return (
    <View role="alert" style={styles.error}>
      <Icon name="circle-alert" size={18} color="error" />
      <Text variant="caption" color="error">
        {message}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  error: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
})
