import { captureLumaFrame } from "@/modules/media-capture"
import { device, resetDevice } from "@/test/fakes/device"
import { mediaDevices } from "react-native-webrtc"
import { camera } from "../camera"

jest.mock("@/modules/media-capture", () => ({
  ...jest.requireActual("@/modules/media-capture"),
  captureLumaFrame: jest.fn(),
}))

beforeEach(() => {
  resetDevice()
  jest.clearAllMocks()
})

describe("open", () => {
  test.each([
    ["front", "user"],
    ["back", "environment"],
  ])(
    "requests the %s camera without noise suppression",
    async (facing, facingMode) => {
      await camera.open(facing)
      expect(mediaDevices.getUserMedia.mock.calls[0][0]).toMatchObject({
        video: { facingMode },
        audio: { googNoiseSuppression: false },
      })
    },
  )

  test("returns video alone when the microphone is denied", async () => {
    device.hasMicrophonePermission = false
    expect(await camera.open("back")).toMatchObject({
      videoTrack: { kind: "video" },
      audioTrack: null,
    })
  })

  test("rejects with denied and releases the microphone when the camera is denied", async () => {
    device.hasCameraPermission = false
    await expect(camera.open("back")).rejects.toMatchObject({
      reason: "denied",
    })
    const stream = await mediaDevices.getUserMedia.mock.results[0].value
    expect(stream.release).toHaveBeenCalled()
  })

  test("rejects with denied when both permissions are denied", async () => {
    device.hasCameraPermission = device.hasMicrophonePermission = false
    await expect(camera.open("back")).rejects.toMatchObject({
      reason: "denied",
    })
  })

  test("rejects with unavailable when a permitted camera fails", async () => {
    mediaDevices.getUserMedia.mockRejectedValueOnce(new Error("In use"))
    await expect(camera.open("back")).rejects.toMatchObject({
      reason: "unavailable",
    })
  })
})

describe("a capture", () => {
  let capture

  beforeEach(async () => {
    capture = await camera.open("back")
  })

  test("releases its stream on close, because stop() frees nothing", () => {
    capture.close()
    expect(capture.stream.release).toHaveBeenCalled()
  })

  test("checks the frames of its local track", async () => {
    expect(await capture.checkFrames()).toBe(true)
    expect(captureLumaFrame.mock.calls[0][0]).toEqual({
      peerConnectionId: -1,
      trackId: capture.videoTrack.id,
    })
  })

  test("reports no frames after a frame timeout", async () => {
    captureLumaFrame.mockRejectedValueOnce({ code: "ERR_FRAME_TIMEOUT" })
    expect(await capture.checkFrames()).toBe(false)
  })

  test("does not report a fault of the capture module as a stopped camera", async () => {
    captureLumaFrame.mockRejectedValueOnce(new Error("No native module"))
    expect(await capture.checkFrames()).toBe(true)
  })
})
