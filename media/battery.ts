import {
  BatteryState,
  getBatteryLevelAsync,
  getBatteryStateAsync,
} from "expo-battery"

export interface BatteryStatus {
  /** Null where the platform exposes no battery, as in Safari and Firefox. */
  batteryPct: number | null
  charging: boolean
}

export async function readBatteryStatus(): Promise<BatteryStatus> {
  const [level, state] = await Promise.all([
    getBatteryLevelAsync(),
    getBatteryStateAsync(),
  ])
  return {
    batteryPct: level < 0 ? null : Math.round(level * 100),
    charging:
      state !== BatteryState.UNPLUGGED && state !== BatteryState.UNKNOWN,
  }
}
