import { useRequestCode } from "@/api/auth"
import { useErrorMessage } from "@/api/useErrorMessage"
import { Button } from "@/components/Ui/Button"
import { TextField } from "@/components/Ui/TextField"
import { useSentCode } from "@/stores/signIn"
import { emailFormSchema } from "@/utils/formSchemas"
import { yupResolver } from "@hookform/resolvers/yup"
import type { ReactElement } from "react"
import { useController, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

export function EmailForm({
  onCodeSent,
}: {
  onCodeSent(): void
}): ReactElement {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  const requestCode = useRequestCode()
  const sentCode = useSentCode()
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(emailFormSchema),
    defaultValues: { email: "" },
  })
  const { field, fieldState } = useController({ control, name: "email" })

  function sendCode({ email }: { email: string }): void {
    // After going back from the code screen, the code that was just sent is still valid.
    if (sentCode?.email === email && Date.now() < sentCode.resendAtMs) {
      return onCodeSent()
    }
    requestCode.mutate(email, { onSuccess: onCodeSent })
  }

  const submitForm = (): void => void handleSubmit(sendCode)()
  const requestError =
    requestCode.error ? getErrorMessage(requestCode.error) : undefined
  return (
    <>
      <TextField
        label={t("signIn.emailLabel")}
        placeholder={t("signIn.emailPlaceholder")}
        value={field.value}
        onChangeText={(text) => {
          field.onChange(text)
          if (requestCode.isError) requestCode.reset()
        }}
        onSubmitEditing={submitForm}
        error={fieldState.error ? t("errors.invalidEmail") : requestError}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button
        label={t("signIn.sendCode")}
        onPress={submitForm}
        isLoading={requestCode.isPending}
      />
    </>
  )
}
