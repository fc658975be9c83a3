import type { Station } from "@/api/schema"
import { ButtonRow } from "@/components/Ui/Row"
import { useSheet } from "@/components/Ui/Sheet"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { formatCoordinates } from "./coordinates"
import { LocationSheet } from "./LocationSheet"

export function StationLocationRow({
  station,
}: {
  station: Station
}): ReactElement {
  const { t } = useTranslation()
  const { open, ...sheet } = useSheet()
  return (
    <>
      <ButtonRow
        icon="map-pin"
        title={t("location.title")}
        value={
          station.location ?
            formatCoordinates(station.location)
          : t("location.notSet")
        }
        onPress={open}
      />
      <LocationSheet station={station} {...sheet} />
    </>
  )
}
