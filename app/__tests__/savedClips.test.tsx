import {
  getButton,
  getHeading,
  pressButton,
  pressSheetButton,
  runAndSettle,
  server,
  testOnAndroid,
} from "@/test/app"
import { createAccount, createStation } from "@/test/fixtures"
import {
  adjustSlider,
  clip,
  getPlayingPlayer,
  openRecordings,
  runAndLoad,
  SAVE_ROUTE,
  START_MS,
  stored,
} from "@/test/recordingsScreen"
import { screen } from "@testing-library/react-native"
import { File } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { DeviceEventEmitter } from "react-native"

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
    stored.clips = [clip]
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
