import { SPACING, useTheme } from "@/utils/theme"
import { Children, type ReactElement, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { Card } from "./Card"
import { Text } from "./Text"

interface SectionProps {
  title?: string
  footer?: string
  children: ReactNode
}

/** A card of rows with dividers between them. */
export function Section({
  title,
  footer,
  children,
}: SectionProps): ReactElement {
  const theme = useTheme()
  const dividerStyle = { borderTopWidth: 1, borderColor: theme.outlineVariant }
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text
          role="heading"
          variant="caption"
          color="onSurfaceVariant"
          style={styles.caption}
        >
          {title}
        </Text>
      )}
      <Card>
        {Children.toArray(children).map((child, index) => (
          <View
            key={(child as ReactElement).key}
            style={index > 0 && dividerStyle}
          >
            {child}
          </View>
        ))}
      </Card>
      {footer !== undefined && (
        <Text variant="caption" color="onSurfaceVariant" style={styles.caption}>
          {footer}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  caption: { paddingHorizontal: SPACING.lg },
})
