import { fileStore } from "@/services/fileStore"
import { createStation } from "@/test/fixtures"
import { resetState } from "@/test/resetState"
import { pairingActions, STATION_SEGMENT_DIRECTORY } from "../pairing"
import { deviceStorage, stationStorage } from "../storage"
import { getToken, tokenActions } from "../tokens"

const station = createStation()

const getPersistedState = () =>
  JSON.parse(deviceStorage.getItem("pairing")).state

beforeEach(() => {
  resetState()
  pairingActions.storePairing("station-token", station)
  pairingActions.setStationModeActive(true)
})

test("persists the Station and Station mode, without the token", () => {
  expect(getPersistedState()).toEqual({ station, isStationModeActive: true })
})

test("erases the token, the Station and Station mode together", () => {
  pairingActions.erasePairing("station-token")
  expect(getToken("station")).toBeNull()
  expect(getPersistedState()).toEqual({
    station: null,
    isStationModeActive: false,
  })
})

test("keeps the pairing when the token of an earlier pairing is refused", () => {
  pairingActions.erasePairing("earlier-token")
  expect(getToken("station")).toBe("station-token")
  expect(getPersistedState()).toEqual({ station, isStationModeActive: true })
})

test("a new pairing inherits no reports or segments of one whose token was lost", async () => {
  stationStorage.setItem("reportQueue", "[]")
  await fileStore.writeFile(
    `${STATION_SEGMENT_DIRECTORY}/1_a_1.mp4`,
    Uint8Array.of(1),
  )
  tokenActions.discardToken("station", "station-token")

  pairingActions.storePairing("later-token", station)
  await jest.advanceTimersByTimeAsync(0)

  expect(stationStorage.getItem("reportQueue")).toBeNull()
  expect(await fileStore.listFiles(STATION_SEGMENT_DIRECTORY)).toEqual([])
})

test("opens a pairing that version 1 stored", () => {
  const version1Station = {
    id: "station-1",
    name: "Kitchen",
    platform: "phone",
    deviceName: "Pixel 4",
    status: "online",
    locked: false,
    batteryPct: 82,
    charging: false,
    monitoring: true,
    cameraFacing: "back",
    lastHeartbeat: "2026-03-14T09:29:50Z",
    createdAt: "2026-03-01T12:00:00Z",
  }
  const state = { station: version1Station, isStationModeActive: true }
  jest.isolateModules(() => {
    const storage = require("../storage").deviceStorage
    storage.setItem("pairing", JSON.stringify({ state, version: 1 }))
    expect(require("../pairing").getPairedStation()).toEqual(station)
  })
})
