import type { Station } from "@/api/schema"
import { accountStorage } from "@/stores/storage"
import { createTokenStorage } from "@/stores/tokens"
import mitt from "mitt"

/** Change the key when StationReading changes shape; the next refresh stores it again. */
const READING_KEY = "stationReading.v1"

/** The first Station as the server last reported it. */
export interface StationReading {
  /** Null if the account has no Station. */
  station: Station | null
  updatedAtMs: number
}

export const readingEvents = mitt<{ change: void }>()

/** Returns null before the first response and after a sign-out. */
export function getReading(): StationReading | null {
  const json = accountStorage.getItem(READING_KEY)
  return json === null ? null : JSON.parse(json)
}

/** Stores the first of `stations`, unless `token` has been signed out. */
export function storeReading(
  token: string,
  stations: Station[],
  updatedAtMs: number,
): void {
  const reading: StationReading = { station: stations[0] ?? null, updatedAtMs }
  createTokenStorage("owner", token).setItem(
    READING_KEY,
    JSON.stringify(reading),
  )
  readingEvents.emit("change")
}
