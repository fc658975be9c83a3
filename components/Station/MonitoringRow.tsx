import type { Station, StationUpdate } from "@/api/schema"
import { useErrorToast } from "@/components/Ui/Toast"
import type { UseMutationResult } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { MonitoringSwitch } from "./MonitoringSwitch"

interface MonitoringRowProps {
  station: Station
  updateStation: UseMutationResult<Station, Error, StationUpdate>
}

export function MonitoringRow({
  station,
  updateStation,
}: MonitoringRowProps): ReactElement {
  const showErrorToast = useErrorToast()
  const pendingValue =
    updateStation.isPending ? updateStation.variables.monitoring : null
  const isOn = pendingValue ?? station.monitoring
  return (
    <MonitoringSwitch
      isOn={isOn}
      isLocked={station.locked}
      onChange={(monitoring) =>
        updateStation.mutate({ monitoring }, { onError: showErrorToast })
      }
    />
  )
}
