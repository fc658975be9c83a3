import { fileStore } from "@/services/fileStore"
import {
  ClipSender,
  CLIP_PROGRESS_TIMEOUT_MS,
} from "@/streaming/viewer/ClipSender"
import { createDeferred } from "@/test/deferred"
import { device } from "@/test/fakes/device"
import { resetState } from "@/test/resetState"
import { advanceTime, connectViewer, startHost } from "@/test/station"
import mitt from "mitt"
import { ClipCache, MAX_CACHED_CLIP_COUNT } from "../ClipCache"
import { ClipReceiver } from "../ClipReceiver"

const LATENCY_MS = 10
const TRANSFER_DURATION_MS = 200
const DIRECTORY = "station/clips"

let cache
let channel
let link
let playAudioFile
let playback
let sender
let signalling

function createClip(byteLength = 100_001) {
  const bytes = Uint8Array.from(
    { length: byteLength },
    (_, index) => index % 251,
  )
  const readBytes = jest.fn(async () => bytes)
  return { id: "clip-1", format: "m4a", byteLength, durationSec: 4, readBytes }
}

const getStatus = () => sender.store.getState()?.status
const getChunkCount = () =>
  link.send.mock.calls.filter(([{ type }]) => type === "clip_chunk").length

async function playClip(clip = createClip()) {
  sender.play(clip)
  await advanceTime(TRANSFER_DURATION_MS)
}

async function requestClip(viewerChannel, byteLength) {
  viewerChannel.receiveMessage({
    type: "clip_play",
    requestId: "request-1",
    clipId: "clip-1",
    format: "m4a",
    byteLength,
  })
  await advanceTime()
}

beforeEach(async () => {
  resetState()
  const station = startHost()
  signalling = station.signalling
  cache = new ClipCache(fileStore, DIRECTORY)
  playAudioFile = jest.fn((_, { onStart }) => {
    playback = createDeferred()
    onStart()
    return playback.promise
  })
  new ClipReceiver(station.host, cache, playAudioFile)
  channel = (await connectViewer(signalling)).channel
  link = {
    events: mitt(),
    send: jest.fn((message) =>
      setTimeout(() => channel.receiveMessage(message), LATENCY_MS),
    ),
  }
  channel.send = (data) => {
    channel.sentMessages.push(JSON.parse(data))
    setTimeout(() => link.events.emit("message", JSON.parse(data)), LATENCY_MS)
  }
  sender = new ClipSender(link, station.createId)
  sender.attach()
})

test.each([1, 12_000, 48_000, 100_001])(
  "plays an exact copy of %i bytes",
  async (byteLength) => {
    const clip = createClip(byteLength)
    await playClip(clip)
    const storedBytes = await fileStore.readFile(playAudioFile.mock.lastCall[0])
    expect(Buffer.compare(storedBytes, await clip.readBytes())).toBe(0)
  },
)

test("keeps at most four chunks unacknowledged", async () => {
  sender.play(createClip())
  await advanceTime(3 * LATENCY_MS)
  expect(getChunkCount()).toBe(4)
})

test("reports sending, playing and the end", async () => {
  const statuses = new Set()
  sender.store.subscribe(() => statuses.add(getStatus()))
  await playClip()
  playback.resolve()
  await advanceTime(LATENCY_MS)
  expect([...statuses]).toEqual(["sending", "playing", undefined])
})

test("starts a cached clip in one round trip, without reading it", async () => {
  await playClip()
  const clip = createClip()
  sender.play(clip)
  await advanceTime(2 * LATENCY_MS)
  expect(getStatus()).toBe("playing")
  expect(clip.readBytes).not.toHaveBeenCalled()
})

test("aborts playback on stop", async () => {
  await playClip()
  sender.stop()
  await advanceTime(LATENCY_MS)
  expect(playAudioFile.mock.lastCall[1].signal.aborted).toBe(true)
})

test("aborts the playing clip for a new one", async () => {
  await playClip()
  await playClip({ ...createClip(), id: "clip-2" })
  const abortStates = playAudioFile.mock.calls.map(
    ([, { signal }]) => signal.aborted,
  )
  expect(abortStates).toEqual([true, false])
})

test("neither caches nor plays a transfer that is stopped", async () => {
  sender.play(createClip())
  await advanceTime(3 * LATENCY_MS)
  sender.stop()
  await advanceTime(TRANSFER_DURATION_MS)
  expect(playAudioFile).not.toHaveBeenCalled()
  expect(await fileStore.listFiles(DIRECTORY)).toEqual([])
})

test("fails when the Station cannot play the file", async () => {
  playAudioFile.mockRejectedValue(new Error("Unsupported format"))
  await playClip()
  expect(getStatus()).toBe("failed")
})

test("fails when the Station's disk is full", async () => {
  device.availableDiskSpace = 0
  await playClip()
  expect(getStatus()).toBe("failed")
})

test("fails when the Viewer cannot read the file", async () => {
  const clip = createClip()
  clip.readBytes.mockRejectedValue(new Error("Missing file"))
  await playClip(clip)
  expect(getStatus()).toBe("failed")
})

test("fails when the Station does not answer", async () => {
  link.send.mockImplementation(() => undefined)
  sender.play(createClip())
  await advanceTime(CLIP_PROGRESS_TIMEOUT_MS)
  expect(getStatus()).toBe("failed")
})

test("ends playback whose finished message is lost", async () => {
  await playClip()
  await advanceTime(4000 + CLIP_PROGRESS_TIMEOUT_MS)
  expect(sender.store.getState()).toBeNull()
})

test.each([
  ["more bytes than announced", "AQIDBAUG"],
  ["truncated base64", "AQI"],
])("fails a chunk with %s", async (_, base64) => {
  await requestClip(channel, 3)
  channel.receiveMessage({ type: "clip_chunk", requestId: "request-1", base64 })
  await advanceTime()
  expect(channel.getSentMessages("clip_status")).toMatchObject([
    { status: "failed" },
  ])
})

test("ignores a Viewer without a Session", async () => {
  const standbyViewer = await connectViewer(signalling, "viewer-3")
  await requestClip(standbyViewer.channel, 3)
  expect(standbyViewer.channel.sentMessages).toEqual([])
})

test("evicts only the oldest clip beyond the cache's limit", async () => {
  for (let index = 0; index <= MAX_CACHED_CLIP_COUNT; index++) {
    await cache.storeClip(
      { clipId: `clip-${index}`, format: "wav" },
      Uint8Array.of(index),
    )
    await advanceTime(1)
  }
  expect(await cache.findPath({ clipId: "clip-0", format: "wav" })).toBeNull()
  expect(await fileStore.listFiles(DIRECTORY)).toHaveLength(
    MAX_CACHED_CLIP_COUNT,
  )
})
