import { SPACING, useIsWideLayout } from "@/utils/theme"
import { Children, type ReactElement, type ReactNode } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"

/** Fits two cards that are each as wide as on a small phone. */
const TWO_COLUMN_MIN_WIDTH = 700

/** One column on an upright phone and two on wider windows. */
export function StationGrid({
  children,
}: {
  children: ReactNode
}): ReactElement {
  const { width, height } = useWindowDimensions()
  const isWide = useIsWideLayout()
  const cards = Children.toArray(children) as ReactElement[]
  // A single card fills an upright tablet, but would be taller than a landscape window.
  const hasTwoColumns =
    isWide ||
    width > height ||
    (width >= TWO_COLUMN_MIN_WIDTH && cards.length > 1)
  return (
    <View style={styles.grid}>
      {cards.map((card) => (
        <View
          key={card.key}
          style={[styles.cell, hasTwoColumns && styles.halfCell]}
        >
          {card}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.sm },
  cell: { width: "100%", padding: SPACING.sm },
  halfCell: { width: "50%" },
})
