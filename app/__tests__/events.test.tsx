import {
  getButton,
  getHeading,
  launchSignedIn,
  pressButton,
  pressControl,
  relaunchApp,
  runAndSettle,
  server,
  setWindowSize,
  advanceTime,
} from "@/test/app"
import { createDeferred } from "@/test/deferred"
import { createEvent, createStation } from "@/test/fixtures"
import { launchWithStandby, openLive, startVideo } from "@/test/live"
import { fireEvent, screen } from "@testing-library/react-native"
import { FlatList } from "react-native"

const kitchen = createStation()
const hallway = createStation({ id: "station-2", name: "Hallway" })
const bark = createEvent()
const motion = createEvent({
  id: "event-2",
  stationId: hallway.id,
  type: "motion",
  durationSec: 1,
  occurredAt: "2026-03-13T09:00:00Z",
})

const queryRow = (label) =>
  screen.queryByRole("button", { name: new RegExp(`^${label}, `) })
const publishEvent = (event) =>
  runAndSettle(() => server.sendMessage({ type: "event", event }))

function serveEvents(events) {
  server.routes["GET /events"] = ({ params: { stationId, type } }) => ({
    events: events.filter(
      (event) =>
        (stationId ?? event.stationId) === event.stationId &&
        (type ?? event.type) === event.type,
    ),
    nextCursor: null,
  })
}

function serveSummary(overrides) {
  server.routes["GET /monitoring-summary"] = () => ({
    stationId: kitchen.id,
    startedAt: "2026-03-14T07:38:00Z",
    endedAt: "2026-03-14T09:30:00Z",
    ongoing: true,
    outcome: "settled",
    settledAfterSec: 360,
    monitoredSec: 6720,
    quietSec: 6300,
    noiseRatios: [1, 0, null],
    ...overrides,
  })
}

async function openEvents() {
  await launchSignedIn([kitchen, hallway])
  await pressControl("tab", "Events")
}

describe("the list", () => {
  test("explains itself while it is empty", async () => {
    await openEvents()
    expect(getHeading("No events yet")).toBeOnTheScreen()
  })

  test("loads on retry after an error", async () => {
    server.refuseRoute("GET /events", 500, "internal_error")
    await openEvents()
    serveEvents([bark])
    await pressButton("Try again")
    expect(queryRow("Barking")).toBeOnTheScreen()
  })

  test("groups Events by day", async () => {
    serveEvents([bark, motion])
    await openEvents()
    expect(getHeading("Today")).toBeOnTheScreen()
    expect(getHeading("Yesterday")).toBeOnTheScreen()
  })

  test("names an Event's Station and duration", async () => {
    serveEvents([bark])
    await openEvents()
    expect(getButton(/^Barking, .* · Kitchen · 40 s$/)).toBeOnTheScreen()
  })

  test("joins a duration's number and unit with a no-break space", async () => {
    serveEvents([bark])
    await openEvents()
    expect(getButton(/^Barking, /).props.accessibilityLabel).toMatch(
      /40\u00a0s$/,
    )
  })

  test("keeps the Station sheet open when the window widens", async () => {
    await launchSignedIn([
      createStation(),
      createStation({ id: "station-2", name: "Hallway" }),
    ])
    await pressControl("tab", "Events")
    await pressButton("Station, All Stations")
    await runAndSettle(() => setWindowSize(820, 1180))
    expect(screen.getByRole("radio", { name: "Hallway" })).toBeOnTheScreen()
  })

  test("filters by type", async () => {
    serveEvents([bark, motion])
    await openEvents()
    await pressControl("radio", "Motion")
    expect(queryRow("Motion")).toBeOnTheScreen()
    expect(queryRow("Barking")).toBeNull()
  })

  test("filters by Station", async () => {
    serveEvents([bark, motion])
    await openEvents()
    await pressButton("Station, All Stations")
    await pressControl("radio", "Kitchen")
    expect(queryRow("Barking")).toBeOnTheScreen()
    expect(queryRow("Motion")).toBeNull()
  })

  test("loads the next page at its end", async () => {
    server.routes["GET /events"] = ({ params }) =>
      params.cursor === "cursor-a" ?
        { events: [motion], nextCursor: null }
      : { events: [bark], nextCursor: "cursor-a" }
    await openEvents()
    await runAndSettle(() =>
      fireEvent(screen.UNSAFE_getByType(FlatList), "endReached"),
    )
    expect(queryRow("Motion")).toBeOnTheScreen()
  })

  test("loads the next page after a refetch during which its end was reached", async () => {
    const firstPage = { events: [bark], nextCursor: "cursor-a" }
    const refetchResponse = createDeferred()
    server.routes["GET /events"] = () => firstPage
    await openEvents()
    server.routes["GET /events"] = ({ params }) =>
      params.cursor ?
        { events: [motion], nextCursor: null }
      : refetchResponse.promise
    const list = screen.UNSAFE_getByType(FlatList)
    await runAndSettle(list.props.refreshControl.props.onRefresh)
    await runAndSettle(() => fireEvent(list, "endReached"))
    await runAndSettle(() => refetchResponse.resolve(firstPage))
    expect(queryRow("Motion")).toBeOnTheScreen()
  })

  test("shows the stored Events without a connection", async () => {
    serveEvents([bark])
    await openEvents()
    await advanceTime(2000)
    server.isReachable = false
    await relaunchApp()
    await pressControl("tab", "Events")
    expect(queryRow("Barking")).toBeOnTheScreen()
  })

  test("shows the thumbnail that the Station sends", async () => {
    serveEvents([bark])
    const { channel } = await launchWithStandby()
    await pressControl("tab", "Events")
    expect(channel.getSentMessages("thumbnail_request")).toMatchObject([
      { eventId: bark.id },
    ])
    await runAndSettle(() =>
      channel.receiveMessage({
        type: "thumbnail",
        eventId: bark.id,
        jpegBase64: "AQID",
      }),
    )
    expect(screen.getByLabelText(/^Picture from/)).toBeOnTheScreen()
  })
})

