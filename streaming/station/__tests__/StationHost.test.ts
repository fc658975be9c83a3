import { createDeferred } from "@/test/deferred"
import { createFakeTrack } from "@/test/fakes/FakeMediaStream"
import { FakePeerConnection } from "@/test/fakes/FakePeerConnection"
import { createFakeDependencies } from "@/test/fakes/FakeSignalling"
import { createAuthorizedViewer, createOffer } from "@/test/fixtures"
import { StationHost } from "../StationHost"

const videoTrack = createFakeTrack("video")
const audioTrack = createFakeTrack("audio")

let host
let signalling
let capturePicture

const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs)

async function authorizeViewers(...viewers) {
  signalling.receiveMessage({
    type: "access",
    viewers: viewers.map(createAuthorizedViewer),
  })
  await advanceTime()
}

async function receiveOffer(overrides) {
  signalling.receiveMessage(createOffer(overrides))
  await advanceTime()
  return FakePeerConnection.getLatest()
}

async function connectViewer(overrides) {
  const connection = await receiveOffer(overrides)
  connection.connect()
  await advanceTime()
  return connection
}

async function sendWatchRequest(
  connection,
  sessionId,
  isDataSaverActive = false,
) {
  connection.channel.receiveMessage({
    type: "watch",
    sessionId,
    isDataSaverActive,
  })
  await advanceTime()
}

beforeEach(async () => {
  jest.useFakeTimers()
  const dependencies = createFakeDependencies()
  signalling = dependencies.signalling
  capturePicture = jest.fn(async () => "anBlZw==")
  host = new StationHost({ ...dependencies, capturePicture })
  host.start()
  host.setTracks({ videoTrack, audioTrack })
  await authorizeViewers({})
})

afterEach(() => host.stop())

describe("access", () => {
  test("sends video and audio to a Viewer with a Session, and names it", async () => {
    const connection = await connectViewer()
    expect(connection.getSentTracks()).toEqual([videoTrack, audioTrack])
    expect(host.watcherStore.getState()).toEqual(["iPhone 17"])
  })

  test("does not answer an unlisted device", async () => {
    await receiveOffer({ peerId: "unlisted-viewer" })
    expect(FakePeerConnection.instances).toEqual([])
  })

  test.each([
    ["no Session", null],
    ["an unknown Session", "unknown-session"],
    ["another device's Session", "session-2"],
  ])("sends no media for %s", async (_, sessionId) => {
    await authorizeViewers({}, { deviceId: "viewer-2", sessionId: "session-2" })
    const connection = await connectViewer({ sessionId })
    expect(connection.getSentTracks()).toEqual([])
    expect(host.watcherStore.getState()).toEqual([])
  })

  test("starts the media when the access list follows the watch request", async () => {
    await authorizeViewers({ sessionId: null })
    const connection = await connectViewer({ sessionId: null })
    await sendWatchRequest(connection, "session-1")
    expect(connection.getSentTracks()).toEqual([])
    await authorizeViewers({})
    expect(connection.getSentTracks()).toEqual([videoTrack, audioTrack])
  })

  test("closes the connection of a revoked Viewer", async () => {
    const connection = await connectViewer()
    await authorizeViewers()
    expect(connection.isClosed).toBe(true)
  })

  test("stops the media when the server ends the Session", async () => {
    const connection = await connectViewer()
    await authorizeViewers({ sessionId: null })
    expect(connection.getSentTracks()).toEqual([])
  })

  test("stops the media at the Session's expiry without the server", async () => {
    await authorizeViewers({ expiresInSec: 60 })
    const connection = await connectViewer()
    signalling.isOpen = false
    await advanceTime(59_000)
    expect(connection.getSentTracks()).toHaveLength(2)
    await advanceTime(2000)
    expect(connection.getSentTracks()).toEqual([])
  })

  test("stops the media when the Viewer stops watching", async () => {
    const connection = await connectViewer()
    await sendWatchRequest(connection, null)
    expect(connection.getSentTracks()).toEqual([])
  })

  test("drops another device's candidates for a connection", async () => {
    const connection = await connectViewer()
    signalling.receiveMessage({
      type: "ice",
      peerId: "viewer-2",
      connectionId: "connection-1",
      candidate: {},
    })
    await advanceTime()
    expect(connection.remoteCandidates).toEqual([])
  })
})

