import { captureJpegFile } from "@/modules/media-capture"
import { listSnapshots } from "@/stores/snapshots"
import {
  advanceTime,
  getButton,
  getHeading,
  getSheet,
  pressButton,
  pressControl,
  pressSheetButton,
  runAndSettle,
  server,
  testOnAndroid,
  testOnIos,
} from "@/test/app"
import { device } from "@/test/fakes/device"
import { ACCOUNT_ID, storeClip } from "@/test/library"
import { openLive, startVideo } from "@/test/live"
import { presentedSheets } from "@/test/mocks/trueSheet"
import { screen } from "@testing-library/react-native"

jest.mock("@/modules/media-capture", () => ({ captureJpegFile: jest.fn() }))

let connection

async function openConnectedLive() {
  connection = await openLive()
  await startVideo(connection)
}

const receiveMessage = (message) =>
  runAndSettle(() => connection.channel.receiveMessage(message))

test("disables every control until the first frame", async () => {
  await openLive()
  for (const name of ["Snapshot", "Face Cam", "Comfort", "Hold to talk"]) {
    expect(getButton(name)).toBeDisabled()
  }
  expect(screen.getByRole("switch", { name: "Night Enhance" })).toBeDisabled()
})

test("raises the sound meter's newest bar for a loud room", async () => {
  await openConnectedLive()
  await receiveMessage({ type: "sound_level", level: 1 })
  const bars = screen.getByRole("img", { name: "Sound level" }).children
  expect(bars.at(-1).children[0]).toHaveStyle({ height: 32 })
})

describe("Snapshot", () => {
  beforeEach(async () => {
    captureJpegFile.mockImplementation(async (_, uri) =>
      device.files.set(uri, Uint8Array.of(1)),
    )
    await openConnectedLive()
  })

  test("stores the frame and confirms it for 4 s", async () => {
    await pressButton("Snapshot")
    expect(await listSnapshots(ACCOUNT_ID)).toHaveLength(1)
    expect(getButton("Snapshot saved")).toBeOnTheScreen()
    await advanceTime(4100)
    expect(screen.queryByText("Snapshot saved")).toBeNull()
  })

  test("opens the viewer from the confirmation", async () => {
    await pressButton("Snapshot")
    await pressButton("Snapshot saved")
    expect(getButton("Share")).toBeOnTheScreen()
  })

  test("reports a full disk", async () => {
    device.availableDiskSpace = 0
    await pressButton("Snapshot")
    expect(screen.getByText(/^This device is out of storage/)).toBeOnTheScreen()
  })

  test("reports a failed capture", async () => {
    captureJpegFile.mockRejectedValue({ code: "ERR_FRAME_TIMEOUT" })
    await pressButton("Snapshot")
    expect(screen.getByText(/^Couldn’t take the snapshot/)).toBeOnTheScreen()
  })
})

describe("Night Enhance", () => {
  beforeEach(async () => {
    await openConnectedLive()
    await pressControl("switch", "Night Enhance")
  })

  testOnIos("labels the picture Enhanced", () => {
    expect(screen.getByText("Enhanced")).toBeOnTheScreen()
  })

  testOnAndroid("switches off when the native view is missing", () => {
    expect(
      screen.getByRole("switch", { name: "Night Enhance" }),
    ).not.toBeChecked()
  })
})

test("leaves Live and its sheet to record the first clip", async () => {
  await openConnectedLive()
  await pressButton("Comfort")
  await pressSheetButton("Record a clip")
  expect(getHeading("Record a clip")).toBeOnTheScreen()
  expect(server.socket.getSentMessages("session_state").at(-1).state).toBe(
    "ended",
  )
  expect(presentedSheets.size).toBe(0)
})

describe("a comfort clip", () => {
  let requestId

  beforeEach(async () => {
    await storeClip("Good girl")
    await openConnectedLive()
    await pressButton("Comfort")
    await pressSheetButton("Good girl")
    requestId = connection.channel.getSentMessages("clip_play")[0].requestId
  })

  test("shows Sending while its bytes are sent", async () => {
    await receiveMessage({ type: "clip_ack", requestId, receivedBytes: 0 })
    expect(getSheet().getByText("Sending… 0%")).toBeOnTheScreen()
    expect(connection.channel.getSentMessages("clip_chunk")).toMatchObject([
      { base64: "AQID" },
    ])
  })

  test("can be stopped while it plays", async () => {
    await receiveMessage({ type: "clip_status", requestId, status: "playing" })
    expect(getSheet().getByText("Playing on the Station")).toBeOnTheScreen()
    await pressSheetButton("Good girl")
    expect(connection.channel.getSentMessages("clip_stop")).toHaveLength(1)
  })

  test("shows a failure", async () => {
    await receiveMessage({ type: "clip_status", requestId, status: "failed" })
    expect(getSheet().getByText(/^The Station couldn’t play/)).toBeOnTheScreen()
  })
})