describe("a socket message", () => {
  test("updates an Event in place", async () => {
    serveEvents([bark])
    await openEvents()
    await publishEvent({ ...bark, durationSec: 41 })
    expect(screen.getAllByRole("button", { name: /^Barking, / })).toHaveLength(
      1,
    )
    expect(getButton(/41 s$/)).toBeOnTheScreen()
  })

  test("does not add an Event that the filter excludes", async () => {
    await openEvents()
    await pressControl("radio", "Motion")
    await publishEvent(bark)
    expect(queryRow("Barking")).toBeNull()
  })

  test("does not hide the Events that arrived while the app was closed", async () => {
    await openEvents()
    await advanceTime(2000)
    await relaunchApp()
    serveEvents([bark, motion])
    await publishEvent(bark)
    await pressControl("tab", "Events")
    expect(queryRow("Motion")).toBeOnTheScreen()
  })

  test("is not overwritten by an older response", async () => {
    const response = createDeferred()
    server.routes["GET /events"] = () => response.promise
    await openEvents()
    await publishEvent(bark)
    await runAndSettle(() => response.resolve({ events: [], nextCursor: null }))
    expect(queryRow("Barking")).toBeOnTheScreen()
  })
})

describe("the summary", () => {
  test.each([
    ["Settled after 6 min", {}],
    ["Calm from the start", { outcome: "calm_from_start", quietSec: 6720 }],
    ["Quiet 9% of the time", { outcome: "calm_from_start", quietSec: 660 }],
    ["Not settled yet", { outcome: "not_settled" }],
    ["Didn’t settle", { outcome: "not_settled", ongoing: false }],
    ["Quiet 93% of the time", { outcome: "unknown" }],
  ])("reads %s", async (headline, overrides) => {
    serveSummary(overrides)
    await openEvents()
    expect(getHeading(headline)).toBeOnTheScreen()
  })

  test.each([
    ["is hidden by a type filter on a phone", 390, 0],
    ["stays beside a filtered list on a wide screen", 1280, 1],
  ])("%s", async (_, width, headingCount) => {
    setWindowSize(width, 844)
    serveSummary()
    await openEvents()
    await pressControl("radio", "Barking")
    expect(
      screen.queryAllByRole("heading", { name: "Settled after 6 min" }),
    ).toHaveLength(headingCount)
  })

  test("states the quiet share of the monitored time", async () => {
    serveSummary()
    await openEvents()
    expect(
      screen.getByText("Quiet for 1 hr 45 min of 1 hr 52 min"),
    ).toBeOnTheScreen()
  })
})

describe("Live", () => {
  const liveBark = createEvent({ occurredAt: "2026-03-14T09:30:00Z" })
  beforeEach(async () => startVideo(await openLive()))

  test("names an Event while it happens", async () => {
    await publishEvent(liveBark)
    expect(screen.getByText("Barking · just now")).toBeOnTheScreen()
    await advanceTime(10_000)
    expect(screen.queryByText("Barking · just now")).toBeNull()
  })

  test("does not name an Event from the offline queue", async () => {
    await publishEvent(bark)
    expect(screen.queryByText("Barking · just now")).toBeNull()
  })
})
