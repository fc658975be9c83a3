import { useUpgrades } from "@/api/plans"
import type { Account } from "@/api/schema"
import { RestoreButton } from "@/components/Premium/RestoreButton"
import { SunCard } from "@/components/Premium/SunCard"
import { useOpenUpgrade } from "@/components/Premium/useOpenUpgrade"
import { usePlanSummary } from "@/components/Premium/usePlanSummary"
import { Button } from "@/components/Ui/Button"
import { SPACING } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

export function PlanCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation()
  const openUpgrade = useOpenUpgrade()
  const { title, captions } = usePlanSummary(account)
  const { offers, catalog } = useUpgrades()
  const isFoundersOffered = offers?.some(
    ({ productId }) => productId === "founders_lifetime",
  )
  const canUpgrade = !account.premium || isFoundersOffered

  function getCaptions(): string[] {
    if (!isFoundersOffered || !catalog) return captions
    const foundersCaption = t("plan.foundersRemaining", {
      count: catalog.foundersRemaining,
      cap: catalog.foundersCap,
    })
    return account.premium ? [...captions, foundersCaption] : [foundersCaption]
  }

  // Restore stays mounted when it changes the plan, so that it can report its result.
  return (
    <SunCard title={title} captions={getCaptions()}>
      <View style={styles.actions}>
        {canUpgrade && (
          <View style={styles.upgrade}>
            <Button
              variant="inverse"
              label={t("plan.upgrade")}
              onPress={openUpgrade}
            />
          </View>
        )}
        <View style={canUpgrade && styles.restore}>
          <RestoreButton variant="tonal" />
        </View>
      </View>
    </SunCard>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  upgrade: { flexGrow: 12, flexShrink: 1 },
  restore: { flexGrow: 1, flexShrink: 1 },
})
