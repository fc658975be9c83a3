import { parseTimeOfDay } from "@/monitoring/schedules/weeklySpans"
import dayjs from "dayjs"

/** Returns a local Date that reads the "HH:mm" `time`, on a day without a daylight saving change. */
export function convertTimeToDate(time: string): Date {
  return new Date(2024, 0, 15, 0, parseTimeOfDay(time))
}

export function convertDateToTime(date: Date): string {
  return dayjs(date).format("HH:mm")
}
