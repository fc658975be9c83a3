import { Card } from "@/components/Ui/Card"
import { Icon, type IconName } from "@/components/Ui/Icon"
import { Text } from "@/components/Ui/Text"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { RADIUS, SPACING, useTheme, type ColorRole } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, useWindowDimensions, View } from "react-native"

const COLUMN_WIDTH = 80
/** In a narrower window, the icons would leave too little room for the names. */
const MIN_WIDTH_FOR_ICONS = 360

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

function AllowanceCell({
  allowance,
  color,
}: {
  allowance: Allowance
  color: ColorRole
}): ReactElement {
  return (
    <View style={styles.cell}>
      {typeof allowance === "string" ?
        <Text
          variant="caption"
          color={color}
          isCentered
          maxFontSizeMultiplier={1.2}
        >
          {allowance}
        </Text>
      : <Icon name={allowance ? "check" : "minus"} size={18} color={color} />}
    </View>
  )
}

export function PlanComparison(): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  const features = useFeatures()
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS

  function describeAllowance(allowance: Allowance): string {
    if (typeof allowance === "string") return allowance
    return allowance ? t("compare.included") : t("compare.notIncluded")
  }

  return (
    <Card style={styles.card}>
      <View
        style={[styles.highlight, { backgroundColor: theme.primaryContainer }]}
      />
      <View aria-hidden style={[styles.row, styles.header]}>
        <AllowanceCell allowance={t("compare.free")} color="onSurfaceVariant" />
        <AllowanceCell
          allowance={t("compare.premium")}
          color="onPrimaryContainer"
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
          style={styles.row}
        >
          <View style={styles.feature}>
            {hasIcons && (
              <Icon name={icon} size={18} color="onSurfaceVariant" />
            )}
            <Text variant="caption">{name}</Text>
          </View>
          <AllowanceCell allowance={free} color="onSurfaceVariant" />
          <AllowanceCell allowance={premium} color="onPrimaryContainer" />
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
  row: {
    minHeight: 40,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACING.xs,
  },
  header: { justifyContent: "flex-end" },
  feature: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
  cell: {
    width: COLUMN_WIDTH,
    alignItems: "center",
    paddingHorizontal: 2,
  },
})
