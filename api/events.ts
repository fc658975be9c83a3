import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query"
import { sendRequest } from "./client"
import type { Event, EventPage, EventType, MonitoringSummary } from "./schema"

const EVENTS_KEY = "events"
const SUMMARY_KEY = "monitoringSummary"
const TRANSIENT_GC_TIME_MS = 5 * 60_000
/** An ongoing period grows with no message to announce it. */
const ONGOING_SUMMARY_MAX_AGE_MS = 60_000

/** A null field does not filter. */
export interface EventFilter {
  stationId: string | null
  type: EventType | null
}

type EventPages = InfiniteData<EventPage>

export function useEvents(
  filter: EventFilter,
): UseInfiniteQueryResult<Event[]> {
  const isFiltered = filter.stationId !== null || filter.type !== null
  return useInfiniteQuery({
    queryKey: [EVENTS_KEY, filter],
    queryFn: ({ pageParam: cursor }) =>
      sendRequest<EventPage>("owner", {
        url: "/events",
        params: { ...filter, cursor },
      }),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: listEvents,
    ...(isFiltered && {
      gcTime: TRANSIENT_GC_TIME_MS,
      meta: { isTransient: true },
    }),
  })
}

function listEvents({ pages }: EventPages): Event[] {
  return pages.flatMap(({ events }) => events)
}

/** Limits what is stored on the device of a paged list. Returns other query data unchanged. */
export function keepFirstPage(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<EventPages>
  if (!pages || !pageParams) return data
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
}

/** The latest monitoring period of `stationId`, or of any Station. Null if there is none. */
export function useMonitoringSummary(
  stationId: string | null,
  isVisible: boolean,
): UseQueryResult<MonitoringSummary | null> {
  return useQuery({
    queryKey: [SUMMARY_KEY, stationId],
    queryFn: () =>
      sendRequest<MonitoringSummary | null>("owner", {
        url: "/monitoring-summary",
        params: { stationId },
      }),
    enabled: isVisible,
    refetchInterval: ({ state }) =>
      state.data?.ongoing ? ONGOING_SUMMARY_MAX_AGE_MS : false,
    meta: { isTransient: true },
  })
}

export function invalidateSummaries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: [SUMMARY_KEY] })
}

export function invalidateEvents(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: [EVENTS_KEY] })
}

/** Adds or updates `event` in every cached list whose filter it matches. */
export function cacheEvent(queryClient: QueryClient, event: Event): void {
  const queries = queryClient
    .getQueryCache()
    .findAll({ queryKey: [EVENTS_KEY] })
  for (const query of queries) {
    const { queryKey, state, promise } = query
    const { stationId, type } = queryKey[1] as EventFilter
    if ((stationId ?? event.stationId) !== event.stationId) continue
    if ((type ?? event.type) !== event.type) continue

    const updateList = (): void => {
      // A stale list can lack other Events, so it must stay stale.
      const { dataUpdatedAt, isInvalidated } = query.state
      queryClient.setQueryData<EventPages>(
        queryKey,
        (data) => data && { ...data, pages: upsertEvent(data.pages, event) },
        { updatedAt: dataUpdatedAt },
      )
      if (isInvalidated) query.invalidate()
    }
    updateList()
    // A response that is in flight may predate the Event and would overwrite it.
    if (state.fetchStatus === "fetching") promise?.then(updateList, updateList)
  }
}

const getTimeMs = ({ occurredAt }: Event): number => Date.parse(occurredAt)

/** An Event that is older than every loaded page is left for the page that will hold it. */
function upsertEvent(pages: EventPage[], event: Event): EventPage[] {
  const targetPage = pages.find(({ events, nextCursor }) => {
    const oldestEvent = events.at(-1)
    if (nextCursor === null || !oldestEvent) return true
    return getTimeMs(oldestEvent) <= getTimeMs(event)
  })
  return pages.map((page) => {
    if (page !== targetPage) return page
    const events = [event, ...page.events.filter(({ id }) => id !== event.id)]
    events.sort((left, right) => getTimeMs(right) - getTimeMs(left))
    return { ...page, events }
  })
}
