import { readLocalStorage } from "./support/browserState"
import {
  getBadge,
  getButton,
  getStationCard,
  STATION_NAME,
  watchStation,
} from "./support/flows"
import { SOCKET_URL_PATTERN } from "./support/socketProxy"
import { expect, sharedServerTest as test } from "./support/test"

test("Home starts from cached Stations, with Live disabled, when the server is unreachable", async ({
  viewerPage,
  stationPage: _stationPage,
}) => {
  await expect
    .poll(() => readLocalStorage(viewerPage))
    .toContain("data:image/jpeg")
  await viewerPage.route("**/api/**", (route) => route.abort())
  await viewerPage.routeWebSocket(SOCKET_URL_PATTERN, (socket) =>
    socket.close(),
  )

  await viewerPage.reload()

  await expect(getStationCard(viewerPage)).toContainText("No connection")
  await expect(getStationCard(viewerPage)).toContainText("Picture from")
  await expect(getStationCard(viewerPage)).not.toContainText("Online")
  await expect(getButton(viewerPage, "Watch Hallway")).toBeDisabled()
})

test("Home recovers without a tap when the network returns", async ({
  viewerPage,
  stationPage: _stationPage,
  context,
}) => {
  await context.setOffline(true)
  await expect(getStationCard(viewerPage)).toContainText("No connection")

  await context.setOffline(false)

  await expect(getStationCard(viewerPage)).toContainText("Online")
  await watchStation(viewerPage)
})

test("Live opens for a Station that has lost its connection", async ({
  viewerPage,
  stationPage,
}) => {
  await stationPage.goto("about:blank")
  await expect(getStationCard(viewerPage)).toContainText("Reconnecting")

  await getButton(viewerPage, `Watch ${STATION_NAME}`).click()

  await expect(getBadge(viewerPage)).toContainText("Connecting")
})
