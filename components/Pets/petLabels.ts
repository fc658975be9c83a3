import type { Pet, PetSize, Species } from "@/api/schema"
import type { ParseKeys, TFunction } from "i18next"
import { getBreed } from "./breeds"

export const SPECIES_LABEL_KEYS = {
  dog: "pets.dog",
  cat: "pets.cat",
} as const satisfies Record<Species, ParseKeys>

export const SIZE_LABEL_KEYS = {
  small: "pets.small",
  medium: "pets.medium",
  large: "pets.large",
} as const satisfies Record<PetSize, ParseKeys>

/** Returns a known breed in the active language, and any other as it was typed. */
export function getBreedName(pet: Pet, t: TFunction): string | null {
  const breed = getBreed(pet.species, pet.breedId)
  return breed ? t(breed.nameKey) : pet.breed
}

/** Returns the breed or species, the size, and whether the pet is flat-faced. */
export function listPetTraits(pet: Pet, t: TFunction): string[] {
  return [
    getBreedName(pet, t) ?? t(SPECIES_LABEL_KEYS[pet.species]),
    t(SIZE_LABEL_KEYS[pet.size]),
    ...(pet.brachycephalic ? [t("pets.flatFaced")] : []),
  ]
}
