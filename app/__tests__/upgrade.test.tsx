import { FakeBilling } from "@/dev/FakeBilling"
import { noStoreBilling } from "@/services/billing"
import { installServices } from "@/services/services"
import { tokenActions } from "@/stores/tokens"
import {
  getButton,
  getHeading,
  launchSignedIn,
  pressButton,
  pressControl,
  runAndSettle,
  server,
} from "@/test/app"
import {
  createCatalog,
  createSubscriptionFields,
  installPlanRoutes,
} from "@/test/fakes/planRoutes"
import {
  createAllowance,
  createErrorMessage,
  createStation,
  SERVER_URL,
} from "@/test/fixtures"
import { openLive } from "@/test/live"
import { screen } from "@testing-library/react-native"

const CATALOG_ROUTE = "GET /plans/catalog"
const RECEIPT_ROUTE = "POST /plans/receipts"
const FOUNDERS_OPTION = { name: /^Founders Lifetime/ }

let showStoreSheet
let billing

async function openSettings(stations = []) {
  await launchSignedIn(stations)
  await pressControl("tab", "Settings")
}

async function openUpgrade(stations) {
  await openSettings(stations)
  await pressButton("Upgrade")
}

async function buyFounders() {
  await pressControl("radio", FOUNDERS_OPTION.name)
  await pressButton("Get Founders Lifetime")
}

const sendMessage = (message) => runAndSettle(() => server.sendMessage(message))

function changeAccount(fields) {
  const account = Object.assign(server.account, fields)
  return sendMessage({ type: "account", account })
}

beforeEach(() => {
  showStoreSheet = jest.fn(async () => "success")
  billing = new FakeBilling(showStoreSheet)
  installServices({ serverUrl: SERVER_URL, billing })
  installPlanRoutes(server)
})

describe("the plan card", () => {
  test("shows how many Founders plans are left", async () => {
    await openSettings()
    expect(
      screen.getByText("Founders Lifetime: 312 of 2,000 left"),
    ).toBeOnTheScreen()
  })

  test("drops Founders when the server reports the last sale", async () => {
    await openSettings()
    await sendMessage({ type: "catalog", catalog: createCatalog(0) })
    expect(screen.queryByText(/Founders/)).toBeNull()
  })

  test.each([
    [true, "Renews on Monday, April 13"],
    [false, "Ends on Monday, April 13"],
  ])("with subscriptionRenews=%s reads %s", async (renews, expected) => {
    await openSettings()
    await changeAccount(
      createSubscriptionFields({ subscriptionRenews: renews }),
    )
    expect(screen.getByText(expected)).toBeOnTheScreen()
  })

  test("offers no upgrade on Founders", async () => {
    await openSettings()
    await changeAccount({ plan: "founders", premium: true })
    expect(screen.queryByRole("button", { name: "Upgrade" })).toBeNull()
  })
})

describe("the offers", () => {
  test("show the store's prices and the yearly saving", async () => {
    await openUpgrade()
    const labels = screen
      .getAllByRole("radio")
      .map(({ props }) => props.accessibilityLabel)
    expect(labels).toEqual([
      "Yearly, $39.99 a year, Save 33%",
      "Monthly, $4.99 a month",
      "Founders Lifetime, $79.00 once, 312 of 2,000 left",
    ])
  })

  test("state the terms of the selected product", async () => {
    await openUpgrade()
    await pressControl("radio", /^Monthly/)
    expect(screen.getByText(/^\$4\.99 now, then every month/)).toBeOnTheScreen()
  })

  test("are only Founders for a subscriber", async () => {
    Object.assign(server.account, createSubscriptionFields())
    await openUpgrade()
    expect(screen.getByRole("radio")).toBeChecked()
    expect(getButton("Get Founders Lifetime")).toBeOnTheScreen()
  })

  test("load after a failed request is retried", async () => {
    server.refuseRoute(CATALOG_ROUTE, 500, "internal_error")
    await openUpgrade()
    expect(screen.getByText("Can’t load the prices")).toBeOnTheScreen()
    installPlanRoutes(server)
    await pressButton("Try again")
    expect(getButton("Subscribe")).toBeOnTheScreen()
  })

  test("give way to an explanation without a store", async () => {
    installServices({ serverUrl: SERVER_URL, billing: noStoreBilling })
    await openUpgrade()
    expect(
      screen.getByText("Purchases aren’t available here"),
    ).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: "Subscribe" })).toBeNull()
  })

  test("come with a comparison that screen readers can follow", async () => {
    await openUpgrade()
    expect(
      screen.getByLabelText(
        "Talk time. Free: 5 min a week. Premium: No limit.",
      ),
    ).toBeOnTheScreen()
  })
})

