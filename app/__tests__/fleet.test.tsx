import { updatePreferences } from "@/stores/preferences"
import {
  advanceTime,
  getHeading,
  launchSignedIn,
  pressButton,
  pressElement,
  runAndSettle,
  server,
  setWindowSize,
} from "@/test/app"
import { FakePeerConnection } from "@/test/fakes/FakePeerConnection"
import { createErrorMessage, createStation } from "@/test/fixtures"
import { screen, within } from "@testing-library/react-native"

const NAMES = ["Kitchen", "Hallway", "Bedroom"]

/** The connections in the order of NAMES. */
let connections
/** The latest Session id by Station id. */
let sessionIds

const createStations = (overrides = {}) =>
  NAMES.map((name, index) =>
    createStation({
      id: `station-${index + 1}`,
      name,
      premium: true,
      batteryPct: 50 + index,
      ...overrides,
    }),
  )

const getTile = (name) => within(screen.getByLabelText(name))
const getBadges = () =>
  NAMES.map(
    (name) =>
      getTile(name).getByText(/^(Connect|Reconnecting|Offline|Ended)/).props
        .children,
  )

async function openFleet({ refusedStationId, refusalCode } = {}) {
  updatePreferences({ hasSeenMicrophoneNotice: true })
  const startSession = server.replies.session_start
  sessionIds = {}
  server.replies.session_start = (message) => {
    const { stationId, sessionId } = message
    sessionIds[stationId] = sessionId
    return stationId === refusedStationId ?
        createErrorMessage(refusalCode, { sessionId })
      : startSession(message)
  }
  server.replies.offer = (offer) => ({ ...offer, type: "answer" })
  await launchSignedIn(createStations())
  connections = FakePeerConnection.instances.slice(-NAMES.length)
  await runAndSettle(() => connections.forEach((other) => other.connect()))
  await pressButton("Fleet View")
  for (const connection of connections) connection.isVideoFlowing = true
  await advanceTime(500)
}

const pressTile = (name) =>
  pressElement(getTile(name).getByRole("button", { name: `Watch ${name}` }))

test.each([
  ["without Premium", createStations({ premium: false })],
  ["with one Station", createStations().slice(0, 1)],
])("Home does not offer Fleet View %s", async (_, stations) => {
  await launchSignedIn(stations)
  expect(screen.queryByRole("button", { name: "Fleet View" })).toBeNull()
})

test.each([1, 2])(
  "shows its hint once at a font scale of %d",
  async (fontScale) => {
    setWindowSize(390, 844, fontScale)
    await openFleet()
    expect(screen.getAllByText("Tap a room to listen and talk")).toHaveLength(1)
  },
)

test.each([
  ["viewer_limit_reached", "Three devices are watching"],
  // Premium locks no Station, so this refusal predates an upgrade.
  ["station_locked", "Continue watching"],
])("explains %s on that tile only", async (refusalCode, title) => {
  await openFleet({ refusedStationId: "station-2", refusalCode })
  expect(getTile("Hallway").getByText(title)).toBeOnTheScreen()
  expect(getBadges()).toEqual(["Connected · Live", "Ended", "Connected · Live"])
})

describe("with three live tiles", () => {
  beforeEach(() => openFleet())

  test("uses Home's standby connections", () => {
    expect(getBadges()).toEqual(Array(3).fill("Connected · Live"))
    expect(FakePeerConnection.instances.slice(-3)).toEqual(connections)
  })

  test("shows each Station's battery", () => {
    expect(getTile("Bedroom").getByLabelText("Battery 52%")).toBeOnTheScreen()
  })

  test("marks only a stalled tile as not live", async () => {
    connections[1].isVideoFlowing = false
    await advanceTime(2000)
    expect(getBadges()).toEqual([
      "Connected · Live",
      "Reconnecting",
      "Connected · Live",
    ])
    expect(getTile("Hallway").getByText(/^Not live/)).toBeOnTheScreen()
  })

  test("plays sound in Live, and mutes it again on the tile", async () => {
    const [connection] = connections
    const isAudible = () => connection.remoteStreams.audio.tracks[0].enabled
    await pressTile("Kitchen")
    expect(isAudible()).toBe(true)
    await pressButton("Close")
    expect(isAudible()).toBe(false)
    await pressTile("Kitchen")
    expect(isAudible()).toBe(true)
  })

  test("keeps every tile live after a visit to Live", async () => {
    await pressTile("Kitchen")
    await pressButton("Close")
    expect(getBadges()).toEqual(Array(3).fill("Connected · Live"))
    expect(connections.filter(({ isClosed }) => isClosed)).toEqual([])
  })

  test("continues every expired Session with one tap", async () => {
    await runAndSettle(() => {
      for (const sessionId of Object.values(sessionIds)) {
        server.sendMessage({
          type: "session_ended",
          sessionId,
          reason: "expired",
        })
      }
    })
    expect(getBadges()).toEqual(Array(3).fill("Ended"))
    await pressElement(
      getTile("Hallway").getByRole("button", { name: "Continue watching" }),
    )
    await advanceTime(500)
    expect(getBadges()).toEqual(Array(3).fill("Connected · Live"))
  })

  test("stops every stream on a downgrade and offers Premium", async () => {
    await runAndSettle(() =>
      createStations({ premium: false }).forEach((station) =>
        server.publishStation(station),
      ),
    )
    expect(screen.getByRole("button", { name: "Upgrade" })).toBeOnTheScreen()
    expect(connections.every(({ isClosed }) => isClosed)).toBe(true)
  })

  test("offers to add a Station when only one is left", async () => {
    await runAndSettle(() => {
      server.removeStation("station-2")
      server.removeStation("station-3")
    })
    expect(screen.getByText(/^Add a second Station/)).toBeOnTheScreen()
  })

  test("ends every Session on closing", async () => {
    await pressButton("Close")
    expect(getHeading("Home")).toBeOnTheScreen()
    expect(connections.every(({ isClosed }) => isClosed)).toBe(true)
  })
})
