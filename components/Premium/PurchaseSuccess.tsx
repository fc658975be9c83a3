import type { Account } from "@/api/schema"
import { useStations } from "@/api/stations"
import { Hero } from "@/components/Illustrations/Hero"
import { RecordingSwitchRow } from "@/components/Recordings/RecordingSwitchRow"
import { Banner } from "@/components/Ui/Banner"
import { Button } from "@/components/Ui/Button"
import { Section } from "@/components/Ui/Section"
import { Spacer } from "@/components/Ui/Spacer"
import { Text } from "@/components/Ui/Text"
import { playSuccessHaptic } from "@/utils/haptics"
import { SPACING } from "@/utils/theme"
import { useAnnouncement } from "@/utils/useAnnouncement"
import { useEffect, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

interface PurchaseSuccessProps {
  account: Account
  onDone(): void
}

export function PurchaseSuccess({
  account,
  onDone,
}: PurchaseSuccessProps): ReactElement {
  const { t } = useTranslation()
  const stations = useStations().data ?? []
  const isFounder = account.plan === "founders"
  const title =
    isFounder ? t("purchase.foundersTitle") : t("purchase.premiumTitle")
  useAnnouncement(title)
  useEffect(() => playSuccessHaptic(), [])

  return (
    <>
      <Hero />
      <View style={styles.message}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="onSurfaceVariant" isCentered>
          {t("purchase.success")}
        </Text>
      </View>
      {isFounder && account.subscriptionRenews && (
        <Banner tone="warning" icon="repeat" title={t("plan.stillRenews")} />
      )}
      {stations.length > 0 && (
        <Section title={t("purchase.offerRecording")}>
          {stations.map((station) => (
            <RecordingSwitchRow
              key={station.id}
              station={station}
              title={station.name}
            />
          ))}
        </Section>
      )}
      <Spacer />
      <Button label={t("common.done")} onPress={onDone} />
    </>
  )
}

const styles = StyleSheet.create({ message: { gap: SPACING.sm } })
