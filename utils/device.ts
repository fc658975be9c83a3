import * as Device from "expo-device"
import { getCalendars } from "expo-localization"
import { Platform } from "react-native"
import { resolveTimeZone } from "./timeZone"

const MAX_DEVICE_NAME_LENGTH = 60

/** Order matters: Edge's user agent also names Chrome, and Chrome's also names Safari. */
const BROWSER_PATTERNS = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
}

export interface DeviceDescription {
  platform: "phone" | "tablet" | "browser"
  /** Product names only, so that it reads the same in every language. */
  deviceName: string
}

function getBrowserName(): string | undefined {
  return Object.entries(BROWSER_PATTERNS).find(([, pattern]) =>
    pattern.test(navigator.userAgent),
  )?.[0]
}

/** Returns the device's IANA time zone. */
export function getTimeZone(): string {
  return resolveTimeZone(
    getCalendars()[0].timeZone,
    -new Date().getTimezoneOffset(),
  )
}

export function describeDevice(): DeviceDescription {
  const isBrowser = Platform.OS === "web"
  const isTablet = Device.deviceType === Device.DeviceType.TABLET
  const nameParts =
    isBrowser ? [getBrowserName(), Device.osName] : [Device.modelName]
  const deviceName = nameParts.filter(Boolean).join(" · ") || "Sunpatch"
  return {
    platform:
      isBrowser ? "browser"
      : isTablet ? "tablet"
      : "phone",
    deviceName: deviceName.slice(0, MAX_DEVICE_NAME_LENGTH),
  }
}
