import { useRequestCode } from "@/api/auth"
import { Button } from "@/components/Ui/Button"
import { showToast, useErrorToast } from "@/components/Ui/Toast"
import type { SentCode } from "@/stores/signIn"
import { useFormatters } from "@/utils/i18n/useFormatters"
import { useNow } from "@/utils/useNow"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function ResendButton({
  sentCode,
  onResent,
}: {
  sentCode: SentCode
  onResent(): void
}): ReactElement {
  const { t } = useTranslation()
  const { formatTimer } = useFormatters()
  const showErrorToast = useErrorToast()
  const requestCode = useRequestCode()
  const remainingMs = sentCode.resendAtMs - useNow(500)

  function resendCode(): void {
    requestCode.mutate(sentCode.email, {
      onSuccess: () => {
        showToast({
          tone: "success",
          icon: "mail-check",
          title: t("verify.resent"),
        })
        onResent()
      },
      onError: showErrorToast,
    })
  }

  return (
    <Button
      variant="text"
      label={
        remainingMs > 0 ?
          t("verify.resendIn", { time: formatTimer(remainingMs) })
        : t("verify.resend")
      }
      isDisabled={remainingMs > 0}
      isLoading={requestCode.isPending}
      onPress={resendCode}
    />
  )
}
