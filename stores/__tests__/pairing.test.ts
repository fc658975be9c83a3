import { createStation } from "@/test/fixtures"
import { resetState } from "@/test/resetState"
import { pairingActions } from "../pairing"
import { deviceStorage } from "../storage"
import { getToken } from "../tokens"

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
