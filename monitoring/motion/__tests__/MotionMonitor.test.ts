import { createFrame, createFrameWithObject, getRoomLuma } from "@/test/signals"
import { FRAME_INTERVAL_MS, MotionMonitor } from "../MotionMonitor"

const room = createFrame(getRoomLuma)
let reader
let onMotion
let monitor

async function showFrames(...frames) {
  for (const frame of frames) {
    reader.readFrame = async () =>
      frame ?? Promise.reject(new Error("No frame"))
    await jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS)
  }
}

beforeEach(() => {
  jest.useFakeTimers()
  reader = { close: jest.fn() }
  onMotion = jest.fn()
  monitor = new MotionMonitor(() => reader, onMotion)
  monitor.setTrack({})
})

afterEach(() => monitor.setTrack(null))

describe.each([
  ["low", 0.08],
  ["medium", 0.04],
  ["high", 0.02],
])("at %s sensitivity", (sensitivity, ratio) => {
  beforeEach(() => {
    monitor.sensitivity = sensitivity
  })

  test(`reports just over ${ratio} of the pixels`, async () => {
    await showFrames(room, createFrameWithObject(ratio + 0.004))
    expect(onMotion).toHaveBeenCalledTimes(1)
  })

  test(`ignores just under ${ratio} of the pixels`, async () => {
    await showFrames(room, createFrameWithObject(ratio - 0.004))
    expect(onMotion).not.toHaveBeenCalled()
  })
})

test("continues after a failed capture", async () => {
  await showFrames(null, room, createFrameWithObject(0.2))
  expect(onMotion).toHaveBeenCalledTimes(1)
})

test("does not compare the frames of two cameras", async () => {
  await showFrames(room)
  monitor.setTrack({})
  await showFrames(createFrameWithObject(0.2))
  expect(onMotion).not.toHaveBeenCalled()
})

test("releases the reader and the timer without a track", () => {
  monitor.setTrack(null)
  expect(reader.close).toHaveBeenCalled()
  expect(jest.getTimerCount()).toBe(0)
})
