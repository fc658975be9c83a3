import { skipToken, useQuery, type QueryClient } from "@tanstack/react-query"

/** A Station's latest still picture. It arrives peer to peer; the server never sees it. */
export interface StationPicture {
  uri: string
  takenAtMs: number
}

export function getPictureKey(stationId: string): string[] {
  return ["picture", stationId]
}

export function cachePicture(
  queryClient: QueryClient,
  stationId: string,
  jpegBase64: string,
): void {
  queryClient.setQueryData<StationPicture>(getPictureKey(stationId), {
    uri: `data:image/jpeg;base64,${jpegBase64}`,
    takenAtMs: Date.now(),
  })
}

export function useStationPicture(
  stationId: string,
): StationPicture | undefined {
  return useQuery<StationPicture>({
    queryKey: getPictureKey(stationId),
    queryFn: skipToken,
  }).data
}
