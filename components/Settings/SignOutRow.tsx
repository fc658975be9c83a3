import { useSignOut } from "@/api/signOut"
import { ConfirmSheet } from "@/components/Ui/ConfirmSheet"
import { ButtonRow } from "@/components/Ui/Row"
import { useSheet } from "@/components/Ui/Sheet"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function SignOutRow(): ReactElement {
  const { t } = useTranslation()
  const { open, ...sheet } = useSheet()
  const signOut = useSignOut()
  return (
    <>
      <ButtonRow
        icon="log-out"
        title={t("settings.signOut")}
        isDestructive
        onPress={open}
      />
      <ConfirmSheet
        {...sheet}
        title={t("settings.signOutTitle")}
        description={t("settings.signOutDescription")}
        confirmLabel={t("settings.signOut")}
        isPending={signOut.isPending}
        onConfirm={() => signOut.mutate()}
      />
    </>
  )
}
