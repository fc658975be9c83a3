import { fileStore } from "@/services/fileStore"
import { stationStorage } from "@/stores/storage"
import { FakeCamera } from "@/test/fakes/FakeCamera"
import { FakeMicrophone } from "@/test/fakes/FakeMicrophone"
import { FakePeerConnection } from "@/test/fakes/FakePeerConnection"
import { createFakeDependencies } from "@/test/fakes/FakeSignalling"
import { createAuthorizedViewer, createOffer } from "@/test/fixtures"
import { ThumbnailStore } from "../events/ThumbnailStore"
import { StationRuntime } from "../StationRuntime"

let camera
let captureJpeg
let microphone
let readBatteryStatus
let runtime
let signalling

const getHeartbeat = () => signalling.getSentMessages("heartbeat").at(-1)
const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs)

async function startCamera() {
  runtime.camera.start("back")
  await advanceTime()
}

async function connectViewer() {
  signalling.receiveMessage({
    type: "access",
    viewers: [createAuthorizedViewer()],
  })
  signalling.receiveMessage(createOffer())
  await advanceTime()
  const connection = FakePeerConnection.getLatest()
  connection.connect()
  await advanceTime()
  return connection
}

beforeEach(async () => {
  jest.useFakeTimers()
  const dependencies = createFakeDependencies()
  signalling = dependencies.signalling
  camera = new FakeCamera()
  microphone = new FakeMicrophone()
  stationStorage.clear()
  readBatteryStatus = jest.fn(async () => ({ batteryPct: 80, charging: true }))
  captureJpeg = jest.fn(async () => Uint8Array.of(1, 2, 3))
  runtime = new StationRuntime({
    ...dependencies,
    camera,
    readBatteryStatus,
    captureJpeg,
    ...microphone,
    openLumaReader: () => ({ readFrame: async () => null, close: jest.fn() }),
    thumbnails: new ThumbnailStore(fileStore, "station/thumbnails"),
    storage: stationStorage,
  })
  runtime.start()
  await advanceTime()
})

afterEach(() => runtime.stop())

test("sends no heartbeat while the camera is starting", () => {
  expect(getHeartbeat()).toBeUndefined()
})

test("reports an unknown battery when the reading fails", async () => {
  await startCamera()
  readBatteryStatus.mockRejectedValue(new Error("NotAllowedError"))
  await advanceTime(5000)
  expect(getHeartbeat()).toMatchObject({ batteryPct: null, charging: false })
})

test("sends hello before the heartbeat on a new socket", async () => {
  await startCamera()
  signalling.sentMessages = []
  signalling.open()
  const types = signalling.sentMessages.map(({ type }) => type)
  expect(types).toEqual(["hello", "heartbeat"])
})

test("reports a battery change within 5 s", async () => {
  await startCamera()
  readBatteryStatus.mockResolvedValue({ batteryPct: 79, charging: false })
  await advanceTime(5000)
  expect(getHeartbeat()).toMatchObject({ batteryPct: 79, charging: false })
})

test("reports a camera that stopped", async () => {
  await startCamera()
  camera.hasFrames = false
  await advanceTime(1000)
  expect(getHeartbeat().cameraAvailable).toBe(false)
})

test("sends a reopened camera's tracks to a Viewer", async () => {
  await startCamera()
  const connection = await connectViewer()
  camera.hasFrames = false
  await advanceTime(2000)
  const { videoTrack, audioTrack } = camera.captures[1]
  expect(connection.getSentTracks()).toEqual([videoTrack, audioTrack])
})

test("answers a picture request with the camera's frame", async () => {
  await startCamera()
  const { channel } = await connectViewer()
  channel.receiveMessage({ type: "picture_request" })
  await advanceTime()
  expect(channel.getSentMessages("picture")).toMatchObject([
    { jpegBase64: "AQID" },
  ])
})

test("sends the microphone's level to a Viewer every 125 ms", async () => {
  await startCamera()
  const connection = await connectViewer()
  connection.getTransceiver("audio").sender.audioLevel = 0.25
  await advanceTime(250)
  expect(connection.channel.getSentMessages("sound_level")).toMatchObject([
    { level: 0.25 },
    { level: 0.25 },
  ])
})

test("sends the other camera's tracks after a switch", async () => {
  await startCamera()
  const connection = await connectViewer()
  runtime.camera.start("front")
  await advanceTime()
  const { videoTrack, audioTrack } = camera.captures[1]
  expect(connection.getSentTracks()).toEqual([videoTrack, audioTrack])
})

test("keeps streaming when a picture capture fails", async () => {
  jest.spyOn(console, "warn").mockImplementation()
  await startCamera()
  captureJpeg.mockRejectedValue(new Error("No module"))
  const connection = await connectViewer()
  connection.channel.receiveMessage({ type: "picture_request" })
  await advanceTime()
  expect(connection.channel.getSentMessages("picture")).toEqual([])
  expect(connection.getSentTracks()).toHaveLength(2)
})

test("releases the camera, the connections and the timers on stop", async () => {
  await startCamera()
  const connection = await connectViewer()
  runtime.stop()
  expect(camera.captures[0].close).toHaveBeenCalled()
  expect([connection.isClosed, jest.getTimerCount()]).toEqual([true, 0])
})

describe("while monitoring", () => {
  beforeEach(async () => {
    runtime.monitor.applySettings({
      isEnabled: true,
      motionSensitivity: "medium",
    })
    await startCamera()
  })

  test("reports a microphone that stopped", async () => {
    jest.spyOn(console, "warn").mockImplementation()
    microphone.isDelivering = false
    await advanceTime(5000)
    expect(getHeartbeat().microphoneAvailable).toBe(false)
  })

  test("creates no Event while a comfort clip plays", async () => {
    runtime.clips.isPlayingStore.setState(true, true)
    microphone.startBarking()
    await advanceTime(5000)
    expect(signalling.getSentMessages("event")).toEqual([])
  })

  test("creates no Event while the owner talks", async () => {
    runtime.uplink.store.setState({ talkerStream: {} })
    microphone.startBarking()
    await advanceTime(5000)
    expect(signalling.getSentMessages("event")).toEqual([])
  })

  test("sends an Event's thumbnail to a Viewer that asks", async () => {
    microphone.startBarking()
    await advanceTime(1000)
    const [{ id: eventId }] = signalling.getSentMessages("event")
    const { channel } = await connectViewer()
    channel.receiveMessage({ type: "thumbnail_request", eventId })
    await advanceTime()
    expect(channel.getSentMessages("thumbnail")).toMatchObject([
      { eventId, jpegBase64: "AQID" },
    ])
  })

  test("answers null for an Event without a thumbnail", async () => {
    const { channel } = await connectViewer()
    channel.receiveMessage({ type: "thumbnail_request", eventId: "unknown" })
    await advanceTime()
    expect(channel.getSentMessages("thumbnail")).toMatchObject([
      { jpegBase64: null },
    ])
  })
})
