import { resetState } from "@/test/resetState"
import { secureStorage } from "@/services/secureStorage"
import { accountStorage, deviceStorage } from "../storage"
import { createTokenStorage, getToken, tokenActions } from "../tokens"

let cache

beforeEach(() => {
  resetState()
  tokenActions.storeToken("owner", "first-token")
  cache = createTokenStorage("owner", "first-token")
  cache.setItem("stations", "cached")
})

test("stores the two roles' tokens under separate keys", () => {
  tokenActions.storeToken("station", "station-token")
  expect(secureStorage.getItem("ownerToken")).toBe("first-token")
  expect(secureStorage.getItem("stationToken")).toBe("station-token")
})

test("clears the account's cache on sign-out, and keeps the device's data", () => {
  deviceStorage.setItem("setting", "kept")
  tokenActions.discardToken("owner", "first-token")
  expect(accountStorage.getItem("stations")).toBeNull()
  expect(deviceStorage.getItem("setting")).toBe("kept")
})

test("clears the previous account's cache on sign-in", () => {
  tokenActions.storeToken("owner", "second-token")
  expect(accountStorage.getItem("stations")).toBeNull()
})

test("keeps the account's cache when the Station token is discarded", () => {
  tokenActions.storeToken("station", "station-token")
  tokenActions.discardToken("station", "station-token")
  expect(cache.getItem("stations")).toBe("cached")
})

test("ignores a cache write after sign-out", () => {
  tokenActions.discardToken("owner", "first-token")
  cache.setItem("stations", "late")
  expect(accountStorage.getItem("stations")).toBeNull()
})

test("ignores a cache write after another account has signed in", () => {
  tokenActions.storeToken("owner", "second-token")
  cache.setItem("stations", "late")
  expect(accountStorage.getItem("stations")).toBeNull()
})

test("keeps a newer token that another tab stored", () => {
  secureStorage.setItem("ownerToken", "second-token")
  tokenActions.discardToken("owner", "first-token")
  expect(getToken("owner")).toBeNull()
  expect(secureStorage.getItem("ownerToken")).toBe("second-token")
})
