import { subscribeToMicrophone } from "../microphone"
import { startSegmentAudio } from "../segmentAudio"

jest.mock("../microphone", () => ({ subscribeToMicrophone: jest.fn() }))

const SAMPLES_PER_MS = 16
const BATCH_DURATION_MS = 100

const unsubscribe = jest.fn()
let emitSamples
let writtenSamples
let stopAudio

/** Delivers `batchCount` batches of 100 ms, each after `intervalMs`. */
function deliverBatches(batchCount, intervalMs = BATCH_DURATION_MS) {
  for (let index = 0; index < batchCount; index++) {
    jest.advanceTimersByTime(intervalMs)
    emitSamples(new Int16Array(BATCH_DURATION_MS * SAMPLES_PER_MS).fill(1))
  }
}

function getWrittenDurations() {
  const silenceCount = writtenSamples.filter((sample) => sample === 0).length
  return {
    soundMs: (writtenSamples.length - silenceCount) / SAMPLES_PER_MS,
    silenceMs: silenceCount / SAMPLES_PER_MS,
  }
}

beforeEach(() => {
  jest.useFakeTimers()
  unsubscribe.mockClear()
  jest.mocked(subscribeToMicrophone).mockImplementation((listener) => {
    emitSamples = listener
    return unsubscribe
  })
  writtenSamples = []
  stopAudio = startSegmentAudio((samples) => writtenSamples.push(...samples))
})

afterEach(() => stopAudio())

test("passes a steady microphone through unchanged", () => {
  deliverBatches(50)

  expect(getWrittenDurations()).toEqual({ soundMs: 5000, silenceMs: 0 })
})

test("writes silence while the microphone delivers nothing", () => {
  jest.advanceTimersByTime(3000)

  expect(getWrittenDurations()).toEqual({ soundMs: 0, silenceMs: 3000 })
})

test("fills a dropout with silence of the same length", () => {
  deliverBatches(12)
  jest.advanceTimersByTime(500)
  deliverBatches(30)

  expect(getWrittenDurations()).toEqual({ soundMs: 4200, silenceMs: 500 })
})

test("inserts no silence for batches that arrive late in a burst", () => {
  deliverBatches(7)
  jest.advanceTimersByTime(600)
  deliverBatches(6, 0)
  deliverBatches(20)

  expect(getWrittenDurations()).toEqual({ soundMs: 3300, silenceMs: 0 })
})

test("stays within 100 ms of the clock when the microphone runs fast", () => {
  deliverBatches(100, 90)
  const { soundMs, silenceMs } = getWrittenDurations()

  expect(Math.abs(soundMs - 9000)).toBeLessThanOrEqual(100)
  expect(silenceMs).toBe(0)
})

test("releases the microphone and writes nothing after stop", () => {
  stopAudio()
  jest.advanceTimersByTime(3000)

  expect(unsubscribe).toHaveBeenCalled()
  expect(writtenSamples).toEqual([])
})
