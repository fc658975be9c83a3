import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TONES,
  useTheme,
  type Tone,
} from "@/utils/theme"
import { useIsLargeText } from "@/utils/useIsLargeText"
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
  const isLargeText = useIsLargeText()
  const { container, content } = TONES[tone]
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: theme[container] }]}
    >
      <Icon name={icon} size={20} color={content} />
      <View style={styles.content}>
        <View style={[styles.labels, isLargeText && styles.fullWidth]}>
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
            <Text variant="caption" color={content} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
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
  // An action that needs more than the remaining width wraps below the labels.
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  fullWidth: { flexBasis: "100%" },
  // The negative margin keeps the touch target from adding to the banner's height.
  action: {
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    marginVertical: -SPACING.md,
    paddingVertical: SPACING.md,
  },
  actionLabel: { textDecorationLine: "underline" },
})
