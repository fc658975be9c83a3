import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TONES,
  useTheme,
  type Tone,
} from "@/utils/theme"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

export interface BannerProps {
  tone: Tone
  icon: IconName
  title: string
  description?: string
  action?: { label: string; onPress(): void }
}

export function Banner({
  tone,
  icon,
  title,
  description,
  action,
}: BannerProps): ReactElement {
  const theme = useTheme()
  const { container, content } = TONES[tone]
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: theme[container] }]}
    >
      <Icon name={icon} size={20} color={content} />
      <View style={styles.labels}>
        <Text variant={description ? "label" : "caption"} color={content}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color={content}>
            {description}
          </Text>
        )}
      </View>
      {action && (
        <Touchable {...action} style={styles.action}>
          <Text
            variant="caption"
            color={content}
            isCentered
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.field,
  },
  labels: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "36%",
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
  },
  actionLabel: { textDecorationLine: "underline" },
})
