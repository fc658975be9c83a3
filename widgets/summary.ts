import type { SFSymbol } from "sf-symbols-typescript"

// The format that every surface receives. summary.fixture.json is an instance of it.
// It contains no null, which iOS cannot store in a property list.

export type HexColor = `#${string}`

export interface ItemColors {
  content: HexColor
  container: HexColor
}

/** One fact about the Station: an icon with its text. */
export interface GlanceItem {
  label: string
  /** The icon on Android and Wear OS: a character of the Lucide font. */
  glyph: string
  /** The icon on iOS and watchOS. */
  symbol: SFSymbol
  lightColors: ItemColors
  darkColors: ItemColors
}

export interface GlanceStation {
  status: GlanceItem
  battery: GlanceItem
  lastEvent: GlanceItem
}

/** What a surface shows from `startsAtMs` until the next entry starts. */
export interface GlanceEntry {
  startsAtMs: number
  title: string
  /** The time of the update, or what to do if `station` is absent. */
  caption: string
  accessibilityLabel: string
  /** The link that a tap opens. */
  url: string
  station?: GlanceStation
}

export interface GlanceSummary {
  isRightToLeft: boolean
  /** In ascending order of `startsAtMs`. */
  entries: [GlanceEntry, ...GlanceEntry[]]
}
