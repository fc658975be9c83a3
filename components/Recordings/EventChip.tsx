import type { TimelineEvent } from "@/api/schema"
import { EVENT_TYPES } from "@/components/Events/eventTypes"
import { Chip } from "@/components/Ui/Chip"
import type { SegmentPlayback } from "@/streaming/playback/SegmentPlayback"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"
import { findNearbyEvent } from "./eventRecording"

interface EventChipProps {
  playback: SegmentPlayback
  events: TimelineEvent[]
}

/** Names the Event around the visible frame, so that a marker is not told by its colour alone. */
export function EventChip({
  playback,
  events,
}: EventChipProps): ReactElement | null {
  const { t } = useTranslation()
  const type = useStore(playback.store, ({ frameTimeMs }) =>
    frameTimeMs === null ? undefined : (
      findNearbyEvent(events, frameTimeMs)?.type
    ),
  )
  if (!type) return null
  const { icon, labelKey } = EVENT_TYPES[type]
  return <Chip icon={icon} label={t(labelKey)} />
}
