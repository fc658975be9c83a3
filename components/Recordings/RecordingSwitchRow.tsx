import type { Station } from "@/api/schema"
import { useUpdateStation } from "@/api/stations"
import { SwitchRow } from "@/components/Ui/SwitchRow"
import { useErrorToast } from "@/components/Ui/Toast"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

interface RecordingSwitchRowProps {
  station: Station
  /** Replaces "Cloud recording" where several Stations are listed. */
  title?: string
}

export function RecordingSwitchRow({
  station,
  title,
}: RecordingSwitchRowProps): ReactElement {
  const { t } = useTranslation()
  const showErrorToast = useErrorToast()
  const updateStation = useUpdateStation(station.id)
  const pendingValue =
    updateStation.isPending ? updateStation.variables.recording : null
  const isOn = station.premium && (pendingValue ?? station.recording)

  function getDescription(): string {
    if (!station.premium) return t("errors.premiumRequired")
    if (isOn && !station.monitoring) return t("recordings.needsMonitoring")
    return t("recordings.switchDescription")
  }

  return (
    <SwitchRow
      icon="film"
      iconTone="primary"
      title={title ?? t("recordings.switch")}
      description={getDescription()}
      isOn={isOn}
      isDisabled={!station.premium}
      onChange={(recording) =>
        updateStation.mutate({ recording }, { onError: showErrorToast })
      }
    />
  )
}
