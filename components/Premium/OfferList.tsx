import type { Upgrades } from "@/api/plans"
import { useErrorMessage } from "@/api/useErrorMessage"
import { Banner } from "@/components/Ui/Banner"
import type { ChipProps } from "@/components/Ui/Chip"
import { Skeleton } from "@/components/Ui/Skeleton"
import type { ProductId } from "@/services/billing"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { RADIUS, SPACING } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { OFFER_HEIGHT, OfferOption } from "./OfferOption"
import { getYearlySavingPercent } from "./products"

interface OfferListProps {
  upgrades: Upgrades
  selectedId: ProductId | undefined
  isDisabled: boolean
  onSelect(productId: ProductId): void
}

export function OfferList({
  upgrades: { offers, catalog, error, refetch },
  selectedId,
  isDisabled,
  onSelect,
}: OfferListProps): ReactElement {
  const { t } = useTranslation()
  const { formatPercent } = useFormatters()
  const getErrorMessage = useErrorMessage()

  if (!offers && error) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off"
        title={t("offer.errorTitle")}
        description={getErrorMessage(error)}
        action={{ label: t("common.retry"), onPress: () => void refetch() }}
      />
    )
  }
  if (!offers) {
    return (
      <View accessible aria-label={t("common.loading")} style={styles.list}>
        <Skeleton style={styles.skeleton} />
        <Skeleton style={styles.skeleton} />
      </View>
    )
  }
  if (offers.length === 0 || !catalog) {
    return (
      <Banner
        tone="info"
        icon="store"
        title={t("offer.unavailableTitle")}
        description={t("offer.unavailable")}
      />
    )
  }

  const savingPercent = getYearlySavingPercent(offers)
  const badges: Partial<Record<ProductId, ChipProps>> = {
    premium_yearly:
      savingPercent > 0 ?
        {
          tone: "success",
          label: t("offer.saving", { percent: formatPercent(savingPercent) }),
        }
      : undefined,
    founders_lifetime: {
      tone: "primary",
      label: t("offer.remaining", {
        count: catalog.foundersRemaining,
        cap: catalog.foundersCap,
      }),
    },
  }
  return (
    <View role="radiogroup" style={styles.list}>
      {offers.map((offer) => (
        <OfferOption
          key={offer.productId}
          offer={offer}
          badge={badges[offer.productId]}
          isSelected={offer.productId === selectedId}
          isDisabled={isDisabled}
          onSelect={() => onSelect(offer.productId)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  skeleton: { height: OFFER_HEIGHT, borderRadius: RADIUS.field },
})
