import { accountStorage, deviceStorage, stationStorage } from "@/stores/storage"
import { installFakeAppState } from "./fakes/appState"
import { resetDevice } from "./fakes/device"
import { FakePeerConnection } from "./fakes/FakePeerConnection"
import { NOW_MS } from "./fixtures"

/** Returns the app to a new installation, with fake timers at NOW_MS. */
export function resetState() {
  jest.useFakeTimers({ now: NOW_MS })
  jest.clearAllTimers()
  jest.clearAllMocks()
  resetDevice()
  installFakeAppState()
  FakePeerConnection.instances = []
  jest.requireMock("zustand").resetStores()
  deviceStorage.clear()
  accountStorage.clear()
  stationStorage.clear()
}
