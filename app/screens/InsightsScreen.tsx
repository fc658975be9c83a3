import { useAccount } from "@/api/account"
import { INSIGHTS_KEY } from "@/api/insights"
import { InsightsSkeleton } from "@/components/Insights/InsightsSkeleton"
import { WeeklyInsights } from "@/components/Insights/WeeklyInsights"
import { PremiumNotice } from "@/components/Premium/PremiumNotice"
import { ErrorNotice } from "@/components/Ui/ErrorNotice"
import { StackHeader } from "@/components/Ui/Header"
import { Screen } from "@/components/Ui/Screen"
import { ConnectionBanner } from "@/components/Viewer/ConnectionBanner"
import { useIsWideLayout } from "@/utils/theme"
import { useQueryClient } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { ScreenProps } from "../navigation/routes"

export function InsightsScreen({
  navigation,
}: ScreenProps<"Insights">): ReactElement {
  const { t } = useTranslation()
  const isWide = useIsWideLayout()
  const queryClient = useQueryClient()
  const {
    data: account,
    isPending,
    isLoadingError,
    error,
    refetch,
  } = useAccount()
  return (
    <Screen
      width={isWide ? "wide" : "narrow"}
      header={<StackHeader title={t("insights.title")} />}
      onRefresh={() =>
        queryClient.invalidateQueries({ queryKey: INSIGHTS_KEY })
      }
    >
      {isPending && <InsightsSkeleton />}
      {isLoadingError && (
        <ErrorNotice
          title={t("insights.errorTitle")}
          error={error}
          onRetry={refetch}
        />
      )}
      {account && <ConnectionBanner />}
      {account?.premium && (
        <WeeklyInsights onAddPet={() => navigation.navigate("AddPet")} />
      )}
      {account && !account.premium && (
        <PremiumNotice
          icon="chart-spline"
          title={t("insights.lockedTitle")}
          description={t("insights.lockedDescription")}
        />
      )}
    </Screen>
  )
}
