import { pairingActions } from "@/stores/pairing"
import { getToken, tokenActions } from "@/stores/tokens"
import { FakeServer } from "@/test/fakes/FakeServer"
import { createStation } from "@/test/fixtures"
import { resetState } from "@/test/resetState"
import { AxiosError } from "axios"
import { sendRequest } from "../client"
import { convertToApiError } from "../errors"

let server

/** Resolves to the response body or the error, or to undefined while the request is pending. */
async function requestStations(role, durationMs = 100) {
  let result
  const storeResult = (value) => (result = value)
  sendRequest(role, { url: "/stations" }).then(storeResult, storeResult)
  await jest.advanceTimersByTimeAsync(durationMs)
  return result
}

beforeEach(() => {
  resetState()
  server = FakeServer.install()
  tokenActions.storeToken("owner", "owner-token")
  pairingActions.storePairing("station-token", createStation())
})

test.each([
  ["owner", "owner-token"],
  ["station", "station-token"],
  ["anonymous", undefined],
])("sends the token of the role %s", async (role, token) => {
  await requestStations(role)
  expect(server.requests[0].token).toBe(token)
})

test("is still pending just before 10 s", async () => {
  server.stallRoute("GET /stations")
  expect(await requestStations("owner", 9999)).toBeUndefined()
})

test("times out after 10 s", async () => {
  server.stallRoute("GET /stations")
  expect((await requestStations("owner", 10_000)).code).toBe("timeout")
})

test("keeps the token when the server is unreachable", async () => {
  server.isReachable = false
  expect((await requestStations("owner")).code).toBe("unreachable")
  expect(getToken("owner")).toBe("owner-token")
})

test("rejects with the server's code and retry delay", async () => {
  server.refuseRoute("GET /stations", 429, "rate_limited", 12)
  expect(await requestStations("owner")).toMatchObject({
    code: "rate_limited",
    retryAfterSec: 12,
  })
})

test("treats a captive portal's 401 page as unreachable", () => {
  const response = { status: 401, data: "<html>Sign in to Wi-Fi</html>" }
  const error = new AxiosError("401", "ERR_BAD_REQUEST", {}, {}, response)
  expect(convertToApiError(error).code).toBe("unreachable")
})

describe("on 401", () => {
  beforeEach(() => server.refuseRoute("GET /stations", 401, "unauthorized"))

  test.each([
    ["owner", [null, "station-token"]],
    ["station", ["owner-token", null]],
  ])("erases only the %s token", async (role, expectedTokens) => {
    await requestStations(role)
    expect([getToken("owner"), getToken("station")]).toEqual(expectedTokens)
  })

  test("keeps a token stored after the request was sent", async () => {
    const request = requestStations("owner")
    tokenActions.storeToken("owner", "new-token")
    await request
    expect(getToken("owner")).toBe("new-token")
  })
})
