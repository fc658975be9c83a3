import { StationHost } from "@/streaming/station/StationHost"
import { createFakeTrack } from "./fakes/FakeMediaStream"
import { FakePeerConnection } from "./fakes/FakePeerConnection"
import { createFakeDependencies } from "./fakes/FakeSignalling"
import { createAuthorizedViewer, createOffer } from "./fixtures"

export const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs)

/** Starts a StationHost that authorizes "viewer-1" and "viewer-2" with a Session, and "viewer-3" without. */
export function startHost() {
  const dependencies = createFakeDependencies()
  const { signalling, createId } = dependencies
  const host = new StationHost(dependencies)
  host.start()
  host.setTracks({
    videoTrack: createFakeTrack("video"),
    audioTrack: createFakeTrack("audio"),
  })
  signalling.receiveMessage({
    type: "access",
    viewers: [
      createAuthorizedViewer({ deviceId: "viewer-1" }),
      createAuthorizedViewer({ deviceId: "viewer-2" }),
      createAuthorizedViewer({ deviceId: "viewer-3", sessionId: null }),
    ],
  })
  return { host, signalling, createId }
}

/** Returns the Station's end of a new connection to `peerId`. */
export async function connectViewer(signalling, peerId = "viewer-1") {
  signalling.receiveMessage(createOffer({ peerId }))
  await advanceTime()
  const connection = FakePeerConnection.getLatest()
  connection.connect()
  await advanceTime()
  return connection
}
