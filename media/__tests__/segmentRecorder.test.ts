import { StorageFullError } from "@/services/fileStoreTypes"
import { changeAppState } from "@/test/fakes/appState"
import { device } from "@/test/fakes/device"
import { createFakeTrack } from "@/test/fakes/FakeMediaStream"
import { NOW_MS } from "@/test/fixtures"
import {
  emitAudioSamples,
  nativeCapture,
  SEGMENT_BYTES,
  startSegmentRecording,
} from "@/test/mocks/mediaCapture"
import { resetState } from "@/test/resetState"
import { File } from "expo-file-system"
import { startSegmentRecorder } from "../segmentRecorder"

jest.mock("@/modules/media-capture", () => require("@/test/mocks/mediaCapture"))

const OPTIONS = {
  segmentDurationMs: 60_000,
  maxDimension: 960,
  maxFrameRate: 15,
  videoBitsPerSec: 600_000,
  audioBitsPerSec: 32_000,
  keyFrameIntervalMs: 2000,
}

const recorders = []

function flushEvents() {
  return jest.advanceTimersByTimeAsync(1)
}

function createRecorder({ hasAudio = true, ...overrides } = {}) {
  const capture = {
    videoTrack: createFakeTrack("video"),
    audioTrack: hasAudio ? createFakeTrack("audio") : null,
  }
  const segments = []
  const onError = jest.fn()
  const recorder = startSegmentRecorder(capture, {
    ...OPTIONS,
    ...overrides,
    onSegment: (segment) => segments.push(segment),
    onError,
  })
  recorders.push(recorder)
  return { recorder, capture, segments, onError }
}

async function startRecorder(overrides) {
  const context = createRecorder(overrides)
  await flushEvents()
  return { ...context, nativeRecorder: nativeCapture.recorders.at(-1) }
}

async function stopRecorder(recorder) {
  await Promise.all([recorder.stop(), flushEvents()])
}

function getRunningRecorders() {
  return nativeCapture.recorders.filter(({ isFreed }) => !isFreed)
}

function getTemporaryUris() {
  return [...device.files.keys()].filter((uri) =>
    uri.startsWith("file:///cache"),
  )
}

beforeEach(() => {
  resetState()
  nativeCapture.recorders = []
})

afterEach(() => Promise.all(recorders.splice(0).map(stopRecorder)))

describe("start", () => {
  test("passes the camera track and the encoder settings to the module", async () => {
    const { capture, nativeRecorder } = await startRecorder()

    expect(nativeRecorder.track.trackId).toBe(capture.videoTrack.id)
    expect(nativeRecorder.options).toEqual({
      recorderId: expect.any(String),
      hasAudio: true,
      segmentDurationMs: 60_000,
      maxDimension: 960,
      maxFrameRate: 15,
      keyFrameIntervalSec: 2,
      videoBitsPerSec: 600_000,
      audioBitsPerSec: 32_000,
    })
  })

  test("limits the audio bitrate to what AAC supports at 16 kHz", async () => {
    const { nativeRecorder } = await startRecorder({ audioBitsPerSec: 128_000 })

    expect(nativeRecorder.options.audioBitsPerSec).toBe(48_000)
  })

  test("records the microphone without PCM capture", async () => {
    const { nativeRecorder } = await startRecorder()
    emitAudioSamples([1, 2, 3])

    expect(nativeRecorder.audioSamples).toEqual([1, 2, 3])
  })

  test("leaves the microphone closed when the capture has no audio track", async () => {
    const { nativeRecorder } = await startRecorder({ hasAudio: false })

    expect(nativeRecorder.options.hasAudio).toBe(false)
    expect(nativeCapture.isCapturingAudio).toBe(false)
  })
})

