import { App } from "@/app/App"
import { tokenActions } from "@/stores/tokens"
import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
  within,
} from "@testing-library/react-native"
import { Dimensions, Linking, Platform } from "react-native"
import { FakeMicrophone } from "./fakes/FakeMicrophone"
import { FakeServer } from "./fakes/FakeServer"
import { OWNER_TOKEN } from "./fakes/routes"
import { presentedSheets } from "./mocks/trueSheet"
import { resetState } from "./resetState"

jest.mock("@/media/pcmCapture", () => ({
  startPcmCapture: (...parameters) =>
    require("./app").microphone.startPcmCapture(...parameters),
}))
jest.mock("@/media/soundModel", () => ({
  loadSoundModel: () => require("./app").microphone.loadSoundModel(),
}))

/** Long enough for a few round trips to the FakeServer. */
const SETTLE_DURATION_MS = 100
const SETTLE_STEP_MS = 10

export const testOnIos = Platform.OS === "ios" ? test : test.skip
export const testOnAndroid = Platform.OS === "android" ? test : test.skip

/** Replaced before each test of a file that imports this module. */
export let server: FakeServer
export let microphone: FakeMicrophone

beforeEach(() => {
  resetState()
  presentedSheets.clear()
  setWindowSize(390, 844)
  server = FakeServer.install()
  microphone = new FakeMicrophone()
})

export function setWindowSize(width, height, fontScale = 1) {
  const size = { width, height, scale: 3, fontScale }
  Dimensions.set({ window: size, screen: size })
}

/** Advances the clock, then renders once. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Runs `action`, then the requests and renders that follow from it. */
export async function runAndSettle(action) {
  await act(async () => void action?.())
  for (let ms = 0; ms < SETTLE_DURATION_MS; ms += SETTLE_STEP_MS) {
    await advanceTime(SETTLE_STEP_MS)
  }
}

/** Launches the app, from the link `url` if it is given. */
export async function launchApp(url = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url)
  render(<App />)
  await runAndSettle()
}

export async function launchSignedIn(stations = []) {
  server.stations = stations
  tokenActions.storeToken("owner", OWNER_TOKEN)
  await launchApp()
}

/** Unmounts the app and launches it again, with its stores and storage intact. */
export async function relaunchApp() {
  screen.unmount()
  await launchApp()
}

export const getButton = (name) => screen.getByRole("button", { name })
export const getHeading = (name) => screen.getByRole("heading", { name })
export const getSheet = () => within(screen.getByTestId("sheet"))

export async function pressElement(element) {
  await userEvent.press(element)
  await runAndSettle()
}

export const pressButton = (name) => pressElement(getButton(name))

export const pressControl = (role, name) =>
  pressElement(screen.getByRole(role, { name }))

export const pressSheetButton = (name) =>
  pressElement(getSheet().getByRole("button", { name }))

/** Replaces the text of a field in one step, as a paste does. */
export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await runAndSettle()
}
