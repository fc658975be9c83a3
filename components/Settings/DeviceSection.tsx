import type { SignedInDevice } from "@/api/schema"
import { Banner } from "@/components/Ui/Banner"
import { Section } from "@/components/Ui/Section"
import { Skeleton } from "@/components/Ui/Skeleton"
import { RADIUS } from "@/utils/theme"
import type { UseQueryResult } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { DeviceRow } from "./DeviceRow"

export function DeviceSection({
  query: { data: devices, error, refetch },
}: {
  query: UseQueryResult<SignedInDevice[]>
}): ReactElement {
  const { t } = useTranslation()
  if (!devices && !error) return <Skeleton style={styles.skeleton} />
  return (
    <>
      {error && (
        <Banner
          tone="warning"
          icon="cloud-off"
          title={t("account.devicesError")}
          action={{ label: t("common.retry"), onPress: () => void refetch() }}
        />
      )}
      {devices && (
        <Section
          title={t("account.devices")}
          footer={t("account.devicesFooter")}
        >
          {devices.map((device) => (
            <DeviceRow key={device.id} device={device} />
          ))}
        </Section>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  skeleton: { height: 120, borderRadius: RADIUS.card },
})
