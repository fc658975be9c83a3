import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query"
import { patchQueries, upsertById } from "./cacheUpdates"
import { deleteResource, sendRequest } from "./client"
import { invalidateEvents, invalidateSummaries } from "./events"
import { getPictureKey } from "./pictures"
import type { Station, StationUpdate } from "./schema"

export const STATIONS_KEY = ["stations"]

export function useStations(): UseQueryResult<Station[]> {
  return useQuery({
    queryKey: STATIONS_KEY,
    queryFn: () => sendRequest<Station[]>("owner", { url: "/stations" }),
  })
}

export function useStation(stationId: string): Station | undefined {
  return useStations().data?.find(({ id }) => id === stationId)
}

export function cacheStation(queryClient: QueryClient, station: Station): void {
  patchQueries<Station[]>(queryClient, STATIONS_KEY, (stations) =>
    upsertById(stations, station),
  )
}

export function evictStation(
  queryClient: QueryClient,
  stationId: string,
): void {
  patchQueries<Station[]>(queryClient, STATIONS_KEY, (stations) =>
    stations.filter(({ id }) => id !== stationId),
  )
  queryClient.removeQueries({ queryKey: getPictureKey(stationId) })
  invalidateEvents(queryClient)
  invalidateSummaries(queryClient)
}

async function updateStation(
  queryClient: QueryClient,
  stationId: string,
  data: StationUpdate,
): Promise<Station> {
  const station = await sendRequest<Station>("owner", {
    method: "PATCH",
    url: `/stations/${stationId}`,
    data,
  })
  cacheStation(queryClient, station)
  return station
}

export function useUpdateStation(
  stationId: string,
): UseMutationResult<Station, Error, StationUpdate> {
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: (data) => updateStation(queryClient, stationId, data),
  })
}

export function useUpdateStations(
  stationIds: string[],
): UseMutationResult<Station[], Error, StationUpdate> {
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: (data) =>
      Promise.all(stationIds.map((id) => updateStation(queryClient, id, data))),
  })
}

export function useDeleteStation(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: (stationId) => deleteResource(`/stations/${stationId}`),
    onSuccess: (_, stationId) => evictStation(queryClient, stationId),
  })
}
