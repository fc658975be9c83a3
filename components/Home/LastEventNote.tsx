import type { Station } from "@/api/schema"
import { EVENT_TYPES } from "@/components/Events/eventTypes"
import { Footnote } from "@/components/Ui/Footnote"
import { useClockOffsetMs } from "@/components/Viewer/viewerContext"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { useNow } from "@/utils/useNow"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function LastEventNote({
  lastEvent,
}: Pick<Station, "lastEvent">): ReactElement {
  const { t } = useTranslation()
  const { formatRelativeTime } = useFormatters()
  const nowMs = useNow(10_000) + useClockOffsetMs()
  if (!lastEvent) return <Footnote icon="activity" text={t("home.noEvents")} />

  const { icon, labelKey } = EVENT_TYPES[lastEvent.type]
  const time = formatRelativeTime(Date.parse(lastEvent.occurredAt), nowMs)
  return (
    <Footnote
      icon={icon}
      text={t("home.lastEvent", { event: t(labelKey), time })}
    />
  )
}
