/** A bare offset, such as "GMT+02:00" or "+02:00", or ICU's name for a zone that it cannot identify. */
const UNNAMED_ZONE_PATTERN = /^(GMT|UTC)?[+-]\d|^Etc\/Unknown$/
const FIXED_ZONE_PATTERN = /^Etc\/GMT([+-])(\d+)$/

/** Zones without daylight saving time, by their UTC offset in minutes. Etc/GMT has whole hours only. */
const FRACTIONAL_ZONES: Record<number, string> = {
  [-570]: "Pacific/Marquesas",
  210: "Asia/Tehran",
  270: "Asia/Kabul",
  330: "Asia/Calcutta",
  345: "Asia/Katmandu",
  390: "Asia/Rangoon",
  525: "Australia/Eucla",
  570: "Australia/Darwin",
}

function findZoneByOffset(offsetMinutes: number): string {
  const hours = Math.round(offsetMinutes / 60)
  // The Etc zones have POSIX signs: Etc/GMT-2 is UTC+2.
  const wholeHourZone =
    hours === 0 ? "UTC" : `Etc/GMT${hours > 0 ? "-" : "+"}${Math.abs(hours)}`
  return FRACTIONAL_ZONES[offsetMinutes] ?? wholeHourZone
}

/** Returns `name`, or an IANA zone `offsetMinutes` east of UTC if `name` names no zone. */
export function resolveTimeZone(
  name: string | null,
  offsetMinutes: number,
): string {
  return name && !UNNAMED_ZONE_PATTERN.test(name) ?
      name
    : findZoneByOffset(offsetMinutes)
}

/** Writes America/New_York as "America/New York", and Etc/GMT-2 as "UTC+2". */
export function formatTimeZone(timeZone: string): string {
  const match = FIXED_ZONE_PATTERN.exec(timeZone)
  if (!match) return timeZone.replace(/_/g, " ")
  return `UTC${match[1] === "-" ? "+" : "-"}${match[2]}`
}
