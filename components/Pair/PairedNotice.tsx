import type { Station } from "@/api/schema"
import { RemovableStationRow } from "@/components/Station/RemovableStationRow"
import { Button } from "@/components/Ui/Button"
import { Notice } from "@/components/Ui/Notice"
import { Section } from "@/components/Ui/Section"
import { playSuccessHaptic } from "@/utils/haptics"
import { useAnnouncement } from "@/utils/useAnnouncement"
import { useEffect, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function PairedNotice({
  station,
  onDone,
}: {
  station: Station
  onDone(): void
}): ReactElement {
  const { t } = useTranslation()
  useAnnouncement(t("pair.pairedTitle"))
  useEffect(() => playSuccessHaptic(), [])
  return (
    <Notice
      icon="check"
      tone="success"
      title={t("pair.pairedTitle")}
      description={
        station.status === "online" ?
          t("pair.pairedReady")
        : t("pair.pairedSetUp")
      }
    >
      <Section footer={t("pair.pairedWarning")}>
        <RemovableStationRow station={station} />
      </Section>
      <Button label={t("common.done")} onPress={onDone} />
    </Notice>
  )
}
