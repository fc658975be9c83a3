import type { Station, StationUpdate } from "@/api/schema"
import { SwitchRow } from "@/components/Ui/SwitchRow"
import { useErrorToast } from "@/components/Ui/Toast"
import type { UseMutationResult } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

interface MonitoringRowProps {
  station: Station
  updateStation: UseMutationResult<Station, Error, StationUpdate>
}

export function MonitoringRow({
  station,
  updateStation,
}: MonitoringRowProps): ReactElement {
  const { t } = useTranslation()
  const showErrorToast = useErrorToast()
  const pendingValue =
    updateStation.isPending ? updateStation.variables.monitoring : null
  const isOn = pendingValue ?? station.monitoring
  return (
    <SwitchRow
      icon="audio-lines"
      iconTone="primary"
      title={isOn ? t("station.monitoringOn") : t("station.monitoringOff")}
      description={t("station.monitoringDescription")}
      isOn={isOn}
      onChange={(monitoring) =>
        updateStation.mutate({ monitoring }, { onError: showErrorToast })
      }
    />
  )
}
