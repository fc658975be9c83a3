import { getDayRange } from "@/components/Recordings/days"
import {
  advanceTime,
  getButton,
  getHeading,
  launchSignedIn,
  pressButton,
  pressControl,
  pressSheetButton,
  runAndSettle,
  server,
  setWindowSize,
  testOnAndroid,
} from "@/test/app"
import { changeAppState } from "@/test/fakes/appState"
import {
  createAccount,
  createEvent,
  createStation,
  NOW_MS,
  SERVER_URL,
} from "@/test/fixtures"
import { videoState } from "@/test/mocks/video"
import { createSegments } from "@/test/recordings"
import { DAY_MS, MINUTE_MS } from "@/utils/durations"
import { fireEvent, screen } from "@testing-library/react-native"
import { File } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { DeviceEventEmitter } from "react-native"

const START_MS = NOW_MS - 10 * MINUTE_MS
const TIMELINE_ROUTE = "GET /stations/:id/timeline"
const SAVE_ROUTE = "PUT /stations/:id/clips/:clipId"
const station = createStation({ premium: true, recording: true })
const clip = {
  id: "clip",
  stationId: station.id,
  startMs: START_MS,
  endMs: START_MS + 20_000,
  thumbnailUri: "data:image/jpeg;base64,",
}
let segments, clips, events

const getPlayingPlayer = () => videoState.players.find(({ playing }) => playing)
const getSlider = (name) => screen.getByRole("adjustable", { name })
const getPlayheadMs = () =>
  getDayRange(NOW_MS).startMs +
  getSlider("Timeline").props["aria-valuenow"] * 1000

async function runAndLoad(action) {
  await action()
  for (let index = 0; index < 3; index++) await runAndSettle()
}

const adjustSlider = (name, actionName) =>
  runAndLoad(() =>
    fireEvent(getSlider(name), "accessibilityAction", {
      nativeEvent: { actionName },
    }),
  )

async function openRecordings(stations = [station]) {
  await launchSignedIn(stations)
  await pressControl("tab", "Library")
  await runAndLoad(() => pressControl("tab", "Recordings"))
}

async function openEvent(timeMs, eventStation = station) {
  const event = createEvent({ occurredAt: new Date(timeMs).toISOString() })
  server.routes["GET /events"] = () => ({ events: [event], nextCursor: null })
  await launchSignedIn([eventStation])
  await pressControl("tab", "Events")
  await runAndLoad(() => pressButton(/^Barking, /))
}

beforeEach(() => {
  videoState.isLoadFailing = false
  // Three minutes, a gap of two, and one more.
  segments = [
    ...createSegments(START_MS, 3),
    ...createSegments(START_MS + 5 * MINUTE_MS, 1, 4),
  ]
  events = [30_000, 90_000].map((offsetMs) => ({
    id: `event-${offsetMs}`,
    type: "bark",
    timeMs: START_MS + offsetMs,
  }))
  clips = []
  server.account = createAccount({ plan: "premium", premium: true })
  const createToken = () => ({ token: "signed", expiresInSec: 600 })
  Object.assign(server.routes, {
    [TIMELINE_ROUTE]: ({ params }) => ({
      segments: segments.filter(
        ({ startMs }) => startMs >= params.startMs && startMs < params.endMs,
      ),
      events,
      latestEndMs: segments.at(-1)?.endMs ?? null,
    }),
    [SAVE_ROUTE]: ({ body }) => (clips = [{ ...clip, ...body }])[0],
    "GET /clips": () => clips,
    "DELETE /stations/:id/clips/:clipId": () => void (clips = []),
    "POST /stations/:id/recordings/playback-token": createToken,
    "POST /stations/:id/clips/:clipId/playback-token": createToken,
  })
})

describe("without recordings", () => {
  test("a free account is offered Premium and requests no timeline", async () => {
    server.account = createAccount()
    await openEvent(START_MS, createStation())
    expect(getButton("Upgrade")).toBeOnTheScreen()
    expect(server.getRequests(TIMELINE_ROUTE)).toEqual([])
  })

  test("an account with no Station is asked to add one", async () => {
    await openRecordings([])
    expect(screen.getByText(/Add a Station, then/)).toBeOnTheScreen()
  })

  test("the empty screen switches recording on and then shows the first segment", async () => {
    const [segment] = segments.splice(0)
    await openRecordings([{ ...station, recording: false }])
    expect(getHeading("No recordings yet")).toBeOnTheScreen()
    await pressControl("switch", "Cloud recording")
    expect(getHeading("Waiting for the recording")).toBeOnTheScreen()
    await runAndLoad(() =>
      server.sendMessage({ type: "segment", stationId: station.id, segment }),
    )
    expect(screen.getByText(/^Recorded /)).toBeOnTheScreen()
  })

  test("a failed load can be retried", async () => {
    const handler = server.routes[TIMELINE_ROUTE]
    server.refuseRoute(TIMELINE_ROUTE, 500, "internal_error")
    await openRecordings()
    server.routes[TIMELINE_ROUTE] = handler
    await pressButton("Try again")
    expect(getSlider("Timeline")).toBeOnTheScreen()
  })
})

