import { HOUR_MS } from "@/utils/durations"

export function createPet(overrides = {}) {
  return {
    id: "pet-1",
    name: "Mochi",
    species: "dog",
    breed: "Japanese Spitz",
    breedId: "japaneseSpitz",
    size: "small",
    brachycephalic: false,
    stationId: "station-1",
    ...overrides,
  }
}

const WEATHER_BY_VERDICT = {
  safe: { airTemperatureC: 20, pavementTemperatureC: 25, reason: null },
  caution: {
    airTemperatureC: 29,
    pavementTemperatureC: 41,
    reason: "pavement",
  },
  too_hot: { airTemperatureC: 30, pavementTemperatureC: 42, reason: "air" },
}

/** Returns 24 hours from the current one, with `verdicts` and then the last of them. */
export function createSafety(verdicts) {
  const elapsedMs = Date.now() % HOUR_MS
  const hours = Array.from({ length: 24 }, (_, index) => {
    const verdict = verdicts[index] ?? verdicts.at(-1)
    const startsAt = new Date(Date.now() - elapsedMs + index * HOUR_MS)
    return { startsAt, verdict, ...WEATHER_BY_VERDICT[verdict] }
  })
  return { hours, expiresInSec: (HOUR_MS - elapsedMs) / 1000 }
}

export const NO_COUNTS = { bark: 0, meow: 0, crash: 0, motion: 0 }

/** The week of 8 March 2026, monitored on its first, second and fourth day. */
export function createInsights(overrides = {}) {
  const days = [90, 96, null, 87, null, null, null].map((calmScore, index) => ({
    date: `2026-03-${String(8 + index).padStart(2, "0")}`,
    calmScore,
    monitoredSec: calmScore === null ? 0 : 7200,
    counts:
      calmScore === null ? NO_COUNTS : (
        { bark: 10, meow: 2, crash: 0, motion: 7 }
      ),
  }))
  return {
    days,
    calmScore: 91,
    previousCalmScore: 85,
    monitoredSec: 21_600,
    counts: { bark: 30, meow: 6, crash: 0, motion: 21 },
    barkCountsByHour: Object.assign(Array(24).fill(0), { 8: 20, 17: 10 }),
    ...overrides,
  }
}