describe("a purchase", () => {
  test("unlocks Premium", async () => {
    await openUpgrade()
    await pressButton("Subscribe")
    expect(showStoreSheet).toHaveBeenCalledWith("premium_yearly")
    expect(getHeading("Welcome to Premium")).toBeOnTheScreen()
    await pressButton("Done")
    expect(getHeading("You’re on Premium")).toBeOnTheScreen()
  })

  test("ends with an offer to record each Station", async () => {
    await openUpgrade([createStation()])
    await pressButton("Subscribe")
    await pressControl("switch", "Kitchen")
    expect(server.stations[0].recording).toBe(true)
  })

  test("of Founders reminds a subscriber to cancel", async () => {
    Object.assign(server.account, createSubscriptionFields())
    await openUpgrade()
    await buyFounders()
    expect(getHeading("Welcome, Founder")).toBeOnTheScreen()
    expect(screen.getByText(/subscription still renews/)).toBeOnTheScreen()
  })

  test("that is cancelled keeps the offers on screen", async () => {
    showStoreSheet.mockResolvedValue("cancelled")
    await openUpgrade()
    await pressButton("Subscribe")
    expect(screen.getByText(/^Purchase cancelled/)).toBeOnTheScreen()
    expect(getButton("Subscribe")).toBeEnabled()
  })

  test("that fails returns to the same product", async () => {
    showStoreSheet.mockResolvedValue("failed")
    await openUpgrade()
    await buyFounders()
    expect(getHeading("The purchase didn’t go through")).toBeOnTheScreen()
    await pressButton("Back to plans")
    expect(screen.getByRole("radio", FOUNDERS_OPTION)).toBeChecked()
  })

  test("does not open the store while the server is unreachable", async () => {
    await openUpgrade()
    server.isReachable = false
    await pressButton("Subscribe")
    expect(showStoreSheet).not.toHaveBeenCalled()
    expect(screen.getByText(/^Can’t reach Sunpatch/)).toBeOnTheScreen()
  })

  test("of sold-out Founders does not open the store", async () => {
    await openUpgrade()
    server.foundersRemaining = 0
    await buyFounders()
    expect(showStoreSheet).not.toHaveBeenCalled()
    expect(getHeading("Founders Lifetime has sold out")).toBeOnTheScreen()
  })

  test("that loses the last Founders plan promises a refund", async () => {
    showStoreSheet.mockImplementation(async () => {
      server.foundersRemaining = 0
      return "success"
    })
    await openUpgrade()
    await buyFounders()
    expect(screen.getByText(/store will refund your payment/)).toBeOnTheScreen()
    await pressButton("Back to plans")
    expect(screen.queryByRole("radio", FOUNDERS_OPTION)).toBeNull()
  })

  test("that the server did not confirm is recovered by Restore", async () => {
    server.refuseRoute(RECEIPT_ROUTE, 503, "store_unavailable")
    await openUpgrade()
    await pressButton("Subscribe")
    expect(getHeading("We can’t confirm your purchase yet")).toBeOnTheScreen()
    installPlanRoutes(server)
    await pressButton("Restore")
    expect(getHeading("Welcome to Premium")).toBeOnTheScreen()
  })

  test("that met a database outage completes without a tap", async () => {
    server.refuseRoute(RECEIPT_ROUTE, 503, "database_unavailable")
    await openUpgrade()
    await pressButton("Subscribe")
    await runAndSettle(() => jest.advanceTimersByTimeAsync(5000))
    installPlanRoutes(server)
    await runAndSettle(() => jest.advanceTimersByTimeAsync(10_000))
    expect(getHeading("Welcome to Premium")).toBeOnTheScreen()
  })

  test("that is unconfirmed does not go to the next account", async () => {
    server.refuseRoute(RECEIPT_ROUTE, 503, "database_unavailable")
    await openUpgrade()
    await pressButton("Subscribe")
    installPlanRoutes(server)
    await runAndSettle(() => tokenActions.storeToken("owner", "other-token"))
    await runAndSettle(() => jest.advanceTimersByTimeAsync(5000))
    expect(server.account.premium).toBe(false)
  })

  test("that was interrupted is not charged again", async () => {
    showStoreSheet.mockResolvedValue("interrupted")
    await openUpgrade()
    await pressButton("Subscribe")
    await pressButton("Back to plans")
    await pressButton("Subscribe")
    expect(showStoreSheet).toHaveBeenCalledTimes(1)
    expect(getHeading("Welcome to Premium")).toBeOnTheScreen()
  })
})

