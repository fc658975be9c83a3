import { getHourCycle } from "./device"
import { useDateTimeFormat } from "./useDateTimeFormat"

/** Returns a function that writes a chart's time label: "15:00", "3 PM", or "3:30 PM" off the hour. */
export function useHourFormat(timeZone: string): (epochMs: number) => string {
  const hourFormat = useDateTimeFormat({ hour: "numeric", timeZone })
  const timeFormat = useDateTimeFormat({
    hour: "numeric",
    minute: "2-digit",
    timeZone,
  })
  const minuteFormat = new Intl.DateTimeFormat("en", {
    minute: "numeric",
    timeZone,
  })
  return (epochMs) => {
    const omitsMinutes =
      getHourCycle() === "h12" && Number(minuteFormat.format(epochMs)) === 0
    // Some formats use a no-break space, which would keep a label from wrapping in a narrow column.
    return (omitsMinutes ? hourFormat : timeFormat)
      .format(epochMs)
      .replace(/\s/g, " ")
  }
}
