import { useUnpairStation } from "@/api/pairing"
import type { Station } from "@/api/schema"
import { Button } from "@/components/Ui/Button"
import { ConfirmSheet } from "@/components/Ui/ConfirmSheet"
import { Notice } from "@/components/Ui/Notice"
import { useSheet } from "@/components/Ui/Sheet"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

interface PairedStationNoticeProps {
  token: string
  station: Station
  onStart(): void
}

/** Offers a device that is already paired to resume, or to give up its pairing. */
export function PairedStationNotice({
  token,
  station,
  onStart,
}: PairedStationNoticeProps): ReactElement {
  const { t } = useTranslation()
  const { open, ...sheet } = useSheet()
  const unpairStation = useUnpairStation(station.id, token)
  return (
    <Notice
      icon="video"
      title={station.name}
      description={t("stationPair.alreadyPaired")}
    >
      <Button icon="play" label={t("stationPair.resume")} onPress={onStart} />
      <Button variant="secondary" label={t("station.remove")} onPress={open} />
      <ConfirmSheet
        {...sheet}
        title={t("station.removeTitle", { name: station.name })}
        description={t("station.removeDescription")}
        confirmLabel={t("station.remove")}
        isPending={unpairStation.isPending}
        error={unpairStation.error}
        onConfirm={() => unpairStation.mutate()}
      />
    </Notice>
  )
}
