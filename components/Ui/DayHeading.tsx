import { useFormatters } from "@/utils/i18n/useFormatters"
import { useNow } from "@/utils/useNow"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Text } from "./Text"

/** "Today", "Yesterday" or the date of the local day that contains `dayMs`. */
export function DayHeading({ dayMs }: { dayMs: number }): ReactElement {
  const { t } = useTranslation()
  const { formatDay } = useFormatters()
  const nowMs = useNow(60_000)
  const today = new Date(nowMs)
  const yesterday = new Date(
    today.getFullYear(),
    today.getMonth(),
    today.getDate() - 1,
  )
  const day = new Date(dayMs).toDateString()
  return (
    <Text role="heading" variant="label">
      {day === today.toDateString() ?
        t("common.today")
      : day === yesterday.toDateString() ?
        t("common.yesterday")
      : formatDay(dayMs, nowMs)}
    </Text>
  )
}