describe("the timeline", () => {
  test("opens paused at the newest segment, labelled as recorded", async () => {
    await openRecordings()
    expect(getPlayheadMs()).toBe(segments.at(-1).startMs)
    expect(
      screen.getByText(
        `Recorded ${getSlider("Timeline").props["aria-valuetext"]}`,
      ),
    ).toBeOnTheScreen()
    expect(getPlayingPlayer()).toBeUndefined()
  })

  test("jumps to 5 s before the previous and next Events", async () => {
    await openRecordings()
    expect(getButton("Next event")).toBeDisabled()
    await pressButton("Previous event")
    await pressButton("Previous event")
    expect(getPlayheadMs()).toBe(START_MS + 25_000)
    await pressButton("Next event")
    expect(getPlayheadMs()).toBe(START_MS + 85_000)
  })

  test("names the Event at the playhead", async () => {
    await openRecordings()
    expect(screen.queryByText("Barking")).toBeNull()
    await runAndLoad(() => pressButton("Previous event"))
    expect(screen.getByText("Barking")).toBeOnTheScreen()
  })

  test("gains an Event that arrives while it is open", async () => {
    await openRecordings()
    const occurredAt = new Date(segments.at(-1).startMs + 30_000).toISOString()
    await runAndSettle(() =>
      server.sendMessage({ type: "event", event: createEvent({ occurredAt }) }),
    )
    expect(getButton("Next event")).toBeEnabled()
  })

  test("a screen reader moves it into a gap, where no clip can be saved", async () => {
    await openRecordings()
    await pressButton("Zoom in")
    await adjustSlider("Timeline", "decrement")
    expect(screen.getByText("No recording at this time")).toBeOnTheScreen()
    expect(screen.queryByText(/^Recorded /)).toBeNull()
    expect(getButton("Save a clip")).toBeDisabled()
  })

  test("an empty day leads back to the latest recording", async () => {
    await openRecordings()
    expect(getButton("Next day")).toBeDisabled()
    await pressButton("Previous day")
    expect(screen.getByText("Yesterday")).toBeOnTheScreen()
    await runAndLoad(() => pressButton("Go to the latest"))
    expect(getPlayheadMs()).toBe(segments.at(-1).startMs)
  })

  test("shows the chosen Station", async () => {
    await openRecordings([
      station,
      { ...station, id: "station-2", name: "Hallway" },
    ])
    await pressButton("Station, Kitchen")
    await pressControl("radio", "Hallway")
    expect(server.getRequests(TIMELINE_ROUTE).at(-1).id).toBe("station-2")
  })

  test("says when a video cannot play, and retries", async () => {
    videoState.isLoadFailing = true
    await openRecordings()
    expect(screen.getByText("Can’t play this video")).toBeOnTheScreen()
    videoState.isLoadFailing = false
    await runAndLoad(() => pressButton("Try again"))
    expect(getPlayingPlayer()).toBeDefined()
  })

  test("shows why the server refused a segment", async () => {
    await openRecordings([{ ...station, recordingFault: "invalid_video" }])
    expect(screen.getByText(/The video was damaged/)).toBeOnTheScreen()
  })
})

describe("an Event", () => {
  test("plays from 5 s before it, through a signed URL", async () => {
    await openEvent(START_MS + 90_000)
    expect(getPlayingPlayer().source).toBe(
      `${SERVER_URL}/stations/station-1/recordings/segment-2/video.mp4?token=signed`,
    )
    expect(getPlayingPlayer().currentTime).toBeCloseTo(25, 0)
  })

  test("just after a gap plays from the start of its recording", async () => {
    await openEvent(segments.at(-1).startMs + 2000)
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
    segments.unshift(...createSegments(startMs, 1, 0))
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
    segments = []
    await playLastSegment(midnightMs - 30_000)
    expect(screen.getByText("Yesterday")).toBeOnTheScreen()
    expect(getPlayingPlayer()).toBeUndefined()
  })
})

describe("saving a clip", () => {
  beforeEach(async () => {
    await openRecordings()
    await pressButton("Previous event")
    await pressButton("Save a clip")
  })

  test("sends the trimmed range and opens the clip", async () => {
    await adjustSlider("Start of clip", "decrement")
    await adjustSlider("End of clip", "increment")
    expect(screen.getByRole("timer")).toHaveTextContent("0:22")
    await pressButton("Save clip")
    expect(server.getRequests(SAVE_ROUTE)).toMatchObject([
      { body: { startMs: START_MS + 84_000, endMs: START_MS + 106_000 } },
    ])
    expect(getButton("Share")).toBeOnTheScreen()
  })

  test("a failure keeps the editor, and a retry has the same id", async () => {
    server.refuseRoute(SAVE_ROUTE, 409, "quota_exceeded")
    await pressButton("Save clip")
    expect(screen.getByText(/Your cloud storage is full/)).toBeOnTheScreen()
    await pressButton("Save clip")
    const [first, second] = server.getRequests(SAVE_ROUTE)
    expect(second.url).toBe(first.url)
  })

  testOnAndroid("the back button closes the editor", async () => {
    await runAndSettle(() => DeviceEventEmitter.emit("hardwareBackPress"))
    expect(getButton("Save a clip")).toBeOnTheScreen()
  })
})

describe("a saved clip after a downgrade", () => {
  beforeEach(async () => {
    clips = [clip]
    server.account = createAccount()
    await openRecordings([createStation()])
    await pressButton("Saved clips, 1")
    await runAndLoad(() => pressButton(/^Kitchen, Recorded .*, 0:20$/))
  })

  test("plays, labelled as recorded", () => {
    expect(getPlayingPlayer().source).toContain(
      "/clips/clip/video.mp4?token=signed",
    )
    expect(screen.getByText(/^Recorded /)).toBeOnTheScreen()
  })

  test("is shared as a file", async () => {
    File.downloadFileAsync = jest.fn(async () => undefined)
    await pressButton("Share")
    const [[url, file]] = File.downloadFileAsync.mock.calls
    expect(url).toContain("/clips/clip/video.mp4")
    expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: "video/mp4" })
  })

  test("is deleted after a question", async () => {
    await pressButton("Delete")
    await pressSheetButton("Delete")
    expect(getHeading("No saved clips")).toBeOnTheScreen()
  })
})
