import { getPairedStation, pairingActions } from "@/stores/pairing"
import { describeDevice, getTimeZone } from "@/utils/device"
import { useMutation, type UseMutationResult } from "@tanstack/react-query"
import { sendRequest } from "./client"
import type {
  PairingCode,
  RedeemRequest,
  RedeemResponse,
  Station,
  StationUpdate,
} from "./schema"

export interface IssuedPairingCode extends PairingCode {
  /** On this device's clock, which may differ from the server's. */
  expiresAtMs: number
}

export async function issuePairingCode(): Promise<IssuedPairingCode> {
  const pairingCode = await sendRequest<PairingCode>("owner", {
    method: "POST",
    url: "/pairing-codes",
  })
  return {
    ...pairingCode,
    expiresAtMs: Date.now() + pairingCode.expiresInSec * 1000,
  }
}

/** Best effort: a code that could not be cancelled expires within 10 minutes. */
export function cancelPairingCode(pairingCodeId: string): void {
  sendRequest("owner", {
    method: "DELETE",
    url: `/pairing-codes/${pairingCodeId}`,
  }).catch(() => undefined)
}

export function useRedeemPairingCode(): UseMutationResult<
  RedeemResponse,
  Error,
  Pick<RedeemRequest, "code" | "name">
> {
  return useMutation({
    mutationFn: (request) =>
      sendRequest<RedeemResponse>("anonymous", {
        method: "POST",
        url: "/pairing-codes/redeem",
        data: { ...request, ...describeDevice() } satisfies RedeemRequest,
      }),
    onSuccess: ({ token, station }) =>
      pairingActions.storePairing(token, station),
  })
}

/** Updates this device's own Station, with its Station token. */
export function useUpdatePairedStation(
  stationId: string,
): UseMutationResult<Station, Error, StationUpdate> {
  return useMutation({
    mutationFn: (data) =>
      sendRequest<Station>("station", {
        method: "PATCH",
        url: `/stations/${stationId}`,
        data,
      }),
    onSuccess: pairingActions.updateStation,
  })
}

/** Best effort: it is repeated on every connection. The result arrives as `station_status`. */
export function reportTimeZone(): void {
  const station = getPairedStation()
  if (!station) return
  sendRequest("station", {
    method: "PATCH",
    url: `/stations/${station.id}`,
    data: { timeZone: getTimeZone() } satisfies StationUpdate,
  }).catch(() => undefined)
}

/** Deletes this device's own Station and erases the pairing. */
export function useUnpairStation(
  stationId: string,
  token: string,
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () =>
      sendRequest("station", {
        method: "DELETE",
        url: `/stations/${stationId}`,
      }),
    onSuccess: () => pairingActions.erasePairing(token),
  })
}
