import { useDeleteAccount } from "@/api/accountDeletion"
import type { Account } from "@/api/schema"
import { ConfirmSheet } from "@/components/Ui/ConfirmSheet"
import { ButtonRow } from "@/components/Ui/Row"
import { useSheet } from "@/components/Ui/Sheet"
import { showToast } from "@/components/Ui/Toast"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function DeleteAccountRow({
  account,
}: {
  account: Account
}): ReactElement {
  const { t } = useTranslation()
  const { open, ...sheet } = useSheet()
  const deleteAccount = useDeleteAccount(account.id, () =>
    showToast({ tone: "success", icon: "check", title: t("account.deleted") }),
  )
  const paragraphs = [
    t("account.deleteDescription"),
    account.subscriptionRenews && t("plan.subscriptionContinues"),
  ]
  return (
    <>
      <ButtonRow
        icon="trash-2"
        title={t("account.delete")}
        isDestructive
        onPress={() => {
          deleteAccount.reset()
          open()
        }}
      />
      <ConfirmSheet
        {...sheet}
        title={t("account.deleteTitle")}
        description={paragraphs.filter(Boolean).join("\n\n")}
        confirmLabel={t("account.deleteConfirm")}
        isPending={deleteAccount.isPending}
        error={deleteAccount.error}
        onConfirm={() => deleteAccount.mutate()}
      />
    </>
  )
}
