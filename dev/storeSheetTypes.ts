import type { ProductId, PurchaseResult } from "@/services/billing"

/** "interrupted" completes the purchase in the store, but the app never gets its receipt. */
export type StoreChoice = PurchaseResult["status"] | "interrupted"

export type ShowStoreSheet = (productId: ProductId) => Promise<StoreChoice>

export const STORE_SHEET_TITLE = "Fake store"

export const CHOICE_LABELS: Record<StoreChoice, string> = {
  success: "Pay",
  interrupted: "Pay, then interrupt",
  failed: "Decline the card",
  cancelled: "Cancel",
}
