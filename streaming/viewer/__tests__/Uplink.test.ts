import { CaptureError } from "@/media/captureTypes"
import { createDeferred } from "@/test/deferred"
import { FakeMediaStream } from "@/test/fakes/FakeMediaStream"
import { advanceTime, openConnectedSession } from "@/test/viewerClient"
import { GLIMPSE_DURATION_MS, Uplink } from "../Uplink"

let connection
let detach
let devices
let openInputDevice
let uplink

function createDevice(kind) {
  const stream = new FakeMediaStream([kind === "camera" ? "video" : "audio"])
  const device = { stream, track: stream.tracks[0], isOpen: true }
  device.close = () => (device.isOpen = false)
  devices.push(device)
  return device
}

const getOpenTracks = () =>
  devices.filter(({ isOpen }) => isOpen).map(({ track }) => track)
const getUplinkMessages = () => connection.channel.getSentMessages("uplink")
const isEncodingActive = (kind) =>
  connection.getTransceiver(kind).sender.parameters.encodings[0].active

function receiveTalkStatus(
  status,
  pressId = getUplinkMessages().at(-1).pressId,
) {
  connection.channel.receiveMessage({
    type: "talk_status",
    pressId,
    status,
    remainingSec: 42,
  })
}

function recordEvents(type) {
  const events = []
  uplink.events.on(type, (event) => events.push(event))
  return events
}

beforeEach(async () => {
  const opened = await openConnectedSession()
  let nextId = 1
  connection = opened.connection
  devices = []
  openInputDevice = jest.fn(async (kind) => createDevice(kind))
  uplink = new Uplink(
    { openInputDevice, createId: () => `request-${nextId++}` },
    opened.session,
  )
  detach = uplink.attach()
})

test("opens no device and keeps both encodings inactive before a press", () => {
  expect([
    devices,
    isEncodingActive("audio"),
    isEncodingActive("video"),
  ]).toEqual([[], false, false])
})

describe("while talk is held", () => {
  beforeEach(async () => {
    await uplink.startTalk()
    await advanceTime()
  })

  test("sends the microphone", () => {
    expect(connection.getSentTracks()).toEqual([devices[0].track])
    expect(isEncodingActive("audio")).toBe(true)
  })

  test("reads talking only once the Station confirms", () => {
    expect(uplink.store.getState().talkStatus).toBe("starting")
    receiveTalkStatus("playing")
    expect(uplink.store.getState().talkStatus).toBe("talking")
  })

  test("repeats the press every 400 ms until the release", async () => {
    await advanceTime(800)
    uplink.stopTalk()
    await advanceTime(800)
    expect(getUplinkMessages().map(({ pressId }) => pressId)).toEqual([
      "request-1",
      "request-1",
      "request-1",
      null,
    ])
  })

  test("closes the microphone and its encoding on release", async () => {
    uplink.stopTalk()
    await advanceTime()
    expect([
      getOpenTracks(),
      connection.getSentTracks(),
      isEncodingActive("audio"),
    ]).toEqual([[], [], false])
  })

  test("opens no second microphone for a repeated press", async () => {
    await uplink.startTalk()
    expect(devices).toHaveLength(1)
  })

  test("closes the microphone when the connection is lost", async () => {
    connection.isVideoFlowing = false
    await advanceTime(2000)
    expect(getOpenTracks()).toEqual([])
  })

  test.each(["busy", "exhausted", "interrupted"])(
    "closes the microphone on %s",
    (status) => {
      const refusals = recordEvents("talkRefused")
      receiveTalkStatus(status)
      expect([getOpenTracks(), refusals]).toEqual([[], [status]])
    },
  )

  test("takes only the remaining seconds from an earlier press's status", () => {
    const remainingSecs = recordEvents("remainingSec")
    receiveTalkStatus("interrupted", "earlier-press")
    expect([getOpenTracks().length, remainingSecs]).toEqual([1, [42]])
  })
})

test("never sends a microphone that opens after the release", async () => {
  const opening = createDeferred()
  openInputDevice.mockReturnValueOnce(opening.promise)
  void uplink.startTalk()
  uplink.stopTalk()
  opening.resolve(createDevice("microphone"))
  await advanceTime()
  expect([getOpenTracks(), getUplinkMessages()]).toEqual([[], []])
})

test("reports a denied microphone and returns to idle", async () => {
  const failures = recordEvents("captureFailed")
  openInputDevice.mockRejectedValueOnce(new CaptureError("denied"))
  await uplink.startTalk()
  expect(failures).toEqual([{ kind: "microphone", reason: "denied" }])
  expect(uplink.store.getState().talkStatus).toBe("idle")
})

test("opens no microphone while reconnecting", async () => {
  connection.isVideoFlowing = false
  await advanceTime(2000)
  await uplink.startTalk()
  expect(devices).toEqual([])
})

describe("Face Cam", () => {
  test("starts while reconnecting", async () => {
    connection.isVideoFlowing = false
    await advanceTime(2000)
    await uplink.startFaceCam("live")
    expect(getOpenTracks()).toEqual([devices[0].track])
  })

  test("releases the camera 5 s into a Glimpse", async () => {
    await uplink.startFaceCam("glimpse")
    await advanceTime(GLIMPSE_DURATION_MS - 1)
    expect(connection.getSentTracks()).toEqual([devices[0].track])
    await advanceTime(1)
    expect([getOpenTracks(), connection.getSentTracks()]).toEqual([[], []])
  })

  test("keeps Live on after the Glimpse that it replaced would have ended", async () => {
    await uplink.startFaceCam("glimpse")
    await uplink.startFaceCam("live")
    await advanceTime(2 * GLIMPSE_DURATION_MS)
    expect(getOpenTracks()).toEqual([devices[1].track])
  })

  test("continues after a talk press", async () => {
    await uplink.startFaceCam("live")
    await uplink.startTalk()
    uplink.stopTalk()
    expect(getUplinkMessages().at(-1)).toMatchObject({
      pressId: null,
      isFaceCamActive: true,
    })
  })

  test("releases the camera when the Station goes offline", async () => {
    await uplink.startFaceCam("live")
    connection.isVideoFlowing = false
    await advanceTime(32_000)
    expect(getOpenTracks()).toEqual([])
  })
})

test("releases both devices on detach", async () => {
  await uplink.startTalk()
  await uplink.startFaceCam("live")
  detach()
  expect(getOpenTracks()).toEqual([])
})

test("opens no device after detach", async () => {
  detach()
  await uplink.startFaceCam("live")
  expect(devices).toEqual([])
})
