import { updatePreferences } from "@/stores/preferences"
import {
  advanceTime,
  getButton,
  getHeading,
  pressButton,
  pressSheetButton,
  runAndSettle,
  server,
  setWindowSize,
} from "@/test/app"
import { changeAppState } from "@/test/fakes/appState"
import { device } from "@/test/fakes/device"
import { createAllowance } from "@/test/fixtures"
import { openLive, startVideo } from "@/test/live"
import { getOpenTrackKinds, mediaDevices } from "@/test/mocks/webrtc"
import { fireEvent, screen } from "@testing-library/react-native"

const SELF_VIEW = { name: "Your picture, as shown on the Station" }

let connection

async function openConnectedLive(approvedInputs = ["microphone", "camera"]) {
  updatePreferences({ approvedInputs })
  connection = await openLive()
  await startVideo(connection)
}

const getTalkButton = () => getButton("Hold to talk")
const holdTalk = () => runAndSettle(() => fireEvent(getTalkButton(), "pressIn"))

function receiveTalkStatus(status, remainingSec) {
  const { pressId } = connection.channel.getSentMessages("uplink").at(-1)
  return runAndSettle(() =>
    connection.channel.receiveMessage({
      type: "talk_status",
      pressId,
      status,
      remainingSec,
    }),
  )
}

async function startFaceCam(mode) {
  await pressButton("Face Cam")
  await pressSheetButton(mode)
}

describe("while talk is held", () => {
  beforeEach(async () => {
    await openConnectedLive()
    await holdTalk()
  })

  test("says that the microphone is on, with the remaining seconds", async () => {
    await receiveTalkStatus("playing", 299)
    expect(screen.getByText("They can hear you")).toBeOnTheScreen()
    expect(
      screen.getByText("Your mic is on · 299 s left this week"),
    ).toBeOnTheScreen()
  })

  test("opens the microphone and mutes the room", async () => {
    expect(await getOpenTrackKinds()).toEqual(["audio"])
    expect(connection.remoteStreams.audio.tracks[0].enabled).toBe(false)
  })

  test.each([
    [
      "on release",
      () => runAndSettle(() => fireEvent(getTalkButton(), "pressOut")),
    ],
    [
      "when the app loses focus",
      () => runAndSettle(() => changeAppState("inactive")),
    ],
    [
      "when a rotation replaces the button",
      () => runAndSettle(() => setWindowSize(844, 390)),
    ],
    ["when Live is closed", () => pressButton("Close")],
  ])("closes the microphone %s", async (_, action) => {
    await action()
    expect(await getOpenTrackKinds()).toEqual([])
  })

  test("stays enabled through the last second", async () => {
    await receiveTalkStatus("playing", 0)
    expect(getTalkButton()).toBeEnabled()
  })

  test("disables the button with an upgrade hint at the limit", async () => {
    await receiveTalkStatus("exhausted", 0)
    expect(getTalkButton()).toBeDisabled()
    expect(screen.getByText(/Premium has no limit/)).toBeOnTheScreen()
  })

  test("says that someone else is talking", async () => {
    await receiveTalkStatus("busy", 300)
    expect(
      screen.getByText("Someone else is talking on this Station."),
    ).toBeOnTheScreen()
  })
})

test("toggles talk for a screen reader", async () => {
  await openConnectedLive()
  const trackKinds = []
  for (let count = 0; count < 2; count++) {
    await runAndSettle(() => fireEvent(getTalkButton(), "accessibilityAction"))
    trackKinds.push(await getOpenTrackKinds())
  }
  expect(trackKinds).toEqual([["audio"], []])
})

test("shows no seconds on an unlimited plan", async () => {
  server.account.talkback = createAllowance({ remainingSec: null })
  await openConnectedLive()
  expect(screen.getByText("Your mic is off")).toBeOnTheScreen()
})

test("enables an exhausted button after the weekly reset", async () => {
  server.account.talkback = createAllowance({
    remainingSec: 0,
    resetsAt: "2026-03-14T09:30:30Z",
  })
  await openConnectedLive()
  expect(getTalkButton()).toBeDisabled()
  await advanceTime(60_000)
  expect(getTalkButton()).toBeEnabled()
})

describe("Face Cam", () => {
  beforeEach(() => openConnectedLive())

  test("shows a self-view for the 5 s of a Glimpse", async () => {
    await startFaceCam("Glimpse")
    expect(screen.getByRole("img", SELF_VIEW)).toBeOnTheScreen()
    await advanceTime(5000)
    expect(screen.queryByRole("img", SELF_VIEW)).toBeNull()
  })

  test.each([
    ["on Stop Face Cam", () => pressButton("Stop Face Cam")],
    [
      "in the background",
      () => runAndSettle(() => changeAppState("background")),
    ],
    ["when Live is closed", () => pressButton("Close")],
  ])("releases the camera %s", async (_, action) => {
    await startFaceCam("Live")
    expect(await getOpenTrackKinds()).toEqual(["video"])
    await action()
    expect(await getOpenTrackKinds()).toEqual([])
  })
})

describe("permissions", () => {
  test("explains the microphone before the system asks", async () => {
    await openConnectedLive([])
    await holdTalk()
    expect(getHeading("Talk to your pet")).toBeOnTheScreen()
    expect(mediaDevices.getUserMedia).not.toHaveBeenCalled()
  })

  test("leaves the microphone closed after its approval", async () => {
    await openConnectedLive([])
    await holdTalk()
    await pressSheetButton("Continue")
    expect(mediaDevices.getUserMedia).toHaveBeenCalledTimes(1)
    expect(await getOpenTrackKinds()).toEqual([])
  })

  test("links to the settings for a microphone that was denied later", async () => {
    device.hasMicrophonePermission = false
    await openConnectedLive()
    await holdTalk()
    expect(getHeading("The microphone is blocked")).toBeOnTheScreen()
    expect(getButton("Open Settings")).toBeOnTheScreen()
  })

  test("starts Face Cam after the camera's approval", async () => {
    await openConnectedLive([])
    await startFaceCam("Live")
    await pressSheetButton("Continue")
    expect(screen.getByRole("img", SELF_VIEW)).toBeOnTheScreen()
  })

  test("reports a denied camera", async () => {
    device.hasCameraPermission = false
    await openConnectedLive([])
    await startFaceCam("Live")
    await pressSheetButton("Continue")
    expect(getHeading("The camera is blocked")).toBeOnTheScreen()
  })
})
