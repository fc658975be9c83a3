import codePoints from "@/assets/icons/codepoints.json"
import type { ChipProps } from "@/components/Ui/Chip"
import type { IconName } from "@/components/Ui/Icon"
import { THEMES, TONES, type Theme, type Tone } from "@/utils/theme"
import type { SFSymbol } from "sf-symbols-typescript"
import type { GlanceItem, HexColor, ItemColors } from "./summary"

/** The SF Symbol for each Lucide icon of a status, a battery level or an Event type. */
const SYMBOLS: Partial<Record<IconName, SFSymbol>> = {
  activity: "waveform.path.ecg",
  "audio-lines": "waveform",
  battery: "battery.0",
  "battery-charging": "battery.100.bolt",
  "battery-full": "battery.100",
  "battery-low": "battery.25",
  "battery-medium": "battery.50",
  "battery-warning": "battery.25",
  cat: "pawprint",
  "circle-check": "checkmark.circle",
  clock: "clock",
  "cloud-off": "icloud.slash",
  dog: "pawprint.fill",
  footprints: "figure.walk",
  lock: "lock",
  "refresh-cw": "arrow.triangle.2.circlepath",
  "video-off": "video.slash",
  "wifi-off": "wifi.slash",
  zap: "bolt",
}
const FALLBACK_SYMBOL: SFSymbol = "circle"

export function getGlyph(icon: IconName): string {
  return String.fromCodePoint(codePoints[icon])
}

function getColors(theme: Theme, tone: Tone): ItemColors {
  return {
    content: theme[TONES[tone].content] as HexColor,
    container: theme[TONES[tone].container] as HexColor,
  }
}

/** Converts a chip of the app. Its dot becomes a check mark, because a lock screen has no colour. */
export function createItem(chip: ChipProps): GlanceItem {
  const icon = chip.icon ?? "circle-check"
  const defaultTone = chip.dotColor === "success" ? "success" : "neutral"
  const tone = chip.tone && chip.tone !== "media" ? chip.tone : defaultTone
  return {
    label: chip.label,
    glyph: getGlyph(icon),
    symbol: SYMBOLS[icon] ?? FALLBACK_SYMBOL,
    lightColors: getColors(THEMES.light, tone),
    darkColors: getColors(THEMES.dark, tone),
  }
}
