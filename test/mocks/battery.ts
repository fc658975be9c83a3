import { device } from "../fakes/device"

export const { BatteryState } = jest.requireActual("expo-battery")

export const getBatteryLevelAsync = async () => device.batteryLevel
export const getBatteryStateAsync = async () =>
  BatteryState[device.batteryState]
