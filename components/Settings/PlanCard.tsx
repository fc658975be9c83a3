import type { Account } from "@/api/schema"
import { PetFace } from "@/components/Illustrations/PetFace"
import { Text } from "@/components/Ui/Text"
import { RADIUS, SPACING, useTheme } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

const PLAN_TITLE_KEYS = {
  free: "plan.free",
  premium: "plan.premium",
  founders: "plan.founders",
} as const

export function PlanCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  return (
    <View style={[styles.card, { backgroundColor: theme.primary }]}>
      <View style={styles.labels}>
        <Text role="heading" variant="heading" color="onPrimary">
          {t(PLAN_TITLE_KEYS[account.plan])}
        </Text>
        <Text variant="caption" color="onPrimary">
          {t("plan.summary", { count: account.stationLimit })}
        </Text>
      </View>
      <PetFace species="dog" size={52} />
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.screen,
    borderRadius: RADIUS.card,
  },
  labels: { flex: 1, gap: 2 },
})
