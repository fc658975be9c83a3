import { useBuyProduct, type PurchaseOutcome } from "@/api/purchases"
import type { Account, ProductId } from "@/api/schema"
import { StackHeader } from "@/components/Ui/Header"
import { Screen } from "@/components/Ui/Screen"
import { useErrorToast } from "@/components/Ui/Toast"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Paywall } from "./Paywall"
import { PurchaseProblemNotice } from "./PurchaseProblemNotice"
import type { PurchaseProblem } from "./purchaseProblems"
import { PurchaseSuccess } from "./PurchaseSuccess"

interface UpgradeFlowProps {
  account: Account
  onDone(): void
}

/** The offers, then the result of a purchase. */
export function UpgradeFlow({
  account,
  onDone,
}: UpgradeFlowProps): ReactElement {
  const { t } = useTranslation()
  const showErrorToast = useErrorToast()
  const purchase = useBuyProduct()
  const [problem, setProblem] = useState<PurchaseProblem | null>(null)
  // Success follows the account, so it also covers Restore, a grant and a lost response.
  const [initialPlan] = useState(account.plan)
  const isUpgraded = account.premium && account.plan !== initialPlan

  function showOutcome(outcome: PurchaseOutcome): void {
    if (outcome !== "success" && outcome !== "cancelled") setProblem(outcome)
  }

  function buyProduct(productId: ProductId): void {
    purchase.mutate(productId, {
      onSuccess: showOutcome,
      onError: showErrorToast,
    })
  }

  const header = <StackHeader title={t("paywall.title")} />
  if (isUpgraded) {
    return (
      <Screen header={header}>
        <PurchaseSuccess account={account} onDone={onDone} />
      </Screen>
    )
  }
  if (problem) {
    return (
      <Screen header={header}>
        <PurchaseProblemNotice
          problem={problem}
          onDismiss={() => setProblem(null)}
        />
      </Screen>
    )
  }
  return (
    <Paywall
      account={account}
      initialProductId={purchase.variables}
      wasCancelled={purchase.data === "cancelled"}
      isBuying={purchase.isPending}
      onBuy={buyProduct}
    />
  )
}
