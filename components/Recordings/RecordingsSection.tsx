import { useAccount } from "@/api/account"
import { refetchRecordings, useSavedClips } from "@/api/recordings"
import type { Clip } from "@/api/schema"
import { useStations } from "@/api/stations"
import { PremiumNotice } from "@/components/Premium/PremiumNotice"
import { listStationOptions } from "@/components/Station/stationOptions"
import { Button } from "@/components/Ui/Button"
import { ErrorNotice } from "@/components/Ui/ErrorNotice"
import { Notice } from "@/components/Ui/Notice"
import { PickerChip } from "@/components/Ui/PickerChip"
import { ButtonRow } from "@/components/Ui/Row"
import { useScreenContentStyle } from "@/components/Ui/Screen"
import { Section } from "@/components/Ui/Section"
import { Skeleton } from "@/components/Ui/Skeleton"
import { useRefreshControl } from "@/components/Ui/useRefreshControl"
import { ConnectionBanner } from "@/components/Viewer/ConnectionBanner"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { RADIUS } from "@/utils/theme"
import { useQueryClient } from "@tanstack/react-query"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet } from "react-native"
import { RecordingBrowser } from "./RecordingBrowser"
import { RecordingFaultBanner } from "./RecordingFaultBanner"

export interface RecordingTarget {
  stationId?: string
  eventTimeMs?: number
}

interface RecordingsSectionProps {
  /** A new object opens its Event again, even if the values are the same. */
  target: RecordingTarget
  onSelectStation(stationId: string): void
  onOpenClips(): void
  onClipSaved(clip: Clip): void
  onAddStation(): void
}

/** Returns a number that changes whenever `value` is another object. */
function useIdentityKey(value: object): number {
  const [state, setState] = useState({ value, key: 0 })
  if (state.value === value) return state.key
  setState({ value, key: state.key + 1 })
  return state.key + 1
}

export function RecordingsSection({
  target,
  onSelectStation,
  onOpenClips,
  onClipSaved,
  onAddStation,
}: RecordingsSectionProps): ReactElement {
  const { t } = useTranslation()
  const { formatNumber } = useFormatters()
  const queryClient = useQueryClient()
  const contentStyle = useScreenContentStyle("wide")
  const refreshControl = useRefreshControl(() => refetchRecordings(queryClient))
  const targetKey = useIdentityKey(target)
  const account = useAccount()
  const stations = useStations()
  // Chosen once, so that switching recording off does not switch to another Station.
  const [defaultStationId] = useState(
    stations.data?.find(({ recording }) => recording)?.id,
  )
  const stationId = target.stationId ?? defaultStationId
  // Removing a Station deletes its clips.
  const clipCount = (useSavedClips().data ?? []).filter((clip) =>
    stations.data?.some(({ id }) => id === clip.stationId),
  ).length

  const clipsRow = clipCount > 0 && (
    <Section>
      <ButtonRow
        icon="clapperboard"
        iconTone="primary"
        title={t("savedClips.title")}
        value={formatNumber(clipCount)}
        onPress={onOpenClips}
      />
    </Section>
  )

  function renderContent(): ReactElement {
    if (!account.data || !stations.data) {
      const error = account.error ?? stations.error
      if (!error) return <Skeleton style={styles.skeleton} />
      return (
        <ErrorNotice
          title={t("recordings.errorTitle")}
          error={error}
          onRetry={() =>
            void Promise.all([account.refetch(), stations.refetch()])
          }
        />
      )
    }
    if (!account.data.premium) {
      return (
        <>
          <PremiumNotice
            icon="film"
            title={t("recordings.locked.title")}
            description={t("recordings.locked.description")}
          />
          {clipsRow}
        </>
      )
    }
    const station =
      stations.data.find(({ id }) => id === stationId) ?? stations.data[0]
    if (!station) {
      return (
        <Notice
          icon="film"
          title={t("recordings.empty.title")}
          description={t("recordings.empty.noStation")}
        >
          <Button icon="plus" label={t("pair.title")} onPress={onAddStation} />
        </Notice>
      )
    }
    const opensEvent =
      station.id === target.stationId && Number.isFinite(target.eventTimeMs)
    return (
      <>
        <RecordingFaultBanner station={station} />
        <RecordingBrowser
          key={`${station.id}/${targetKey}`}
          station={station}
          initialEventTimeMs={opensEvent ? target.eventTimeMs : undefined}
          stationPicker={
            <PickerChip
              title={t("recordings.station")}
              options={listStationOptions(stations.data)}
              value={station.id}
              onChange={onSelectStation}
            />
          }
          footer={clipsRow}
          onClipSaved={onClipSaved}
        />
      </>
    )
  }

  return (
    <ScrollView
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
    >
      <ConnectionBanner />
      {renderContent()}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  skeleton: { height: 200, borderRadius: RADIUS.card },
})
