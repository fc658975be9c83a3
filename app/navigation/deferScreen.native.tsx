import * as screens from "./deferredScreens"

type Screens = typeof screens

/** A phone's bundle is on the device, so every screen is available at once. */
export function deferScreen<Name extends keyof Screens>(
  name: Name,
): Screens[Name] {
  // eslint-disable-next-line import/namespace -- TypeScript checks `name`.
  return screens[name]
}
