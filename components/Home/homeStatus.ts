import type { Station } from "@/api/schema"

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

/** Returns the Station whose quiet began last, or null unless every one is listening. */
export function findLeastQuiet(
  stations: Station[],
): { name: string; quietSinceMs: number } | null {
  let leastQuiet = null
  for (const { name, quietSince } of stations) {
    if (quietSince === null) return null
    const quietSinceMs = Date.parse(quietSince)
    if (!leastQuiet || quietSinceMs > leastQuiet.quietSinceMs) {
      leastQuiet = { name, quietSinceMs }
    }
  }
  return leastQuiet
}
