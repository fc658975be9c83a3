import { ChoiceChip, ChoiceChips } from "@/components/Ui/ChoiceChip"
import { FieldError } from "@/components/Ui/FieldError"
import { Text } from "@/components/Ui/Text"
import { SPACING } from "@/utils/theme"
import type { ParseKeys } from "i18next"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

interface ChoiceFieldProps<Value extends string> {
  label: string
  labelKeys: Record<Value, ParseKeys>
  value: Value | undefined
  onChange(value: Value): void
  error?: string
}

export function ChoiceField<Value extends string>({
  label,
  labelKeys,
  value,
  onChange,
  error,
}: ChoiceFieldProps<Value>): ReactElement {
  const { t } = useTranslation()
  const choices = Object.entries(labelKeys) as [Value, ParseKeys][]
  return (
    <View role="radiogroup" aria-label={label} style={styles.field}>
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      <ChoiceChips>
        {choices.map(([choice, labelKey]) => (
          <ChoiceChip
            key={choice}
            label={t(labelKey)}
            isSelected={choice === value}
            onPress={() => onChange(choice)}
          />
        ))}
      </ChoiceChips>
      {error !== undefined && <FieldError message={error} />}
    </View>
  )
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } })
