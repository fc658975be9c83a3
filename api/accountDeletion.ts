import { eraseAccountFiles } from "@/services/eraseAccountFiles"
import { pairingActions, usePairedStation } from "@/stores/pairing"
import { getToken, tokenActions } from "@/stores/tokens"
import { useMutation, type UseMutationResult } from "@tanstack/react-query"
import { sendRequest } from "./client"
import { useStations } from "./stations"

/**
 * Deletes the account, then this device's data of it. The closing socket can unmount the
 * caller before the response arrives, so `onDeleted` does not depend on a mounted component.
 */
export function useDeleteAccount(
  accountId: string,
  onDeleted: () => void,
): UseMutationResult<void, Error, void> {
  const pairedStationId = usePairedStation()?.id
  const isOwnStation = useStations().data?.some(
    ({ id }) => id === pairedStationId,
  )
  return useMutation({
    mutationFn: async () => {
      const ownerToken = getToken("owner")
      const stationToken = isOwnStation ? getToken("station") : null
      await sendRequest("owner", { method: "DELETE", url: "/account" })
      if (ownerToken !== null) tokenActions.discardToken("owner", ownerToken)
      if (stationToken !== null) pairingActions.erasePairing(stationToken)
      await eraseAccountFiles(accountId)
    },
    onSuccess: onDeleted,
  })
}
