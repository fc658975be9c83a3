import { useAccount } from "@/api/account"
import { useStations } from "@/api/stations"
import { PremiumNotice } from "@/components/Premium/PremiumNotice"
import { Button } from "@/components/Ui/Button"
import { ErrorNotice } from "@/components/Ui/ErrorNotice"
import { Notice } from "@/components/Ui/Notice"
import { Skeleton } from "@/components/Ui/Skeleton"
import { RADIUS } from "@/utils/theme"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

interface FleetNoticeProps {
  onUpgrade(): void
  onAddStation(): void
}

/** Explains why Fleet View has no tiles. */
export function FleetNotice({
  onUpgrade,
  onAddStation,
}: FleetNoticeProps): ReactElement {
  const { t } = useTranslation()
  const { data: stations, isPending, error, refetch } = useStations()
  const account = useAccount().data

  if (isPending) return <Skeleton style={styles.skeleton} />
  if (!stations) {
    return (
      <ErrorNotice
        title={t("home.errorTitle")}
        error={error}
        onRetry={refetch}
      />
    )
  }
  const isPremium = stations[0]?.premium ?? account?.premium
  const notice = { icon: "layout-grid", title: t("fleet.intro") } as const
  return isPremium ?
      <Notice {...notice} description={t("fleet.needsStations")}>
        <Button icon="plus" label={t("pair.title")} onPress={onAddStation} />
      </Notice>
    : <PremiumNotice
        {...notice}
        description={t("fleet.needsPremium")}
        onUpgrade={onUpgrade}
      />
}

const styles = StyleSheet.create({
  skeleton: { aspectRatio: 16 / 9, borderRadius: RADIUS.card },
})
