import type { Station } from "@/api/schema"
import { EVENT_WINDOW_SEC } from "@/monitoring/events/EventDebouncer"

export type StationProblem =
  | "offline"
  | "reconnecting"
  | "cannotSee"
  | "monitoringOff"
  | "cannotHear"
  | "unplugged"

/** Returns the most serious reason why the owner cannot rely on `station`, or null. */
export function findProblem(station: Station): StationProblem | null {
  if (station.status === "offline") return "offline"
  if (station.status === "reconnecting") return "reconnecting"
  if (station.status === "camera_unavailable") return "cannotSee"
  if (!station.monitoring) return "monitoringOff"
  if (!station.microphoneAvailable) return "cannotHear"
  if (station.batteryPct !== null && !station.charging) return "unplugged"
  return null
}

/** Returns when the last of `stations` became quiet, or null unless every one is listening. */
export function getQuietSinceMs(stations: Station[]): number | null {
  let latestMs = 0
  for (const { quietSince } of stations) {
    if (quietSince === null) return null
    latestMs = Math.max(latestMs, Date.parse(quietSince))
  }
  return latestMs
}

/** A sound sets `quietSince` to the end of its Event's window. A clock that is behind is no sound. */
export function hasRecentSound(
  { quietSince, lastEvent }: Station,
  nowMs: number,
): boolean {
  if (quietSince === null || lastEvent === null) return false
  const quietSinceMs = Date.parse(quietSince)
  const windowEndMs = Date.parse(lastEvent.occurredAt) + EVENT_WINDOW_SEC * 1000
  return nowMs < quietSinceMs && quietSinceMs <= windowEndMs
}
