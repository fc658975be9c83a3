import { Refusal } from "./routes"

const SUBSCRIPTION_IDS = ["premium_monthly", "premium_yearly"]
const PREMIUM_FIELDS = { premium: true, stationLimit: 3 }

export function createCatalog(foundersRemaining) {
  const foundersIds = foundersRemaining > 0 ? ["founders_lifetime"] : []
  const productIds = [...SUBSCRIPTION_IDS, ...foundersIds]
  return { productIds, foundersRemaining, foundersCap: 2000 }
}

export function createSubscriptionFields(overrides = {}) {
  return {
    ...PREMIUM_FIELDS,
    plan: "premium",
    premiumUntil: "2026-04-13T09:30:00Z",
    subscriptionRenews: true,
    ...overrides,
  }
}

/** Adds the routes that sell plans to `server`. They accept the receipts of dev/FakeBilling. */
export function installPlanRoutes(server) {
  server.foundersRemaining = 312
  server.routes["GET /plans/catalog"] = () =>
    createCatalog(server.foundersRemaining)
  server.routes["POST /plans/receipts"] = ({ body }) => {
    if (SUBSCRIPTION_IDS.includes(JSON.parse(body.receipt).productId)) {
      Object.assign(server.account, createSubscriptionFields())
    } else if (server.foundersRemaining === 0) {
      throw new Refusal(409, "founders_sold_out")
    } else {
      const fields = { ...PREMIUM_FIELDS, plan: "founders", premiumUntil: null }
      Object.assign(server.account, fields)
    }
    server.stations.forEach((station) =>
      server.publishStation({ ...station, premium: true, locked: false }),
    )
    return server.account
  }
}
