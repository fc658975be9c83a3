import { Icon, type IconName } from "@/components/Ui/Icon"
import { Text } from "@/components/Ui/Text"
import { SPACING } from "@/utils/theme"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"

interface StageMessageProps {
  icon: IconName
  title: string
  description?: string
  /** An action. */
  children?: ReactNode
}

export function StageMessage({
  icon,
  title,
  description,
  children,
}: StageMessageProps): ReactElement {
  return (
    <View aria-live="polite" style={styles.message}>
      <Icon name={icon} size={26} color="onSurfaceVariant" />
      <Text variant="label" isCentered>
        {title}
      </Text>
      {description !== undefined && (
        <Text variant="caption" color="onSurfaceVariant" isCentered>
          {description}
        </Text>
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  message: { alignItems: "center", gap: SPACING.sm, padding: SPACING.lg },
})
