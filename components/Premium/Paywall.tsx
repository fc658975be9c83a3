import { useUpgrades } from "@/api/plans"
import type { Account } from "@/api/schema"
import { StackHeader } from "@/components/Ui/Header"
import { ScreenFrame, useScreenContentStyle } from "@/components/Ui/Screen"
import type { ProductId } from "@/services/billing"
import { useFontScale } from "@/utils/fontScale"
import {
  CONTENT_WIDTH,
  SPACING,
  useIsWideLayout,
  useTheme,
} from "@/utils/theme"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { OfferList } from "./OfferList"
import { PlanComparison } from "./PlanComparison"
import { PurchaseBar } from "./PurchaseBar"
import { RestoreButton } from "./RestoreButton"
import { SunCard } from "./SunCard"
import { usePlanSummary } from "./usePlanSummary"

/** In a lower window, divided by the font scale, a pinned purchase bar would cover the offers. */
const MIN_PINNED_BAR_HEIGHT = 540

interface PaywallProps {
  account: Account
  /** The product of the previous attempt, which stays selected. */
  initialProductId: ProductId | undefined
  wasCancelled: boolean
  isBuying: boolean
  onBuy(productId: ProductId): void
}

export function Paywall({
  account,
  initialProductId,
  wasCancelled,
  isBuying,
  onBuy,
}: PaywallProps): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  const insets = useSafeAreaInsets()
  const isWide = useIsWideLayout()
  const fontScale = useFontScale()
  const { height } = useWindowDimensions()
  const isBarPinned = !isWide && height / fontScale >= MIN_PINNED_BAR_HEIGHT
  const width = isWide ? "wide" : "narrow"
  const contentStyle = useScreenContentStyle(width)
  const planSummary = usePlanSummary(account)
  const upgrades = useUpgrades()
  const [selectedId, setSelectedId] = useState(initialProductId)
  const offers = upgrades.offers ?? []
  const offer =
    offers.find(({ productId }) => productId === selectedId) ?? offers[0]
  const hasNothingToBuy = account.premium && upgrades.offers?.length === 0

  const purchaseBar = offer && (
    <PurchaseBar
      offer={offer}
      hasRenewingSubscription={account.subscriptionRenews}
      wasCancelled={wasCancelled}
      isPending={isBuying}
      onBuy={() => onBuy(offer.productId)}
    />
  )
  const footerStyle = {
    borderColor: theme.outlineVariant,
    paddingBottom: SPACING.md + insets.bottom,
  }
  return (
    <ScreenFrame
      width={width}
      header={<StackHeader title={t("paywall.title")} />}
    >
      <ScrollView contentContainerStyle={[contentStyle, isWide && styles.wide]}>
        <View style={[styles.column, isWide && styles.wideColumn]}>
          {account.premium ?
            <SunCard {...planSummary} />
          : <SunCard
              title={t("paywall.headline")}
              captions={[t("paywall.description")]}
            />
          }
          {!hasNothingToBuy && (
            <OfferList
              upgrades={upgrades}
              selectedId={offer?.productId}
              isDisabled={isBuying}
              onSelect={setSelectedId}
            />
          )}
          {!isBarPinned && purchaseBar}
        </View>
        <View style={[styles.column, isWide && styles.wideColumn]}>
          <PlanComparison />
          {offer && <RestoreButton variant="text" />}
        </View>
      </ScrollView>
      {isBarPinned && purchaseBar && (
        <View style={[styles.footer, footerStyle]}>
          <View style={styles.footerContent}>{purchaseBar}</View>
        </View>
      )}
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  wide: { flexDirection: "row", gap: SPACING.xl },
  column: { gap: SPACING.lg },
  wideColumn: { flex: 1 },
  footer: { alignItems: "center", paddingTop: SPACING.md, borderTopWidth: 1 },
  footerContent: {
    width: "100%",
    maxWidth: CONTENT_WIDTH.narrow,
    paddingHorizontal: SPACING.screen,
  },
})
