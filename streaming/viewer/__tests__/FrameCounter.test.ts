import { FrameCounter, MAX_SAMPLE_INTERVAL_MS } from "../FrameCounter"

let counter

beforeEach(() => {
  counter = new FrameCounter()
  counter.recordSample(10, 5000, 5000)
})

test("uses the first sample only as the baseline", () => {
  expect(new FrameCounter().recordSample(10, 0, 0)).toBe(false)
})

test("detects an increase", () => {
  expect(counter.recordSample(11, 5250, 5250)).toBe(true)
})

test.each([10, 0])("ignores a count of %i after 10", (frameCount) => {
  expect(counter.recordSample(frameCount, 5250, 5250)).toBe(false)
})

test("ignores an increase across a suspension", () => {
  const nowMs = 5000 + MAX_SAMPLE_INTERVAL_MS + 1
  expect(counter.recordSample(500, nowMs, nowMs)).toBe(false)
})

test("detects the next increase after a suspension", () => {
  counter.recordSample(500, 60_000, 60_000)
  expect(counter.recordSample(501, 60_250, 60_250)).toBe(true)
})

test("ignores an increase in a sample that was delivered late", () => {
  expect(counter.recordSample(11, 5250, 15_000)).toBe(false)
})

test("ignores an increase after the clock was set back", () => {
  expect(counter.recordSample(11, 1000, 1000)).toBe(false)
})
