import { SPACING, type Tone } from "@/utils/theme"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import type { IconName } from "./Icon"
import { IconTile } from "./IconTile"
import { Text } from "./Text"

interface NoticeProps {
  icon: IconName
  tone?: Tone
  title: string
  description: string
  /** The actions. */
  children?: ReactNode
}

/** The body of an empty, error, locked or permission state. */
export function Notice({
  icon,
  tone,
  title,
  description,
  children,
}: NoticeProps): ReactElement {
  return (
    <View style={styles.notice}>
      <View style={styles.message}>
        <IconTile icon={icon} tone={tone} size="large" />
        <Text role="heading" variant="heading" isCentered style={styles.title}>
          {title}
        </Text>
        <Text color="onSurfaceVariant" isCentered>
          {description}
        </Text>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 440,
    alignSelf: "center",
    justifyContent: "center",
    gap: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  message: { alignItems: "center", gap: SPACING.sm },
  title: { marginTop: SPACING.sm },
  actions: { gap: SPACING.md },
})