describe("Restore", () => {
  test("recovers a purchase from the store", async () => {
    await billing.purchase("founders_lifetime")
    await openSettings()
    await pressButton("Restore")
    expect(getHeading("You’re on Founders Lifetime")).toBeOnTheScreen()
    expect(screen.getByText("Your purchase is restored.")).toBeOnTheScreen()
  })

  test("says when there is no purchase", async () => {
    await openSettings()
    await pressButton("Restore")
    expect(screen.getByText(/no active purchase/)).toBeOnTheScreen()
  })

  test("explains a purchase of another account", async () => {
    await billing.purchase("premium_monthly")
    server.refuseRoute(RECEIPT_ROUTE, 409, "receipt_in_use")
    await openSettings()
    await pressButton("Restore")
    expect(screen.getByText("Bought for another account")).toBeOnTheScreen()
  })
})

describe("an upgrade from", () => {
  const createStations = (count) =>
    ["Kitchen", "Hallway", "Bedroom"]
      .slice(0, count)
      .map((name, index) =>
        createStation({ id: `station-${index}`, name, locked: index === 2 }),
      )

  async function subscribeAndReturn() {
    await pressButton("Upgrade")
    await pressButton("Subscribe")
    await pressButton("Done")
  }

  test("the Station limit returns to a pairing code", async () => {
    await launchSignedIn(createStations(2))
    await pressButton("Add a Station")
    await subscribeAndReturn()
    expect(screen.getByLabelText(/^Pairing code/)).toBeOnTheScreen()
  })

  test("the Station limit is not offered when it would add no slot", async () => {
    await launchSignedIn(createStations(3))
    await pressButton("Add a Station")
    expect(getHeading("You’ve reached your Station limit")).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: "Upgrade" })).toBeNull()
  })

  test("Live is offered only when the talk time is used up", async () => {
    await openLive()
    expect(screen.queryByRole("button", { name: "Upgrade" })).toBeNull()
    await changeAccount({ talkback: createAllowance({ remainingSec: 0 }) })
    await pressButton("Upgrade")
    expect(getHeading("Sunpatch Premium")).toBeOnTheScreen()
  })

  test("a Session that a lock refused lets it continue", async () => {
    server.replies.session_start = ({ sessionId }) =>
      createErrorMessage("station_locked", { sessionId })
    await openLive()
    await subscribeAndReturn()
    expect(getButton("Continue watching")).toBeOnTheScreen()
  })

  test("a locked Station unlocks it", async () => {
    await launchSignedIn(createStations(3))
    await pressButton("Details for Bedroom")
    await subscribeAndReturn()
    expect(screen.queryByText(/over your plan’s limit/)).toBeNull()
  })
})
