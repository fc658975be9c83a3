import { createStation } from "../fixtures"
import { createPetRoutes } from "./petRoutes"
import { createAlertRoutes } from "./alertRoutes"

export const OWNER_TOKEN = "owner-token"
export const STATION_TOKEN = "station-token"
export const SIGN_IN_CODE = "482913"
export const PAIRING_CODE = "735104"

/** Thrown by a route to answer with an error body. */
export class Refusal {
  constructor(status, code, retryAfterSec = null) {
    this.status = status
    this.body = { code, message: code, retryAfterSec }
  }
}

/** Returns the handlers of `server` by "METHOD /path". Each returns the response body. */
export function createRoutes(server) {
  let pairingCodeCount = 0
  return {
    ...createAlertRoutes(),
    "POST /auth/code": () => ({ resendAfterSec: 30 }),
    "POST /auth/verify": ({ body }) => {
      if (body.code !== SIGN_IN_CODE) throw new Refusal(400, "invalid_code")
      return { token: OWNER_TOKEN, account: server.account }
    },
    "POST /auth/sign-out": () => undefined,
    "GET /account": () => server.account,
    "PATCH /account": ({ body }) => Object.assign(server.account, body),
    "POST /pairing-codes": () => {
      if (server.stations.length >= server.account.stationLimit) {
        throw new Refusal(409, "station_limit_reached")
      }
      return {
        id: `code-${++pairingCodeCount}`,
        code: PAIRING_CODE,
        createdAt: new Date().toISOString(),
        expiresInSec: 600,
      }
    },
    "DELETE /pairing-codes/:id": () => undefined,
    "POST /pairing-codes/redeem": ({ body }) => {
      if (body.code !== PAIRING_CODE) {
        throw new Refusal(400, "invalid_pairing_code")
      }
      const station = createStation({ name: body.name, status: "offline" })
      server.publishStation(station)
      return { token: STATION_TOKEN, station }
    },
    "GET /events": () => ({ events: [], nextCursor: null }),
    "GET /monitoring-summary": () => null,
    ...createPetRoutes(server),
    "GET /clips": () => [],
    "GET /stations/:id/timeline": () => ({
      segments: [],
      events: [],
      latestEndMs: null,
    }),
    "GET /stations": () => server.stations,
    "PATCH /stations/:id": ({ id, body }) => {
      const station = { ...server.stations.find((s) => s.id === id), ...body }
      server.publishStation(station)
      return station
    },
    "DELETE /stations/:id": ({ id }) => server.removeStation(id),
  }
}
