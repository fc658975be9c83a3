import { useAlertSettings } from "@/api/alerts"
import type { EventType } from "@/api/schema"
import { AlertDeliveryRow } from "@/components/Alerts/AlertDeliveryRow"
import { AlertPermissionBanner } from "@/components/Alerts/AlertPermissionBanner"
import { AlertToggleRow } from "@/components/Alerts/AlertToggleRow"
import { useAlertPermission } from "@/components/Alerts/useAlertPermission"
import { ErrorNotice } from "@/components/Ui/ErrorNotice"
import { StackHeader } from "@/components/Ui/Header"
import { Screen } from "@/components/Ui/Screen"
import { Section } from "@/components/Ui/Section"
import { ConnectionBanner } from "@/components/Viewer/ConnectionBanner"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

const DETECTED_TYPES: EventType[] = ["bark", "meow", "crash", "sound", "motion"]

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation()
  const { data: settings, error, refetch } = useAlertSettings()
  const { status } = useAlertPermission()
  return (
    <Screen
      header={<StackHeader title={t("alerts.title")} />}
      onRefresh={refetch}
    >
      {settings && <ConnectionBanner />}
      <AlertPermissionBanner />
      {status === "granted" && (
        <Section>
          <AlertDeliveryRow />
        </Section>
      )}
      {error && !settings ?
        <ErrorNotice
          title={t("alerts.errorTitle")}
          error={error}
          onRetry={() => void refetch()}
        />
      : <>
          <Section
            title={t("alerts.petSection")}
            footer={t("alerts.petFooter")}
          >
            {DETECTED_TYPES.map((eventType) => (
              <AlertToggleRow
                key={eventType}
                eventType={eventType}
                hasIconTile
              />
            ))}
          </Section>
          <Section
            title={t("alerts.stationSection")}
            footer={t("alerts.accountFooter")}
          >
            <AlertToggleRow
              eventType="offline"
              description={t("alerts.offlineDescription")}
              hasIconTile
            />
            <AlertToggleRow
              eventType="battery_low"
              description={t("alerts.batteryDescription")}
              hasIconTile
            />
          </Section>
        </>
      }
    </Screen>
  )
}
