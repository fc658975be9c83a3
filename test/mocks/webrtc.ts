import { device } from "../fakes/device"
import { FakeMediaStream } from "../fakes/FakeMediaStream"

export { FakePeerConnection as RTCPeerConnection } from "../fakes/FakePeerConnection"
export { FakeMediaStream as MediaStream }

export const RTCView = "RTCView"

export const mediaDevices = {
  /** Like the library, omits a denied track and rejects only if every track is denied. */
  getUserMedia: jest.fn(async (constraints) => {
    const kinds = [
      constraints.video && device.hasCameraPermission && "video",
      constraints.audio && device.hasMicrophonePermission && "audio",
    ].filter(Boolean)
    if (kinds.length === 0) throw { name: "SecurityError" }
    return new FakeMediaStream(kinds)
  }),
}
