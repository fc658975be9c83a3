import { captureJpegFile } from "@/modules/media-capture"
import { device, resetDevice } from "@/test/fakes/device"
import { captureJpeg } from "../frameCapture"

jest.mock("@/modules/media-capture", () => ({ captureJpegFile: jest.fn() }))

const BYTES = Uint8Array.of(1, 2, 3)
const OPTIONS = { maxDimension: 800, quality: 0.6 }

beforeEach(() => {
  resetDevice()
  captureJpegFile.mockImplementation(async (_, uri) =>
    device.files.set(uri, BYTES),
  )
})

test.each([
  ["local", false, -1],
  ["remote", true, 7],
])("addresses a %s track", async (_, remote, peerConnectionId) => {
  await captureJpeg({ id: "track-1", remote, _peerConnectionId: 7 }, OPTIONS)
  expect(captureJpegFile).toHaveBeenLastCalledWith(
    { peerConnectionId, trackId: "track-1" },
    expect.stringMatching(/^file:\/\/\/cache\/.+\.jpg$/),
    800,
    0.6,
  )
})

test("returns the JPEG and deletes its file", async () => {
  expect(await captureJpeg({ id: "track-1" }, OPTIONS)).toEqual(BYTES)
  expect(device.files.size).toBe(0)
})

test("deletes the partial file of a failed JPEG", async () => {
  captureJpegFile.mockImplementation(async (_, uri) => {
    device.files.set(uri, BYTES)
    throw new Error("Disk full")
  })
  await expect(captureJpeg({ id: "track-1" }, OPTIONS)).rejects.toThrow(
    "Disk full",
  )
  expect(device.files.size).toBe(0)
})
