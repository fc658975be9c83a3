import { useAccount } from "@/api/account"
import { useStations } from "@/api/stations"
import { AlertsSection } from "@/components/Alerts/AlertsSection"
import { TemperatureUnitRow } from "@/components/Outdoor/TemperatureUnitRow"
import { DataSaverRow } from "@/components/Settings/DataSaverRow"
import { PlanCard } from "@/components/Settings/PlanCard"
import { MotionSensitivityRow } from "@/components/Station/MotionSensitivityRow"
import { TabHeader } from "@/components/Ui/Header"
import { ButtonRow } from "@/components/Ui/Row"
import { Screen } from "@/components/Ui/Screen"
import { Section } from "@/components/Ui/Section"
import { Skeleton } from "@/components/Ui/Skeleton"
import { ConnectionBanner } from "@/components/Viewer/ConnectionBanner"
import { useLocale } from "@/utils/i18n/i18n"
import { LOCALE_NAMES } from "@/utils/i18n/locales"
import { RADIUS } from "@/utils/theme"
import { useQueryClient } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import type { ScreenProps } from "../navigation/routes"

export function SettingsScreen({
  navigation,
}: ScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation()
  const locale = useLocale()
  const queryClient = useQueryClient()
  const { data: account, isPending } = useAccount()
  const stations = useStations().data ?? []
  return (
    <Screen
      header={<TabHeader title={t("settings.title")} />}
      onRefresh={() => queryClient.refetchQueries({ type: "active" })}
    >
      <ConnectionBanner />
      {isPending && <Skeleton style={styles.planSkeleton} />}
      {account && <PlanCard account={account} />}
      <AlertsSection onOpenAll={() => navigation.navigate("Alerts")} />
      <Section title={t("settings.monitoring")}>
        <MotionSensitivityRow stations={stations} />
        <ButtonRow
          icon="calendar-clock"
          title={t("schedules.title")}
          onPress={() => navigation.navigate("Schedules")}
        />
      </Section>
      <Section title={t("settings.app")}>
        <ButtonRow
          icon="languages"
          title={t("language.title")}
          value={LOCALE_NAMES[locale]}
          onPress={() => navigation.navigate("Language")}
        />
        <DataSaverRow />
        <TemperatureUnitRow />
        <ButtonRow
          icon="video"
          title={t("stationPair.title")}
          onPress={() => navigation.navigate("StationPair")}
        />
      </Section>
      <Section>
        <ButtonRow
          icon="user-round"
          title={t("settings.account")}
          description={account?.email}
          onPress={() => navigation.navigate("Account")}
        />
        <ButtonRow
          icon="scroll-text"
          title={t("licenses.title")}
          onPress={() => navigation.navigate("Licenses")}
        />
      </Section>
    </Screen>
  )
}

const styles = StyleSheet.create({
  planSkeleton: { height: 166, borderRadius: RADIUS.card },
})
