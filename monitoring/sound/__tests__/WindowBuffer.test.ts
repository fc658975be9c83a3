import * as fc from "fast-check"
import { HOP_LENGTH, WINDOW_LENGTH, WindowBuffer } from "../WindowBuffer"

test("yields the same half-overlapping windows for any chunk length", () => {
  const samples = Float32Array.from(
    { length: 2 * WINDOW_LENGTH },
    (_, index) => index,
  )
  const expectedBounds = [0, 1, 2].map((index) => [
    index * HOP_LENGTH,
    index * HOP_LENGTH + WINDOW_LENGTH - 1,
  ])
  const property = fc.property(
    fc.integer({ min: 50, max: 40_000 }),
    (chunkLength) => {
      const buffer = new WindowBuffer()
      const windows = []
      for (let start = 0; start < samples.length; start += chunkLength) {
        windows.push(
          ...buffer.addSamples(samples.subarray(start, start + chunkLength)),
        )
      }
      expect(windows.map((window) => [window[0], window.at(-1)])).toEqual(
        expectedBounds,
      )
    },
  )
  fc.assert(property, { seed: 1 })
})