describe("pictures", () => {
  async function requestPicture(connection) {
    connection.channel.receiveMessage({ type: "picture_request" })
    await advanceTime()
  }

  test("answers a standby Viewer", async () => {
    const connection = await connectViewer({ sessionId: null })
    await requestPicture(connection)
    expect(connection.channel.getSentMessages("picture")).toMatchObject([
      { jpegBase64: "anBlZw==" },
    ])
  })

  test("withholds a picture from a Viewer revoked during the capture", async () => {
    const { promise, resolve } = createDeferred()
    capturePicture.mockReturnValue(promise)
    const connection = await connectViewer()
    await requestPicture(connection)
    await authorizeViewers()
    resolve("anBlZw==")
    await advanceTime()
    expect(connection.channel.getSentMessages("picture")).toEqual([])
  })

  test("discards a picture that exceeds one message", async () => {
    capturePicture.mockResolvedValue("A".repeat(300_000))
    const connection = await connectViewer()
    await requestPicture(connection)
    expect(connection.channel.getSentMessages("picture")).toEqual([])
  })
})

describe("connections", () => {
  test("lowers the bitrate for data saver", async () => {
    const connection = await connectViewer()
    const { sender } = connection.getTransceiver("video")
    const fullBitrate = sender.parameters.encodings[0].maxBitrate
    await sendWatchRequest(connection, "session-1", true)
    expect(sender.parameters.encodings[0].maxBitrate).toBeLessThan(
      fullBitrate / 4,
    )
  })

  test("sends on the old connection until its replacement connects", async () => {
    const oldConnection = await connectViewer()
    const newConnection = await receiveOffer({ connectionId: "connection-2" })
    expect(oldConnection.getSentTracks()).toHaveLength(2)
    newConnection.connect()
    await advanceTime()
    expect(oldConnection.getSentTracks()).toEqual([])
    expect(host.watcherStore.getState()).toHaveLength(1)
  })

  test("holds at most two connections for one device", async () => {
    for (let index = 0; index < 10; index++) {
      await connectViewer({ connectionId: `connection-${index}` })
    }
    const openConnections = FakePeerConnection.instances.filter(
      ({ isClosed }) => !isClosed,
    )
    expect(openConnections.length).toBeLessThanOrEqual(2)
  })

  test("closes an attempt that never connects", async () => {
    const connection = await receiveOffer()
    await advanceTime(31_000)
    expect(connection.isClosed).toBe(true)
  })

  test("closes a failed connection", async () => {
    const connection = await connectViewer()
    connection.setConnectionState("failed")
    expect(connection.isClosed).toBe(true)
  })

  test("sends a reopened camera's tracks on the existing connection", async () => {
    const connection = await connectViewer()
    const newTrack = createFakeTrack("video")
    host.setTracks({ videoTrack: newTrack, audioTrack: null })
    await advanceTime()
    expect(connection.getSentTracks()).toEqual([newTrack])
  })
})

describe("with a target bitrate of 250 kbit/s", () => {
  let connection
  let sender

  const getScale = () => sender.parameters.encodings[0].scaleResolutionDownBy

  beforeEach(async () => {
    connection = await connectViewer()
    sender = connection.getTransceiver("video").sender
    await advanceTime(1000)
    sender.targetBitrate = 250_000
    await advanceTime(200)
  })

  test("halves the resolution", () => {
    expect(getScale()).toBe(2)
  })

  test("returns to full resolution as soon as data saver ends", async () => {
    await sendWatchRequest(connection, "session-1", true)
    await advanceTime(5000)
    await sendWatchRequest(connection, "session-1", false)
    expect(getScale()).toBe(1)
  })

  test("restores full resolution for the next Session", async () => {
    await sendWatchRequest(connection, null)
    expect(getScale()).toBe(1)
  })

  test("stops reading the bitrate when the media ends", async () => {
    await sendWatchRequest(connection, null)
    const getStats = jest.spyOn(sender, "getStats")
    await advanceTime(5000)
    expect(getStats).not.toHaveBeenCalled()
  })
})
