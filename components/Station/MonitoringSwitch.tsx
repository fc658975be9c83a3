import { SwitchRow } from "@/components/Ui/SwitchRow"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

interface MonitoringSwitchProps {
  isOn: boolean
  /** Omits the description, which promises live viewing. */
  isLocked?: boolean
  onChange(isOn: boolean): void
}

export function MonitoringSwitch({
  isLocked,
  ...props
}: MonitoringSwitchProps): ReactElement {
  const { t } = useTranslation()
  return (
    <SwitchRow
      {...props}
      icon="audio-lines"
      iconTone="primary"
      title={
        props.isOn ? t("station.monitoringOn") : t("station.monitoringOff")
      }
      description={isLocked ? undefined : t("station.monitoringDescription")}
    />
  )
}
