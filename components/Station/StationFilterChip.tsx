import type { Station } from "@/api/schema"
import { PickerChip } from "@/components/Ui/PickerChip"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { listStationOptions } from "./stationOptions"

interface StationFilterChipProps {
  stations: Station[]
  /** Null selects all Stations. */
  stationId: string | null
  onChange(stationId: string | null): void
}

/** Renders nothing for fewer than two Stations. */
export function StationFilterChip({
  stations,
  stationId,
  onChange,
}: StationFilterChipProps): ReactElement | null {
  const { t } = useTranslation()
  if (stations.length < 2) return null
  return (
    <PickerChip
      title={t("events.station")}
      options={[
        { value: null, title: t("events.allStations") },
        ...listStationOptions(stations),
      ]}
      value={stationId}
      onChange={onChange}
    />
  )
}
