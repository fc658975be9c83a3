import type { Species } from "@/api/schema"
import { normalizeSearchText } from "@/utils/searchText"
import type { TFunction } from "i18next"
import { BREEDS, type Breed } from "./breeds"

/** The translated name and the English one, which the id spells. */
function listSearchNames(breed: Breed, t: TFunction): string[] {
  return [t(breed.nameKey), breed.id].map(normalizeSearchText)
}

/** Returns the breeds whose name has every word of `query`, with those that start with it first. */
export function searchBreeds(
  species: Species,
  query: string,
  t: TFunction,
): Breed[] {
  const searchText = normalizeSearchText(query)
  if (searchText === "") return []
  const words = query.split(/\s+/).map(normalizeSearchText)
  const matches = BREEDS[species].filter((breed) =>
    listSearchNames(breed, t).some((name) =>
      words.every((word) => name.includes(word)),
    ),
  )
  const prefixMatches = matches.filter((breed) =>
    listSearchNames(breed, t).some((name) => name.startsWith(searchText)),
  )
  return [...new Set([...prefixMatches, ...matches])]
}

export function findBreedByName(
  species: Species,
  name: string,
  t: TFunction,
): Breed | undefined {
  const searchText = normalizeSearchText(name)
  return BREEDS[species].find((breed) =>
    listSearchNames(breed, t).includes(searchText),
  )
}
