import type { Station } from "@/api/schema"
import { fileStore } from "@/services/fileStore"
import { create } from "zustand"
import { persist } from "zustand/middleware"
import { createPersistStorage, deviceStorage, stationStorage } from "./storage"
import { getToken, tokenActions } from "./tokens"

const STATION_DIRECTORY = "station"
export const STATION_CLIP_DIRECTORY = `${STATION_DIRECTORY}/clips`

interface PairingState {
  /** This device's Station as the server last sent it, kept so that it starts without the server. */
  station: Station | null
  /** True from entering Station mode until its exit, so that a restart returns to it. */
  isStationModeActive: boolean
}

const UNPAIRED_STATE: PairingState = {
  station: null,
  isStationModeActive: false,
}

const usePairingStore = create<PairingState>()(
  persist(() => UNPAIRED_STATE, {
    name: "pairing",
    version: 1,
    storage: createPersistStorage(deviceStorage),
  }),
)

export const usePairedStation = (): Station | null =>
  usePairingStore(({ station }) => station)

export const useIsStationModeActive = (): boolean =>
  usePairingStore(({ isStationModeActive }) => isStationModeActive)

export const pairingActions = {
  storePairing(token: string, station: Station): void {
    tokenActions.storeToken("station", token)
    usePairingStore.setState({ station })
  },

  /** Does nothing if a later pairing has replaced `token`. */
  erasePairing(token: string): void {
    if (getToken("station") !== token) return
    tokenActions.discardToken("station", token)
    usePairingStore.setState(UNPAIRED_STATE)
    stationStorage.clear()
    void fileStore.removeDirectory(STATION_DIRECTORY)
  },

  updateStation(station: Station): void {
    usePairingStore.setState({ station })
  },

  setStationModeActive(isStationModeActive: boolean): void {
    usePairingStore.setState({ isStationModeActive })
  },
}
