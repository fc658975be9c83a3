import { fileStore } from "@/services/fileStore"
import { createDeferred } from "@/test/deferred"
import { device } from "@/test/fakes/device"
import { createStation } from "@/test/fixtures"
import { createRecordedSegment } from "@/test/recordings"
import { resetState } from "@/test/resetState"
import { advanceTime } from "@/test/station"
import { CloudRecorder } from "../CloudRecorder"
import { MAX_QUEUE_BYTES, SegmentQueue } from "../SegmentQueue"
import {
  MAX_DEFERRED_BYTES,
  MAX_DEFERRED_SEGMENT_COUNT,
} from "../SegmentUploader"

const capture = { name: "first capture" }
let isPaired, queue, recorders, uploadSegment, cloudRecorder

function createCloudRecorder() {
  return new CloudRecorder({
    queue,
    uploadSegment,
    startSegmentRecorder: (recordedCapture, options) => {
      recorders.push({ ...options, capture: recordedCapture, stop: jest.fn() })
      return recorders.at(-1)
    },
  })
}

async function updateRecorder(stationOverrides = {}, inputs = {}) {
  const station = createStation({
    premium: true,
    recording: true,
    ...stationOverrides,
  })
  cloudRecorder.update({ station, capture, isWatched: false, ...inputs })
  await advanceTime()
}

async function emitSegment(startedAtMs, byteLength) {
  recorders.at(-1).onSegment(createRecordedSegment(startedAtMs, byteLength))
  await advanceTime()
}

const getUploadedTimes = () =>
  uploadSegment.mock.calls.map(([{ startedAtMs }]) => startedAtMs)
const getQueuedTimes = async () =>
  (await queue.listSegments()).map(({ startedAtMs }) => startedAtMs)

/** Uploads one megabyte at `rateKbps`, and then starts a Session. */
async function watchAfterUpload(rateKbps) {
  const durationMs = 8_000_000 / rateKbps
  uploadSegment.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, durationMs)),
  )
  await emitSegment(0, 1_000_000)
  await advanceTime(durationMs)
  uploadSegment.mockClear()
  await updateRecorder({}, { isWatched: true })
}

function stallNextUpload() {
  uploadSegment.mockImplementationOnce(
    (_, signal) =>
      new Promise((_, reject) => signal.addEventListener("abort", reject)),
  )
}

beforeEach(() => {
  resetState()
  let idCount = 0
  isPaired = true
  recorders = []
  uploadSegment = jest.fn(async () => undefined)
  queue = new SegmentQueue({
    fileStore,
    directory: "station/segments",
    createId: () => `id-${++idCount}`,
    isPaired: () => isPaired,
  })
  cloudRecorder = createCloudRecorder()
})

describe("recording", () => {
  test("records 60 s segments while nobody watches", async () => {
    await updateRecorder()
    expect(recorders).toMatchObject([{ capture, segmentDurationMs: 60_000 }])
    expect(cloudRecorder.store.getState().isRecording).toBe(true)
  })

  test.each([
    { premium: false },
    { recording: false },
    { monitoring: false },
    { locked: true },
  ])("stops when %o", async (overrides) => {
    await updateRecorder()
    await updateRecorder(overrides)
    expect(recorders[0].stop).toHaveBeenCalled()
    expect(cloudRecorder.store.getState().isRecording).toBe(false)
  })

  test("keeps its recorder when a Viewer joins", async () => {
    await updateRecorder()
    await updateRecorder({}, { isWatched: true })
    expect(recorders).toHaveLength(1)
  })

  test("follows the camera to a new capture", async () => {
    await updateRecorder()
    await updateRecorder({}, { capture: { name: "second capture" } })
    expect(recorders[0].stop).toHaveBeenCalled()
    expect(recorders[1].capture.name).toBe("second capture")
  })

  test("restarts a failed recorder, and reports the failure until a segment arrives", async () => {
    jest.spyOn(console, "warn").mockImplementation()
    await updateRecorder()
    recorders[0].onError(new Error("codec"))
    expect(cloudRecorder.store.getState()).toEqual({
      isRecording: false,
      failure: "recorder",
    })
    await advanceTime(1000)
    await emitSegment(1)
    expect(cloudRecorder.store.getState()).toEqual({
      isRecording: true,
      failure: null,
    })
  })
})

