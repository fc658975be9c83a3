import type { Species } from "@/api/schema"
import { ChoiceChip, ChoiceChips } from "@/components/Ui/ChoiceChip"
import { TextField } from "@/components/Ui/TextField"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { findBreedByName, searchBreeds } from "./breedSearch"

const MAX_SUGGESTION_COUNT = 6

interface BreedFieldProps {
  species: Species
  value: string
  onChange(value: string): void
  error?: string
}

/** A text field that suggests known breeds until it names one. */
export function BreedField({
  species,
  value,
  onChange,
  error,
}: BreedFieldProps): ReactElement {
  const { t } = useTranslation()
  const suggestions =
    findBreedByName(species, value, t) ?
      []
    : searchBreeds(species, value, t).slice(0, MAX_SUGGESTION_COUNT)
  return (
    <>
      <TextField
        label={t("pets.breed")}
        placeholder={t("pets.breedPlaceholder")}
        value={value}
        onChangeText={onChange}
        error={error}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {suggestions.length > 0 && (
        <ChoiceChips>
          {suggestions.map(({ id, nameKey }) => (
            <ChoiceChip
              key={id}
              label={t(nameKey)}
              isSelected={false}
              onPress={() => onChange(t(nameKey))}
            />
          ))}
        </ChoiceChips>
      )}
    </>
  )
}
