import type { Station } from "@/api/schema"
import { APP_NAME } from "@/components/Auth/Brand"
import { EVENT_TYPES } from "@/components/Events/eventTypes"
import { getBatteryChip } from "@/components/Station/BatteryChip"
import { getStationStatusChip } from "@/components/Station/useStationStatusChip"
import type { ChipProps } from "@/components/Ui/Chip"
import type { Formatters } from "@/utils/i18n/formatters"
import { isRightToLeft, type Locale } from "@/utils/i18n/locales"
import type { TFunction } from "i18next"
import { createItem } from "./items"
import type { StationReading } from "./reading"
import type { GlanceEntry, GlanceSummary } from "./summary"

/** How long a reading's status is shown. WidgetKit wants entries at least 5 minutes apart. */
export const STATUS_TTL_MS = 5 * 60 * 1000

const APP_URL = "sunpatch://"

export interface SummaryInput {
  isSignedIn: boolean
  reading: StationReading | null
  nowMs: number
  locale: Locale
  t: TFunction
  formatters: Formatters
}

function buildPromptEntry(
  caption: string,
  url: string,
  startsAtMs: number,
): GlanceEntry {
  const accessibilityLabel = `${APP_NAME}\n${caption}`
  return { startsAtMs, title: APP_NAME, caption, accessibilityLabel, url }
}

function getLastEventChip(
  { lastEvent }: Station,
  startsAtMs: number,
  { t, formatters }: SummaryInput,
): ChipProps {
  if (!lastEvent) return { icon: "activity", label: t("home.noEvents") }
  const { icon, tone, labelKey } = EVENT_TYPES[lastEvent.type]
  const occurredAtMs = Date.parse(lastEvent.occurredAt)
  const time = formatters.formatDateTime(occurredAtMs, startsAtMs)
  const label = t("home.lastEvent", { event: t(labelKey), time })
  return { icon, tone, label }
}

function buildStationEntry(
  station: Station,
  updatedAtMs: number,
  startsAtMs: number,
  input: SummaryInput,
): GlanceEntry {
  const { t, formatters } = input
  // The age is negative after the clock was set back, and the true age is then unknown.
  const ageMs = startsAtMs - updatedAtMs
  const status: ChipProps =
    ageMs >= 0 && ageMs < STATUS_TTL_MS ?
      getStationStatusChip(station, t)
    : { icon: "clock", label: t("widget.statusUnknown") }
  const battery = getBatteryChip(station, t, formatters)
  const lastEvent = getLastEventChip(station, startsAtMs, input)
  const caption = t("widget.updated", {
    time: formatters.formatDateTime(updatedAtMs, startsAtMs),
  })
  const chipLabels = [status, battery, lastEvent].map(
    (chip) => chip.accessibilityLabel ?? chip.label,
  )
  return {
    startsAtMs,
    title: station.name,
    caption,
    accessibilityLabel: [station.name, ...chipLabels, caption].join("\n"),
    url: `${APP_URL}stations/${station.id}/live`,
    station: {
      status: createItem(status),
      battery: createItem(battery),
      lastEvent: createItem(lastEvent),
    },
  }
}

/** Returns the future times at which the text changes: the status expires, or times gain their date. */
function getChangeTimes(updatedAtMs: number, nowMs: number): number[] {
  const midnightMs = new Date(nowMs).setHours(24, 0, 0, 0)
  return [...new Set([updatedAtMs + STATUS_TTL_MS, midnightMs])]
    .filter((timeMs) => timeMs > nowMs)
    .sort((first, second) => first - second)
}

function buildEntries(input: SummaryInput): GlanceSummary["entries"] {
  const { isSignedIn, reading, nowMs, t } = input
  if (!isSignedIn)
    return [buildPromptEntry(t("widget.signedOut"), APP_URL, nowMs)]
  if (!reading) return [buildPromptEntry(t("widget.openApp"), APP_URL, nowMs)]

  const { station, updatedAtMs } = reading
  if (!station) {
    const url = `${APP_URL}stations/add`
    return [buildPromptEntry(t("home.empty.title"), url, nowMs)]
  }
  const buildEntry = (startsAtMs: number): GlanceEntry =>
    buildStationEntry(station, updatedAtMs, startsAtMs, input)
  return [
    buildEntry(nowMs),
    ...getChangeTimes(updatedAtMs, nowMs).map(buildEntry),
  ]
}

/** Builds what every surface shows from `nowMs` on, translated and formatted. */
export function buildSummary(input: SummaryInput): GlanceSummary {
  return {
    isRightToLeft: isRightToLeft(input.locale),
    entries: buildEntries(input),
  }
}
