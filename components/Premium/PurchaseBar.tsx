import { Banner } from "@/components/Ui/Banner"
import { Button } from "@/components/Ui/Button"
import { Text } from "@/components/Ui/Text"
import type { Offer } from "@/services/billing"
import { SPACING } from "@/utils/theme"
import { useAnnouncement } from "@/utils/useAnnouncement"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { PRODUCT_TEXT_KEYS } from "./products"

interface PurchaseBarProps {
  offer: Offer
  hasRenewingSubscription: boolean
  /** Whether the previous attempt ended with the store sheet being dismissed. */
  wasCancelled: boolean
  isPending: boolean
  onBuy(): void
}

function CancellationBanner(): ReactElement {
  const { t } = useTranslation()
  useAnnouncement(t("purchase.cancelled"))
  return <Banner tone="info" icon="info" title={t("purchase.cancelled")} />
}

/** The purchase button, with what it will charge. */
export function PurchaseBar({
  offer,
  hasRenewingSubscription,
  wasCancelled,
  isPending,
  onBuy,
}: PurchaseBarProps): ReactElement {
  const { t } = useTranslation()
  const keys = PRODUCT_TEXT_KEYS[offer.productId]
  return (
    <View style={styles.bar}>
      {wasCancelled && <CancellationBanner />}
      <Button label={t(keys.action)} isLoading={isPending} onPress={onBuy} />
      <Text variant="caption" color="onSurfaceVariant" isCentered>
        {t(keys.terms, { price: offer.displayPrice })}
      </Text>
      {hasRenewingSubscription && (
        <Text variant="caption" color="warning" isCentered>
          {t("plan.subscriptionContinues")}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ bar: { gap: SPACING.sm } })
