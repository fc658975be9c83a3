import { fileStore } from "@/services/fileStore"
import { listClips } from "@/stores/comfortClips"
import { pairingActions } from "@/stores/pairing"
import { listSnapshots, saveSnapshot } from "@/stores/snapshots"
import { accountStorage } from "@/stores/storage"
import { getToken, tokenActions } from "@/stores/tokens"
import {
  advanceTime,
  getButton,
  getSheet,
  launchSignedIn,
  pressButton,
  pressControl,
  pressSheetButton,
  relaunchApp,
  runAndSettle,
  server,
} from "@/test/app"
import { OWNER_TOKEN, STATION_TOKEN } from "@/test/fakes/routes"
import { createStation } from "@/test/fixtures"
import { ACCOUNT_ID, storeClip, storeSnapshot } from "@/test/library"
import { screen } from "@testing-library/react-native"

const QUERY_CACHE_KEY = "REACT_QUERY_OFFLINE_CACHE"
const DEVICES_ROUTE = "GET /account/devices"
const DEVICE_ROUTE = "DELETE /account/devices/:id"
const DELETION_ROUTE = "DELETE /account"
const SIGN_OUT_ROUTE = "POST /auth/sign-out"
const UNAUTHORIZED_CLOSE_CODE = 4401
const DEVICES = [
  {
    id: "device-1",
    name: "iPhone 17",
    platform: "phone",
    current: true,
    lastSeenAt: null,
  },
  {
    id: "device-2",
    name: "iPad",
    platform: "tablet",
    current: false,
    lastSeenAt: "2026-03-12T09:00:00Z",
  },
]

async function openAccount() {
  await launchSignedIn([createStation()])
  await pressControl("tab", "Settings")
  await pressButton("Account")
}

beforeEach(() => {
  server.routes[DEVICES_ROUTE] = () => DEVICES
  server.routes[DEVICE_ROUTE] = () => undefined
  server.routes[DELETION_ROUTE] = () => undefined
})

test("shows the email address", async () => {
  await openAccount()
  expect(screen.getByText("ada@example.com")).toBeOnTheScreen()
})

describe("signed-in devices", () => {
  async function signOutTablet() {
    await pressButton("Sign out iPad")
    await pressSheetButton("Sign out")
  }

  test("name this device and when the others were last seen", async () => {
    await openAccount()
    expect(screen.getByText("This device")).toBeOnTheScreen()
    expect(screen.getByText("Last seen 2 days ago")).toBeOnTheScreen()
  })

  test("lose a device that is signed out from here", async () => {
    await openAccount()
    await signOutTablet()
    expect(server.getRequests(DEVICE_ROUTE)).toMatchObject([{ id: "device-2" }])
    expect(screen.queryByText("iPad")).toBeNull()
  })

  test("lose a device that had already signed out", async () => {
    server.refuseRoute(DEVICE_ROUTE, 404, "not_found")
    await openAccount()
    await signOutTablet()
    expect(screen.queryByText("iPad")).toBeNull()
  })

  test("keep a device whose sign-out failed", async () => {
    await openAccount()
    server.isReachable = false
    await signOutTablet()
    expect(getSheet().getByText(/^Can’t reach Sunpatch/)).toBeOnTheScreen()
    await pressSheetButton("Cancel")
    expect(screen.getByText("iPad")).toBeOnTheScreen()
  })

  test("load after a failed request is retried", async () => {
    server.refuseRoute(DEVICES_ROUTE, 500, "internal_error")
    await openAccount()
    server.routes[DEVICES_ROUTE] = () => DEVICES
    await pressButton("Try again")
    expect(screen.getByText("iPad")).toBeOnTheScreen()
  })
})

