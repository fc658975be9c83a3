import { FakePeerConnection } from "@/test/fakes/FakePeerConnection"
import { createErrorMessage, createStation } from "@/test/fixtures"
import {
  advanceTime,
  answerOffer,
  client,
  connectAttempt,
  getLatestOffer,
  openConnectedSession,
  openSession,
  signalling,
  startVideo,
  STATION_ID,
} from "@/test/viewerClient"

const getConnectionCount = () => FakePeerConnection.instances.length

async function refuseAttempt() {
  await advanceTime()
  const { connectionId } = getLatestOffer()
  signalling.receiveMessage(
    createErrorMessage("peer_unavailable", { connectionId }),
  )
}

/** Refuses the current attempt, and returns the time until the next one starts. */
async function measureRetryDelayMs() {
  await refuseAttempt()
  const connectionCount = getConnectionCount()
  let delayMs = 0
  while (getConnectionCount() === connectionCount && delayMs < 60_000) {
    await advanceTime(250)
    delayMs += 250
  }
  return delayMs
}

describe("standby", () => {
  test("connects without a Session and without audio", async () => {
    client.holdStandby()
    const connection = await connectAttempt()
    expect(getLatestOffer().sessionId).toBeNull()
    expect(connection.getTransceiver("audio").direction).toBe("inactive")
    expect(signalling.getSentMessages("session_start")).toEqual([])
  })

  test.each([{ status: "offline" }, { locked: true }])(
    "skips a Station with %j",
    (overrides) => {
      client.setStations([createStation(overrides)])
      client.holdStandby()
      expect(getConnectionCount()).toBe(0)
    },
  )

  test("closes when it is released", async () => {
    const releaseStandby = client.holdStandby()
    const connection = await connectAttempt()
    releaseStandby()
    expect(connection.isClosed).toBe(true)
  })

  test("requests a picture and publishes it", async () => {
    const handlePicture = jest.fn()
    client.events.on("picture", handlePicture)
    client.holdStandby()
    const { channel } = await connectAttempt()
    channel.receiveMessage({ type: "picture", jpegBase64: "anBlZw==" })
    expect(channel.getSentMessages("picture_request")).toHaveLength(1)
    expect(handlePicture).toHaveBeenCalledWith(
      expect.objectContaining({
        stationId: STATION_ID,
        jpegBase64: "anBlZw==",
      }),
    )
  })

  test("carries a Session without a new connection", async () => {
    client.holdStandby()
    const connection = await connectAttempt()
    const session = openSession()
    await startVideo(connection)
    expect(connection.channel.getSentMessages("watch").at(-1)).toMatchObject({
      sessionId: session.sessionId,
    })
    expect(session.store.getState().status).toBe("connected")
    expect(getConnectionCount()).toBe(1)
  })

  test("is replaced when a Session gets no frame from it", async () => {
    client.holdStandby()
    await connectAttempt()
    openSession()
    await advanceTime(2000)
    expect(getConnectionCount()).toBe(2)
  })
})

describe("negotiation", () => {
  test("names the streams of an answer, which react-native-webrtc needs to render", async () => {
    const { connection } = await openConnectedSession()
    expect(connection.remoteDescription.sdp).toBe("a=msid:track-1 track-1")
  })

  test("drops signals for an old connection id", async () => {
    openSession()
    await advanceTime()
    const oldOffer = getLatestOffer()
    client.handleNetworkChange()
    await advanceTime()
    await answerOffer(oldOffer)
    signalling.receiveMessage({ ...oldOffer, type: "ice", candidate: {} })
    await advanceTime()
    expect(FakePeerConnection.getLatest()).toMatchObject({
      remoteDescription: null,
      remoteCandidates: [],
    })
  })

  test("starts no attempt until the socket opens", () => {
    signalling.isOpen = false
    openSession()
    expect(getConnectionCount()).toBe(0)
    signalling.open()
    expect(getConnectionCount()).toBe(1)
  })

  test("abandons an attempt that gets no answer", async () => {
    openSession()
    await advanceTime(5000)
    expect(FakePeerConnection.instances[0].isClosed).toBe(true)
  })

  test("keeps an answered attempt while it is connecting", async () => {
    openSession()
    await advanceTime()
    await answerOffer()
    await advanceTime(5000)
    expect(FakePeerConnection.instances[0].isClosed).toBe(false)
  })
})

describe("recovery", () => {
  let session
  let oldConnection

  beforeEach(async () => {
    ;({ session, connection: oldConnection } = await openConnectedSession())
    oldConnection.isVideoFlowing = false
    await advanceTime(2000)
  })

  test("keeps the old picture until the new connection decodes a frame", async () => {
    const newConnection = await connectAttempt()
    await advanceTime(500)
    expect(newConnection).not.toBe(oldConnection)
    expect(oldConnection.isClosed).toBe(false)
    expect(session.store.getState()).toMatchObject({
      status: "reconnecting",
      videoStream: oldConnection.remoteStreams.video,
    })
  })

  test("switches to the new connection at its first frame", async () => {
    const newConnection = await connectAttempt()
    await startVideo(newConnection)
    expect(oldConnection.isClosed).toBe(true)
    expect(session.store.getState()).toMatchObject({
      status: "connected",
      videoStream: newConnection.remoteStreams.video,
    })
  })

  test("discards the attempt when the old connection resumes", async () => {
    await startVideo(oldConnection)
    expect(FakePeerConnection.getLatest().isClosed).toBe(true)
    expect(session.store.getState().status).toBe("connected")
  })
})

test("does not replace the connection of a Station whose camera is unavailable", async () => {
  const { connection } = await openConnectedSession()
  connection.isVideoFlowing = false
  client.setStations([createStation({ status: "camera_unavailable" })])
  await advanceTime(20_000)
  expect(getConnectionCount()).toBe(1)
})

describe("backoff", () => {
  beforeEach(() => void openSession())

  test("grows to 15 s and continues", async () => {
    const delaysMs = []
    while (delaysMs.length < 6) delaysMs.push(await measureRetryDelayMs())
    expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 15_000, 15_000])
  })

  test.each([
    ["a network change", () => client.handleNetworkChange()],
    ["a return to the foreground", () => client.retryNow()],
    ["a new socket", () => signalling.open()],
    [
      "the Station's hello",
      () => signalling.receiveMessage({ type: "hello", peerId: STATION_ID }),
    ],
  ])("is skipped and reset by %s", async (_, triggerRetry) => {
    await measureRetryDelayMs()
    await measureRetryDelayMs()
    await refuseAttempt()
    const connectionCount = getConnectionCount()
    triggerRetry()
    expect(getConnectionCount()).toBe(connectionCount + 1)
    expect(await measureRetryDelayMs()).toBe(1000)
  })
})
