import type { Event } from "@/api/schema"

export type EventListRow =
  | { key: string; type: "day"; dayMs: number }
  | {
      key: string
      type: "event"
      event: Event
      isFirstOfDay: boolean
      isLastOfDay: boolean
    }

function getLocalDay(event: Event | undefined): string | undefined {
  return event && new Date(event.occurredAt).toDateString()
}

/** Lays out Events, newest first, as a heading for each local day followed by its Events. */
export function groupEventRows(events: Event[]): EventListRow[] {
  return events.flatMap((event, index) => {
    const day = getLocalDay(event)
    const row: EventListRow = {
      key: event.id,
      type: "event",
      event,
      isFirstOfDay: day !== getLocalDay(events[index - 1]),
      isLastOfDay: day !== getLocalDay(events[index + 1]),
    }
    if (!row.isFirstOfDay) return [row]
    const dayMs = Date.parse(event.occurredAt)
    return [{ key: `${day}`, type: "day", dayMs }, row]
  })
}
