import { device } from "../fakes/device"

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = "this-device-only"

export const getItem = jest.fn((key) => device.keychain.get(key) ?? null)

export const setItem = jest.fn((key, value) => {
  device.keychain.set(key, value)
})

/** Like the library, deletes after the call has returned. */
export const deleteItemAsync = jest.fn(async (key) => {
  await Promise.resolve()
  device.keychain.delete(key)
})
