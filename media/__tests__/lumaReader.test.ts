// The browser's file, which Jest's presets would not resolve without its extension.
import { openLumaReader } from "../lumaReader.ts"

const GRAY_PIXEL = [100, 100, 100, 255]
const GRAY_RGBA = [...GRAY_PIXEL, ...GRAY_PIXEL]

jest.mock("../trackVideo", () => ({
  ...jest.requireActual("../trackVideo"),
  createTrackVideo: () => ({ videoWidth: 2, videoHeight: 1, play: jest.fn() }),
}))

let drawImage

/** Installs a VideoFrame of two gray pixels, whose own bytes are `bytes`. */
function installVideoFrame(format, bytes) {
  const getBytes = (options) => (options?.format === "RGBA" ? GRAY_RGBA : bytes)
  globalThis.VideoFrame = jest.fn(() => ({
    format,
    visibleRect: { width: 2, height: 1 },
    colorSpace: { fullRange: true },
    allocationSize: (options) => getBytes(options).length,
    copyTo: async (buffer, options) => {
      buffer.set(getBytes(options))
      return [{ offset: 0, stride: getBytes(options).length }]
    },
    close: jest.fn(),
  }))
}

async function expectGrayFrame() {
  const { data } = await openLumaReader({}, 64).readFrame()
  expect(data).toHaveLength(2)
  for (const luma of data) expect(luma).toBeCloseTo(100, -0.5)
}

beforeEach(() => {
  drawImage = jest.fn()
  const getImageData = () => ({ data: Uint8ClampedArray.from(GRAY_RGBA) })
  globalThis.OffscreenCanvas = jest.fn(() => ({
    getContext: () => ({ drawImage, getImageData }),
  }))
  delete globalThis.VideoFrame
})

test.each([
  ["I420", [100, 100]],
  ["BGRX", GRAY_RGBA],
  [null, []],
])("reads a frame of format %s without a canvas", async (format, bytes) => {
  installVideoFrame(format, bytes)
  await expectGrayFrame()
  expect(drawImage).not.toHaveBeenCalled()
})

test("reads a frame through a canvas without WebCodecs", expectGrayFrame)
