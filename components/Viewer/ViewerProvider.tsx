import { cacheAccount, cacheTalkback } from "@/api/account"
import { cacheAlertSettings } from "@/api/alerts"
import { cacheEvent, invalidateSummaries, keepFirstPage } from "@/api/events"
import { cachePicture } from "@/api/pictures"
import { cacheCatalog } from "@/api/plans"
import { createQueryClient } from "@/api/queryClient"
import { cacheSegment, cacheTimelineEvent } from "@/api/recordings"
import type { ServerMessage } from "@/api/schema"
import {
  createSocket,
  createStreamingDependencies,
  runSocket,
} from "@/api/socket"
import { cacheStation, evictStation } from "@/api/stations"
import { eraseAccountFiles } from "@/services/eraseAccountFiles"
import { createTokenStorage } from "@/stores/tokens"
import { ViewerClient } from "@/streaming/viewer/ViewerClient"
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister"
import type { QueryClient } from "@tanstack/react-query"
import {
  PersistQueryClientProvider,
  type PersistQueryClientOptions,
} from "@tanstack/react-query-persist-client"
import { useEffect, useState, type ReactElement, type ReactNode } from "react"
import { ViewerContext, type Viewer } from "./viewerContext"
import { ViewerSync } from "./ViewerSync"

/** Change it when a cached response changes shape; the cache is then fetched again. */
const CACHE_VERSION = "2"

interface AccountRuntime extends Viewer {
  queryClient: QueryClient
  persistOptions: Omit<PersistQueryClientOptions, "queryClient">
}

function applyMessage(queryClient: QueryClient, message: ServerMessage): void {
  if (message.type === "account") cacheAccount(queryClient, message.account)
  if (message.type === "account_deleted")
    void eraseAccountFiles(message.accountId)
  if (message.type === "catalog") cacheCatalog(queryClient, message.catalog)
  if (message.type === "station_status") {
    cacheStation(queryClient, message.station)
    invalidateSummaries(queryClient)
  }
  if (message.type === "event") {
    cacheEvent(queryClient, message.event)
    cacheTimelineEvent(queryClient, message.event)
  }
  if (message.type === "segment") cacheSegment(queryClient, message)
  if (message.type === "alert_settings")
    cacheAlertSettings(queryClient, message.settings)
  if (message.type === "station_removed")
    evictStation(queryClient, message.stationId)
  if (message.type === "talkback_allowance")
    cacheTalkback(queryClient, message.allowance)
}

function createAccountRuntime(token: string): AccountRuntime {
  const queryClient = createQueryClient()
  const socket = createSocket("owner", token)
  const client = new ViewerClient(createStreamingDependencies(socket))

  // Messages sent while the socket was down are lost, so everything is fetched again.
  socket.events.on("open", () => void queryClient.invalidateQueries())
  socket.events.on("message", (message) => applyMessage(queryClient, message))
  client.events.on("picture", ({ stationId, jpegBase64 }) =>
    cachePicture(queryClient, stationId, jpegBase64),
  )

  const persistOptions: AccountRuntime["persistOptions"] = {
    persister: createAsyncStoragePersister({
      storage: createTokenStorage("owner", token),
    }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    // The default would drop a query's data as soon as one refetch fails.
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && !meta?.isTransient,
      serializeData: keepFirstPage,
    },
  }
  return { queryClient, socket, client, persistOptions }
}

/** Holds the signed-in account's cache, socket and peer connections. Key it by `token`. */
export function ViewerProvider({
  token,
  children,
}: {
  token: string
  children: ReactNode
}): ReactElement {
  const [runtime] = useState(() => createAccountRuntime(token))

  useEffect(() => {
    const { socket, client } = runtime
    client.start()
    const stopSocket = runSocket(socket, () => client.handleNetworkChange())
    return () => {
      client.stop()
      stopSocket()
    }
  }, [runtime])

  return (
    <PersistQueryClientProvider
      client={runtime.queryClient}
      persistOptions={runtime.persistOptions}
    >
      <ViewerContext value={runtime}>
        <ViewerSync />
        {children}
      </ViewerContext>
    </PersistQueryClientProvider>
  )
}
