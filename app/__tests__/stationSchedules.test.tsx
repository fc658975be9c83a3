import { pairingActions } from "@/stores/pairing"
import {
  advanceTime,
  launchApp,
  pressControl,
  runAndSettle,
  server,
} from "@/test/app"
import { STATION_TOKEN } from "@/test/fakes/routes"
import { createSchedule, createStation } from "@/test/fixtures"
import { getTimeZone } from "@/utils/device"
import { screen } from "@testing-library/react-native"

const getSwitch = () => screen.getByRole("switch", { name: /^Monitoring/ })

async function launchStationMode(overrides = {}) {
  const station = createStation(overrides)
  server.stations = [station]
  pairingActions.storePairing(STATION_TOKEN, station)
  pairingActions.setStationModeActive(true)
  await launchApp()
}

test("reports the device's time zone on each connection", async () => {
  await launchStationMode()
  await runAndSettle(() => server.socket.closeFromServer())
  await advanceTime(2000)
  const request = { token: STATION_TOKEN, body: { timeZone: getTimeZone() } }
  expect(server.getRequests("PATCH /stations/:id")).toMatchObject([
    request,
    request,
  ])
})

describe("without the server", () => {
  beforeEach(() => void (server.isReachable = false))

  test("applies a boundary that passed while the app was closed", async () => {
    await launchStationMode({ premium: true, schedules: [createSchedule()] })
    expect(getSwitch()).not.toBeChecked()
  })

  test("the Monitoring switch works", async () => {
    await launchStationMode()
    await pressControl("switch", "Monitoring on")
    expect(getSwitch()).not.toBeChecked()
  })
})
