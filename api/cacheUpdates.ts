import type { QueryClient, QueryKey } from "@tanstack/react-query"

/**
 * Applies a partial change to the data of each query under `queryKey`. The change does not make
 * the rest of the data current, so a query that is invalidated or being fetched is fetched again.
 */
export function patchQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data, queryKey: QueryKey) => Data,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { fetchStatus, isInvalidated } = query.state
    const data = query.state.data as Data | undefined
    const patchedData = data && update(data, query.queryKey)
    if (fetchStatus === "idle" && !isInvalidated) {
      queryClient.setQueryData(query.queryKey, patchedData)
      continue
    }
    const filters = { queryKey: query.queryKey, exact: true }
    // A response that is in flight may predate the change and would overwrite it.
    void queryClient.cancelQueries(filters)
    // setQueryData would count as a successful fetch.
    query.setState({ data: patchedData })
    void queryClient.invalidateQueries(filters)
  }
}

/** Replaces all of a query's data. A response that is in flight may predate `data`, so it is discarded. */
export function replaceQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  data: Data,
): void {
  void queryClient.cancelQueries({ queryKey })
  queryClient.setQueryData<Data>(queryKey, data)
}

/** Returns `items` with `item` in place of the one that has its id, or else at the end. */
export function upsertById<Item extends { id: string }>(
  items: Item[],
  item: Item,
): Item[] {
  return items.some(({ id }) => id === item.id) ?
      items.map((other) => (other.id === item.id ? item : other))
    : [...items, item]
}
