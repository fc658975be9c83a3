import type { EventFilter } from "@/api/events"
import type { EventType, Station } from "@/api/schema"
import { ChoiceChip } from "@/components/Ui/ChoiceChip"
import { PickerChip } from "@/components/Ui/PickerChip"
import { SPACING } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet } from "react-native"
import { EVENT_TYPES } from "./eventTypes"

const TYPES = Object.keys(EVENT_TYPES) as EventType[]

interface EventFiltersProps {
  stations: Station[]
  filter: EventFilter
  onChange(filter: EventFilter): void
}

export function EventFilters({
  stations,
  filter,
  onChange,
}: EventFiltersProps): ReactElement {
  const { t } = useTranslation()
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {stations.length > 1 && (
        <PickerChip
          title={t("events.station")}
          options={[
            { value: null, title: t("events.allStations") },
            ...stations.map(({ id, name }) => ({ value: id, title: name })),
          ]}
          value={filter.stationId}
          onChange={(stationId) => onChange({ ...filter, stationId })}
        />
      )}
      {[null, ...TYPES].map((type) => (
        <ChoiceChip
          key={type ?? "all"}
          label={type ? t(EVENT_TYPES[type].labelKey) : t("events.allTypes")}
          isSelected={type === filter.type}
          onPress={() => onChange({ ...filter, type })}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACING.screen },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
})
