import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query"
import { replaceQueryData } from "./cacheUpdates"
import { sendRequest } from "./client"
import type { Account, AccountUpdate, TalkbackAllowance } from "./schema"

const ACCOUNT_KEY = ["account"]

export function useAccount(): UseQueryResult<Account> {
  return useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: () => sendRequest<Account>("owner", { url: "/account" }),
  })
}

export function cacheAccount(queryClient: QueryClient, account: Account): void {
  replaceQueryData(queryClient, ACCOUNT_KEY, account)
}

export function cacheTalkback(
  queryClient: QueryClient,
  update: Partial<TalkbackAllowance>,
): void {
  queryClient.setQueryData<Account>(
    ACCOUNT_KEY,
    (account) =>
      account && { ...account, talkback: { ...account.talkback, ...update } },
  )
}

export function useUpdateAccount(): UseMutationResult<
  Account,
  Error,
  AccountUpdate
> {
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: (data) =>
      sendRequest<Account>("owner", { method: "PATCH", url: "/account", data }),
    onSuccess: (account) => queryClient.setQueryData(ACCOUNT_KEY, account),
  })
}
