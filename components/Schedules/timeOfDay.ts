import { parseTimeOfDay } from "@/monitoring/schedules/weeklySpans"

/** Returns a local Date that reads the "HH:mm" `time`, on a day without a daylight saving change. */
export function convertTimeToDate(time: string): Date {
  return new Date(2024, 0, 15, 0, parseTimeOfDay(time))
}
