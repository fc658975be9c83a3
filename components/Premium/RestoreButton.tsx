import { useRestorePurchases, type RestoreOutcome } from "@/api/purchases"
import { Button, type ButtonProps } from "@/components/Ui/Button"
import { showToast, useErrorToast } from "@/components/Ui/Toast"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { PURCHASE_PROBLEMS } from "./purchaseProblems"

export function RestoreButton({
  variant,
}: Pick<ButtonProps, "variant">): ReactElement {
  const { t } = useTranslation()
  const showErrorToast = useErrorToast()
  const restore = useRestorePurchases()

  function showOutcome(outcome: RestoreOutcome): void {
    if (outcome === "success") {
      showToast({ tone: "success", icon: "check", title: t("plan.restored") })
    } else if (outcome === "refused") {
      showToast({ tone: "info", icon: "info", title: t("plan.notRestored") })
    } else {
      const { icon, titleKey, descriptionKey } = PURCHASE_PROBLEMS[outcome]
      showToast({
        tone: "warning",
        icon,
        title: t(titleKey),
        description: t(descriptionKey),
      })
    }
  }

  return (
    <Button
      variant={variant}
      label={t("plan.restore")}
      isLoading={restore.isPending}
      onPress={() =>
        restore.mutate(undefined, {
          onSuccess: showOutcome,
          onError: showErrorToast,
        })
      }
    />
  )
}
