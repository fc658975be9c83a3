import mitt from "mitt"

export const WIFI = {
  type: "wifi",
  isConnected: true,
  details: { ipAddress: "192.0.2.10", strength: 80 },
}
export const CELLULAR = { type: "cellular", isConnected: true, details: {} }

function createDeviceState() {
  return {
    hasCameraPermission: true,
    hasMicrophonePermission: true,
    notificationPermission: "granted",
    pushToken: "push-token",
    lastNotificationResponse: null,
    batteryLevel: 0.64,
    batteryState: "CHARGING",
    network: WIFI,
    keychain: new Map(),
    /** File contents by URI. */
    files: new Map(),
    directories: new Set(["file:///cache", "file:///document"]),
    availableDiskSpace: 1_000_000_000,
  }
}

/** The phone's state, which the mocks of the native libraries read. */
export const device = createDeviceState()
export const deviceEvents = mitt()

export function resetDevice() {
  Object.assign(device, createDeviceState())
}

export function changeNetwork(network) {
  device.network = network
  deviceEvents.emit("network", network)
}
