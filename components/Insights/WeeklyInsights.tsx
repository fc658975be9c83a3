import { useInsights } from "@/api/insights"
import type { Insights } from "@/api/schema"
import { useStations } from "@/api/stations"
import { ExportReportButton } from "@/components/Report/ExportReportButton"
import { StationFilterChip } from "@/components/Station/StationFilterChip"
import { ErrorNotice } from "@/components/Ui/ErrorNotice"
import { Notice } from "@/components/Ui/Notice"
import { Text } from "@/components/Ui/Text"
import { getFirstWeekday } from "@/utils/i18n/firstWeekday"
import { SPACING, useIsWideLayout } from "@/utils/theme"
import { useNow } from "@/utils/useNow"
import dayjs from "dayjs"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { BarkPeakCard } from "./BarkPeakCard"
import { CalmScoreCard } from "./CalmScoreCard"
import { CountTiles } from "./CountTiles"
import { COUNT_TYPES, getMeasuredCount } from "./countTypes"
import { InsightsSkeleton } from "./InsightsSkeleton"
import { useInsightsFormatters } from "./useInsightsFormatters"
import { getWeek } from "./weeks"
import { WeekStepper } from "./WeekStepper"

function hasMeasurements(insights: Insights): boolean {
  return COUNT_TYPES.some(
    ({ type }) => getMeasuredCount(insights, type) !== null,
  )
}

export function WeeklyInsights({
  onAddPet,
}: {
  onAddPet(): void
}): ReactElement {
  const { t } = useTranslation()
  const { formatPeriod, formatPeriodWithYear } = useInsightsFormatters()
  const isWide = useIsWideLayout()
  const nowMs = useNow(60_000)
  const stations = useStations().data ?? []
  const [chosenStationId, setChosenStationId] = useState<string | null>(null)
  const [weekOffset, setWeekOffset] = useState(0)
  // The chosen Station may have been removed.
  const station = stations.find(({ id }) => id === chosenStationId)
  const stationId = station?.id ?? null
  const week = getWeek(nowMs, getFirstWeekday(), weekOffset)
  const isCurrentYear = dayjs(week.start).isSame(nowMs, "year")
  const {
    data: insights,
    isPending,
    isLoadingError,
    error,
    refetch,
  } = useInsights(week.start, stationId)

  return (
    <>
      <View style={[styles.filters, isWide && styles.wideFilters]}>
        <StationFilterChip
          stations={stations}
          stationId={stationId}
          onChange={setChosenStationId}
        />
        <WeekStepper
          weekOffset={weekOffset}
          period={
            isCurrentYear ? formatPeriod(week) : formatPeriodWithYear(week)
          }
          onChange={setWeekOffset}
        />
      </View>
      {isPending && <InsightsSkeleton />}
      {isLoadingError && (
        <ErrorNotice
          title={t("insights.errorTitle")}
          error={error}
          onRetry={refetch}
        />
      )}
      {insights && !hasMeasurements(insights) && (
        <Notice
          icon="ear-off"
          title={t("insights.emptyTitle")}
          description={t("insights.emptyDescription")}
        />
      )}
      {insights && hasMeasurements(insights) && (
        <View style={[styles.column, isWide && styles.columns]}>
          <View style={isWide && styles.wideColumn}>
            <CalmScoreCard insights={insights} />
          </View>
          <View style={[styles.column, isWide && styles.wideColumn]}>
            <CountTiles insights={insights} />
            <BarkPeakCard insights={insights} />
            <ExportReportButton
              insights={insights}
              week={week}
              stations={station ? [station] : stations}
              onAddPet={onAddPet}
            />
            <Text variant="caption" color="onSurfaceVariant">
              {t("insights.method")}
            </Text>
          </View>
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  filters: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  wideFilters: { width: "50%", paddingEnd: SPACING.sm },
  columns: { flexDirection: "row" },
  column: { gap: SPACING.lg },
  wideColumn: { flex: 1 },
})
