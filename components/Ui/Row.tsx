import { SPACING, type Tone } from "@/utils/theme"
import { useIsLargeText } from "@/utils/useIsLargeText"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { Icon, type IconName } from "./Icon"
import { IconTile } from "./IconTile"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

export interface RowProps {
  title: string
  description?: string
  /** Omitted with large text, which needs its width. */
  icon?: IconName
  /** Draws the icon on a tile of this tone. */
  iconTone?: Tone
  value?: string
  trailing?: ReactNode
  isDestructive?: boolean
}

export function Row({
  title,
  description,
  icon,
  iconTone,
  value,
  trailing,
  isDestructive,
}: RowProps): ReactElement {
  const isLargeText = useIsLargeText()
  return (
    <View style={styles.row}>
      {icon &&
        !isLargeText &&
        (iconTone ?
          <IconTile icon={icon} tone={iconTone} />
        : <Icon
            name={icon}
            color={isDestructive ? "error" : "onSurfaceVariant"}
          />)}
      <View style={styles.content}>
        <View style={styles.labels}>
          <Text
            variant={iconTone ? "label" : "body"}
            color={isDestructive ? "error" : "onSurface"}
          >
            {title}
          </Text>
          {description !== undefined && (
            <Text variant="caption" color="onSurfaceVariant">
              {description}
            </Text>
          )}
        </View>
        {value !== undefined && <Text color="onSurfaceVariant">{value}</Text>}
      </View>
      {trailing}
    </View>
  )
}

interface ButtonRowProps extends RowProps {
  onPress(): void
  isDisabled?: boolean
}

export function ButtonRow({
  onPress,
  isDisabled,
  ...rowProps
}: ButtonRowProps): ReactElement {
  const { title, value, description, isDestructive } = rowProps
  return (
    <Touchable
      label={value === undefined ? title : `${title}, ${value}`}
      accessibilityHint={description}
      onPress={onPress}
      disabled={isDisabled}
      style={isDisabled && styles.disabled}
    >
      <Row
        trailing={
          !isDestructive && (
            <Icon name="chevron-right" size={18} color="onSurfaceVariant" />
          )
        }
        {...rowProps}
      />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  // A long value wraps below the title instead of squeezing it.
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
  labels: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
})
