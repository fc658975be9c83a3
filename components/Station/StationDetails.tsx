import type { Station } from "@/api/schema"
import { useUpdateStation } from "@/api/stations"
import { StationLocationRow } from "@/components/Outdoor/StationLocationRow"
import { RecordingFaultBanner } from "@/components/Recordings/RecordingFaultBanner"
import { RecordingSwitchRow } from "@/components/Recordings/RecordingSwitchRow"
import { useOpenUpgrade } from "@/components/Premium/useOpenUpgrade"
import { Banner } from "@/components/Ui/Banner"
import { Card } from "@/components/Ui/Card"
import { ButtonRow, Row } from "@/components/Ui/Row"
import { Section } from "@/components/Ui/Section"
import { useSheet } from "@/components/Ui/Sheet"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { useNow } from "@/utils/useNow"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { CameraFacingRow } from "./CameraFacingRow"
import { DeleteStationSheet } from "./DeleteStationSheet"
import { MonitoringRow } from "./MonitoringRow"
import { MotionSensitivityRow } from "./MotionSensitivityRow"
import { PLATFORM_ICONS } from "./platformIcons"
import { RenameStationRow } from "./RenameStationRow"
import { StationPreview } from "./StationPreview"

export function StationDetails({
  station,
}: {
  station: Station
}): ReactElement {
  const { t } = useTranslation()
  const { formatRelativeTime } = useFormatters()
  const nowMs = useNow(30_000)
  const openUpgrade = useOpenUpgrade()
  const updateStation = useUpdateStation(station.id)
  const { open: openDeleteSheet, ...deleteSheet } = useSheet()

  return (
    <>
      <Card>
        <StationPreview station={station} />
      </Card>
      {station.locked && (
        <Banner
          tone="info"
          icon="lock"
          title={t("station.lockedDescription")}
          action={{ label: t("plan.upgrade"), onPress: openUpgrade }}
        />
      )}
      <RecordingFaultBanner station={station} />
      <Section>
        <MonitoringRow station={station} updateStation={updateStation} />
        <MotionSensitivityRow stations={[station]} />
        <RecordingSwitchRow station={station} />
      </Section>
      <Section>
        <RenameStationRow station={station} />
        <CameraFacingRow station={station} />
        <StationLocationRow station={station} />
        <Row
          icon={PLATFORM_ICONS[station.platform]}
          title={t("station.device")}
          value={station.deviceName}
        />
        {station.status === "offline" && station.lastHeartbeat !== null && (
          <Row
            icon="clock"
            title={t("station.lastSeen")}
            value={formatRelativeTime(Date.parse(station.lastHeartbeat), nowMs)}
          />
        )}
      </Section>
      <Section>
        <ButtonRow
          icon="trash-2"
          title={t("station.remove")}
          isDestructive
          onPress={openDeleteSheet}
        />
      </Section>
      <DeleteStationSheet station={station} {...deleteSheet} />
    </>
  )
}
