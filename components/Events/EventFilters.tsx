import type { EventFilter } from "@/api/events"
import type { EventType, Station } from "@/api/schema"
import { StationFilterChip } from "@/components/Station/StationFilterChip"
import { ChoiceChip } from "@/components/Ui/ChoiceChip"
import { CONTENT_WIDTH, SPACING, useIsPhoneLandscape } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native"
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
  const isWide = useWindowDimensions().width > CONTENT_WIDTH.narrow
  const isPhoneLandscape = useIsPhoneLandscape()
  // A mouse cannot drag the row, so it wraps wherever the window has the room.
  const isWrapping = isWide && !isPhoneLandscape
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={[styles.chips, isWrapping && styles.wrapping]}
    >
      <StationFilterChip
        stations={stations}
        stationId={filter.stationId}
        onChange={(stationId) => onChange({ ...filter, stationId })}
      />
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
  wrapping: { width: "100%", flexWrap: "wrap" },
})
