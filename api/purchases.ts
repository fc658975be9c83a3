import type { StorePurchase } from "@/services/billing"
import { getServices } from "@/services/services"
import { getToken } from "@/stores/tokens"
import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from "@tanstack/react-query"
import { cacheAccount } from "./account"
import { sendRequest } from "./client"
import { convertToApiError, type ApiErrorCode } from "./errors"
import { cacheCatalog, fetchCatalog, refreshCatalog } from "./plans"
import type { Account, ProductId, ReceiptRequest } from "./schema"

/** What became of a purchase that the store completed. */
type RedeemOutcome =
  | "success"
  /** The server gave no verdict, so a later Restore may succeed. */
  | "unconfirmed"
  | "receiptInUse"
  | "soldOutAfterPayment"
  | "refused"

export type PurchaseOutcome = RedeemOutcome | "cancelled" | "failed" | "soldOut"

export type RestoreOutcome = RedeemOutcome

const OUTCOME_BY_ERROR_CODE: Partial<Record<ApiErrorCode, RedeemOutcome>> = {
  receipt_in_use: "receiptInUse",
  founders_sold_out: "soldOutAfterPayment",
  invalid_receipt: "refused",
  already_owned: "refused",
}

/** Restore reports the first of these that any of its purchases had, and otherwise "refused". */
const RESTORE_OUTCOME_PRIORITY: RestoreOutcome[] = [
  "unconfirmed",
  "success",
  "receiptInUse",
  "soldOutAfterPayment",
]

const INITIAL_RETRY_DELAY_MS = 5000
/** Uses half of the server's 60 receipts an hour, which leaves the rest for Restore. */
const MAX_RETRY_DELAY_MS = 120_000

const retryTimersByReceipt = new Map<string, ReturnType<typeof setTimeout>>()

function isSubscription(productId: ProductId): boolean {
  return productId !== "founders_lifetime"
}

async function sendReceipt(
  queryClient: QueryClient,
  { receipt }: StorePurchase,
): Promise<RedeemOutcome> {
  try {
    const account = await sendRequest<Account>("owner", {
      method: "POST",
      url: "/plans/receipts",
      data: { receipt } satisfies ReceiptRequest,
    })
    cacheAccount(queryClient, account)
    return "success"
  } catch (error) {
    return OUTCOME_BY_ERROR_CODE[convertToApiError(error).code] ?? "unconfirmed"
  } finally {
    void refreshCatalog(queryClient)
  }
}

/** Repeats an unconfirmed receipt in the background, until a verdict or a sign-out. */
async function redeemPurchase(
  queryClient: QueryClient,
  purchase: StorePurchase,
  retryDelayMs = INITIAL_RETRY_DELAY_MS,
): Promise<RedeemOutcome> {
  const buyerToken = getToken("owner")
  const outcome = await sendReceipt(queryClient, purchase)
  clearTimeout(retryTimersByReceipt.get(purchase.receipt))
  retryTimersByReceipt.delete(purchase.receipt)
  if (outcome !== "unconfirmed") return outcome

  const timer = setTimeout(() => {
    if (getToken("owner") !== buyerToken) return
    const nextDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS)
    void redeemPurchase(queryClient, purchase, nextDelayMs)
  }, retryDelayMs)
  retryTimersByReceipt.set(purchase.receipt, timer)
  return outcome
}

/** Rejects only before the store's sheet opens, when nothing can have been charged. */
async function buyProduct(
  queryClient: QueryClient,
  productId: ProductId,
): Promise<PurchaseOutcome> {
  const { billing } = getServices()
  // After an interrupted purchase, opening the sheet again would charge a second time.
  const owned = await billing.entitlement()
  if (owned && isSubscription(owned.productId) === isSubscription(productId)) {
    const outcome = await redeemPurchase(queryClient, owned)
    if (outcome !== "refused") return outcome
  }

  const catalog = await fetchCatalog()
  cacheCatalog(queryClient, catalog)
  if (!catalog.productIds.includes(productId)) {
    return isSubscription(productId) ? "failed" : "soldOut"
  }

  const result = await billing.purchase(productId).catch(() => null)
  if (result === null) return "unconfirmed"
  if (result.status !== "success") return result.status
  return redeemPurchase(queryClient, result.purchase)
}

async function restorePurchases(
  queryClient: QueryClient,
): Promise<RestoreOutcome> {
  const outcomes: RedeemOutcome[] = []
  for (const purchase of await getServices().billing.restore()) {
    outcomes.push(await redeemPurchase(queryClient, purchase))
  }
  return (
    RESTORE_OUTCOME_PRIORITY.find((outcome) => outcomes.includes(outcome)) ??
    "refused"
  )
}

export function useBuyProduct(): UseMutationResult<
  PurchaseOutcome,
  Error,
  ProductId
> {
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: (productId) => buyProduct(queryClient, productId),
  })
}

export function useRestorePurchases(): UseMutationResult<
  RestoreOutcome,
  Error,
  void
> {
  const queryClient = useQueryClient()
  return useMutation({ mutationFn: () => restorePurchases(queryClient) })
}