describe("the queue", () => {
  beforeEach(async () => {
    uploadSegment.mockRejectedValue(new Error("unreachable"))
    await updateRecorder()
  })

  test("evicts the oldest segment at its limit", async () => {
    for (const startedAtMs of [1, 2, 3])
      await emitSegment(startedAtMs, MAX_QUEUE_BYTES / 2)
    expect(await getQueuedTimes()).toEqual([2, 3])
  })

  test("reports a full device and frees space for the next segment", async () => {
    jest.spyOn(console, "warn").mockImplementation()
    for (const startedAtMs of [1, 2, 3]) await emitSegment(startedAtMs)
    device.availableDiskSpace = 0
    await emitSegment(4)
    expect(cloudRecorder.store.getState().failure).toBe("storage_full")
    expect(await getQueuedTimes()).toEqual([3])
  })

  test("uploads in order after a restart", async () => {
    for (const startedAtMs of [900, 1000]) await emitSegment(startedAtMs)
    cloudRecorder.stop()
    uploadSegment = jest.fn(async () => undefined)
    cloudRecorder = createCloudRecorder()
    await updateRecorder({ recording: false })
    expect(getUploadedTimes()).toEqual([900, 1000])
    expect(await getQueuedTimes()).toEqual([])
  })

  test("is erased without an upload after a downgrade", async () => {
    await emitSegment(1)
    uploadSegment.mockClear()
    await updateRecorder({ premium: false })
    expect(await getQueuedTimes()).toEqual([])
    expect(uploadSegment).not.toHaveBeenCalled()
  })

  test("keeps no segment that finishes after a revocation", async () => {
    isPaired = false
    await emitSegment(1)
    expect(await getQueuedTimes()).toEqual([])
    expect(uploadSegment).not.toHaveBeenCalled()
  })
})

describe("uploading", () => {
  beforeEach(() => updateRecorder())

  test("retries under the same id until it succeeds", async () => {
    uploadSegment
      .mockRejectedValueOnce(new Error())
      .mockRejectedValueOnce(new Error())
    await emitSegment(1)
    await advanceTime(60_000)
    expect(uploadSegment.mock.calls.map(([{ id }]) => id)).toEqual([
      "id-1",
      "id-1",
      "id-1",
    ])
    expect(await getQueuedTimes()).toEqual([])
  })

  test("sends one segment at a time", async () => {
    const firstUpload = createDeferred()
    uploadSegment.mockReturnValueOnce(firstUpload.promise)
    await emitSegment(1)
    await emitSegment(2)
    expect(getUploadedTimes()).toEqual([1])
    firstUpload.resolve()
    await advanceTime()
    expect(getUploadedTimes()).toEqual([1, 2])
  })

  test("aborts when a Viewer starts watching, and resumes when it leaves", async () => {
    stallNextUpload()
    await emitSegment(1)
    await updateRecorder({}, { isWatched: true })
    await advanceTime(60_000)
    expect(
      uploadSegment.mock.calls.map(([, signal]) => signal.aborted),
    ).toEqual([true])
    await updateRecorder()
    expect(await getQueuedTimes()).toEqual([])
  })

  test("continues during a long Session before any upload", async () => {
    await updateRecorder({}, { isWatched: true })
    for (let index = 0; index <= MAX_DEFERRED_SEGMENT_COUNT; index++)
      await emitSegment(index)
    expect(getUploadedTimes()).toEqual([0])
  })

  test.each([
    ["continues during a long Session on a fast uplink", 5000, [0]],
    ["waits during a long Session on a slow uplink", 1500, []],
  ])("%s", async (_, rateKbps, expectedTimes) => {
    await watchAfterUpload(rateKbps)
    for (let index = 0; index <= MAX_DEFERRED_SEGMENT_COUNT; index++)
      await emitSegment(index)
    expect(getUploadedTimes()).toEqual(expectedTimes)
  })

  test("continues on a slow uplink before a segment is evicted", async () => {
    await watchAfterUpload(1500)
    await emitSegment(1, MAX_DEFERRED_BYTES)
    await emitSegment(2, 1)
    expect(getUploadedTimes()).toEqual([1])
  })

  test("restarts a stalled upload on a new connection", async () => {
    stallNextUpload()
    await emitSegment(1)
    cloudRecorder.uploader.restartUpload()
    await advanceTime()
    expect(getUploadedTimes()).toEqual([1, 1])
  })

  test("tries the last segment once after Station mode ends", async () => {
    uploadSegment.mockRejectedValue(new Error())
    cloudRecorder.stop()
    await emitSegment(1)
    await advanceTime(60_000)
    expect(getUploadedTimes()).toEqual([1])
  })
})
