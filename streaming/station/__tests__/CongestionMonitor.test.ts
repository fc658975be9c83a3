import { createDeferred } from "@/test/deferred"
import { CongestionMonitor } from "../CongestionMonitor"

let monitor
let readTargetBitrate
let onChange

async function sampleBitrates(...bitrates) {
  for (const bitrate of bitrates) {
    readTargetBitrate.mockResolvedValue(bitrate)
    await jest.advanceTimersToNextTimerAsync()
  }
}

beforeEach(() => {
  jest.useFakeTimers()
  readTargetBitrate = jest.fn()
  onChange = jest.fn()
  monitor = new CongestionMonitor({ readTargetBitrate, onChange })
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

test("reports a change once", async () => {
  await sampleBitrates(400_000, 300_000)
  expect(onChange).toHaveBeenCalledTimes(1)
})

test("ignores an encoder that has no target yet", async () => {
  await sampleBitrates(null)
  expect(monitor.isCongested).toBe(false)
})

test("keeps its state when a read fails", async () => {
  await sampleBitrates(400_000)
  readTargetBitrate.mockRejectedValue(new Error("The connection is closed"))
  await jest.advanceTimersToNextTimerAsync()
  expect(monitor.isCongested).toBe(true)
})

test("ignores a low bitrate in the first 500 ms", async () => {
  readTargetBitrate.mockResolvedValue(250_000)
  await jest.advanceTimersByTimeAsync(500)
  expect(monitor.isCongested).toBe(false)
})

test("stays congested for 3 s after a brief dip", async () => {
  await sampleBitrates(400_000)
  readTargetBitrate.mockResolvedValue(2_000_000)
  await jest.advanceTimersByTimeAsync(2900)
  expect(monitor.isCongested).toBe(true)
})

test("leaves no timer when it is stopped during a read", async () => {
  const read = createDeferred()
  readTargetBitrate.mockReturnValue(read.promise)
  await jest.advanceTimersToNextTimerAsync()
  monitor.stop()
  read.resolve(400_000)
  await jest.advanceTimersByTimeAsync(0)
  expect(jest.getTimerCount()).toBe(0)
})
