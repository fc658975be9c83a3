import { createSegments } from "@/test/recordings"
import { advanceTime } from "@/test/station"
import mitt from "mitt"
import { SegmentPlayback } from "../SegmentPlayback"

const LATENCY_MS = 50
const waitForLatency = () =>
  new Promise((resolve) => setTimeout(resolve, LATENCY_MS))

function createPlayer() {
  const player = {
    events: mitt(),
    uri: null,
    positionMs: 0,
    isPlaying: false,
    load: jest.fn(async (uri) => {
      Object.assign(player, { uri, positionMs: 0, isPlaying: false })
      await waitForLatency()
      if (failingUris.includes(uri)) throw new Error(`Cannot load uri=${uri}`)
    }),
    seek: jest.fn(async (positionMs) => {
      player.positionMs = positionMs
      await waitForLatency()
    }),
    play: jest.fn(async () => void (player.isPlaying = true)),
    pause: () => void (player.isPlaying = false),
    getPositionMs: () => player.positionMs,
  }
  return player
}

// Three minutes, a gap of seven, and one more.
const SEGMENTS = [...createSegments(0, 3), ...createSegments(600_000, 1, 4)]
let failingUris, players, playback

const getState = () => playback.store.getState()
const getVisiblePlayer = () => players[getState().visiblePlayerIndex]

async function playFrom(timeMs) {
  playback.seek(timeMs)
  playback.play()
  await advanceTime(1000)
}

async function endSegment() {
  getVisiblePlayer().events.emit("end")
  await advanceTime()
}

beforeEach(() => {
  jest.useFakeTimers()
  failingUris = []
  players = [createPlayer(), createPlayer()]
  playback = new SegmentPlayback(players, async (id, isRenewed) =>
    isRenewed ? `${id}?renewed` : id,
  )
  playback.start()
  playback.setSegments(SEGMENTS)
  return advanceTime(1000)
})

afterEach(() => playback.stop())

test("a seek shows that frame and stays paused", async () => {
  playback.seek(75_000)
  await advanceTime(1000)
  expect(getVisiblePlayer()).toMatchObject({
    uri: "segment-2",
    positionMs: 15_000,
    isPlaying: false,
  })
  expect(getState()).toMatchObject({ status: "ready", frameTimeMs: 75_000 })
})

test("the old frame and its time stay until the new frame is ready", async () => {
  playback.seek(75_000)
  await advanceTime(LATENCY_MS)
  expect(getVisiblePlayer().uri).toBe("segment-1")
  expect(getState()).toMatchObject({ timeMs: 75_000, frameTimeMs: 0 })
})

test("a drag skips the positions that pass during a seek", async () => {
  getVisiblePlayer().seek.mockClear()
  for (const timeMs of [1000, 2000, 3000, 4000]) playback.scrub(timeMs)
  await advanceTime(1000)
  expect(getVisiblePlayer().seek.mock.calls).toEqual([[1000], [4000]])
})

test("a drag suspends playback until it ends", async () => {
  await playFrom(0)
  playback.scrub(5000)
  await advanceTime(1000)
  expect(getVisiblePlayer().isPlaying).toBe(false)
  playback.endScrub()
  await advanceTime()
  expect(getVisiblePlayer()).toMatchObject({
    positionMs: 5000,
    isPlaying: true,
  })
})

test("the playhead follows the player", async () => {
  await playFrom(60_000)
  getVisiblePlayer().positionMs = 2500
  await advanceTime(100)
  expect(getState().timeMs).toBe(62_500)
})

test("the next segment starts with no load or seek", async () => {
  await playFrom(50_000)
  await endSegment()
  expect(players.filter(({ isPlaying }) => isPlaying)).toEqual([
    getVisiblePlayer(),
  ])
  expect(getVisiblePlayer().uri).toBe("segment-2")
})

test("an overlap is not played twice", async () => {
  playback.setSegments([SEGMENTS[0], ...createSegments(59_600, 1, 2)])
  await playFrom(50_000)
  await endSegment()
  expect(getVisiblePlayer()).toMatchObject({
    uri: "segment-2",
    positionMs: 400,
    isPlaying: true,
  })
})

test("playback skips a gap", async () => {
  await playFrom(170_000)
  await endSegment()
  expect(getState()).toMatchObject({ timeMs: 600_000, isPlaying: true })
})

test("a paused playhead in a gap shows no frame", async () => {
  playback.seek(300_000)
  await advanceTime()
  expect(getState()).toMatchObject({ status: "gap", frameTimeMs: null })
})

test("playback stops on the last frame, and plays the last segment again", async () => {
  await playFrom(650_000)
  await endSegment()
  expect(getState()).toMatchObject({
    status: "ready",
    isPlaying: false,
    timeMs: 660_000,
  })
  playback.play()
  await advanceTime(1000)
  expect(getState()).toMatchObject({ isPlaying: true, timeMs: 600_000 })
})

test("playback continues into a segment that arrives meanwhile", async () => {
  await playFrom(650_000)
  playback.setSegments([...SEGMENTS, ...createSegments(660_000, 1, 5)])
  await advanceTime(1000)
  await endSegment()
  expect(getVisiblePlayer()).toMatchObject({
    uri: "segment-5",
    isPlaying: true,
  })
})

test("playback stays within a range", async () => {
  playback.setPlaybackRange({ startMs: 10_000, endMs: 20_000 })
  await playFrom(0)
  expect(getState().timeMs).toBe(10_000)
  getVisiblePlayer().positionMs = 20_050
  await advanceTime(1000)
  expect(getState()).toMatchObject({ timeMs: 20_000, isPlaying: false })
})

test("a failed load is repeated with a new URL", async () => {
  failingUris = ["segment-3"]
  await playFrom(130_000)
  expect(getVisiblePlayer()).toMatchObject({
    uri: "segment-3?renewed",
    isPlaying: true,
  })
})

test("a second failure is an error, from which play recovers", async () => {
  failingUris = ["segment-3", "segment-3?renewed"]
  await playFrom(130_000)
  expect(getState()).toMatchObject({ status: "error", isPlaying: false })
  failingUris = []
  await playFrom(130_000)
  expect(getState().status).toBe("ready")
})

test("a load that never ends is an error", async () => {
  for (const { load } of players) load.mockReturnValue(new Promise(() => {}))
  playback.seek(130_000)
  await advanceTime(20_000)
  expect(getState().status).toBe("error")
})

test("an error during playback reloads the segment once", async () => {
  await playFrom(30_000)
  getVisiblePlayer().events.emit("error")
  await advanceTime(1000)
  expect(getVisiblePlayer()).toMatchObject({
    uri: "segment-1",
    positionMs: 30_000,
    isPlaying: true,
  })
  getVisiblePlayer().events.emit("error")
  expect(getState().status).toBe("error")
})

test("a refusal to autoplay leaves the frame paused", async () => {
  for (const { play } of players)
    play.mockRejectedValue(new Error("NotAllowedError"))
  await playFrom(0)
  expect(getState()).toMatchObject({ status: "ready", isPlaying: false })
})
