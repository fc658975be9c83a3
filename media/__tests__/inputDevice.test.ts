import { device, resetDevice } from "@/test/fakes/device"
import { mediaDevices } from "react-native-webrtc"
import { openInputDevice } from "../inputDevice"

beforeEach(resetDevice)

test("opens the front camera without the microphone", async () => {
  await openInputDevice("camera")
  expect(mediaDevices.getUserMedia).toHaveBeenLastCalledWith({
    video: expect.objectContaining({ facingMode: "user" }),
  })
})

test("stops the track and releases the stream on close", async () => {
  const { track, stream, close } = await openInputDevice("microphone")
  close()
  expect(track.stop).toHaveBeenCalled()
  expect(stream.release).toHaveBeenCalled()
})

test("rejects with denied for a denied microphone", async () => {
  device.hasMicrophonePermission = false
  await expect(openInputDevice("microphone")).rejects.toMatchObject({
    reason: "denied",
  })
})