describe("segments", () => {
  test("are reported in order with their start time and size", async () => {
    const { nativeRecorder, segments } = await startRecorder({
      hasAudio: false,
    })
    jest.setSystemTime(NOW_MS + 60_000)
    nativeRecorder.splitSegment()
    nativeRecorder.splitSegment()

    const byteLength = SEGMENT_BYTES.length
    expect(segments).toMatchObject([
      { format: "mp4", startedAtMs: NOW_MS, byteLength },
      { format: "mp4", startedAtMs: NOW_MS + 60_000, byteLength },
    ])
  })

  test("are deleted with StorageFullError on a full device", async () => {
    const { recorder, segments } = await startRecorder({ hasAudio: false })
    await stopRecorder(recorder)
    device.availableDiskSpace = 1000

    await expect(segments[0].moveTo("queue/1.mp4")).rejects.toThrow(
      StorageFullError,
    )
    expect(getTemporaryUris()).toEqual([])
  })

  test("move into a new directory of the file store, also after stop", async () => {
    const { recorder, segments } = await startRecorder()
    await stopRecorder(recorder)
    await segments[0].moveTo("queue/station/first.mp4")

    expect([...device.files]).toEqual([
      ["file:///document/queue/station/first.mp4", SEGMENT_BYTES],
    ])
  })

  test("are deleted when the move fails", async () => {
    const { recorder, segments } = await startRecorder()
    await stopRecorder(recorder)
    jest
      .spyOn(File.prototype, "move")
      .mockRejectedValueOnce(new Error("The disk is full"))

    await expect(segments[0].moveTo("first.mp4")).rejects.toThrow("full")
    expect(getTemporaryUris()).toEqual([])
  })

  test("of a terminated process are deleted at start-up", () => {
    jest.isolateModules(() => {
      const { Directory, File, Paths } = require("expo-file-system")
      const directory = new Directory(Paths.cache, "segments")
      directory.create({ idempotent: true })
      new File(directory, "incomplete.mp4").write(SEGMENT_BYTES)
      require("../segmentRecorder")

      expect(directory.list()).toEqual([])
    })
  })
})

describe("stop", () => {
  test("resolves after the last, partial segment", async () => {
    const { recorder, segments } = await startRecorder()
    const segmentCount = recorder.stop().then(() => segments.length)
    await flushEvents()

    expect(await segmentCount).toBe(1)
  })

  test("releases the microphone", async () => {
    const { recorder } = await startRecorder()
    await stopRecorder(recorder)

    expect(nativeCapture.isCapturingAudio).toBe(false)
  })

  test("frees a native recorder that was still starting", async () => {
    await stopRecorder(createRecorder().recorder)

    expect(nativeCapture.recorders).toMatchObject([{ isFreed: true }])
    expect(nativeCapture.isCapturingAudio).toBe(false)
  })

  test("does not affect a recorder that started before the stop completed", async () => {
    const first = await startRecorder()
    void first.recorder.stop()
    const second = await startRecorder()

    expect(second.segments).toEqual([])
    expect(getRunningRecorders()).toEqual([second.nativeRecorder])
    expect(getTemporaryUris()).toHaveLength(2)
  })

  test("resolves without onError when the last segment fails", async () => {
    jest.spyOn(console, "warn").mockImplementation()
    const { recorder, nativeRecorder, onError } = await startRecorder()
    const completion = recorder.stop()
    nativeRecorder.endRecording("The muxer failed")
    await completion

    expect(onError).not.toHaveBeenCalled()
  })
})

describe("failure", () => {
  test("to start is reported through onError", async () => {
    const error = new Error("No video track")
    startSegmentRecording.mockRejectedValueOnce(error)
    const { onError } = await startRecorder()

    expect(onError.mock.calls).toEqual([[error]])
  })

  test("of the encoder is reported once and stops the recorder for good", async () => {
    const { nativeRecorder, onError } = await startRecorder()
    nativeRecorder.endRecording("The codec failed")
    await flushEvents()
    changeAppState("active")
    await flushEvents()

    expect(onError.mock.calls).toEqual([[new Error("The codec failed")]])
    expect(getRunningRecorders()).toEqual([])
    expect(nativeCapture.isCapturingAudio).toBe(false)
  })

  test("deletes the incomplete file and keeps the reported one", async () => {
    const { nativeRecorder } = await startRecorder()
    nativeRecorder.splitSegment()
    nativeRecorder.endRecording("The codec failed")
    await flushEvents()

    expect(getTemporaryUris()).toEqual([expect.stringMatching(/-0\.mp4$/)])
  })
})

describe("app state", () => {
  test("inactive completes the open segment and keeps recording", async () => {
    const { segments } = await startRecorder()
    changeAppState("inactive")
    await flushEvents()

    expect(segments).toHaveLength(1)
    expect(getRunningRecorders()).toHaveLength(1)
  })

  test("background completes the open segment and pauses", async () => {
    const { segments, onError } = await startRecorder()
    changeAppState("background")
    await flushEvents()

    expect(segments).toHaveLength(1)
    expect(getRunningRecorders()).toEqual([])
    expect(onError).not.toHaveBeenCalled()
  })

  test("active resumes a paused recorder", async () => {
    await startRecorder()
    changeAppState("background")
    changeAppState("active")
    await flushEvents()

    expect(getRunningRecorders()).toHaveLength(1)
  })
})
