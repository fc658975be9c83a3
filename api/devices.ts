import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query"
import { deleteResource, sendRequest } from "./client"
import type { SignedInDevice } from "./schema"

const DEVICES_KEY = ["devices"]

/** No socket message updates the list, so each screen that shows it fetches it again. */
export function useSignedInDevices(): UseQueryResult<SignedInDevice[]> {
  return useQuery({
    queryKey: DEVICES_KEY,
    queryFn: () =>
      sendRequest<SignedInDevice[]>("owner", { url: "/account/devices" }),
    staleTime: 0,
  })
}

export function useSignOutDevice(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: (deviceId) => deleteResource(`/account/devices/${deviceId}`),
    onSuccess: (_, deviceId) =>
      queryClient.setQueryData<SignedInDevice[]>(DEVICES_KEY, (devices) =>
        devices?.filter(({ id }) => id !== deviceId),
      ),
  })
}
