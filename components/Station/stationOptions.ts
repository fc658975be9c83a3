import type { Station } from "@/api/schema"
import type { PickerOption } from "@/components/Ui/Picker"

export function listStationOptions(
  stations: Station[],
): PickerOption<string>[] {
  return stations.map(({ id, name }) => ({ value: id, title: name }))
}
