import type { InputKind } from "@/media/captureTypes"
import type { Locale } from "@/utils/i18n/locales"
import { create } from "zustand"
import { persist } from "zustand/middleware"
import { createPersistStorage, deviceStorage } from "./storage"

/** "cellular" relies on the network type, which most desktop browsers do not report. */
export type DataSaverMode = "off" | "cellular" | "always"

export type TemperatureUnit = "celsius" | "fahrenheit"

interface Preferences {
  /** Null follows the device's language. */
  localeOverride: Locale | null
  /** Null follows the device's unit. */
  temperatureUnitOverride: TemperatureUnit | null
  dataSaverMode: DataSaverMode
  isMuted: boolean
  hasSeenMicrophoneNotice: boolean
  /** The inputs whose permission has been explained and granted once. */
  approvedInputs: InputKind[]
}

const usePreferenceStore = create<Preferences>()(
  persist(
    (): Preferences => ({
      localeOverride: null,
      temperatureUnitOverride: null,
      dataSaverMode: "off",
      isMuted: false,
      hasSeenMicrophoneNotice: false,
      approvedInputs: [],
    }),
    {
      name: "preferences",
      version: 1,
      storage: createPersistStorage(deviceStorage),
    },
  ),
)

export function usePreference<Key extends keyof Preferences>(
  key: Key,
): Preferences[Key] {
  return usePreferenceStore((preferences) => preferences[key])
}

export function getPreference<Key extends keyof Preferences>(
  key: Key,
): Preferences[Key] {
  return usePreferenceStore.getState()[key]
}

export function updatePreferences(update: Partial<Preferences>): void {
  usePreferenceStore.setState(update)
}
