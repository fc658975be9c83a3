import { useMonitoringSummary } from "@/api/events"
import type { MonitoringSummary } from "@/api/schema"
import { useStation } from "@/api/stations"
import { Card } from "@/components/Ui/Card"
import { Text } from "@/components/Ui/Text"
import { useIsDisconnected } from "@/components/Viewer/viewerContext"
import { useFormatDuration } from "@/utils/i18n/useFormatDuration"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { SPACING } from "@/utils/theme"
import { useNow } from "@/utils/useNow"
import { useIsFocused } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View, type ViewStyle } from "react-native"
import { NoiseChart } from "./NoiseChart"

/** A shorter period has nothing to summarize. */
const MIN_MONITORED_SEC = 60

function useHeadline(): (summary: MonitoringSummary) => string {
  const { t } = useTranslation()
  const formatDuration = useFormatDuration()
  const { formatPercent } = useFormatters()
  return ({ outcome, ongoing, settledAfterSec, quietSec, monitoredSec }) => {
    const quietShare = t("summary.quietShare", {
      percent: formatPercent(Math.floor((100 * quietSec) / monitoredSec)),
    })
    switch (outcome) {
      case "calm_from_start":
        // The outcome covers only the first minutes, and the text reads as the whole period.
        return quietSec === monitoredSec ?
            t("summary.calmFromStart")
          : quietShare
      case "settled":
        return t("summary.settled", {
          duration: formatDuration(settledAfterSec ?? 0),
        })
      case "not_settled":
        return ongoing ? t("summary.notSettledYet") : t("summary.notSettled")
      case "unknown":
        return quietShare
    }
  }
}

/** The latest monitoring period of `stationId`, or of any Station. Renders nothing without one. */
export function SummaryCard({
  stationId,
  style,
}: {
  stationId: string | null
  style?: ViewStyle
}): ReactElement | null {
  const { t } = useTranslation()
  const { formatDateTime } = useFormatters()
  const formatDuration = useFormatDuration()
  const getHeadline = useHeadline()
  const nowMs = useNow(60_000)
  const isDisconnected = useIsDisconnected()
  const { data: summary } = useMonitoringSummary(stationId, useIsFocused())
  const station = useStation(summary?.stationId ?? "")
  if (!summary || !station || summary.monitoredSec < MIN_MONITORED_SEC)
    return null

  const period = {
    name: station.name,
    start: formatDateTime(Date.parse(summary.startedAt), nowMs),
    end: formatDateTime(Date.parse(summary.endedAt), nowMs),
  }
  return (
    <Card style={[styles.card, style]}>
      <View>
        <Text variant="caption" color="onSurfaceVariant">
          {summary.ongoing && !isDisconnected ?
            t("summary.ongoingPeriod", period)
          : t("summary.period", period)}
        </Text>
        <Text role="heading" variant="heading">
          {getHeadline(summary)}
        </Text>
      </View>
      <NoiseChart noiseRatios={summary.noiseRatios} />
      <Text variant="caption" color="onSurfaceVariant">
        {t("summary.quietTime", {
          quiet: formatDuration(summary.quietSec),
          monitored: formatDuration(summary.monitoredSec),
        })}
      </Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
})
