import { Card } from "@/components/Ui/Card"
import { Icon, type IconName } from "@/components/Ui/Icon"
import { Text } from "@/components/Ui/Text"
import { useFontScale } from "@/utils/fontScale"
import { useFormatters } from "@/utils/i18n/useFormatters"
import {
  CONTENT_WIDTH,
  RADIUS,
  SPACING,
  useTheme,
  type ColorRole,
} from "@/utils/theme"
import { MAX_FONT_SCALE } from "@/utils/typography"
import { useIsLargeText } from "@/utils/useIsLargeText"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, useWindowDimensions, View } from "react-native"

const COLUMN_WIDTH = 80
/** Below this content width, divided by the font scale, a long word would not fit beside the columns. */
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
  const theme = useTheme()
  const fontScale = useFontScale()
  const renderCell = (
    allowance: Allowance,
    color: ColorRole,
    containerColor: ColorRole,
  ): ReactElement => (
    <View
      style={[
        styles.cell,
        isStacked ?
          [styles.stackedCell, { backgroundColor: theme[containerColor] }]
        : { width: COLUMN_WIDTH * fontScale },
      ]}
    >
      {typeof allowance === "string" ?
        <Text variant="caption" color={color} isCentered>
          {allowance}
        </Text>
      : <Icon
          name={allowance ? "check" : "minus"}
          size={18 * Math.min(fontScale, MAX_FONT_SCALE)}
          color={color}
        />
      }
    </View>
  )
  const freeCell = renderCell(free, "onSurfaceVariant", "surfaceContainer")
  const premiumCell = renderCell(
    premium,
    "onPrimaryContainer",
    "primaryContainer",
  )
  return (
    <View style={[styles.cells, isStacked && styles.stackedCells]}>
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
  const isLargeText = useIsLargeText()
  const isStacked =
    isLargeText ||
    Math.min(width, CONTENT_WIDTH.narrow) / fontScale < MIN_TABLE_WIDTH

  function describeAllowance(allowance: Allowance): string {
    if (typeof allowance === "string") return allowance
    return allowance ? t("compare.included") : t("compare.notIncluded")
  }

  return (
    <Card style={isStacked ? styles.stackedCard : styles.card}>
      {!isStacked && (
        <View
          style={[
            styles.highlight,
            {
              width: COLUMN_WIDTH * fontScale,
              backgroundColor: theme.primaryContainer,
            },
          ]}
        />
      )}
      <View aria-hidden style={!isStacked && styles.header}>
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
          style={isStacked ? styles.stackedRow : styles.row}
        >
          <View style={styles.feature}>
            {!isLargeText && (
              <Icon name={icon} size={18} color="onSurfaceVariant" />
            )}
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
  stackedCard: { gap: SPACING.md, padding: SPACING.lg },
  highlight: {
    position: "absolute",
    top: SPACING.sm,
    bottom: SPACING.sm,
    end: SPACING.sm,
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
  stackedRow: { gap: SPACING.xs },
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
  stackedCells: { alignItems: "stretch", gap: SPACING.xs },
  cell: { alignItems: "center", paddingHorizontal: 2 },
  stackedCell: {
    flex: 1,
    justifyContent: "center",
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tile,
  },
})
