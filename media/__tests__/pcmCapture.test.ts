import { createDeferred } from "@/test/deferred"
import { createFakeTrack } from "@/test/fakes/FakeMediaStream"
import { FakePeerConnection } from "@/test/fakes/FakePeerConnection"
import {
  emitAudioSamples,
  emitCaptureEvent,
  nativeCapture,
  startAudioCapture,
} from "@/test/mocks/mediaCapture"
import { resetState } from "@/test/resetState"
import { Platform } from "react-native"
import { startPcmCapture } from "../pcmCapture"

jest.mock("@/modules/media-capture", () => require("@/test/mocks/mediaCapture"))

const stopFunctions = []

function flushOperations() {
  return jest.advanceTimersByTimeAsync(0)
}

async function startCapture() {
  const onSamples = jest.fn()
  const stop = await startPcmCapture(createFakeTrack("audio"), onSamples)
  stopFunctions.push(stop)
  await flushOperations()
  return { onSamples, stop }
}

function getOpenConnections() {
  return FakePeerConnection.instances.filter(({ isClosed }) => !isClosed)
}

function suppressWarnings() {
  jest.spyOn(console, "warn").mockImplementation()
}

beforeEach(resetState)

afterEach(async () => {
  for (const stop of stopFunctions.splice(0)) stop()
  await flushOperations()
})

test("scales Int16 samples to the range -1 to 1", async () => {
  const { onSamples } = await startCapture()
  emitAudioSamples([-32_768, 0, 16_384])

  expect(onSamples.mock.calls).toEqual([[Float32Array.of(-1, 0, 0.5)]])
})

test("releases the microphone on stop and does not restart it", async () => {
  const { stop } = await startCapture()
  stop()
  await jest.advanceTimersByTimeAsync(10_000)

  expect(nativeCapture.isCapturingAudio).toBe(false)
  expect(getOpenConnections()).toEqual([])
})

test("delivers no samples after stop, while the native capture is still stopping", async () => {
  const { onSamples, stop } = await startCapture()
  stop()
  emitAudioSamples([1])

  expect(onSamples).not.toHaveBeenCalled()
})

test("keeps the shared capture running until its last subscriber stops", async () => {
  const first = await startCapture()
  const second = await startCapture()
  first.stop()
  await flushOperations()
  emitAudioSamples([1])

  expect(second.onSamples).toHaveBeenCalledTimes(1)
  expect(startAudioCapture).toHaveBeenCalledTimes(1)
})

test("delivers each batch once after a stop and a start during a pending start", async () => {
  const pendingStart = createDeferred()
  startAudioCapture.mockReturnValueOnce(pendingStart.promise)
  const first = await startCapture()
  first.stop()
  const second = await startCapture()
  pendingStart.resolve()
  await flushOperations()
  emitAudioSamples([1])

  expect(first.onSamples).not.toHaveBeenCalled()
  expect(second.onSamples).toHaveBeenCalledTimes(1)
})

test("ignores a repeated stop", async () => {
  const first = await startCapture()
  first.stop()
  await startCapture()
  first.stop()
  await flushOperations()

  expect(nativeCapture.isCapturingAudio).toBe(true)
})

test("restarts the capture 500 ms after a native error", async () => {
  suppressWarnings()
  await startCapture()
  emitCaptureEvent("onCaptureError", { message: "The route changed" })
  await jest.advanceTimersByTimeAsync(500)

  expect(startAudioCapture).toHaveBeenCalledTimes(2)
})

test("restarts the capture after 3 s without samples", async () => {
  await startCapture()
  await jest.advanceTimersByTimeAsync(2000)
  emitAudioSamples([1])
  await jest.advanceTimersByTimeAsync(2999)
  expect(startAudioCapture).toHaveBeenCalledTimes(1)

  await jest.advanceTimersByTimeAsync(1)
  expect(startAudioCapture).toHaveBeenCalledTimes(2)
})

test("restarts the capture after 3 s of zeros only on iOS", async () => {
  await startCapture()
  await jest.advanceTimersByTimeAsync(2000)
  emitAudioSamples([0, 0])
  await jest.advanceTimersByTimeAsync(1000)

  expect(startAudioCapture).toHaveBeenCalledTimes(Platform.OS === "ios" ? 2 : 1)
})

test("retries a start that was rejected", async () => {
  suppressWarnings()
  startAudioCapture.mockRejectedValueOnce(new Error("A call is active"))
  const { onSamples } = await startCapture()
  await jest.advanceTimersByTimeAsync(3000)
  emitAudioSamples([1])

  expect(onSamples).toHaveBeenCalledTimes(1)
})

if (Platform.OS === "android") {
  describe("loopback connection", () => {
    test("negotiates one send-only audio stream without ICE servers", async () => {
      await startCapture()
      const [sender, receiver] = getOpenConnections()

      expect(sender.transceivers).toMatchObject([
        { kind: "audio", direction: "sendonly" },
      ])
      expect(sender.configuration.iceServers).toEqual([])
      expect(receiver.remoteDescription).toEqual(sender.localDescription)
      expect(sender.remoteDescription).toEqual(receiver.localDescription)
    })

    test("mutes the received audio", async () => {
      await startCapture()
      const [, receiver] = getOpenConnections()

      expect(receiver.remoteStreams.audio.tracks[0].enabled).toBe(false)
    })

    test("exchanges ICE candidates", async () => {
      await startCapture()
      const [sender, receiver] = getOpenConnections()
      sender.onicecandidate({ candidate: "sender-candidate" })
      receiver.onicecandidate({ candidate: "receiver-candidate" })
      receiver.onicecandidate({ candidate: null })

      expect(receiver.remoteCandidates).toEqual(["sender-candidate"])
      expect(sender.remoteCandidates).toEqual(["receiver-candidate"])
    })

    test("is closed when negotiation fails", async () => {
      suppressWarnings()
      jest
        .spyOn(FakePeerConnection.prototype, "setLocalDescription")
        .mockRejectedValueOnce(new Error("Invalid SDP"))
      await startCapture()

      expect(getOpenConnections()).toEqual([])
    })
  })
} else {
  test("opens no peer connection on iOS", async () => {
    await startCapture()

    expect(FakePeerConnection.instances).toEqual([])
  })
}
