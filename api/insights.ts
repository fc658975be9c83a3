import { getTimeZone } from "@/utils/device"
import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { sendRequest } from "./client"
import type { Insights } from "./schema"

export const INSIGHTS_KEY = ["insights"]

/** `weekStart` is a YYYY-MM-DD date in the device's time zone. A null `stationId` means all Stations. */
export function useInsights(
  weekStart: string,
  stationId: string | null,
): UseQueryResult<Insights> {
  const params = { weekStart, stationId, timeZone: getTimeZone() }
  return useQuery({
    queryKey: [...INSIGHTS_KEY, params],
    queryFn: () => sendRequest<Insights>("owner", { url: "/insights", params }),
    // No socket message updates it.
    staleTime: 0,
    meta: { isTransient: true },
  })
}
