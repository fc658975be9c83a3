import type {
  Billing,
  Offer,
  ProductId,
  PurchaseResult,
  StorePurchase,
} from "@/services/billing"
import { deviceStorage } from "@/stores/storage"
import { createId } from "@/utils/ids"
import type { ShowStoreSheet } from "./storeSheetTypes"

const PURCHASES_KEY = "fakeStorePurchases"

const OFFERS: Offer[] = [
  { productId: "premium_monthly", price: 4.99, displayPrice: "$4.99" },
  { productId: "premium_yearly", price: 39.99, displayPrice: "$39.99" },
  { productId: "founders_lifetime", price: 79, displayPrice: "$79.00" },
]

/** Newest first. */
function readPurchases(): StorePurchase[] {
  return JSON.parse(deviceStorage.getItem(PURCHASES_KEY) ?? "[]")
}

/** The receipt has the format that server/dev/billing.py accepts. */
function storePurchase(productId: ProductId): StorePurchase {
  const receipt = JSON.stringify({
    purchaseId: createId(),
    productId,
    purchasedAt: new Date().toISOString(),
  })
  const purchase = { productId, receipt }
  deviceStorage.setItem(
    PURCHASES_KEY,
    JSON.stringify([purchase, ...readPurchases()]),
  )
  return purchase
}

/** A store whose sheet lets the developer choose each result. Purchases persist on the device. */
export class FakeBilling implements Billing {
  constructor(private readonly showStoreSheet: ShowStoreSheet) {}

  async getOffers(): Promise<Offer[]> {
    return OFFERS
  }

  async purchase(productId: ProductId): Promise<PurchaseResult> {
    const choice = await this.showStoreSheet(productId)
    if (choice === "success") {
      return { status: "success", purchase: storePurchase(productId) }
    }
    if (choice === "interrupted") {
      storePurchase(productId)
      throw new Error(`The purchase of productId=${productId} was interrupted`)
    }
    return { status: choice }
  }

  async restore(): Promise<StorePurchase[]> {
    return readPurchases()
  }

  async entitlement(): Promise<StorePurchase | null> {
    return readPurchases()[0] ?? null
  }
}
