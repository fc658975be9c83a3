import type { Station } from "@/api/schema"
import { fileStore } from "@/services/fileStore"
import { create } from "zustand"
import { persist } from "zustand/middleware"
import { createPersistStorage, deviceStorage, stationStorage } from "./storage"
import { getToken, tokenActions } from "./tokens"

const STATION_DIRECTORY = "station"
export const STATION_CLIP_DIRECTORY = `${STATION_DIRECTORY}/clips`
export const STATION_SEGMENT_DIRECTORY = `${STATION_DIRECTORY}/segments`
export const STATION_THUMBNAIL_DIRECTORY = `${STATION_DIRECTORY}/thumbnails`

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

/** The fields that version 2 added to the stored Station. The server's next message replaces them. */
const VERSION_2_STATION_FIELDS = {
  microphoneAvailable: true,
  premium: false,
  recording: false,
  recordingFault: null,
  motionSensitivity: "medium",
  timeZone: "UTC",
  schedules: [],
  location: null,
  lastEvent: null,
  quietSince: null,
} satisfies Partial<Station>

function migrateFromVersion1(storedState: unknown): PairingState {
  const state = storedState as PairingState
  const station = state.station && {
    ...state.station,
    ...VERSION_2_STATION_FIELDS,
  }
  return { ...state, station }
}

const usePairingStore = create<PairingState>()(
  persist(() => UNPAIRED_STATE, {
    name: "pairing",
    version: 2,
    migrate: migrateFromVersion1,
    storage: createPersistStorage(deviceStorage),
  }),
)

export const usePairedStation = (): Station | null =>
  usePairingStore(({ station }) => station)

export const getPairedStation = (): Station | null =>
  usePairingStore.getState().station

export const useIsStationModeActive = (): boolean =>
  usePairingStore(({ isStationModeActive }) => isStationModeActive)

function eraseStationData(): void {
  stationStorage.clear()
  fileStore.removeDirectory(STATION_DIRECTORY).catch((error: unknown) => {
    console.warn(`Removing directory=${STATION_DIRECTORY} failed`, error)
  })
}

export const pairingActions = {
  storePairing(token: string, station: Station): void {
    // An earlier pairing's data outlives a lost token, and could reach another account.
    eraseStationData()
    tokenActions.storeToken("station", token)
    usePairingStore.setState({ station })
  },

  /** Does nothing if a later pairing has replaced `token`. */
  erasePairing(token: string): void {
    if (getToken("station") !== token) return
    tokenActions.discardToken("station", token)
    usePairingStore.setState(UNPAIRED_STATE)
    eraseStationData()
  },

  updateStation(station: Station): void {
    usePairingStore.setState({ station })
  },

  setStationModeActive(isStationModeActive: boolean): void {
    usePairingStore.setState({ isStationModeActive })
  },
}
