import { useAlertSettings } from "@/api/alerts"
import { ButtonRow } from "@/components/Ui/Row"
import { Section } from "@/components/Ui/Section"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { AlertToggleRow } from "./AlertToggleRow"

/** The two most used toggles, and the way to all of them. */
export function AlertsSection({
  onOpenAll,
}: {
  onOpenAll(): void
}): ReactElement {
  const { t } = useTranslation()
  const { data: settings, errorUpdateCount } = useAlertSettings()
  // Not `isError`: a row that mounts fetches again, which would clear it and loop.
  const hasToggles = settings !== undefined || errorUpdateCount === 0
  return (
    <Section title={t("alerts.title")}>
      {hasToggles && <AlertToggleRow eventType="bark" />}
      {hasToggles && <AlertToggleRow eventType="motion" />}
      <ButtonRow
        icon="bell"
        title={t("alerts.all")}
        value={
          settings &&
          t("alerts.enabledCount", { count: settings.enabledTypes.length })
        }
        onPress={onOpenAll}
      />
    </Section>
  )
}
