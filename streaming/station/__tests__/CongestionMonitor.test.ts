import { createDeferred } from "@/test/deferred"
import { CongestionMonitor } from "../CongestionMonitor"

let monitor
let readEncoderStats
let onChange
let sentBps

/** Makes the encoder report `targetBitrate`, and bytes that grow at `sentBps`. */
function setTargetBitrate(targetBitrate) {
  readEncoderStats.mockImplementation(async () => ({
    targetBitrate,
    bytesSent: (sentBps / 8) * (Date.now() / 1000),
  }))
}

async function sampleBitrates(...bitrates) {
  for (const bitrate of bitrates) {
    setTargetBitrate(bitrate)
    await jest.advanceTimersToNextTimerAsync()
  }
}

beforeEach(() => {
  jest.useFakeTimers()
  readEncoderStats = jest.fn()
  onChange = jest.fn()
  sentBps = 2_000_000
  monitor = new CongestionMonitor({ readEncoderStats, onChange })
})

afterEach(() => monitor.stop())

test.each([
  [[600_000], false],
  [[2_000_000, 400_000], true],
  [[400_000, 800_000], true],
  [[400_000, 900_000], false],
])("after the bitrates %j, isCongested is %s", async (bitrates, expected) => {
  await sampleBitrates(...bitrates)
  expect(monitor.isCongested).toBe(expected)
})

describe("with a still scene that sends half of its target", () => {
  beforeEach(async () => {
    sentBps = 200_000
    await sampleBitrates(400_000, 400_000)
  })

  test("ends the congestion", () => {
    expect(monitor.isCongested).toBe(false)
  })

  test("reports no congestion while the target stays low", async () => {
    sentBps = 400_000
    await sampleBitrates(400_000)
    expect(monitor.isCongested).toBe(false)
  })

  test("reports the next collapse after the target has recovered", async () => {
    await sampleBitrates(900_000, 400_000)
    expect(monitor.isCongested).toBe(true)
  })
})

test("reports a change once", async () => {
  await sampleBitrates(400_000, 300_000)
  expect(onChange).toHaveBeenCalledTimes(1)
})

test("ignores an encoder that has no target yet", async () => {
  readEncoderStats.mockResolvedValue(null)
  await jest.advanceTimersToNextTimerAsync()
  expect(monitor.isCongested).toBe(false)
})

test("keeps its state when a read fails", async () => {
  await sampleBitrates(400_000)
  readEncoderStats.mockRejectedValue(new Error("The connection is closed"))
  await jest.advanceTimersToNextTimerAsync()
  expect(monitor.isCongested).toBe(true)
})

test("ignores a low bitrate in the first 500 ms", async () => {
  setTargetBitrate(250_000)
  await jest.advanceTimersByTimeAsync(500)
  expect(monitor.isCongested).toBe(false)
})

test("stays congested for 3 s after a brief dip", async () => {
  await sampleBitrates(400_000)
  setTargetBitrate(2_000_000)
  await jest.advanceTimersByTimeAsync(2900)
  expect(monitor.isCongested).toBe(true)
})

test("leaves no timer when it is stopped during a read", async () => {
  const read = createDeferred()
  readEncoderStats.mockReturnValue(read.promise)
  await jest.advanceTimersToNextTimerAsync()
  monitor.stop()
  read.resolve({ targetBitrate: 400_000, bytesSent: 0 })
  await jest.advanceTimersByTimeAsync(0)
  expect(jest.getTimerCount()).toBe(0)
})
