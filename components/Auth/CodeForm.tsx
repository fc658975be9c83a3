import { useErrorMessage } from "@/api/useErrorMessage"
import { Button } from "@/components/Ui/Button"
import { CodeField } from "@/components/Ui/CodeField"
import { CODE_LENGTH } from "@/utils/codes"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

interface CodeFormProps {
  label: string
  submitLabel: string
  initialCode?: string
  autoFocus?: boolean
  request: { isPending: boolean; error: Error | null; reset(): void }
  onSubmit(code: string): void
}

/** A six-digit code with its submit button. A refused code stays in the field. */
export function CodeForm({
  label,
  submitLabel,
  initialCode = "",
  autoFocus,
  request,
  onSubmit,
}: CodeFormProps): ReactElement {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  const [code, setCode] = useState(initialCode)
  const [isIncomplete, setIncomplete] = useState(false)

  function submitCode(submittedCode: string): void {
    if (submittedCode.length < CODE_LENGTH) setIncomplete(true)
    else if (!request.isPending) onSubmit(submittedCode)
  }

  const requestError =
    request.error ? getErrorMessage(request.error) : undefined
  return (
    <>
      <CodeField
        label={label}
        code={code}
        error={isIncomplete ? t("errors.incompleteCode") : requestError}
        autoFocus={autoFocus}
        onChange={(nextCode) => {
          setCode(nextCode)
          setIncomplete(false)
          if (request.error) request.reset()
        }}
        onSubmit={submitCode}
      />
      <Button
        label={submitLabel}
        onPress={() => submitCode(code)}
        isLoading={request.isPending}
      />
    </>
  )
}
