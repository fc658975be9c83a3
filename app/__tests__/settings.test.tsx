import { accountStorage } from "@/stores/storage"
import { getToken } from "@/stores/tokens"
import {
  advanceTime,
  getButton,
  getHeading,
  launchSignedIn,
  pressButton,
  pressControl,
  pressSheetButton,
  server,
} from "@/test/app"
import { OWNER_TOKEN } from "@/test/fakes/routes"
import { createStation } from "@/test/fixtures"
import { screen } from "@testing-library/react-native"

const QUERY_CACHE_KEY = "REACT_QUERY_OFFLINE_CACHE"

async function signOut() {
  await pressButton("Sign out")
  await pressSheetButton("Sign out")
}

beforeEach(async () => {
  await launchSignedIn([createStation()])
  await pressControl("tab", "Settings")
})

test("shows the account and its plan", () => {
  expect(screen.getByText("ada@example.com")).toBeOnTheScreen()
  expect(getHeading("You’re on Free")).toBeOnTheScreen()
})

test("changes the data saver", async () => {
  await pressButton("Data saver, Off")
  await pressControl("radio", "On mobile data")
  expect(getButton("Data saver, On mobile data")).toBeOnTheScreen()
})

test("opens Use as Station", async () => {
  await pressButton("Use as Station")
  expect(getButton("Pair this device")).toBeOnTheScreen()
})

describe("signing out", () => {
  test("revokes the token, closes the socket and returns to Sign-in", async () => {
    await signOut()
    expect(server.getRequests("POST /auth/sign-out")).toMatchObject([
      { token: OWNER_TOKEN },
    ])
    expect(server.socket.isClosed).toBe(true)
    expect(getButton("Send me a code")).toBeOnTheScreen()
  })

  test("clears the account's cached data", async () => {
    await advanceTime(2000)
    expect(accountStorage.getItem(QUERY_CACHE_KEY)).toContain("Kitchen")
    await signOut()
    await advanceTime(2000)
    expect(accountStorage.getItem(QUERY_CACHE_KEY)).toBeNull()
  })

  test("erases the token without a connection", async () => {
    server.isReachable = false
    await signOut()
    expect(getToken("owner")).toBeNull()
  })
})
