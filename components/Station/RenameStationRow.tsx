import type { Station } from "@/api/schema"
import { useUpdateStation } from "@/api/stations"
import { ButtonRow } from "@/components/Ui/Row"
import { Sheet, useSheet } from "@/components/Ui/Sheet"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StationNameForm } from "./StationNameForm"

export function RenameStationRow({
  station,
}: {
  station: Station
}): ReactElement {
  const { t } = useTranslation()
  const { open, ...sheet } = useSheet()
  const updateStation = useUpdateStation(station.id)
  return (
    <>
      <ButtonRow
        icon="pencil"
        title={t("station.nameLabel")}
        value={station.name}
        onPress={() => {
          updateStation.reset()
          open()
        }}
      />
      <Sheet {...sheet} title={t("station.renameTitle")}>
        <StationNameForm
          initialName={station.name}
          submitLabel={t("common.save")}
          request={updateStation}
          onSubmit={(name) =>
            updateStation.mutate({ name }, { onSuccess: sheet.onClose })
          }
        />
      </Sheet>
    </>
  )
}
