import type { Offer } from "@/services/billing"
import { getServices } from "@/services/services"
import { useQuery, type QueryClient } from "@tanstack/react-query"
import { useAccount } from "./account"
import { replaceQueryData } from "./cacheUpdates"
import { sendRequest } from "./client"
import type { Catalog, Plan, ProductId } from "./schema"

const CATALOG_KEY = ["catalog"]
const STORE_OFFERS_KEY = ["storeOffers"]

/** The products that improve on each plan, in the order in which they are offered. */
const UPGRADES_BY_PLAN: Record<Plan, ProductId[]> = {
  free: ["premium_yearly", "premium_monthly", "founders_lifetime"],
  premium: ["founders_lifetime"],
  founders: [],
}

export interface Upgrades {
  /** What the store sells, the server accepts and the account lacks. Undefined until known. */
  offers: Offer[] | undefined
  catalog: Catalog | undefined
  error: Error | null
  refetch(): Promise<unknown>
}

export function fetchCatalog(): Promise<Catalog> {
  return sendRequest<Catalog>("owner", { url: "/plans/catalog" })
}

export function cacheCatalog(queryClient: QueryClient, catalog: Catalog): void {
  replaceQueryData(queryClient, CATALOG_KEY, catalog)
}

export function refreshCatalog(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: CATALOG_KEY })
}

export function useUpgrades(): Upgrades {
  const plan = useAccount().data?.plan
  const storeOffers = useQuery({
    queryKey: STORE_OFFERS_KEY,
    queryFn: () => getServices().billing.getOffers(),
    meta: { isTransient: true },
  })
  const hasStoreOffers = Boolean(storeOffers.data?.length)
  const catalog = useQuery({
    queryKey: CATALOG_KEY,
    queryFn: fetchCatalog,
    enabled: hasStoreOffers,
    staleTime: 0,
    meta: { isTransient: true },
  })

  function getOffers(): Offer[] | undefined {
    if (!plan || !storeOffers.data) return undefined
    if (hasStoreOffers && !catalog.data) return undefined
    return UPGRADES_BY_PLAN[plan]
      .filter((id) => catalog.data?.productIds.includes(id))
      .flatMap((id) =>
        storeOffers.data.filter((offer) => offer.productId === id),
      )
  }

  return {
    offers: getOffers(),
    catalog: catalog.data,
    error: storeOffers.error ?? catalog.error,
    refetch: () =>
      Promise.all([storeOffers.refetch(), hasStoreOffers && catalog.refetch()]),
  }
}
