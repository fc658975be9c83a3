import { getDayRange } from "@/components/Recordings/days"
import {
  advanceTime,
  getButton,
  pressButton,
  pressControl,
  runAndSettle,
  server,
  setWindowSize,
} from "@/test/app"
import { changeAppState } from "@/test/fakes/appState"
import { NOW_MS, SERVER_URL } from "@/test/fixtures"
import { videoState } from "@/test/mocks/video"
import { createSegments } from "@/test/recordings"
import {
  getPlayingPlayer,
  openEvent,
  runAndLoad,
  START_MS,
  station,
  stored,
} from "@/test/recordingsScreen"
import { DAY_MS, MINUTE_MS } from "@/utils/durations"
import { screen } from "@testing-library/react-native"

describe("an Event", () => {
  test("plays from 5 s before it, through a signed URL", async () => {
    await openEvent(START_MS + 90_000)
    expect(getPlayingPlayer().source).toBe(
      `${SERVER_URL}/stations/station-1/recordings/segment-2/video.mp4?token=signed`,
    )
    expect(getPlayingPlayer().currentTime).toBeCloseTo(25, 0)
  })

  test("just after a gap plays from the start of its recording", async () => {
    await openEvent(stored.segments.at(-1).startMs + 2000)
    expect(getPlayingPlayer().currentTime).toBeCloseTo(0, 0)
  })

  test("plays on into the next segment", async () => {
    await openEvent(START_MS + 90_000)
    await runAndSettle(() => getPlayingPlayer().emit("playToEnd"))
    expect(getPlayingPlayer().source).toContain("segment-3")
  })

  test("opens again when it is tapped again", async () => {
    await openEvent(START_MS + 90_000)
    await advanceTime(10_000)
    await pressControl("tab", "Events")
    await runAndLoad(() => pressButton(/^Barking, /))
    expect(getPlayingPlayer().currentTime).toBeCloseTo(25, 0)
  })

  test.each([
    ["another tab", () => pressControl("tab", "Home")],
    ["the background", () => runAndSettle(() => changeAppState("background"))],
  ])("pauses in %s", async (_, leave) => {
    await openEvent(START_MS + 90_000)
    await leave()
    expect(getPlayingPlayer()).toBeUndefined()
  })

  test("keeps playing, with its controls, when the phone turns on its side", async () => {
    await openEvent(START_MS + 90_000)
    const player = getPlayingPlayer()
    await runAndSettle(() => setWindowSize(844, 390))
    expect(getPlayingPlayer()).toBe(player)
    expect(getButton("Pause")).toBeOnTheScreen()
    expect(getButton("Previous day")).toBeOnTheScreen()
  })

  test("can be muted", async () => {
    await openEvent(START_MS + 90_000)
    await pressButton("Mute")
    expect(videoState.players.map(({ muted }) => muted)).toEqual([true, true])
  })

  test.each([
    ["This recording has expired", NOW_MS - 15 * DAY_MS, true],
    ["No recording at this time", START_MS + 4 * MINUTE_MS, true],
    ["Waiting for the recording", NOW_MS - 1000, true],
    ["Cloud recording was off", NOW_MS - 1000, false],
  ])("without a recording says: %s", async (text, timeMs, recording) => {
    await openEvent(timeMs, { ...station, recording })
    expect(screen.getByText(text)).toBeOnTheScreen()
  })

  test("plays when its segment arrives", async () => {
    await openEvent(NOW_MS - 1000)
    const [segment] = createSegments(NOW_MS - 31_000, 1, 5)
    await runAndLoad(() =>
      server.sendMessage({ type: "segment", stationId: station.id, segment }),
    )
    expect(getPlayingPlayer().currentTime).toBeCloseTo(25, 0)
  })

  test("stays paused if its segment arrives while another tab is open", async () => {
    await openEvent(NOW_MS - 1000)
    await pressControl("tab", "Home")
    const [segment] = createSegments(NOW_MS - 31_000, 1, 5)
    await runAndLoad(() =>
      server.sendMessage({ type: "segment", stationId: station.id, segment }),
    )
    expect(getPlayingPlayer()).toBeUndefined()
  })
})

describe("at the end of a day", () => {
  const midnightMs = getDayRange(NOW_MS).startMs

  async function playLastSegment(startMs) {
    stored.segments.unshift(...createSegments(startMs, 1, 0))
    await openEvent(startMs + 10_000)
    await runAndLoad(() =>
      runAndSettle(() => getPlayingPlayer().emit("playToEnd")),
    )
  }

  test("playback continues into the next day", async () => {
    await playLastSegment(midnightMs - MINUTE_MS)
    expect(screen.getByText("Today")).toBeOnTheScreen()
    expect(getPlayingPlayer().source).toContain("segment-1")
  })

  test("playback skips a day without recordings", async () => {
    await playLastSegment(midnightMs - DAY_MS - 120 * MINUTE_MS)
    await runAndLoad(() => undefined)
    expect(getPlayingPlayer().source).toContain("segment-1")
  })

  test("playback stops if no later day has a recording", async () => {
    stored.segments = []
    await playLastSegment(midnightMs - 30_000)
    expect(screen.getByText("Yesterday")).toBeOnTheScreen()
    expect(getPlayingPlayer()).toBeUndefined()
  })
})
