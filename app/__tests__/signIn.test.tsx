import { getToken } from "@/stores/tokens"
import {
  advanceTime,
  enterText,
  getButton,
  getHeading,
  launchApp,
  pressButton,
  server,
} from "@/test/app"
import { OWNER_TOKEN, SIGN_IN_CODE } from "@/test/fakes/routes"
import { screen } from "@testing-library/react-native"

async function requestCode(email = "ada@example.com") {
  await enterText("Email", email)
  await pressButton("Send me a code")
}

beforeEach(() => launchApp())

describe("Sign-in", () => {
  test("requests a code for the trimmed, lowercased email", async () => {
    await requestCode("  Ada@Example.COM ")
    expect(server.getRequests("POST /auth/code")).toMatchObject([
      { body: { email: "ada@example.com", locale: "en" } },
    ])
    expect(getHeading("Check your email")).toBeOnTheScreen()
  })

  test("rejects a malformed email without a request", async () => {
    await requestCode("ada@example")
    expect(screen.getByText("Enter a valid email address.")).toBeOnTheScreen()
    expect(server.requests).toEqual([])
  })

  test("shows the duration of a rate limit", async () => {
    server.refuseRoute("POST /auth/code", 429, "rate_limited", 61)
    await requestCode()
    expect(screen.getByText(/Wait 2 minutes/)).toBeOnTheScreen()
  })

  test("keeps the email after a timeout", async () => {
    server.stallRoute("POST /auth/code")
    await requestCode()
    await advanceTime(10_000)
    expect(screen.getByText(/That took too long/)).toBeOnTheScreen()
    expect(screen.getByLabelText("Email")).toHaveDisplayValue("ada@example.com")
  })

  test("reuses the sent code after going back", async () => {
    await requestCode()
    await pressButton("Back")
    await pressButton("Send me a code")
    expect(getHeading("Check your email")).toBeOnTheScreen()
    expect(server.getRequests("POST /auth/code")).toHaveLength(1)
  })
})

describe("code entry", () => {
  beforeEach(() => requestCode())

  test.each(["482 913", "٤٨٢٩١٣", "４８２９１３"])(
    "signs in with %s",
    async (code) => {
      await enterText("Sign-in code", code)
      expect(getHeading("Home")).toBeOnTheScreen()
      expect(getToken("owner")).toBe(OWNER_TOKEN)
    },
  )

  test("keeps a refused code and explains the refusal", async () => {
    await enterText("Sign-in code", "111111")
    expect(screen.getByText(/wrong or has expired/)).toBeOnTheScreen()
    expect(screen.getByLabelText("Sign-in code")).toHaveDisplayValue("111111")
  })

  test("replaces a refused code with one pasted after it", async () => {
    await enterText("Sign-in code", "111111")
    await enterText("Sign-in code", `111111${SIGN_IN_CODE}`)
    expect(getHeading("Home")).toBeOnTheScreen()
  })

  test("does not submit an incomplete code", async () => {
    await enterText("Sign-in code", "482")
    await pressButton("Sign in")
    expect(screen.getByText("Enter all six digits.")).toBeOnTheScreen()
    expect(server.getRequests("POST /auth/verify")).toEqual([])
  })

  test("disables resending during the cool-down", () => {
    expect(getButton(/^Send a new code in/)).toBeDisabled()
  })

  test("resends the code after the cool-down", async () => {
    await advanceTime(31_000)
    await pressButton("Send a new code")
    expect(server.getRequests("POST /auth/code")).toHaveLength(2)
    expect(screen.getByText("A new code is on its way.")).toBeOnTheScreen()
  })
})
