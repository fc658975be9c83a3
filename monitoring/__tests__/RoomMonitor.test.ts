import { stationStorage } from "@/stores/storage"
import { FakeMicrophone } from "@/test/fakes/FakeMicrophone"
import { createFakeDependencies } from "@/test/fakes/FakeSignalling"
import { createFrame, createFrameWithObject, getRoomLuma } from "@/test/signals"
import { EVENT_UPDATE_DELAY_MS } from "../events/EventDebouncer"
import { RoomMonitor } from "../RoomMonitor"
import { RETRY_DELAY_MS, WINDOW_TIMEOUT_MS } from "../sound/SoundMonitor"

let frame
let microphone
let monitor
let onEventStart
let signalling

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs)
const getEvents = () => signalling.getSentMessages("event")
const getIntervals = () => signalling.getSentMessages("monitoring_interval")
const getSoundStatus = () => monitor.sound.statusStore.getState()
const countIds = (messages) => new Set(messages.map(({ id }) => id)).size
const setEnabled = (isEnabled) =>
  monitor.applySettings({ isEnabled, motionSensitivity: "medium" })

async function startMonitoring() {
  setEnabled(true)
  await advanceTime(1000)
}

function createMonitor() {
  monitor?.stop()
  const dependencies = createFakeDependencies()
  signalling = dependencies.signalling
  signalling.handleSend = ({ id, durationSec, ongoing = false }) =>
    setTimeout(() =>
      signalling.receiveMessage({
        type: "report_ack",
        id,
        durationSec,
        ongoing,
      }),
    )
  monitor = new RoomMonitor({
    ...dependencies,
    ...microphone,
    openLumaReader: () => ({ readFrame: async () => frame, close: jest.fn() }),
    storage: stationStorage,
    isPlaybackActive: () => false,
    onEventStart,
  })
  monitor.start()
  monitor.setCapture({ audioTrack: {}, videoTrack: {} })
}

beforeEach(() => {
  jest.useFakeTimers()
  stationStorage.clear()
  frame = createFrame(getRoomLuma)
  microphone = new FakeMicrophone()
  onEventStart = jest.fn()
  createMonitor()
})

afterEach(() => monitor.stop())

test("does not listen while monitoring is off", async () => {
  await advanceTime(5000)
  expect(microphone.startPcmCapture).not.toHaveBeenCalled()
  expect(signalling.sentMessages).toEqual([])
})

test("loads the model before monitoring is switched on", () => {
  expect(microphone.loadSoundModel).toHaveBeenCalledTimes(1)
})

describe("Events", () => {
  beforeEach(startMonitoring)

  test("sends a bark at once, with only its label, confidence, duration and age", async () => {
    microphone.startBarking()
    await advanceTime(500)
    expect(getEvents()).toEqual([
      {
        type: "event",
        id: expect.any(String),
        eventType: "bark",
        confidence: expect.closeTo(0.9),
        durationSec: 1,
        ageSec: 0,
      },
    ])
  })

  test("updates the duration under the same id for 60 s", async () => {
    jest.spyOn(console, "warn").mockImplementation()
    microphone.startBarking()
    await advanceTime(60_000)
    microphone.isDelivering = false
    await advanceTime(EVENT_UPDATE_DELAY_MS)
    expect([countIds(getEvents()), getEvents().at(-1).durationSec]).toEqual([
      1, 60,
    ])
  })

  test("sends each second of a short Event at once", async () => {
    microphone.startBarking()
    await advanceTime(3000)
    expect(getEvents().map(({ durationSec }) => durationSec)).toEqual([1, 2, 3])
  })

  test("sends one update for five further seconds of a long Event", async () => {
    microphone.startBarking()
    await advanceTime(11_000)
    expect(
      getEvents().filter(({ durationSec }) => durationSec > 5),
    ).toHaveLength(1)
  })

  test("sends a pending update when it stops", async () => {
    microphone.startBarking()
    await advanceTime(8000)
    monitor.stop()
    expect(getEvents().at(-1).durationSec).toBe(8)
  })

  test("starts a second Event after 60 s", async () => {
    microphone.startBarking()
    await advanceTime(60_500)
    expect(onEventStart).toHaveBeenCalledTimes(2)
  })

  test("debounces each type separately", async () => {
    microphone.startBarking()
    frame = createFrameWithObject(0.2)
    await advanceTime(500)
    expect(
      getEvents()
        .map(({ eventType }) => eventType)
        .sort(),
    ).toEqual(["bark", "motion"])
  })

  test("reports one Event for a fan that runs for ten minutes", async () => {
    microphone.levelDb = -20
    await advanceTime(600_000)
    expect(countIds(getEvents())).toBe(1)
  })

  test("ends a bark when the microphone is lost", async () => {
    jest.spyOn(console, "warn").mockImplementation()
    microphone.startBarking()
    await advanceTime(3000)
    microphone.isDelivering = false
    await advanceTime(30_000)
    expect(getEvents().at(-1).durationSec).toBe(3)
  })
})

