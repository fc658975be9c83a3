import { tokenActions } from "@/stores/tokens"
import {
  getButton,
  getHeading,
  pressButton,
  pressControl,
  runAndSettle,
  server,
} from "@/test/app"
import {
  createSubscriptionFields,
  installPlanRoutes,
} from "@/test/fakes/planRoutes"
import { createStation } from "@/test/fixtures"
import {
  billing,
  installStore,
  openSettings,
  openUpgrade,
  showStoreSheet,
} from "@/test/upgrade"
import { screen } from "@testing-library/react-native"

const RECEIPT_ROUTE = "POST /plans/receipts"
const FOUNDERS_OPTION = { name: /^Founders Lifetime/ }

async function buyFounders() {
  await pressControl("radio", FOUNDERS_OPTION.name)
  await pressButton("Get Founders Lifetime")
}

beforeEach(installStore)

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
