import { Chip, type ChipProps } from "@/components/Ui/Chip"
import type { IconName } from "@/components/Ui/Icon"
import type { BatteryStatus } from "@/media/battery"
import type { Formatters } from "@/utils/i18n/formatters"
import { useFormatters } from "@/utils/i18n/useFormatters"
import type { TFunction } from "i18next"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

const LOW_BATTERY_PCT = 15

function getBatteryIcon(batteryPct: number, charging: boolean): IconName {
  if (charging) return "battery-charging"
  if (batteryPct <= LOW_BATTERY_PCT) return "battery-warning"
  if (batteryPct < 40) return "battery-low"
  return batteryPct < 80 ? "battery-medium" : "battery-full"
}

/** The chip has a tone only while the battery is low. */
export function getBatteryChip(
  { batteryPct, charging }: BatteryStatus,
  t: TFunction,
  { formatPercent }: Formatters,
): ChipProps {
  if (batteryPct === null)
    return { icon: "battery", label: t("battery.unknown") }
  const percent = formatPercent(batteryPct)
  return {
    tone: batteryPct <= LOW_BATTERY_PCT && !charging ? "error" : undefined,
    icon: getBatteryIcon(batteryPct, charging),
    label: percent,
    accessibilityLabel:
      charging ?
        t("battery.charging", { percent })
      : t("battery.level", { percent }),
  }
}

export function BatteryChip({
  battery,
  tone = "media",
}: {
  battery: BatteryStatus
  tone?: "media" | "neutral"
}): ReactElement {
  const { t } = useTranslation()
  const chip = getBatteryChip(battery, t, useFormatters())
  return <Chip {...chip} tone={chip.tone ?? tone} />
}
