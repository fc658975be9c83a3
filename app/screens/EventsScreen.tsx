import type { EventFilter } from "@/api/events"
import type { Event } from "@/api/schema"
import { useStations } from "@/api/stations"
import { EventFilters } from "@/components/Events/EventFilters"
import { EventList } from "@/components/Events/EventList"
import { TabHeader } from "@/components/Ui/Header"
import { ScreenFrame } from "@/components/Ui/Screen"
import { SPACING } from "@/utils/theme"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import type { ScreenProps } from "../navigation/routes"

export function EventsScreen({
  navigation,
}: ScreenProps<"Events">): ReactElement {
  const { t } = useTranslation()
  const stations = useStations().data ?? []
  const [selection, setSelection] = useState<EventFilter>({
    stationId: null,
    type: null,
  })
  // The selected Station may have been removed since.
  const station = stations.find(({ id }) => id === selection.stationId)
  const filter = { ...selection, stationId: station?.id ?? null }

  function openRecording({ stationId, occurredAt }: Event): void {
    navigation.navigate("Library", {
      section: "recordings",
      stationId,
      eventTimeMs: Date.parse(occurredAt),
    })
  }

  const header = (
    <View style={styles.header}>
      <TabHeader title={t("events.title")} />
      {stations.length > 0 && (
        <EventFilters
          stations={stations}
          filter={filter}
          onChange={setSelection}
        />
      )}
    </View>
  )
  return (
    <ScreenFrame header={header}>
      <EventList
        key={`${filter.stationId} ${filter.type}`}
        stations={stations}
        filter={filter}
        onOpenRecording={openRecording}
      />
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } })
