import { useIsWithinPeriod } from "@/utils/useIsWithinPeriod"
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from "@tanstack/react-query"
import { useEffect } from "react"
import { sendRequest } from "./client"
import type {
  Location,
  OutdoorSafety,
  Pet,
  SafetyHour,
  Station,
} from "./schema"
import { cacheStation } from "./stations"

export const OUTDOOR_SAFETY_KEY = ["outdoorSafety"]

interface TimedSafety {
  hours: SafetyHour[]
  requestedAtMs: number
  expiresAtMs: number
}

export type SafetyState =
  | { status: "loading" }
  | { status: "unavailable"; retry(): void }
  | { status: "current"; currentHour: SafetyHour; hours: SafetyHour[] }

/** The expiry counts from the request, so neither latency nor a wrong device clock extends it. */
async function fetchSafety(petId: string): Promise<TimedSafety> {
  const requestedAtMs = Date.now()
  const { hours, expiresInSec } = await sendRequest<OutdoorSafety>("owner", {
    url: `/pets/${petId}/outdoor-safety`,
  })
  return {
    hours,
    requestedAtMs,
    expiresAtMs: requestedAtMs + expiresInSec * 1000,
  }
}

/** Never returns hours of which the first has ended, or which were judged for other traits or another location. */
export function useOutdoorSafety(pet: Pet, location: Location): SafetyState {
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: [
      ...OUTDOOR_SAFETY_KEY,
      pet.id,
      pet.size,
      pet.brachycephalic,
      location,
    ],
    queryFn: () => fetchSafety(pet.id),
    gcTime: 0,
    meta: { isTransient: true },
  })
  const isCurrent = useIsWithinPeriod(
    data?.requestedAtMs ?? 0,
    data?.expiresAtMs ?? 0,
  )

  useEffect(() => {
    if (data && !isCurrent) void refetch()
  }, [data, isCurrent, refetch])

  if (isError && !isFetching)
    return { status: "unavailable", retry: () => void refetch() }
  const currentHour = data?.hours[0]
  if (!currentHour || !isCurrent || isError) return { status: "loading" }
  return { status: "current", currentHour, hours: data.hours }
}

/** Null removes the location. */
export function useSetStationLocation(
  stationId: string,
): UseMutationResult<Station, Error, Location | null> {
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: (location) =>
      sendRequest<Station>("owner", {
        method: location ? "PUT" : "DELETE",
        url: `/stations/${stationId}/location`,
        data: location ?? undefined,
      }),
    onSuccess: (station) => cacheStation(queryClient, station),
  })
}
