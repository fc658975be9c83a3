import { listClips, type ComfortClip } from "@/stores/comfortClips"
import { listSnapshots, type Snapshot } from "@/stores/snapshots"
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useAccount } from "./account"
import { ApiError } from "./errors"

const LIBRARY_KEY = "library"

/** The files are the source of truth, so these queries are never stored or considered fresh. */
function useLibraryQuery<Item>(
  name: string,
  listItems: (accountId: string) => Promise<Item[]>,
): UseQueryResult<Item[]> {
  const accountId = useAccount().data?.id
  return useQuery({
    queryKey: [LIBRARY_KEY, name, accountId],
    queryFn: accountId === undefined ? skipToken : () => listItems(accountId),
    staleTime: 0,
    meta: { isTransient: true },
  })
}

export function useSnapshots(): UseQueryResult<Snapshot[]> {
  return useLibraryQuery("snapshots", listSnapshots)
}

export function useComfortClips(): UseQueryResult<ComfortClip[]> {
  return useLibraryQuery("clips", listClips)
}

/** Changes the signed-in account's files on this device, then lists them again. */
export function useLibraryMutation<Variables = void, Result = void>(
  changeFiles: (accountId: string, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient()
  const accountId = useAccount().data?.id
  return useMutation({
    mutationFn: async (variables) => {
      if (accountId === undefined) throw new ApiError("unreachable")
      return changeFiles(accountId, variables)
    },
    onSuccess: () =>
      void queryClient.invalidateQueries({ queryKey: [LIBRARY_KEY] }),
  })
}
