import { getToken } from "@/stores/tokens"
import {
  advanceTime,
  getButton,
  getHeading,
  launchSignedIn,
  pressButton,
  relaunchApp,
  runAndSettle,
  server,
} from "@/test/app"
import { changeAppState } from "@/test/fakes/appState"
import { createStation } from "@/test/fixtures"
import { launchWithStandby } from "@/test/live"
import { screen } from "@testing-library/react-native"

const kitchen = createStation()

test("shows a placeholder while loading", async () => {
  server.stallRoute("GET /stations")
  await launchSignedIn()
  expect(
    screen.getByRole("progressbar", { name: "Loading…" }),
  ).toBeOnTheScreen()
})

test("invites an owner without Stations to add one", async () => {
  await launchSignedIn()
  expect(getHeading("Add your first Station")).toBeOnTheScreen()
})

test("loads the Stations on retry after a timeout", async () => {
  server.stallRoute("GET /stations")
  await launchSignedIn([kitchen])
  await advanceTime(10_100)
  expect(getHeading("Can’t load your Stations")).toBeOnTheScreen()
  server.restoreRoute("GET /stations")
  await pressButton("Try again")
  expect(getHeading("Kitchen")).toBeOnTheScreen()
})

describe("a card", () => {
  test("shows the name, status, battery and last event", async () => {
    await launchSignedIn([kitchen])
    expect(getButton("Watch Kitchen")).toBeEnabled()
    expect(screen.getByText("Online")).toBeOnTheScreen()
    expect(screen.getByRole("img", { name: "Battery 82%" })).toBeOnTheScreen()
    expect(screen.getByText("No events yet")).toBeOnTheScreen()
  })

  test.each([
    ["Reconnecting", { status: "reconnecting" }],
    ["Offline", { status: "offline" }],
    ["Camera unavailable", { status: "camera_unavailable" }],
    ["Battery unknown", { batteryPct: null }],
  ])("changes to %s on a socket message", async (text, update) => {
    await launchSignedIn([kitchen])
    await runAndSettle(() => server.publishStation({ ...kitchen, ...update }))
    expect(screen.getByText(text)).toBeOnTheScreen()
  })

  test("disables Live for a locked Station", async () => {
    await launchSignedIn([createStation({ locked: true })])
    expect(getButton("Watch Kitchen")).toBeDisabled()
    expect(screen.getByText("Over your plan’s limit")).toBeOnTheScreen()
  })

  test("labels the Station's picture with its time", async () => {
    const { channel } = await launchWithStandby()
    await runAndSettle(() =>
      channel.receiveMessage({ type: "picture", jpegBase64: "anBlZw==" }),
    )
    expect(screen.getByText(/^Picture from .*\d:\d\d/)).toBeOnTheScreen()
  })
})

test("closes the standby connection in the background", async () => {
  const connection = await launchWithStandby()
  await runAndSettle(() => changeAppState("background"))
  expect(connection.isClosed).toBe(true)
})

describe("with the server unreachable", () => {
  beforeEach(async () => {
    await launchSignedIn([kitchen])
    // The cache is written at most once per second.
    await advanceTime(2000)
    server.isReachable = false
    await relaunchApp()
  })

  test("shows cached Stations with No connection and Live disabled", () => {
    expect(screen.getAllByText("No connection")).toHaveLength(2)
    expect(screen.queryByText("Online")).toBeNull()
    expect(getButton("Watch Kitchen")).toBeDisabled()
  })

  test("refreshes without a tap when the server returns", async () => {
    server.stations = [createStation({ name: "Hallway" })]
    server.isReachable = true
    await advanceTime(2000)
    await runAndSettle()
    expect(getButton("Watch Hallway")).toBeEnabled()
  })
})

describe("returns to Sign-in", () => {
  test("on a 401", async () => {
    server.refuseRoute("GET /stations", 401, "unauthorized")
    await launchSignedIn()
    expect(getButton("Send me a code")).toBeOnTheScreen()
  })

  test("when the socket closes with 4401", async () => {
    await launchSignedIn([kitchen])
    await runAndSettle(() => server.socket.closeFromServer(4401))
    expect(getButton("Send me a code")).toBeOnTheScreen()
    expect(getToken("owner")).toBeNull()
  })
})
