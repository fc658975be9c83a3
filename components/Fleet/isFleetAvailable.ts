import type { Station } from "@/api/schema"

const MIN_STATION_COUNT = 2

export function isFleetAvailable(stations: Station[]): boolean {
  return (
    stations.length >= MIN_STATION_COUNT &&
    stations.every(({ premium }) => premium)
  )
}
