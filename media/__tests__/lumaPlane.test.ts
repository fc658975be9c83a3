import { downscaleLumaPlane } from "../lumaPlane"

function downscaleRow(values, options) {
  const { length } = values
  const plane = {
    bytes: Uint8Array.from(values),
    width: length,
    height: 1,
    stride: length,
  }
  return [
    ...downscaleLumaPlane({ ...plane, ...options }, { width: 2, height: 1 })
      .data,
  ]
}

test("averages each block", () => {
  const values = [10, 10, 30, 30, 100, 100, 200, 200]
  expect(downscaleRow(values, { isFullRange: true })).toEqual([20, 150])
})

test("expands limited range, and clamps values outside it", () => {
  expect(downscaleRow([16, 235], { isFullRange: false })).toEqual([0, 255])
  expect(downscaleRow([0, 255], { isFullRange: false })).toEqual([0, 255])
})

test("skips the padding of each row", () => {
  const bytes = Uint8Array.from([1, 2, 255, 3, 4, 255])
  const size = { width: 2, height: 2 }
  const frame = downscaleLumaPlane(
    { bytes, ...size, stride: 3, isFullRange: true },
    size,
  )
  expect([...frame.data]).toEqual([1, 2, 3, 4])
})
