import { CELLULAR, changeNetwork, resetDevice, WIFI } from "@/test/fakes/device"
import { subscribeToNetworkChange } from "../networkChange"

let listener
let unsubscribe

beforeEach(() => {
  resetDevice()
  listener = jest.fn()
  unsubscribe = subscribeToNetworkChange(listener)
})

afterEach(() => unsubscribe())

test("ignores the initial state", () => {
  expect(listener).not.toHaveBeenCalled()
})

test.each([
  ["a switch to cellular", CELLULAR],
  ["a new address", { ...WIFI, details: { ipAddress: "192.0.2.11" } }],
])("reports %s", (_, network) => {
  changeNetwork(network)
  expect(listener).toHaveBeenCalledTimes(1)
})

test("reports a return to the same network", () => {
  changeNetwork({ type: "none", isConnected: false, details: null })
  listener.mockClear()
  changeNetwork(WIFI)
  expect(listener).toHaveBeenCalledTimes(1)
})

test("ignores a change of signal strength", () => {
  changeNetwork({ ...WIFI, details: { ...WIFI.details, strength: 20 } })
  expect(listener).not.toHaveBeenCalled()
})

test("reports nothing after unsubscribing", () => {
  unsubscribe()
  changeNetwork(CELLULAR)
  expect(listener).not.toHaveBeenCalled()
})
