import { useSyncExternalStore } from "react"
import { device, deviceEvents } from "../fakes/device"

/** Like the library, reports the current state to a new listener. */
export function addEventListener(listener) {
  deviceEvents.on("network", listener)
  listener(device.network)
  return () => deviceEvents.off("network", listener)
}

export function useNetInfo() {
  return useSyncExternalStore(addEventListener, () => device.network)
}

export default { addEventListener, configure: jest.fn() }
