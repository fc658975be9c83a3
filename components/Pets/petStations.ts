import type { Pet, Station } from "@/api/schema"
import type { PickerOption } from "@/components/Ui/Picker"

/** A cached pet can still name a Station that has been removed; that counts as none. */
export function findPetStation(
  { stationId }: Pick<Pet, "stationId">,
  stations: Station[],
): Station | undefined {
  return stations.find(({ id }) => id === stationId)
}

export function listStationOptions(
  stations: Station[],
): PickerOption<string>[] {
  return stations.map(({ id, name }) => ({ value: id, title: name }))
}
