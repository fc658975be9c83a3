import { Row, type RowProps } from "@/components/Ui/Row"
import { SPACING } from "@/utils/theme"
import { useIsNarrowLayout } from "@/utils/useIsNarrowLayout"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"

/** A row with a wide control, which moves below the labels in a narrow layout. */
export function ControlRow({
  children,
  ...rowProps
}: Omit<RowProps, "trailing"> & { children: ReactNode }): ReactElement {
  const isStacked = useIsNarrowLayout()
  return (
    <View style={!isStacked && styles.inline}>
      <View style={!isStacked && styles.labels}>
        <Row {...rowProps} />
      </View>
      <View style={isStacked ? styles.stackedControl : styles.control}>
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  inline: { flexDirection: "row", alignItems: "center" },
  labels: { flex: 1 },
  control: { paddingVertical: SPACING.md, paddingEnd: SPACING.lg },
  stackedControl: {
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
})
