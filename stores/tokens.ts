import { secureStorage } from "@/services/secureStorage"
import { create } from "zustand"
import { accountStorage, stationStorage, type KeyValueStorage } from "./storage"

export type Role = "owner" | "station"

/** Separate keys let one browser be Station in one tab and Viewer in another. */
const TOKEN_KEYS: Record<Role, string> = {
  owner: "ownerToken",
  station: "stationToken",
}

const useTokenStore = create<Record<Role, string | null>>(() => ({
  owner: secureStorage.getItem(TOKEN_KEYS.owner),
  station: secureStorage.getItem(TOKEN_KEYS.station),
}))

export const useToken = (role: Role): string | null =>
  useTokenStore((tokens) => tokens[role])

export const getToken = (role: Role): string | null =>
  useTokenStore.getState()[role]

export const subscribeToTokens = (listener: () => void): (() => void) =>
  useTokenStore.subscribe(listener)

function isStoredToken(role: Role, token: string | null): boolean {
  return token !== null && secureStorage.getItem(TOKEN_KEYS[role]) === token
}

export const tokenActions = {
  storeToken(role: Role, token: string): void {
    if (role === "owner") accountStorage.clear()
    secureStorage.setItem(TOKEN_KEYS[role], token)
    useTokenStore.setState({ [role]: token })
  },

  /** Does not remove a newer token, which a later sign-in or another tab has stored. */
  discardToken(role: Role, token: string): void {
    if (isStoredToken(role, token)) {
      secureStorage.removeItem(TOKEN_KEYS[role])
      if (role === "owner") accountStorage.clear()
    }
    if (getToken(role) === token) useTokenStore.setState({ [role]: null })
  },
}

/** Returns a view of the role's storage that ignores late writes after `token` is discarded. */
export function createTokenStorage(role: Role, token: string): KeyValueStorage {
  const storage = role === "owner" ? accountStorage : stationStorage
  return {
    ...storage,
    setItem: (key, value) => {
      const isCurrent = getToken(role) === token && isStoredToken(role, token)
      if (isCurrent) storage.setItem(key, value)
    },
  }
}
