import { useErrorMessage } from "@/api/useErrorMessage"
import { MAX_NAME_LENGTH, nameFormSchema } from "@/utils/formSchemas"
import { yupResolver } from "@hookform/resolvers/yup"
import type { ReactElement, ReactNode } from "react"
import { useController, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { Button } from "./Button"
import { ChoiceChip, ChoiceChips } from "./ChoiceChip"
import { TextField } from "./TextField"

interface NameFormProps {
  label: string
  initialName: string
  suggestions?: string[]
  submitLabel: string
  request: { isPending: boolean; error: Error | null }
  onSubmit(name: string): void
  /** Shown between the field and the button. */
  children?: ReactNode
}

export function NameForm({
  label,
  initialName,
  suggestions = [],
  submitLabel,
  request,
  onSubmit,
  children,
}: NameFormProps): ReactElement {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(nameFormSchema),
    defaultValues: { name: initialName },
  })
  const { field, fieldState } = useController({ control, name: "name" })
  const submitForm = (): void =>
    void handleSubmit(({ name }) => onSubmit(name))()

  function getError(): string | undefined {
    if (fieldState.error) {
      return field.value.trim() === "" ?
          t("errors.nameRequired")
        : t("errors.nameTooLong", { count: MAX_NAME_LENGTH })
    }
    return request.error ? getErrorMessage(request.error) : undefined
  }

  return (
    <>
      <TextField
        label={label}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submitForm}
        error={getError()}
        autoComplete="off"
        enterKeyHint="done"
        selectTextOnFocus
      />
      {suggestions.length > 0 && (
        <ChoiceChips>
          {suggestions.map((name) => (
            <ChoiceChip
              key={name}
              label={name}
              isSelected={name === field.value}
              onPress={() => field.onChange(name)}
            />
          ))}
        </ChoiceChips>
      )}
      {children}
      <Button
        label={submitLabel}
        onPress={submitForm}
        isLoading={request.isPending}
      />
    </>
  )
}
