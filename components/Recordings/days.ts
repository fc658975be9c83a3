import type { TimeRange } from "@/streaming/playback/coverage"
import { DAY_MS } from "@/utils/durations"
import dayjs from "dayjs"

export const RETENTION_MS = 14 * DAY_MS

/** Returns the day that contains `timeMs` in the device's time zone. It may have 23 or 25 hours. */
export function getDayRange(timeMs: number): TimeRange {
  const start = dayjs(timeMs).startOf("day")
  return {
    startMs: start.valueOf(),
    endMs: start.add(1, "day").startOf("day").valueOf(),
  }
}
