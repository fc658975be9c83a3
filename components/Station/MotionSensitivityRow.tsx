import type { MotionSensitivity, Station } from "@/api/schema"
import { useUpdateStations } from "@/api/stations"
import { PickerRow } from "@/components/Ui/Picker"
import { useErrorToast } from "@/components/Ui/Toast"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

/** Sets the sensitivity of all `stations`, and shows no value while theirs differ. */
export function MotionSensitivityRow({
  stations,
}: {
  stations: Station[]
}): ReactElement {
  const { t } = useTranslation()
  const showErrorToast = useErrorToast()
  const updateStations = useUpdateStations(stations.map(({ id }) => id))
  const values = new Set(stations.map((station) => station.motionSensitivity))
  return (
    <PickerRow<MotionSensitivity | null>
      icon="gauge"
      title={t("sensitivity.title")}
      description={t("sensitivity.description")}
      isDisabled={stations.length === 0}
      options={[
        {
          value: "low",
          title: t("sensitivity.low"),
          description: t("sensitivity.lowDescription"),
        },
        {
          value: "medium",
          title: t("sensitivity.medium"),
          description: t("sensitivity.mediumDescription"),
        },
        {
          value: "high",
          title: t("sensitivity.high"),
          description: t("sensitivity.highDescription"),
        },
      ]}
      value={values.size === 1 ? stations[0]!.motionSensitivity : null}
      onChange={(motionSensitivity) =>
        updateStations.mutate(
          { motionSensitivity },
          { onError: showErrorToast },
        )
      }
    />
  )
}
