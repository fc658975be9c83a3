export type ProductId =
  "premium_monthly" | "premium_yearly" | "founders_lifetime"

export interface Offer {
  productId: ProductId
  /** In the buyer's currency, for comparing offers. */
  price: number
  /** The price as the store formats it. */
  displayPrice: string
}

export interface StorePurchase {
  productId: ProductId
  /** Opaque to the app. Only the server's validation of it changes the plan. */
  receipt: string
}

export type PurchaseResult =
  | { status: "success"; purchase: StorePurchase }
  | { status: "cancelled" }
  | { status: "failed" }

/** An app store's billing. An adapter must not acknowledge a purchase: the server does. */
export interface Billing {
  getOffers(): Promise<Offer[]>
  /** Opens the store's payment sheet. */
  purchase(productId: ProductId): Promise<PurchaseResult>
  /** Returns the store account's purchases. The store may ask the user to sign in. */
  restore(): Promise<StorePurchase[]>
  /** Returns the active purchase that this device already knows of, without any prompt. */
  entitlement(): Promise<StorePurchase | null>
}

/** Billing without a store adapter: nothing is offered and nothing can be bought. */
export const noStoreBilling: Billing = {
  getOffers: async () => [],
  purchase: async () => ({ status: "failed" }),
  restore: async () => [],
  entitlement: async () => null,
}
