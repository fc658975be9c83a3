import type { Offer, ProductId } from "@/services/billing"

export const PRODUCT_TEXT_KEYS = {
  premium_yearly: {
    name: "offer.yearly",
    price: "offer.perYear",
    action: "offer.subscribe",
    terms: "offer.yearlyTerms",
  },
  premium_monthly: {
    name: "offer.monthly",
    price: "offer.perMonth",
    action: "offer.subscribe",
    terms: "offer.monthlyTerms",
  },
  founders_lifetime: {
    name: "offer.founders",
    price: "offer.once",
    action: "offer.becomeFounder",
    terms: "offer.foundersTerms",
  },
} as const satisfies Record<ProductId, Record<string, string>>

/** Returns what a year costs less than twelve months, rounded down, or 0 without a saving. */
export function getYearlySavingPercent(offers: Offer[]): number {
  const getPrice = (id: ProductId): number | undefined =>
    offers.find(({ productId }) => productId === id)?.price
  const monthlyPrice = getPrice("premium_monthly")
  const yearlyPrice = getPrice("premium_yearly")
  if (!monthlyPrice || !yearlyPrice) return 0
  return Math.max(0, Math.floor(100 * (1 - yearlyPrice / (12 * monthlyPrice))))
}
