import type { EventCounts } from "@/api/schema"
import type { ParseKeys } from "i18next"

export const COUNT_TYPES = [
  { type: "bark", labelKey: "insights.barks" },
  { type: "meow", labelKey: "insights.meows" },
  { type: "crash", labelKey: "insights.crashes" },
  { type: "motion", labelKey: "eventType.motion" },
] as const satisfies { type: keyof EventCounts; labelKey: ParseKeys }[]

/** Returns null in place of a zero that only means that no Station was listening. */
export function getMeasuredCount(
  { counts, monitoredSec }: { counts: EventCounts; monitoredSec: number },
  type: keyof EventCounts,
): number | null {
  return counts[type] === 0 && monitoredSec === 0 ? null : counts[type]
}
