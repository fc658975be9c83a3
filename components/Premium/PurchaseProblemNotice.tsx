import { Button } from "@/components/Ui/Button"
import { Notice } from "@/components/Ui/Notice"
import { useAnnouncement } from "@/utils/useAnnouncement"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { PURCHASE_PROBLEMS, type PurchaseProblem } from "./purchaseProblems"
import { RestoreButton } from "./RestoreButton"

interface PurchaseProblemNoticeProps {
  problem: PurchaseProblem
  onDismiss(): void
}

export function PurchaseProblemNotice({
  problem,
  onDismiss,
}: PurchaseProblemNoticeProps): ReactElement {
  const { t } = useTranslation()
  const { icon, titleKey, descriptionKey } = PURCHASE_PROBLEMS[problem]
  const canRestore = problem === "unconfirmed"
  useAnnouncement(t(titleKey))
  return (
    <Notice
      icon={icon}
      tone="warning"
      title={t(titleKey)}
      description={t(descriptionKey)}
    >
      {canRestore && <RestoreButton />}
      <Button
        variant={canRestore ? "secondary" : "primary"}
        label={t("purchase.backToPlans")}
        onPress={onDismiss}
      />
    </Notice>
  )
}
