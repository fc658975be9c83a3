import { startSegmentRecorder } from "@/media/segmentRecorder"
import { fileStore } from "@/services/fileStore"
import { pairingActions, STATION_SEGMENT_DIRECTORY } from "@/stores/pairing"
import { getToken } from "@/stores/tokens"
import { advanceTime, launchApp, runAndSettle, server } from "@/test/app"
import { STATION_TOKEN } from "@/test/fakes/routes"
import { createStation, NOW_MS, SERVER_URL } from "@/test/fixtures"
import { createRecordedSegment } from "@/test/recordings"
import { screen } from "@testing-library/react-native"
import { File } from "expo-file-system"

jest.mock("@/media/segmentRecorder", () => ({
  startSegmentRecorder: jest.fn(() => ({ stop: async () => undefined })),
}))

const station = createStation({ premium: true, recording: true })
const upload = (File.prototype.upload = jest.fn())

async function launchStationMode(pairedStation = station) {
  server.stations = [pairedStation]
  pairingActions.storePairing(STATION_TOKEN, pairedStation)
  pairingActions.setStationModeActive(true)
  await launchApp()
}

async function recordSegment(status, body = "") {
  upload.mockResolvedValue({ status, body })
  const [, { onSegment }] = startSegmentRecorder.mock.lastCall
  await runAndSettle(() => onSegment(createRecordedSegment(NOW_MS - 60_000)))
}

const listQueue = () => fileStore.listFiles(STATION_SEGMENT_DIRECTORY)

test("says that it is recording until the owner switches it off", async () => {
  await launchStationMode()
  expect(screen.getByText("Recording video and sound")).toBeOnTheScreen()
  await runAndSettle(() =>
    server.publishStation({ ...station, recording: false }),
  )
  expect(screen.queryByText("Recording video and sound")).toBeNull()
})

test("records nothing on a free account", async () => {
  await launchStationMode({ ...station, premium: false })
  expect(startSegmentRecorder).not.toHaveBeenCalled()
})

test("uploads a segment's file with its age", async () => {
  await launchStationMode()
  await recordSegment(204)
  const [[url, options]] = upload.mock.calls
  const { searchParams } = new URL(url)
  expect(url).toContain(`${SERVER_URL}/stations/station-1/recordings/`)
  expect(
    searchParams.get("sentAtMs") - searchParams.get("startedAtMs"),
  ).toBeCloseTo(60_000, -3)
  expect(options).toMatchObject({
    httpMethod: "PUT",
    headers: { Authorization: `Bearer ${STATION_TOKEN}` },
  })
  expect(await listQueue()).toEqual([])
})

test.each([
  [400, '{"code":"invalid_video"}', 0],
  [409, '{"code":"quota_exceeded"}', 0],
  [507, '{"code":"server_storage_full"}', 1],
  [502, "Bad Gateway", 1],
  [200, "<html>Captive portal</html>", 1],
])(
  "after %d %s, %d segments stay queued",
  async (status, body, expectedCount) => {
    await launchStationMode()
    await recordSegment(status, body)
    await advanceTime(1000)
    expect(await listQueue()).toHaveLength(expectedCount)
  },
)

test("erases its pairing and its queue when its token is refused", async () => {
  await launchStationMode()
  await recordSegment(401, '{"code":"unauthorized"}')
  expect(getToken("station")).toBeNull()
  expect(await listQueue()).toEqual([])
})

test("shows why the server refused a segment", async () => {
  await launchStationMode({ ...station, recordingFault: "quota_exceeded" })
  expect(screen.getByText(/Your cloud storage is full/)).toBeOnTheScreen()
})
