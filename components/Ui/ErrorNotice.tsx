import { useErrorMessage } from "@/api/useErrorMessage"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "./Button"
import { Notice } from "./Notice"

interface ErrorNoticeProps {
  title: string
  error: unknown
  onRetry(): void
}

export function ErrorNotice({
  title,
  error,
  onRetry,
}: ErrorNoticeProps): ReactElement {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  return (
    <Notice
      icon="cloud-off"
      tone="warning"
      title={title}
      description={getErrorMessage(error)}
    >
      <Button icon="refresh-cw" label={t("common.retry")} onPress={onRetry} />
    </Notice>
  )
}
