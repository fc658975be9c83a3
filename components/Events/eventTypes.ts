import type { EventType } from "@/api/schema"
import type { IconName } from "@/components/Ui/Icon"
import type { Tone } from "@/utils/theme"
import type { ParseKeys } from "i18next"

/** How each type of Event is shown, on every screen. */
export const EVENT_TYPES = {
  bark: { icon: "dog", tone: "primary", labelKey: "eventType.bark" },
  meow: { icon: "cat", tone: "success", labelKey: "eventType.meow" },
  crash: { icon: "zap", tone: "error", labelKey: "eventType.crash" },
  motion: { icon: "footprints", tone: "info", labelKey: "eventType.motion" },
  sound: { icon: "audio-lines", tone: "info", labelKey: "eventType.sound" },
  offline: { icon: "wifi-off", tone: "warning", labelKey: "eventType.offline" },
  battery_low: {
    icon: "battery-low",
    tone: "warning",
    labelKey: "eventType.batteryLow",
  },
} as const satisfies Record<
  EventType,
  { icon: IconName; tone: Tone; labelKey: ParseKeys }
>

/** True for sound and motion, which have a thumbnail and may have a recording. */
export function isDetectedEvent({ type }: { type: EventType }): boolean {
  return type !== "offline" && type !== "battery_low"
}
