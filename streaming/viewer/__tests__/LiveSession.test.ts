import { FakePeerConnection } from "@/test/fakes/FakePeerConnection"
import { createErrorMessage, createStation } from "@/test/fixtures"
import {
  advanceTime,
  client,
  connectAttempt,
  openConnectedSession,
  openSession,
  signalling,
  STATION_ID,
} from "@/test/viewerClient"

let session
let connection

const getState = () => session.store.getState()
const getWatchRequest = () => connection.channel.getSentMessages("watch").at(-1)

function receiveSessionMessage(message) {
  signalling.receiveMessage({ ...message, sessionId: session.sessionId })
}

describe("before the first frame", () => {
  beforeEach(() => void (session = openSession()))

  test("requests the Session before it offers", async () => {
    await advanceTime()
    const types = signalling.sentMessages.map(({ type }) => type)
    expect(types.slice(0, 2)).toEqual(["session_start", "offer"])
  })

  test("is connecting although the peer connection is connected", async () => {
    await connectAttempt()
    await advanceTime(1000)
    expect(getState().status).toBe("connecting")
  })

  test("is offline if the Station is offline", () => {
    client.setStations([createStation({ status: "offline" })])
    expect(getState().status).toBe("offline")
  })

  test.each(["viewer_limit_reached", "station_locked"])(
    "ends when the server refuses it with %s",
    (code) => {
      receiveSessionMessage(createErrorMessage(code))
      expect(getState()).toMatchObject({ status: "ended", refusalCode: code })
    },
  )

  test("requests the same Session again after a server failure", async () => {
    receiveSessionMessage(createErrorMessage("internal_error"))
    await advanceTime(1000)
    const [request, ...retries] = signalling.getSentMessages("session_start")
    expect(retries).toEqual([request])
    expect(getState().status).toBe("connecting")
  })

  test("ignores the messages of another Session", () => {
    signalling.receiveMessage({
      type: "session_ended",
      sessionId: "other-session",
      reason: "expired",
    })
    expect(getState().status).toBe("connecting")
  })
})

describe("while connected", () => {
  let handleLost

  beforeEach(async () => {
    ;({ session, connection } = await openConnectedSession())
    handleLost = jest.fn()
    session.events.on("lost", handleLost)
  })

  test("is reconnecting within 2 s of the last frame, and gives that frame's time", async () => {
    const stalledAtMs = Date.now()
    connection.isVideoFlowing = false
    await advanceTime(2000)
    expect(getState().status).toBe("reconnecting")
    expect(Math.abs(stalledAtMs - getState().staleFrameAtMs)).toBeLessThan(300)
  })

  test("is reconnecting when getStats hangs", async () => {
    connection.getStats = () => new Promise(() => undefined)
    await advanceTime(2000)
    expect(getState().status).toBe("reconnecting")
  })

  test("emits one cue for one outage", async () => {
    connection.isVideoFlowing = false
    await advanceTime(40_000)
    expect(getState().status).toBe("offline")
    expect(handleLost).toHaveBeenCalledTimes(1)
  })

  test("stays connected on the same connection through a server restart", async () => {
    signalling.isOpen = false
    client.setStations([createStation({ status: "offline" })])
    await advanceTime(10_000)
    signalling.open()
    signalling.receiveMessage({ type: "hello", peerId: STATION_ID })
    await advanceTime(1000)
    expect(handleLost).not.toHaveBeenCalled()
    expect(FakePeerConnection.instances).toHaveLength(1)
  })

  test("stays connected when a repeated session_start meets a server failure", async () => {
    signalling.open()
    receiveSessionMessage(createErrorMessage("internal_error"))
    await advanceTime(1000)
    expect(getState().status).toBe("connected")
  })

  test("names its Session on a new socket", () => {
    signalling.open()
    expect(signalling.getSentMessages("hello")).toEqual([
      { type: "hello", sessionIds: [session.sessionId] },
    ])
  })

  test("passes the data saver setting to the Station", () => {
    client.setDataSaverActive(true)
    expect(getWatchRequest().isDataSaverActive).toBe(true)
  })

  test("stops the media without a cue while suspended", async () => {
    client.setSuspended(true)
    await advanceTime(500)
    expect(getWatchRequest().sessionId).toBeNull()
    expect(getState().status).not.toBe("connected")
    expect(handleLost).not.toHaveBeenCalled()
  })

  test("resumes the same Session after a suspension", async () => {
    const { sessionId } = session
    client.setSuspended(true)
    await advanceTime(60_000)
    client.setSuspended(false)
    await advanceTime(500)
    expect(getWatchRequest().sessionId).toBe(sessionId)
    expect(getState().status).toBe("connected")
  })

  test("does not count frames decoded while the timers were paused", async () => {
    connection.isVideoFlowing = false
    connection.frameCount += 100
    jest.setSystemTime(Date.now() + 60_000)
    await advanceTime(500)
    expect(getState().status).not.toBe("connected")
  })

  test("ends at its expiry without a message from the server", async () => {
    receiveSessionMessage({
      type: "session_started",
      elapsedSec: 14_390,
      expiresInSec: 10,
    })
    await advanceTime(10_250)
    expect(getState().status).toBe("ended")
    expect(getWatchRequest().sessionId).toBeNull()
  })

  test("continues with a new Session after expiry", async () => {
    const expiredSessionId = session.sessionId
    receiveSessionMessage({ type: "session_ended", reason: "expired" })
    await advanceTime(5000)
    session.start()
    await advanceTime(500)
    expect(session.sessionId).not.toBe(expiredSessionId)
    expect(getState().status).toBe("connected")
  })

  test("replaces a Session that the server closed", () => {
    receiveSessionMessage({ type: "session_ended", reason: "closed" })
    const requests = signalling.getSentMessages("session_start")
    expect(new Set(requests.map(({ sessionId }) => sessionId)).size).toBe(2)
  })

  test("releases the Session, the connection and its timers on close, without a cue", () => {
    client.closeSession(STATION_ID)
    expect(signalling.getSentMessages("session_state").at(-1).state).toBe(
      "ended",
    )
    expect(connection.isClosed).toBe(true)
    expect(jest.getTimerCount()).toBe(0)
    expect(handleLost).not.toHaveBeenCalled()
  })
})
