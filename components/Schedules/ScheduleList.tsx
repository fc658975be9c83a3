import type { Schedule, Station } from "@/api/schema"
import { UpgradeButton } from "@/components/Premium/UpgradeButton"
import { Banner } from "@/components/Ui/Banner"
import { Button } from "@/components/Ui/Button"
import { Footnote } from "@/components/Ui/Footnote"
import { Notice } from "@/components/Ui/Notice"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StationSchedules } from "./StationSchedules"

interface ScheduleListProps {
  stations: Station[]
  onAdd(): void
  onEdit(schedule: Schedule): void
}

export function ScheduleList({
  stations,
  onAdd,
  onEdit,
}: ScheduleListProps): ReactElement {
  const { t } = useTranslation()
  const addButton = (
    <Button icon="plus" label={t("schedules.add")} onPress={onAdd} />
  )
  const sections = stations
    .filter(({ schedules }) => schedules.length > 0)
    .map((station) => (
      <StationSchedules key={station.id} station={station} onEdit={onEdit} />
    ))

  if (sections.length === 0) {
    return (
      <Notice
        icon="calendar-clock"
        title={t("schedules.intro")}
        description={t("schedules.description")}
      >
        {addButton}
      </Notice>
    )
  }
  if (!stations.some(({ premium }) => premium)) {
    return (
      <>
        <Banner tone="info" icon="lock" title={t("schedules.paused")} />
        {sections}
        <UpgradeButton />
      </>
    )
  }
  return (
    <>
      {sections}
      {addButton}
      <Footnote icon="info" text={t("schedules.manualToggle")} />
    </>
  )
}
