import { fileStore } from "@/services/fileStore"
import { listClips } from "@/stores/comfortClips"
import {
  advanceTime,
  enterText,
  getButton,
  getHeading,
  pressButton,
  pressControl,
  pressSheetButton,
  runAndSettle,
  server,
} from "@/test/app"
import { createDeferred } from "@/test/deferred"
import { device } from "@/test/fakes/device"
import { createAccount } from "@/test/fixtures"
import { ACCOUNT_ID, openLibrary, storeClip } from "@/test/library"
import {
  audioPlayer,
  audioRecorder,
  emitPlaybackStatus,
  RECORDED_BYTES,
  setAudioModeAsync,
} from "@/test/mocks/audio"
import { pressNotification } from "@/test/mocks/notifications"
import { presentedSheets } from "@/test/mocks/trueSheet"
import { screen } from "@testing-library/react-native"

const PLAYBACK_MODE = { allowsRecording: false, playsInSilentMode: true }

const openClips = () => openLibrary("Comfort clips")

describe("recording", () => {
  beforeEach(async () => {
    await openClips()
    await pressButton("Record a clip")
  })

  async function recordFor(durationMs) {
    await pressButton("Start recording")
    await advanceTime(durationMs)
  }

  test("stores the clip as soon as it stops", async () => {
    await recordFor(2000)
    await pressButton("Stop recording")
    const [clip] = await listClips(ACCOUNT_ID)
    expect(clip).toMatchObject({ name: "Clip 1", format: "m4a" })
    expect(await fileStore.readFile(clip.path)).toEqual(RECORDED_BYTES)
  })

  test("lists the clip under the entered name", async () => {
    await recordFor(2000)
    await pressButton("Stop recording")
    await enterText("Name", "Good girl")
    await pressButton("Save")
    expect(getButton(/^Play .?Good girl/)).toBeOnTheScreen()
  })

  test("stops by itself at 30 s", async () => {
    await recordFor(29_000)
    for (let step = 0; step < 12; step++) await advanceTime(100)
    expect(await listClips(ACCOUNT_ID)).toMatchObject([
      { durationSec: expect.closeTo(30, 0) },
    ])
  })

  test("discards the clip for Record again", async () => {
    await recordFor(2000)
    await pressButton("Stop recording")
    await pressButton("Record again")
    expect(await listClips(ACCOUNT_ID)).toEqual([])
    expect(getButton("Start recording")).toBeOnTheScreen()
  })

  test("keeps what was recorded before an interruption", async () => {
    await recordFor(2000)
    await runAndSettle(() => audioRecorder.interrupt())
    expect(await listClips(ACCOUNT_ID)).toMatchObject([
      { durationSec: expect.closeTo(2, 0) },
    ])
  })

  test("offers a new recording after an interruption at the start", async () => {
    await recordFor(0)
    await runAndSettle(() => audioRecorder.interrupt())
    expect(screen.getByText("Can’t use the microphone")).toBeOnTheScreen()
    expect(getButton("Start recording")).toBeEnabled()
  })

  test("releases the microphone when the screen is left", async () => {
    await recordFor(2000)
    await pressButton("Back")
    expect(audioRecorder.isRecording).toBe(false)
  })

  test("restores the playback mode when the screen is left", async () => {
    await recordFor(2000)
    await pressButton("Back")
    expect(setAudioModeAsync).toHaveBeenLastCalledWith(PLAYBACK_MODE)
  })

  test("restores the playback mode when the recorder fails to start", async () => {
    jest
      .spyOn(audioRecorder, "prepareToRecordAsync")
      .mockRejectedValue(new Error("The microphone is in use"))
    await recordFor(0)
    expect(setAudioModeAsync).toHaveBeenLastCalledWith(PLAYBACK_MODE)
  })

  test("leaves the audio mode to Live when an alert opens it", async () => {
    await recordFor(2000)
    setAudioModeAsync.mockClear()
    await runAndSettle(() =>
      pressNotification({ stationId: "station-1", type: "bark" }),
    )
    await advanceTime(100)
    expect(setAudioModeAsync).not.toHaveBeenCalled()
  })

  test("ends the clip when an alert opens Live above it", async () => {
    await recordFor(2000)
    await runAndSettle(() =>
      pressNotification({ stationId: "station-1", type: "bark" }),
    )
    await advanceTime(100)
    expect(await listClips(ACCOUNT_ID)).toMatchObject([
      { durationSec: expect.closeTo(2, 0) },
    ])
  })

  test("keeps a clip whose screen is left just after the stop", async () => {
    const modeChange = createDeferred()
    await recordFor(2000)
    setAudioModeAsync.mockReturnValueOnce(modeChange.promise)
    await pressButton("Stop recording")
    await pressButton("Back")
    await runAndSettle(() => modeChange.resolve())
    expect(getButton(/^Play .?Clip 1/)).toBeOnTheScreen()
  })

  test("keeps the recording for a retry when the disk is full", async () => {
    await recordFor(2000)
    device.availableDiskSpace = 0
    await pressButton("Stop recording")
    expect(screen.getByText(/^This device is out of storage/)).toBeOnTheScreen()
    device.availableDiskSpace = 1_000_000_000
    await pressButton("Try again")
    expect(await listClips(ACCOUNT_ID)).toHaveLength(1)
  })

  test("explains a denied microphone", async () => {
    device.hasMicrophonePermission = false
    await pressButton("Start recording")
    expect(getHeading("The microphone is blocked")).toBeOnTheScreen()
    expect(getButton("Open Settings")).toBeOnTheScreen()
  })
})

describe("a stored clip", () => {
  beforeEach(async () => {
    await storeClip("Good girl")
    await openClips()
  })

  test("plays to its end", async () => {
    await pressButton(/^Play/)
    expect(getButton("Stop clip")).toBeOnTheScreen()
    await runAndSettle(() => emitPlaybackStatus({ didJustFinish: true }))
    expect(getButton(/^Play/)).toBeOnTheScreen()
  })

  test("stops playing when the Library is left", async () => {
    await pressButton(/^Play/)
    await pressControl("tab", "Home")
    expect(audioPlayer.release).toHaveBeenCalled()
  })

  test("can be renamed", async () => {
    await pressButton(/^Edit/)
    await enterText("Name", "Dinner")
    await pressSheetButton("Save")
    expect(screen.getByText("Dinner")).toBeOnTheScreen()
  })

  test("can be deleted, which leaves no sheet presented", async () => {
    await pressButton(/^Edit/)
    await pressSheetButton("Delete")
    await pressSheetButton("Delete")
    expect(getHeading("Your voice, ready to play")).toBeOnTheScreen()
    expect(presentedSheets.size).toBe(0)
  })
})

test("offers no recording at five clips", async () => {
  for (let index = 0; index < 5; index++) await storeClip(`Clip ${index}`)
  await openClips()
  expect(screen.getByText(/^You can keep 5 clips/)).toBeOnTheScreen()
  expect(screen.queryByRole("button", { name: "Record a clip" })).toBeNull()
})

test("shows another account nothing", async () => {
  await storeClip("Good girl")
  server.account = createAccount({ id: "account-2" })
  await openClips()
  expect(getHeading("Your voice, ready to play")).toBeOnTheScreen()
})
