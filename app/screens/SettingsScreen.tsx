import { useAccount } from "@/api/account"
import { DataSaverRow } from "@/components/Settings/DataSaverRow"
import { PlanCard } from "@/components/Settings/PlanCard"
import { SignOutRow } from "@/components/Settings/SignOutRow"
import { TabHeader } from "@/components/Ui/Header"
import { ButtonRow, Row } from "@/components/Ui/Row"
import { Screen } from "@/components/Ui/Screen"
import { Section } from "@/components/Ui/Section"
import { Skeleton } from "@/components/Ui/Skeleton"
import { ConnectionBanner } from "@/components/Viewer/ConnectionBanner"
import { useLocale } from "@/utils/i18n/i18n"
import { LOCALE_NAMES } from "@/utils/i18n/locales"
import { RADIUS } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import type { ScreenProps } from "../navigation/routes"

export function SettingsScreen({
  navigation,
}: ScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation()
  const locale = useLocale()
  const { data: account, isPending, refetch } = useAccount()
  return (
    <Screen
      header={<TabHeader title={t("settings.title")} />}
      onRefresh={refetch}
    >
      <ConnectionBanner />
      {isPending && <Skeleton style={styles.planSkeleton} />}
      {account && <PlanCard account={account} />}
      <Section title={t("settings.thisDevice")}>
        <ButtonRow
          icon="languages"
          title={t("language.title")}
          value={LOCALE_NAMES[locale]}
          onPress={() => navigation.navigate("Language")}
        />
        <DataSaverRow />
        <ButtonRow
          icon="video"
          title={t("stationPair.title")}
          onPress={() => navigation.navigate("StationPair")}
        />
      </Section>
      <Section title={t("settings.account")}>
        {account && <Row icon="mail" title={account.email} />}
        <SignOutRow />
      </Section>
    </Screen>
  )
}

const styles = StyleSheet.create({
  planSkeleton: { height: 92, borderRadius: RADIUS.card },
})
