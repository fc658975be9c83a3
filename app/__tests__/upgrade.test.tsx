import { noStoreBilling } from "@/services/billing"
import { installServices } from "@/services/services"
import {
  getButton,
  getHeading,
  launchSignedIn,
  pressButton,
  pressControl,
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
import {
  changeAccount,
  installStore,
  openSettings,
  openUpgrade,
  sendMessage,
} from "@/test/upgrade"
import { screen } from "@testing-library/react-native"

const CATALOG_ROUTE = "GET /plans/catalog"

beforeEach(installStore)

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

  test("warn a subscriber that Founders leaves the subscription running", async () => {
    Object.assign(server.account, createSubscriptionFields())
    await openUpgrade()
    expect(screen.getByText(/doesn’t stop your subscription/)).toBeOnTheScreen()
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
