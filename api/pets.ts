import { createId } from "@/utils/ids"
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useState } from "react"
import { upsertById } from "./cacheUpdates"
import { deleteResource, sendRequest } from "./client"
import type { Pet, PetCreation, PetFields } from "./schema"

const PETS_KEY = ["pets"]

export function usePets(): UseQueryResult<Pet[]> {
  return useQuery({
    queryKey: PETS_KEY,
    queryFn: () => sendRequest<Pet[]>("owner", { url: "/pets" }),
  })
}

function useUpdateCachedPets(): (update: (pets: Pet[]) => Pet[]) => void {
  const queryClient = useQueryClient()
  return (update) => {
    queryClient.setQueryData<Pet[]>(PETS_KEY, (pets) => pets && update(pets))
    // Supersedes a response that is in flight, which may predate this change.
    void queryClient.invalidateQueries({ queryKey: PETS_KEY })
  }
}

/** Replaces the pet `petId`, or creates one without it. */
export function useSavePet(
  petId?: string,
): UseMutationResult<Pet, Error, PetFields> {
  const updateCachedPets = useUpdateCachedPets()
  // Every attempt sends this id, so a retry after a timeout creates no second pet.
  const [newPetId] = useState(createId)
  return useMutation({
    mutationFn: (fields) =>
      sendRequest<Pet>(
        "owner",
        petId === undefined ?
          {
            method: "POST",
            url: "/pets",
            data: { ...fields, id: newPetId } satisfies PetCreation,
          }
        : { method: "PUT", url: `/pets/${petId}`, data: fields },
      ),
    onSuccess: (pet) => updateCachedPets((pets) => upsertById(pets, pet)),
  })
}

export function useDeletePet(): UseMutationResult<void, Error, string> {
  const updateCachedPets = useUpdateCachedPets()
  return useMutation({
    mutationFn: (petId) => deleteResource(`/pets/${petId}`),
    onSuccess: (_, petId) =>
      updateCachedPets((pets) => pets.filter(({ id }) => id !== petId)),
  })
}
