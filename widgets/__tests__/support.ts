import { createStation, NOW_MS } from "@/test/fixtures"
import { MINUTE_MS } from "@/utils/durations"
import { createFormatters } from "@/utils/i18n/formatters"
import { i18n, loadLocale } from "@/utils/i18n/i18n"
import { buildSummary } from "../buildSummary"

/** 9:30 in the local time zone, so that formatted times are the same everywhere. */
export const LOCAL_NOW_MS = new Date(NOW_MS).setHours(9, 30, 0, 0)

export const LAST_EVENT = {
  type: "bark",
  occurredAt: new Date(LOCAL_NOW_MS - 20 * MINUTE_MS).toISOString(),
}

export function createReading(overrides = {}, updatedAtMs = LOCAL_NOW_MS) {
  const station = createStation({ lastEvent: LAST_EVENT, ...overrides })
  return { station, updatedAtMs }
}

export async function createSummary({ locale = "en", ...overrides } = {}) {
  await loadLocale(locale)
  return buildSummary({
    isSignedIn: true,
    reading: createReading(),
    nowMs: LOCAL_NOW_MS,
    locale,
    t: i18n.getFixedT(locale),
    formatters: createFormatters({
      locale,
      regionalTag: locale,
      hourCycle: "h23",
    }),
    ...overrides,
  })
}

export async function createEntry(overrides = {}) {
  return (await createSummary(overrides)).entries[0]
}

/** The states without a Station: the name, the summary's input, and the expected caption. */
export const PROMPT_STATES = [
  ["signed-out", { isSignedIn: false }, "Sign in to see your pet"],
  ["no-reading", { reading: null }, "Open Sunpatch to update"],
  [
    "no-Station",
    { reading: { station: null, updatedAtMs: LOCAL_NOW_MS } },
    "Add your first Station",
  ],
]

/** Returns `node` and its descendants in document order. */
export function flattenTree(node) {
  const children = [node.children ?? node.props.children ?? []].flat(Infinity)
  const elements = children.filter((child) => child?.props)
  return [node, ...elements.flatMap(flattenTree)]
}