describe("intervals", () => {
  beforeEach(startMonitoring)

  test("extends one interval every 30 s", async () => {
    await advanceTime(60_000)
    expect(getIntervals().map(({ durationSec }) => durationSec)).toEqual([
      0, 30, 60,
    ])
    expect(countIds(getIntervals())).toBe(1)
  })

  test("ends the interval when monitoring is switched off", async () => {
    await advanceTime(10_000)
    setEnabled(false)
    expect(getIntervals().at(-1)).toMatchObject({
      durationSec: 10,
      ongoing: false,
    })
  })

  test("ends the interval at the last window of a lost microphone", async () => {
    jest.spyOn(console, "warn").mockImplementation()
    await advanceTime(10_000)
    microphone.isDelivering = false
    await advanceTime(WINDOW_TIMEOUT_MS)
    expect(getIntervals().at(-1)).toMatchObject({
      durationSec: 10,
      ongoing: false,
    })
  })

  test("does not count the time that the device slept", async () => {
    jest.setSystemTime(Date.now() + 3_600_000)
    await advanceTime(500)
    expect(getIntervals().slice(1)).toMatchObject([
      { durationSec: 0, ongoing: false },
      { durationSec: 0, ongoing: true },
    ])
  })

  test("repeats the ongoing interval on a new socket", async () => {
    signalling.open()
    await advanceTime(500)
    expect(getIntervals().at(-1)).toMatchObject({
      durationSec: 0.5,
      ongoing: true,
    })
  })
})

describe("failures", () => {
  beforeEach(() => jest.spyOn(console, "warn").mockImplementation())

  test("is unavailable while the microphone delivers nothing", async () => {
    microphone.isDelivering = false
    await startMonitoring()
    await advanceTime(WINDOW_TIMEOUT_MS + RETRY_DELAY_MS)
    expect(getSoundStatus()).toBe("unavailable")
  })

  test("listens again, with one capture, when the microphone returns", async () => {
    microphone.isDelivering = false
    await startMonitoring()
    await advanceTime(WINDOW_TIMEOUT_MS)
    microphone.isDelivering = true
    await advanceTime(RETRY_DELAY_MS + 1000)
    expect([getSoundStatus(), microphone.openCaptureCount]).toEqual([
      "listening",
      1,
    ])
  })

  test("loads the model again after a failed download", async () => {
    microphone.loadSoundModel.mockRejectedValueOnce(new Error("Offline"))
    createMonitor()
    await startMonitoring()
    await advanceTime(RETRY_DELAY_MS)
    expect(getSoundStatus()).toBe("listening")
  })

  test("closes a capture that opens after monitoring was switched off", async () => {
    const startPcmCapture = microphone.startPcmCapture.getMockImplementation()
    microphone.startPcmCapture.mockImplementationOnce((...parameters) => {
      setEnabled(false)
      return startPcmCapture(...parameters)
    })
    await startMonitoring()
    expect(microphone.openCaptureCount).toBe(0)
  })
})
