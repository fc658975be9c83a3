import * as SecureStore from "expo-secure-store"

/** A token names one device, so it must not move to another phone in a backup. */
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
}

export const secureStorage: Pick<
  Storage,
  "getItem" | "setItem" | "removeItem"
> = {
  getItem: (key) => SecureStore.getItem(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItem(key, value, OPTIONS),
  removeItem: (key) => void SecureStore.deleteItemAsync(key, OPTIONS),
}
