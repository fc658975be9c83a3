import type { Station } from "@/api/schema"
import { useUpdateStation } from "@/api/stations"
import { PickerRow } from "@/components/Ui/Picker"
import { useErrorToast } from "@/components/Ui/Toast"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function CameraFacingRow({
  station,
}: {
  station: Station
}): ReactElement {
  const { t } = useTranslation()
  const showErrorToast = useErrorToast()
  const updateStation = useUpdateStation(station.id)
  return (
    <PickerRow
      icon="switch-camera"
      title={t("station.camera")}
      description={t("station.cameraDescription")}
      options={[
        { value: "back", title: t("station.cameraBack") },
        { value: "front", title: t("station.cameraFront") },
      ]}
      value={station.cameraFacing}
      onChange={(cameraFacing) =>
        updateStation.mutate({ cameraFacing }, { onError: showErrorToast })
      }
    />
  )
}
