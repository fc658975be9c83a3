import { createDeferred } from "@/test/deferred"
import { createStation } from "@/test/fixtures"
import { QueryObserver } from "@tanstack/react-query"
import { cachePicture, getPictureKey } from "../pictures"
import { createQueryClient } from "../queryClient"
import { cacheStation, evictStation, STATIONS_KEY } from "../stations"

const kitchen = createStation()
const hallway = createStation({ id: "station-2", name: "Hallway" })

let queryClient

const getStations = () => queryClient.getQueryData(STATIONS_KEY)

beforeEach(() => {
  jest.useFakeTimers()
  queryClient = createQueryClient()
  queryClient.setQueryData(STATIONS_KEY, [kitchen])
})

test("appends a new Station", () => {
  cacheStation(queryClient, hallway)
  expect(getStations()).toEqual([kitchen, hallway])
})

test("updates a Station at its index", () => {
  cacheStation(queryClient, hallway)
  cacheStation(queryClient, { ...kitchen, status: "offline" })
  expect(getStations().map(({ status }) => status)).toEqual([
    "offline",
    "online",
  ])
})

test("evicts a Station together with its picture", () => {
  cachePicture(queryClient, kitchen.id, "anBlZw==")
  evictStation(queryClient, kitchen.id)
  expect(getStations()).toEqual([])
  expect(queryClient.getQueryData(getPictureKey(kitchen.id))).toBeUndefined()
})

test("does not let an older response overwrite a socket message", async () => {
  const olderResponse = createDeferred()
  const queryFn = jest
    .fn(async () => [kitchen, hallway])
    .mockReturnValueOnce(olderResponse.promise)
  const observer = new QueryObserver(queryClient, {
    queryKey: STATIONS_KEY,
    queryFn,
  })
  const unsubscribe = observer.subscribe(() => undefined)
  void observer.refetch()
  cacheStation(queryClient, hallway)
  olderResponse.resolve([kitchen])
  await jest.advanceTimersByTimeAsync(100)
  unsubscribe()
  expect(getStations()).toEqual([kitchen, hallway])
})

test("reports no error when a socket message supersedes a request", async () => {
  const observer = new QueryObserver(queryClient, {
    queryKey: STATIONS_KEY,
    queryFn: () => createDeferred().promise,
  })
  const unsubscribe = observer.subscribe(() => undefined)
  void observer.refetch()
  cacheStation(queryClient, hallway)
  await jest.advanceTimersByTimeAsync(100)
  expect(observer.getCurrentResult().error).toBeNull()
  unsubscribe()
})
