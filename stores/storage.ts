import { createMMKV } from "react-native-mmkv"
import { createJSONStorage, type PersistStorage } from "zustand/middleware"

export type KeyValueStorage = Pick<
  Storage,
  "getItem" | "setItem" | "removeItem"
>

export interface ClearableStorage extends KeyValueStorage {
  clear(): void
}

function createStorage(id: string): ClearableStorage {
  const mmkv = createMMKV({ id })
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: (key) => void mmkv.remove(key),
    clear: () => mmkv.clearAll(),
  }
}

/** Data that belongs to the device and outlives a sign-out. */
export const deviceStorage = createStorage("device")

/** The signed-in account's cached data. A sign-out clears it. */
export const accountStorage = createStorage("account")

/** What this device stores as a Station. Losing the pairing clears it. */
export const stationStorage = createStorage("station")

export function createPersistStorage<State>(
  storage: KeyValueStorage,
): PersistStorage<State> | undefined {
  return createJSONStorage<State>(() => storage)
}
