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

/** Resolves to the kinds of the tracks that were opened and not released. */
export async function getOpenTrackKinds() {
  const results = await Promise.allSettled(
    mediaDevices.getUserMedia.mock.results.map(({ value }) => value),
  )
  return results
    .map(({ value }) => value)
    .filter((stream) => stream?.release.mock.calls.length === 0)
    .flatMap(({ tracks }) => tracks.map(({ kind }) => kind))
}
