import { getProductionServerUrl } from "../serverUrl"

afterEach(() => {
  delete process.env.EXPO_PUBLIC_SERVER_URL
})

test("removes trailing slashes from the configured URL", () => {
  process.env.EXPO_PUBLIC_SERVER_URL = "https://sunpatch.example.com/api/"
  expect(getProductionServerUrl()).toBe("https://sunpatch.example.com/api")
})

test("names the missing variable", () => {
  delete process.env.EXPO_PUBLIC_SERVER_URL
  expect(getProductionServerUrl).toThrow("EXPO_PUBLIC_SERVER_URL")
})
