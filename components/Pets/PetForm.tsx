import { useSavePet } from "@/api/pets"
import type { Pet, Species, Station } from "@/api/schema"
import { useErrorMessage } from "@/api/useErrorMessage"
import { listStationOptions } from "@/components/Station/stationOptions"
import { Button } from "@/components/Ui/Button"
import { DiscardGuard } from "@/components/Ui/DiscardGuard"
import { FieldError } from "@/components/Ui/FieldError"
import { PickerRow } from "@/components/Ui/Picker"
import { Section } from "@/components/Ui/Section"
import { SwitchRow } from "@/components/Ui/SwitchRow"
import { TextField } from "@/components/Ui/TextField"
import { MAX_NAME_LENGTH } from "@/utils/formSchemas"
import { normalizeSearchText } from "@/utils/searchText"
import { yupResolver } from "@hookform/resolvers/yup"
import type { TFunction } from "i18next"
import { useEffect, useEffectEvent, useState, type ReactElement } from "react"
import {
  useController,
  useForm,
  useFormState,
  type DefaultValues,
} from "react-hook-form"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { BreedField } from "./BreedField"
import { findBreedByName } from "./breedSearch"
import { ChoiceField } from "./ChoiceField"
import { DeletePetRow } from "./DeletePetRow"
import { PetAvatar } from "./PetAvatar"
import {
  MAX_BREED_LENGTH,
  petFormSchema,
  type PetFormValues,
} from "./petFormSchema"
import { getBreedName, SIZE_LABEL_KEYS, SPECIES_LABEL_KEYS } from "./petLabels"
import { findPetStation } from "./petStations"

interface PetFormProps {
  /** Absent for a new pet. */
  pet?: Pet
  stations: Station[]
  onClose(): void
}

function createDefaultValues(
  pet: Pet | undefined,
  stations: Station[],
  t: TFunction,
): DefaultValues<PetFormValues> {
  return {
    name: pet?.name ?? "",
    species: pet?.species ?? "dog",
    breed: (pet && getBreedName(pet, t)) ?? "",
    // A guessed size could hide a heat warning, so a new pet has none.
    size: pet?.size,
    brachycephalic: pet?.brachycephalic ?? false,
    stationId: pet ? pet.stationId : (stations.at(0)?.id ?? null),
  }
}

export function PetForm({
  pet,
  stations,
  onClose,
}: PetFormProps): ReactElement {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  const savePet = useSavePet(pet?.id)
  const [isDeleted, setDeleted] = useState(false)
  const { control, handleSubmit } = useForm<PetFormValues>({
    resolver: yupResolver(petFormSchema),
    defaultValues: createDefaultValues(pet, stations, t),
  })
  const { errors, isDirty } = useFormState({ control })
  const name = useController({ control, name: "name" }).field
  const species = useController({ control, name: "species" }).field
  const breed = useController({ control, name: "breed" }).field
  const size = useController({ control, name: "size" }).field
  const brachycephalic = useController({
    control,
    name: "brachycephalic",
  }).field
  const stationId = useController({ control, name: "stationId" }).field
  const existingStationId =
    findPetStation({ stationId: stationId.value }, stations)?.id ?? null

  const isFinished = savePet.isSuccess || isDeleted
  const closeForm = useEffectEvent(onClose)
  useEffect(() => {
    if (isFinished) closeForm()
  }, [isFinished])

  function changeSpecies(value: Species): void {
    const isKnownBreed = findBreedByName(species.value, breed.value, t)
    if (isKnownBreed && value !== species.value) breed.onChange("")
    species.onChange(value)
  }

  function changeBreed(text: string): void {
    const knownBreed = findBreedByName(species.value, text, t)
    // Deleting the end of "Beagle mix" must not replace the traits that the owner chose.
    const hasNewText = !normalizeSearchText(breed.value).startsWith(
      normalizeSearchText(text),
    )
    if (knownBreed && hasNewText) {
      size.onChange(knownBreed.size)
      brachycephalic.onChange(knownBreed.brachycephalic)
    }
    breed.onChange(text)
  }

  function saveValues(values: PetFormValues): void {
    savePet.mutate({
      ...values,
      breed: values.breed || null,
      breedId: findBreedByName(values.species, values.breed, t)?.id ?? null,
      stationId: existingStationId,
    })
  }

  const nameError =
    name.value.trim() === "" ?
      t("errors.nameRequired")
    : t("errors.nameTooLong", { count: MAX_NAME_LENGTH })
  return (
    <>
      <View style={styles.avatar}>
        <PetAvatar species={species.value} size={76} />
      </View>
      <TextField
        label={t("pets.name")}
        value={name.value}
        onChangeText={name.onChange}
        error={errors.name && nameError}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
      />
      <ChoiceField
        label={t("pets.species")}
        labelKeys={SPECIES_LABEL_KEYS}
        value={species.value}
        onChange={changeSpecies}
      />
      <BreedField
        species={species.value}
        value={breed.value}
        onChange={changeBreed}
        error={
          errors.breed && t("errors.nameTooLong", { count: MAX_BREED_LENGTH })
        }
      />
      <ChoiceField
        label={t("pets.size")}
        labelKeys={SIZE_LABEL_KEYS}
        value={size.value}
        onChange={size.onChange}
        error={errors.size && t("pets.sizeRequired")}
      />
      <Section>
        <SwitchRow
          icon="wind"
          title={t("pets.flatFaced")}
          description={t("pets.flatFacedDescription")}
          isOn={brachycephalic.value}
          onChange={brachycephalic.onChange}
        />
        <PickerRow
          icon="video"
          title={t("events.station")}
          options={[
            ...listStationOptions(stations),
            { value: null, title: t("pets.noStation") },
          ]}
          value={existingStationId}
          onChange={stationId.onChange}
        />
      </Section>
      {savePet.error && <FieldError message={getErrorMessage(savePet.error)} />}
      <Button
        label={t("common.save")}
        onPress={() => void handleSubmit(saveValues)()}
        isLoading={savePet.isPending}
      />
      {pet && <DeletePetRow pet={pet} onDeleted={() => setDeleted(true)} />}
      <DiscardGuard hasChanges={isDirty && !isFinished} />
    </>
  )
}

const styles = StyleSheet.create({ avatar: { alignItems: "center" } })
