import { useEvents, type EventFilter } from "@/api/events"
import type { Event, Station } from "@/api/schema"
import { useErrorMessage } from "@/api/useErrorMessage"
import { Banner } from "@/components/Ui/Banner"
import { DayHeading } from "@/components/Ui/DayHeading"
import { ErrorNotice } from "@/components/Ui/ErrorNotice"
import { Notice } from "@/components/Ui/Notice"
import { useScreenContentStyle } from "@/components/Ui/Screen"
import { Skeleton } from "@/components/Ui/Skeleton"
import { useRefreshControl } from "@/components/Ui/useRefreshControl"
import { ConnectionBanner } from "@/components/Viewer/ConnectionBanner"
import { RADIUS, SPACING } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, StyleSheet, View } from "react-native"
import { EventRow } from "./EventRow"
import { groupEventRows, type EventListRow } from "./eventRows"
import { SummaryCard } from "./SummaryCard"

interface EventListProps {
  stations: Station[]
  filter: EventFilter
  hasSummary: boolean
  onOpenRecording(event: Event): void
}

export function EventList({
  stations,
  filter,
  hasSummary,
  onOpenRecording,
}: EventListProps): ReactElement {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  const contentStyle = useScreenContentStyle("wide")
  const query = useEvents(filter)
  const refreshControl = useRefreshControl(query.refetch)

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage) return
    // The list reports its end once, so a refetch in flight delays the request instead of dropping it.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false })
    await query.fetchNextPage({ cancelRefetch: false })
  }

  function renderRow({ item: row }: { item: EventListRow }): ReactElement {
    if (row.type === "day") {
      return (
        <View style={styles.day}>
          <DayHeading dayMs={row.dayMs} />
        </View>
      )
    }
    const station = stations.find(({ id }) => id === row.event.stationId)
    return (
      <EventRow
        event={row.event}
        stationName={station?.name ?? ""}
        isFirstOfDay={row.isFirstOfDay}
        isLastOfDay={row.isLastOfDay}
        onOpenRecording={onOpenRecording}
      />
    )
  }

  function renderEmptyState(): ReactElement {
    if (query.isPending) return <Skeleton style={styles.skeleton} />
    if (!query.data) {
      return (
        <ErrorNotice
          title={t("events.errorTitle")}
          error={query.error}
          onRetry={query.refetch}
        />
      )
    }
    return filter.type === null ?
        <Notice
          icon="activity"
          title={t("home.noEvents")}
          description={t("events.emptyDescription")}
        />
      : <Notice
          icon="list-filter"
          title={t("events.noMatchTitle")}
          description={t("events.noMatchDescription")}
        />
  }

  function renderFooter(): ReactElement | null {
    if (!query.hasNextPage) return null
    if (query.isFetching || !query.isFetchNextPageError)
      return <Skeleton style={styles.nextPageSkeleton} />
    return (
      <Banner
        tone="warning"
        icon="triangle-alert"
        title={getErrorMessage(query.error)}
        action={{ label: t("common.retry"), onPress: loadNextPage }}
      />
    )
  }

  return (
    <FlatList
      data={groupEventRows(query.data ?? [])}
      renderItem={renderRow}
      windowSize={5}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      style={styles.list}
      // A virtualized list measures its rows, and a container gap would offset the measurements.
      contentContainerStyle={[contentStyle, styles.content]}
      ListHeaderComponent={
        <View style={styles.header}>
          {query.data && <ConnectionBanner />}
          {hasSummary && <SummaryCard stationId={filter.stationId} />}
        </View>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={styles.footer}
    />
  )
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { gap: 0 },
  header: { gap: SPACING.lg },
  day: { paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  skeleton: { height: 280, marginTop: SPACING.lg, borderRadius: RADIUS.card },
  footer: { paddingTop: SPACING.lg },
  nextPageSkeleton: { height: 66, borderRadius: RADIUS.card },
})
