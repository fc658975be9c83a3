import {
  getButton,
  getHeading,
  pressButton,
  pressControl,
  runAndSettle,
  server,
} from "@/test/app"
import { createAccount, createEvent, createStation } from "@/test/fixtures"
import { videoState } from "@/test/mocks/video"
import {
  adjustSlider,
  getPlayheadMs,
  getPlayingPlayer,
  getSlider,
  openEvent,
  openRecordings,
  runAndLoad,
  START_MS,
  station,
  stored,
  TIMELINE_ROUTE,
} from "@/test/recordingsScreen"
import { screen } from "@testing-library/react-native"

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
    const [segment] = stored.segments.splice(0)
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
    expect(getPlayheadMs()).toBe(stored.segments.at(-1).startMs)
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
    const occurredAt = new Date(
      stored.segments.at(-1).startMs + 30_000,
    ).toISOString()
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
    expect(getPlayheadMs()).toBe(stored.segments.at(-1).startMs)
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
