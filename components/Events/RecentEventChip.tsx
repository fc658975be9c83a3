import type { Event, ServerMessage } from "@/api/schema"
import { Chip } from "@/components/Ui/Chip"
import { useViewer } from "@/components/Viewer/viewerContext"
import { useEffect, useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { EVENT_TYPES, isDetectedEvent } from "./eventTypes"

const DISPLAY_DURATION_MS = 10_000
/** An Event is updated for 60 s. An older one comes from the Station's offline queue. */
const MAX_EVENT_AGE_MS = 90_000

/** Names the Station's Event while it happens. A sound outranks the motion that comes with it. */
export function RecentEventChip({
  stationId,
}: {
  stationId: string
}): ReactElement {
  const { t } = useTranslation()
  const { socket } = useViewer()
  const [event, setEvent] = useState<Event | null>(null)

  useEffect(() => {
    function handleMessage(message: ServerMessage): void {
      if (message.type !== "event") return
      const next = message.event
      const ageMs = Date.now() - Date.parse(next.occurredAt)
      if (next.stationId !== stationId || !isDetectedEvent(next)) return
      if (ageMs > MAX_EVENT_AGE_MS) return
      setEvent((current) =>
        current && current.type !== "motion" && next.type === "motion" ?
          current
        : next,
      )
    }
    socket.events.on("message", handleMessage)
    return () => socket.events.off("message", handleMessage)
  }, [socket, stationId])

  useEffect(() => {
    if (!event) return
    const timer = setTimeout(() => setEvent(null), DISPLAY_DURATION_MS)
    return () => clearTimeout(timer)
  }, [event])

  return (
    <View aria-live="polite" style={styles.region}>
      {event && (
        <Chip
          icon={EVENT_TYPES[event.type].icon}
          label={t("events.justNow", {
            event: t(EVENT_TYPES[event.type].labelKey),
          })}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ region: { flexShrink: 1 } })
