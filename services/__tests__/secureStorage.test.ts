import { device, resetDevice } from "@/test/fakes/device"
import * as SecureStore from "expo-secure-store"
import { secureStorage } from "../secureStorage"

beforeEach(() => {
  resetDevice()
  secureStorage.setItem("token", "secret")
})

test("reads a value synchronously", () => {
  expect(secureStorage.getItem("token")).toBe("secret")
})

test("keeps a value out of backups", () => {
  expect(SecureStore.setItem).toHaveBeenCalledWith("token", "secret", {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  })
})

test("deletes a value from the keychain", async () => {
  secureStorage.removeItem("token")
  await SecureStore.deleteItemAsync.mock.results.at(-1).value
  expect(device.keychain.size).toBe(0)
})

test("reads a value that cannot be decrypted as missing", () => {
  jest.spyOn(console, "warn").mockImplementation()
  SecureStore.getItem.mockImplementationOnce(() => {
    throw new Error("Could not decrypt the value")
  })
  expect(secureStorage.getItem("token")).toBeNull()
})
