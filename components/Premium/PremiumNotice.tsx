import { Button } from "@/components/Ui/Button"
import type { IconName } from "@/components/Ui/Icon"
import { Notice } from "@/components/Ui/Notice"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

interface PremiumNoticeProps {
  icon: IconName
  title: string
  /** What the feature gives. */
  description: string
  onUpgrade(): void
}

/** The locked state of a Premium screen. */
export function PremiumNotice({
  onUpgrade,
  ...notice
}: PremiumNoticeProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Notice {...notice}>
      <Button icon="sparkles" label={t("plan.upgrade")} onPress={onUpgrade} />
    </Notice>
  )
}
