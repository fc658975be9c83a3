import { ViewerClient } from "@/streaming/viewer/ViewerClient"
import { FakePeerConnection } from "./fakes/FakePeerConnection"
import { createFakeDependencies } from "./fakes/FakeSignalling"
import { createStation, NOW_MS } from "./fixtures"

export const STATION_ID = createStation().id

/** Replaced before each test of a file that imports this module. */
export let client: ViewerClient
export let signalling

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS })
  const dependencies = createFakeDependencies()
  signalling = dependencies.signalling
  client = new ViewerClient(dependencies)
  client.start()
  client.setStations([createStation()])
})

afterEach(() => client.stop())

export const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs)

export const getLatestOffer = () => signalling.getSentMessages("offer").at(-1)

export async function answerOffer({ connectionId } = getLatestOffer()) {
  signalling.receiveMessage({
    type: "answer",
    peerId: STATION_ID,
    connectionId,
    sdp: "a=msid:- track-1",
  })
  await advanceTime()
}

/** Answers the newest attempt and connects it, with no media. */
export async function connectAttempt() {
  await advanceTime()
  const connection = FakePeerConnection.getLatest()
  await answerOffer()
  connection.connect()
  await advanceTime()
  return connection
}

export async function startVideo(connection) {
  connection.isVideoFlowing = true
  await advanceTime(500)
}

export function openSession() {
  client.openSession(STATION_ID)
  return client.sessionStore.getState().get(STATION_ID)
}

export async function openConnectedSession() {
  const session = openSession()
  const connection = await connectAttempt()
  await startVideo(connection)
  return { session, connection }
}
