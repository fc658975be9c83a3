import type { Account } from "@/api/schema"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { useNow } from "@/utils/useNow"
import { useTranslation } from "react-i18next"

const PLAN_TITLE_KEYS = {
  free: "plan.free",
  premium: "plan.premium",
  founders: "plan.founders",
} as const

/** Names the account's plan, and says when it renews or ends. */
export function usePlanSummary(account: Account): {
  title: string
  captions: string[]
} {
  const { t } = useTranslation()
  const { formatDay } = useFormatters()
  const nowMs = useNow(60_000)
  const { plan, premiumUntil, subscriptionRenews, stationLimit } = account

  function getCaption(): string {
    if (premiumUntil) {
      const date = formatDay(Date.parse(premiumUntil), nowMs)
      return subscriptionRenews ?
          t("plan.renewsOn", { date })
        : t("plan.endsOn", { date })
    }
    if (subscriptionRenews) return t("plan.stillRenews")
    if (plan === "founders") return t("plan.foundersSummary")
    return t("plan.summary", { count: stationLimit })
  }

  return { title: t(PLAN_TITLE_KEYS[plan]), captions: [getCaption()] }
}
