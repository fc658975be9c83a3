import type { EventFilter } from "@/api/events"
import type { Event } from "@/api/schema"
import { useStations } from "@/api/stations"
import { EventFilters } from "@/components/Events/EventFilters"
import { EventList } from "@/components/Events/EventList"
import { SummaryCard } from "@/components/Events/SummaryCard"
import { TabHeader } from "@/components/Ui/Header"
import { ScreenFrame } from "@/components/Ui/Screen"
import { SIDEBAR_WIDTH, useHasSidebar } from "@/components/Ui/SidebarLayout"
import { CONTENT_WIDTH, SPACING } from "@/utils/theme"
import { useIsLargeText } from "@/utils/useIsLargeText"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import type { ScreenProps } from "../navigation/routes"

export function EventsScreen({
  navigation,
}: ScreenProps<"Events">): ReactElement {
  const { t } = useTranslation()
  const hasSidebar = useHasSidebar()
  // The sidebar does not scroll, so a summary in large text stays in the list.
  const isSummaryBeside = !useIsLargeText() && hasSidebar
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
    <ScreenFrame header={header} width="wide">
      <View style={styles.columns}>
        <EventList
          key={`${filter.stationId} ${filter.type}`}
          stations={stations}
          filter={filter}
          hasSummary={!isSummaryBeside && filter.type === null}
          onOpenRecording={openRecording}
        />
        {isSummaryBeside && (
          <SummaryCard stationId={filter.stationId} style={styles.summary} />
        )}
      </View>
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  columns: {
    flex: 1,
    flexDirection: "row",
    width: "100%",
    maxWidth: CONTENT_WIDTH.wide,
    alignSelf: "center",
  },
  summary: {
    width: SIDEBAR_WIDTH,
    maxWidth: "42%",
    alignSelf: "flex-start",
    marginTop: SPACING.xs,
    marginEnd: SPACING.screen,
  },
})
