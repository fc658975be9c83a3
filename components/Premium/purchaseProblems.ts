import type { PurchaseOutcome } from "@/api/purchases"
import type { IconName } from "@/components/Ui/Icon"

export type PurchaseProblem = Exclude<PurchaseOutcome, "success" | "cancelled">

export const PURCHASE_PROBLEMS = {
  failed: {
    icon: "credit-card",
    titleKey: "purchase.failedTitle",
    descriptionKey: "purchase.failed",
  },
  refused: {
    icon: "circle-alert",
    titleKey: "purchase.failedTitle",
    descriptionKey: "purchase.refused",
  },
  unconfirmed: {
    icon: "cloud-off",
    titleKey: "purchase.unconfirmedTitle",
    descriptionKey: "purchase.unconfirmed",
  },
  receiptInUse: {
    icon: "users",
    titleKey: "purchase.inUseTitle",
    descriptionKey: "purchase.inUse",
  },
  soldOut: {
    icon: "ticket-x",
    titleKey: "purchase.soldOutTitle",
    descriptionKey: "purchase.soldOut",
  },
  soldOutAfterPayment: {
    icon: "ticket-x",
    titleKey: "purchase.soldOutTitle",
    descriptionKey: "purchase.soldOutAfterPayment",
  },
} as const satisfies Record<
  PurchaseProblem,
  { icon: IconName; titleKey: string; descriptionKey: string }
>