describe("signing out", () => {
  async function signOut() {
    await pressButton("Sign out")
    await pressSheetButton("Sign out")
  }

  beforeEach(openAccount)

  test("revokes the token, closes the socket and returns to Sign-in", async () => {
    await signOut()
    expect(server.getRequests(SIGN_OUT_ROUTE)).toMatchObject([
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

  describe("without a connection", () => {
    beforeEach(async () => {
      server.isReachable = false
      await signOut()
    })

    test("revokes the token once, when the server is reachable again", async () => {
      await advanceTime(60_000)
      server.isReachable = true
      await advanceTime(60_000)
      expect(server.getRequests(SIGN_OUT_ROUTE)).toMatchObject([
        { token: OWNER_TOKEN },
      ])
    })

    test("revokes the token at the next launch", async () => {
      server.isReachable = true
      await relaunchApp()
      expect(server.getRequests(SIGN_OUT_ROUTE)).toMatchObject([
        { token: OWNER_TOKEN },
      ])
    })

    test("stops retrying a token that the server has already revoked", async () => {
      server.isReachable = true
      server.refuseRoute(SIGN_OUT_ROUTE, 401, "unauthorized")
      await advanceTime(60_000)
      expect(server.getRequests(SIGN_OUT_ROUTE)).toHaveLength(1)
    })

    test("does not revoke the token of a later sign-in", async () => {
      await runAndSettle(() => tokenActions.storeToken("owner", "later-token"))
      server.isReachable = true
      await advanceTime(60_000)
      expect(server.getRequests(SIGN_OUT_ROUTE)).toMatchObject([
        { token: OWNER_TOKEN },
      ])
    })
  })
})

describe("deleting the account", () => {
  async function deleteAccount() {
    await pressButton("Delete account")
    await pressSheetButton("Delete everything")
  }

  test("erases this device's data and returns to Sign-in", async () => {
    await storeSnapshot()
    await storeClip("Good boy")
    await openAccount()
    await deleteAccount()
    await advanceTime(2000)
    expect(await listSnapshots(ACCOUNT_ID)).toEqual([])
    expect(await listClips(ACCOUNT_ID)).toEqual([])
    expect(accountStorage.getItem(QUERY_CACHE_KEY)).toBeNull()
    expect(getButton("Send me a code")).toBeOnTheScreen()
  })

  test("finishes when the socket closes before the response", async () => {
    server.routes[DELETION_ROUTE] = () => {
      server.socket.closeFromServer(UNAUTHORIZED_CLOSE_CODE)
      return new Promise((resolve) => setTimeout(resolve, 50))
    }
    await storeSnapshot()
    await openAccount()
    await deleteAccount()
    expect(await listSnapshots(ACCOUNT_ID)).toEqual([])
    expect(screen.getByText("Your account has been deleted.")).toBeOnTheScreen()
  })

  test("keeps the files of another account", async () => {
    const { path } = await saveSnapshot("other", "station-9", Uint8Array.of(7))
    await openAccount()
    await deleteAccount()
    expect(await fileStore.readFile(path)).toEqual(Uint8Array.of(7))
  })

  test.each([
    ["erases this device's pairing with it", "station-1", null],
    ["keeps a pairing with another account", "station-9", STATION_TOKEN],
  ])("%s", async (_, id, expectedToken) => {
    pairingActions.storePairing(STATION_TOKEN, createStation({ id }))
    await openAccount()
    await deleteAccount()
    expect(getToken("station")).toBe(expectedToken)
  })

  test("erases nothing when the request fails", async () => {
    await storeSnapshot()
    await openAccount()
    server.isReachable = false
    await deleteAccount()
    expect(getSheet().getByText(/^Can’t reach Sunpatch/)).toBeOnTheScreen()
    expect(await listSnapshots(ACCOUNT_ID)).toHaveLength(1)
    expect(getToken("owner")).toBe(OWNER_TOKEN)
  })

  test("warns that a subscription continues", async () => {
    server.account.subscriptionRenews = true
    await openAccount()
    await pressButton("Delete account")
    expect(getSheet().getByText(/stop your subscription/)).toBeOnTheScreen()
  })

  test("on another device erases the files here", async () => {
    await storeSnapshot()
    await launchSignedIn()
    await runAndSettle(() =>
      server.sendMessage({ type: "account_deleted", accountId: ACCOUNT_ID }),
    )
    expect(await listSnapshots(ACCOUNT_ID)).toEqual([])
  })
})
