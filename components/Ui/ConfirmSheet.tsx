import { useErrorMessage } from "@/api/useErrorMessage"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "./Button"
import { FieldError } from "./FieldError"
import { Sheet, type SheetVisibility } from "./Sheet"

interface ConfirmSheetProps extends SheetVisibility {
  title: string
  /** Names what will be lost. */
  description: string
  confirmLabel: string
  onConfirm(): void
  isPending?: boolean
  error?: Error | null
}

export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  isPending,
  error,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  return (
    <Sheet {...sheetProps}>
      {error && <FieldError message={getErrorMessage(error)} />}
      <Button
        variant="destructive"
        label={confirmLabel}
        onPress={onConfirm}
        isLoading={isPending}
      />
      <Button
        variant="secondary"
        label={t("common.cancel")}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  )
}
