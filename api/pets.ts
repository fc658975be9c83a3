import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query"
import { sendRequest } from "./client"
import type { Pet, PetFields } from "./schema"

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
  const route =
    petId === undefined ?
      { method: "POST", url: "/pets" }
    : { method: "PUT", url: `/pets/${petId}` }
  return useMutation({
    mutationFn: (data) => sendRequest<Pet>("owner", { ...route, data }),
    onSuccess: (pet) =>
      updateCachedPets((pets) =>
        pets.some(({ id }) => id === pet.id) ?
          pets.map((other) => (other.id === pet.id ? pet : other))
        : [...pets, pet],
      ),
  })
}

export function useDeletePet(): UseMutationResult<void, Error, string> {
  const updateCachedPets = useUpdateCachedPets()
  return useMutation({
    mutationFn: (petId) =>
      sendRequest("owner", { method: "DELETE", url: `/pets/${petId}` }),
    onSuccess: (_, petId) =>
      updateCachedPets((pets) => pets.filter(({ id }) => id !== petId)),
  })
}
