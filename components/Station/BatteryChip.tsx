import { Chip } from "@/components/Ui/Chip"
import type { IconName } from "@/components/Ui/Icon"
import type { BatteryStatus } from "@/media/battery"
import { useFormatters } from "@/utils/i18n/useFormatters"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

const LOW_BATTERY_PCT = 15

function getBatteryIcon(batteryPct: number, charging: boolean): IconName {
  if (charging) return "battery-charging"
  if (batteryPct <= LOW_BATTERY_PCT) return "battery-warning"
  if (batteryPct < 40) return "battery-low"
  return batteryPct < 80 ? "battery-medium" : "battery-full"
}

export function BatteryChip({
  battery: { batteryPct, charging },
  tone = "media",
}: {
  battery: BatteryStatus
  tone?: "media" | "neutral"
}): ReactElement {
  const { t } = useTranslation()
  const { formatPercent } = useFormatters()
  if (batteryPct === null) {
    return <Chip tone={tone} icon="battery" label={t("battery.unknown")} />
  }
  const percent = formatPercent(batteryPct)
  return (
    <Chip
      tone={batteryPct <= LOW_BATTERY_PCT && !charging ? "error" : tone}
      icon={getBatteryIcon(batteryPct, charging)}
      label={percent}
      accessibilityLabel={
        charging ?
          t("battery.charging", { percent })
        : t("battery.level", { percent })
      }
    />
  )
}
