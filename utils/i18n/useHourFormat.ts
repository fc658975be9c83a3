import { getHourCycle } from "./device"
import { useDateTimeFormat } from "./useDateTimeFormat"

/**
 * Returns a function that writes a chart's time label: "15:00", "3 PM", or "3:30 PM" off the hour.
 * It takes a wall time, as `convertToWallMs` returns.
 */
export function useHourFormat(): (wallMs: number) => string {
  const hourFormat = useDateTimeFormat({ hour: "numeric", timeZone: "UTC" })
  const timeFormat = useDateTimeFormat({
    hour: "numeric",
    minute: "2-digit",
    timeZone: "UTC",
  })
  return (wallMs) => {
    const omitsMinutes =
      getHourCycle() === "h12" && new Date(wallMs).getUTCMinutes() === 0
    // Some formats use a no-break space, which would keep a label from wrapping in a narrow column.
    return (omitsMinutes ? hourFormat : timeFormat)
      .format(wallMs)
      .replace(/\s/g, " ")
  }
}
