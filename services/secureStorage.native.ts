import * as SecureStore from "expo-secure-store"

/** A token names one device, so it must not move to another phone in a backup. */
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
}

/** Tokens are read while the bundle loads, so a Keystore error would crash every launch. */
function readItem(key: string): string | null {
  try {
    return SecureStore.getItem(key, OPTIONS)
  } catch (error) {
    console.warn(`SecureStore.getItem failed: key=${key}`, error)
    return null
  }
}

export const secureStorage: Pick<
  Storage,
  "getItem" | "setItem" | "removeItem"
> = {
  getItem: readItem,
  setItem: (key, value) => SecureStore.setItem(key, value, OPTIONS),
  removeItem: (key) => void SecureStore.deleteItemAsync(key, OPTIONS),
}
