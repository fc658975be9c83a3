import { Card } from "@/components/Ui/Card"
import { Icon, type IconName } from "@/components/Ui/Icon"
import { Text } from "@/components/Ui/Text"
import { useFontScale } from "@/utils/fontScale"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { RADIUS, SPACING, useTheme, type ColorRole } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, useWindowDimensions, View } from "react-native"

const COLUMN_WIDTH = 80
/** Below this window width, divided by the font scale, a long word would not fit beside the columns. */
const MIN_TABLE_WIDTH = 375

/** An amount, or whether the plan includes the feature. */
type Allowance = string | boolean

interface Feature {
  icon: IconName
  name: string
  free: Allowance
  premium: Allowance
}

/** Describes the limits that the server enforces. */
function useFeatures(): Feature[] {
  const { t } = useTranslation()
  const { formatNumber } = useFormatters()
  const bothPlans = { free: true, premium: true }
  const premiumOnly = { free: false, premium: true }
  return [
    {
      icon: "film",
      name: t("compare.recordings"),
      free: false,
      premium: t("compare.retention"),
    },
    {
      icon: "mic",
      name: t("compare.talk"),
      free: t("compare.talkFree"),
      premium: t("compare.noLimit"),
    },
    {
      icon: "smartphone",
      name: t("compare.stations"),
      free: formatNumber(2),
      premium: formatNumber(3),
    },
    { icon: "layout-grid", name: t("compare.fleet"), ...premiumOnly },
    { icon: "calendar-clock", name: t("schedules.title"), ...premiumOnly },
    { icon: "chart-column", name: t("compare.insights"), ...premiumOnly },
    { icon: "video", name: t("compare.live"), ...bothPlans },
    { icon: "bell", name: t("compare.alerts"), ...bothPlans },
  ]
}

interface AllowanceCellsProps extends Pick<Feature, "free" | "premium"> {
  isStacked: boolean
}

function AllowanceCells({
  free,
  premium,
  isStacked,
}: AllowanceCellsProps): ReactElement {
  const renderCell = (allowance: Allowance, color: ColorRole): ReactElement => (
    <View style={[styles.cell, isStacked && styles.stackedCell]}>
      {typeof allowance === "string" ?
        <Text variant="caption" color={color} isCentered>
          {allowance}
        </Text>
      : <Icon name={allowance ? "check" : "minus"} size={18} color={color} />}
    </View>
  )
  const freeCell = renderCell(free, "onSurfaceVariant")
  const premiumCell = renderCell(premium, "onPrimaryContainer")
  return (
    <View style={styles.cells}>
      {freeCell}
      {premiumCell}
    </View>
  )
}

export function PlanComparison(): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  const features = useFeatures()
  const { width } = useWindowDimensions()
  const fontScale = useFontScale()
  const isStacked = width / fontScale < MIN_TABLE_WIDTH
  const stackedRowStyle = [
    styles.stackedRow,
    { borderColor: theme.outlineVariant },
  ]

  function describeAllowance(allowance: Allowance): string {
    if (typeof allowance === "string") return allowance
    return allowance ? t("compare.included") : t("compare.notIncluded")
  }

  return (
    <Card style={styles.card}>
      {!isStacked && (
        <View
          style={[
            styles.highlight,
            { backgroundColor: theme.primaryContainer },
          ]}
        />
      )}
      <View aria-hidden style={styles.header}>
        <AllowanceCells
          free={t("compare.free")}
          premium={t("compare.premium")}
          isStacked={isStacked}
        />
      </View>
      {features.map(({ icon, name, free, premium }) => (
        <View
          key={icon}
          accessible
          role="img"
          aria-label={t("compare.row", {
            feature: name,
            free: describeAllowance(free),
            premium: describeAllowance(premium),
          })}
          style={isStacked ? stackedRowStyle : styles.row}
        >
          <View style={styles.feature}>
            <Icon name={icon} size={18} color="onSurfaceVariant" />
            <Text variant="caption">{name}</Text>
          </View>
          <AllowanceCells free={free} premium={premium} isStacked={isStacked} />
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm, paddingStart: SPACING.lg },
  highlight: {
    position: "absolute",
    top: SPACING.sm,
    bottom: SPACING.sm,
    end: SPACING.sm,
    width: COLUMN_WIDTH,
    borderRadius: RADIUS.field,
  },
  header: { paddingVertical: SPACING.md },
  row: {
    minHeight: 40,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingVertical: SPACING.xs,
  },
  stackedRow: {
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
  },
  feature: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
  cells: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
  },
  cell: { width: COLUMN_WIDTH, alignItems: "center", paddingHorizontal: 2 },
  stackedCell: { width: "50%" },
})
