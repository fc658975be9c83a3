import type { Pet, SafetyHour, Verdict } from "@/api/schema"
import type { IconName } from "@/components/Ui/Icon"
import type { Tone } from "@/utils/theme"
import type { ParseKeys } from "i18next"

export const VERDICTS = {
  safe: { icon: "check", tone: "success", labelKey: "outdoor.safe" },
  caution: {
    icon: "circle-alert",
    tone: "warning",
    labelKey: "outdoor.caution",
  },
  too_hot: {
    icon: "triangle-alert",
    tone: "error",
    labelKey: "outdoor.tooHot",
  },
} as const satisfies Record<
  Verdict,
  { icon: IconName; tone: Tone; labelKey: ParseKeys }
>

export function getReasonKey(
  { verdict, reason }: SafetyHour,
  pet: Pet,
): ParseKeys {
  if (verdict === "safe") return "outdoor.reasonSafe"
  if (verdict === "caution") return "outdoor.reasonCaution"
  if (reason === "pavement") return "outdoor.reasonPavement"
  if (pet.brachycephalic) return "outdoor.reasonAirFlatFaced"
  return pet.size === "small" ? "outdoor.reasonAirSmall" : "outdoor.reasonAir"
}
